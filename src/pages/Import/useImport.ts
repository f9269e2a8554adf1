import * as m from "#messages";
import { useEffect, useMemo, useRef, useState } from "react";
import { describeFailure } from "../../data/account/failure";
import type { Failure, OnProgress } from "../../data/tables/result";
import { useSheet } from "../parts/sheets/sheets";

interface OpenFile<Options, Step> {
  preview: (options: Options, onProgress: OnProgress) => Promise<Step>;
  close: () => void;
}

/** The step for the options last worked out. While it `isReading` for others, the old one can stay in view. */
function useStep<Options, Step>(file: File, open: (file: File) => OpenFile<Options, Step>, options: Options) {
  const opened = useRef<OpenFile<Options, Step>>(null);
  useEffect(() => {
    const { close } = (opened.current = open(file));
    return close;
  }, [file, open]);

  const [done, setDone] = useState<{ options: Options; step: Step | Failure }>();
  const [progress, setProgress] = useState<{ options: Options; fraction: number }>();
  useEffect(() => {
    let isCurrent = true;
    void opened.current
      ?.preview(options, (fraction) => setProgress({ options, fraction }))
      .catch((error): Failure => ({ status: "failed", message: describeFailure(error, m.import_preview_failed()) }))
      .then((step) => isCurrent && setDone({ options, step }));
    return () => void (isCurrent = false);
  }, [file, options]);

  return {
    step: done?.step,
    isReading: done?.options !== options,
    readFraction: progress?.options === options ? progress.fraction : 0,
  };
}

/** A file's way from its questions to being saved. It is read again with each answer, and when `settings` change. */
export function useImport<Options, Step>(
  file: File,
  open: (file: File) => OpenFile<Options, Step>,
  settings: NoInfer<Options>,
) {
  // In the order given, so that the last can be taken back.
  const [answers, setAnswers] = useState<Partial<Options>[]>([]);
  const options = useMemo(
    () => answers.reduce<Options>((all, one) => ({ ...all, ...one }), settings),
    [answers, settings],
  );
  const [savedFraction, setSavedFraction] = useState<number | null>(null);
  const [problem, setProblem] = useState<string>();
  const { close } = useSheet();

  /** `store` resolves to the message that follows the sheet. */
  async function save(store: (onProgress: OnProgress) => Promise<string>) {
    setSavedFraction(0);
    setProblem(undefined);
    try {
      await close(await store(setSavedFraction));
    } catch (error) {
      setSavedFraction(null);
      setProblem(describeFailure(error));
    }
  }

  return {
    ...useStep(file, open, options),
    fileName: file.name,
    answer: (answer: Partial<Options>) => setAnswers([...answers, answer]),
    takeBack: answers.length > 0 ? () => setAnswers(answers.slice(0, -1)) : undefined,
    save,
    savedFraction,
    problem,
  };
}

/** Answers given for one file must not carry over to the next. */
export const keyOf = (file: File) => `${file.name} ${file.size} ${file.lastModified}`;
