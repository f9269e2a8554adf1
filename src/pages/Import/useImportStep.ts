import * as m from "#messages";
import { useEffect, useMemo, useRef, useState } from "react";
import { describeFailure } from "../../data/account/failure";
import type { Period } from "../../data/glucose/import/period";
import type { Answers } from "../../data/glucose/import/result";
import { openGlucoseFile, type ImportStep, type OpenFile } from "../../data/glucose/imports";

/** The step for the choices last worked out. While it `isReading` for others, the old one can stay in view. */
export function useImportStep(file: File, zone: string, answers: Answers[], period: Period) {
  const opened = useRef<OpenFile>(null);
  useEffect(() => {
    const { close } = (opened.current = openGlucoseFile(file));
    return close;
  }, [file]);

  const request = useMemo(
    () => ({ period, options: { zone, ...answers.reduce((all, answer) => ({ ...all, ...answer }), {}) } }),
    [zone, answers, period],
  );
  const [done, setDone] = useState<{ request: typeof request; step: ImportStep }>();
  const [progress, setProgress] = useState<{ request: typeof request; fraction: number }>();
  useEffect(() => {
    let isCurrent = true;
    void opened.current
      ?.preview(request.options, request.period, (fraction) => setProgress({ request, fraction }))
      .catch((error): ImportStep => ({ status: "failed", message: describeFailure(error, m.import_preview_failed()) }))
      .then((step) => isCurrent && setDone({ request, step }));
    return () => void (isCurrent = false);
  }, [file, request]);

  return {
    step: done?.step,
    isReading: done?.request !== request,
    fraction: progress?.request === request ? progress.fraction : 0,
  };
}
