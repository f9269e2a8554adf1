import { useEffect, useRef, useState } from "react";
import { describeFailure } from "../../data/failure";
import type { Period } from "../../data/import/period";
import type { Answers, ReadFile, ReadResult } from "../../data/import/result";
import { openGlucoseFile, previewImport, type Preview } from "../../data/imports";

const PREVIEW_FAILED = "The file could not be compared with your diary. Please try again.";

type Step = Exclude<ReadResult, ReadFile> | Preview;

function useReadResult(file: File, zone: string, answers: Answers[]) {
  const opened = useRef<ReturnType<typeof openGlucoseFile>>(null);
  const [read, setRead] = useState<{ zone: string; answers: Answers[]; result: ReadResult }>();
  const [fraction, setFraction] = useState(0);
  useEffect(() => {
    const { close } = (opened.current = openGlucoseFile(file));
    return close;
  }, [file]);
  useEffect(() => {
    const options = { zone, ...answers.reduce((all, answer) => ({ ...all, ...answer }), {}) };
    void opened.current?.read(options, setFraction).then((result) => {
      setRead({ zone, answers, result });
      setFraction(0);
    });
  }, [file, zone, answers]);
  return { result: read?.zone === zone && read.answers === answers ? read.result : undefined, fraction };
}

/** The step for the choices last worked out. While it `isReading` for others, the old one can stay in view. */
export function useImportStep(file: File, zone: string, answers: Answers[], period: Period) {
  const { result, fraction } = useReadResult(file, zone, answers);
  const [done, setDone] = useState<{ result: ReadResult; period: Period; step: Step }>();
  useEffect(() => {
    if (!result) return;
    let isCurrent = true;
    void Promise.resolve<Step>(result.status === "read" ? previewImport(result, zone, period) : result)
      .catch((error): Step => ({ status: "refused", message: describeFailure(error, PREVIEW_FAILED) }))
      .then((step) => isCurrent && setDone({ result, period, step }));
    return () => void (isCurrent = false);
  }, [result, zone, period]);
  return {
    step: done?.step,
    isReading: !result || done?.result !== result || done.period !== period,
    /** Unknown while the readings are compared with the diary. */
    fraction: result ? undefined : fraction,
  };
}
