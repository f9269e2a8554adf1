import { useCallback, useEffect, useState } from "react";
import { readClock } from "../../data/clock";
import { describeFailure } from "../../data/failure";
import type { ReadOptions } from "../../data/import/result";
import { confirmImport, previewImport, type ImportStep, type Preview } from "../../data/imports";
import { counted } from "../../data/text/words";
import { FileHelp } from "../parts/glucose/FileHelp";
import { ImportButton } from "../parts/glucose/ImportButton";
import { useConfirm } from "../parts/shell/feedback";
import { Sheet } from "../parts/shell/Screen";
import { useSheets } from "../parts/shell/sheets";
import { Button } from "../parts/ui/Button";
import { Problem } from "../parts/ui/States";
import { ImportPreview } from "./ImportPreview";
import { DateOrderQuestion, UnitQuestion } from "./Questions";

const PREVIEW_FAILED = "The file could not be compared with your diary. Please try again.";

const MIX_ANYWAY = {
  question: "Mix two sets of readings?",
  detail:
    "An earlier import has other readings for the same time. If both are from one sensor, the ratings will be wrong.",
  yes: "Import anyway",
};

function Progress({ label, fraction }: { label: string; fraction: number }) {
  return (
    <label className="field">
      {label}
      <progress value={fraction} />
    </label>
  );
}

/** The step for the options last read. While others are being read, the old one stays in view, marked as stale. */
function useImportStep(file: File, options: ReadOptions) {
  const [read, setRead] = useState<{ options: ReadOptions; step: ImportStep }>();
  const [fraction, setFraction] = useState(0);
  useEffect(() => {
    let isCurrent = true;
    void previewImport(file, options, (done) => isCurrent && setFraction(done))
      .catch((error): ImportStep => ({ status: "refused", message: describeFailure(error, PREVIEW_FAILED) }))
      .then((step) => isCurrent && setRead({ options, step }));
    return () => void (isCurrent = false);
  }, [file, options]);
  return { step: read?.step, isReading: read?.options !== options, fraction };
}

function FileImport({ file }: { file: File }) {
  const [options, setOptions] = useState<ReadOptions>(() => ({ zone: readClock().zone }));
  const { step, isReading, fraction } = useImportStep(file, options);
  const [savedFraction, setSavedFraction] = useState<number | null>(null);
  const [problem, setProblem] = useState<string>();
  const { close, cancel } = useSheets();
  const confirm = useConfirm();
  const change = useCallback((changed: Partial<ReadOptions>) => setOptions((old) => ({ ...old, ...changed })), []);

  async function save(preview: Preview) {
    if (preview.mixesWithEarlier && !(await confirm(MIX_ANYWAY))) return;
    setSavedFraction(0);
    setProblem(undefined);
    try {
      const count = await confirmImport(preview, setSavedFraction);
      await close(`${counted(count, "reading")} imported.`);
    } catch (error) {
      setSavedFraction(null);
      setProblem(describeFailure(error));
    }
  }

  function footer() {
    if (isReading) return <Progress label="Reading the file…" fraction={fraction} />;
    if (savedFraction !== null) return <Progress label="Saving the readings…" fraction={savedFraction} />;
    if (step?.status === "refused") return <ImportButton>Pick another file</ImportButton>;
    if (step?.status !== "read") return null;
    if (step.newCount === 0) return <Button onClick={cancel}>Done</Button>;
    return (
      <>
        <Problem>{problem}</Problem>
        <Button className="wide" onClick={() => save(step)}>
          Import {counted(step.newCount, "reading")}
        </Button>
      </>
    );
  }

  return (
    <Sheet footer={footer()}>
      <p className="detail">{file.name}</p>
      {step?.status === "refused" && (
        <>
          <div className="stack tight" role="alert">
            <h2 className="title">This file was not imported</h2>
            <p>{step.message}</p>
          </div>
          <FileHelp />
        </>
      )}
      {step?.status === "askUnit" && (
        <UnitQuestion exampleValues={step.exampleValues} onAnswer={(unit) => change({ unit })} />
      )}
      {step?.status === "askDateOrder" && (
        <DateOrderQuestion ranges={step.ranges} onAnswer={(dateOrder) => change({ dateOrder })} />
      )}
      {step?.status === "read" && <ImportPreview preview={step} zone={options.zone} onChange={change} />}
      {(step?.status === "read" || step?.status === "refused") && (options.unit ?? options.dateOrder) && (
        <Button kind="quiet" onClick={() => setOptions({ zone: options.zone })}>
          Change my answer
        </Button>
      )}
    </Sheet>
  );
}

/** Answers given for one file must not carry over to the next. */
export const ImportSheet = ({ file }: { file: File }) => (
  <FileImport key={`${file.name} ${file.size} ${file.lastModified}`} file={file} />
);
