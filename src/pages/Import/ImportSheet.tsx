import { useCallback, useState } from "react";
import { describeFailure } from "../../data/account/failure";
import { readClock } from "../../data/clock";
import { counted } from "../../data/format/words";
import type { Period } from "../../data/glucose/import/period";
import type { Answers } from "../../data/glucose/import/result";
import { confirmImport, type Preview } from "../../data/glucose/imports";
import { Button } from "../parts/controls/Button";
import { Problem } from "../parts/controls/States";
import { useConfirm } from "../parts/feedback/feedback";
import { FileHelp } from "../parts/glucose/FileHelp";
import { ImportButton } from "../parts/glucose/ImportButton";
import { Sheet } from "../parts/navigation/Screen";
import { useSheet } from "../parts/sheets/sheets";
import { ImportPreview } from "./ImportPreview";
import { FileQuestion } from "./Questions";
import { useImportStep } from "./useImportStep";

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

function FileImport({ file }: { file: File }) {
  const [zone, setZone] = useState(() => readClock().zone);
  const [period, setPeriod] = useState<Period>("test");
  // In the order given, so that the last can be taken back.
  const [answers, setAnswers] = useState<Answers[]>([]);
  const { step, isReading, fraction } = useImportStep(file, zone, answers, period);
  const [savedFraction, setSavedFraction] = useState<number | null>(null);
  const [problem, setProblem] = useState<string>();
  const { close, cancel } = useSheet();
  const confirm = useConfirm();
  const change = useCallback(
    (changed: { zone: string } | { period: Period }) =>
      "zone" in changed ? setZone(changed.zone) : setPeriod(changed.period),
    [],
  );

  async function save(preview: Preview) {
    if (preview.mixesWithEarlier && !(await confirm(MIX_ANYWAY))) return;
    setSavedFraction(0);
    setProblem(undefined);
    try {
      const count = await confirmImport(preview, setSavedFraction);
      await close(count > 0 ? `${counted(count, "reading")} imported.` : "Noted for your doctor.");
    } catch (error) {
      setSavedFraction(null);
      setProblem(describeFailure(error));
    }
  }

  function footer() {
    if (isReading) return <Progress label="Reading the file…" fraction={fraction} />;
    if (savedFraction !== null) return <Progress label="Saving the readings…" fraction={savedFraction} />;
    if (step?.status === "failed") return <ImportButton>Pick another file</ImportButton>;
    if (step && "choices" in step) return <ImportButton kind="secondary">None: pick another file</ImportButton>;
    if (step?.status !== "read") return null;
    if (step.newCount + step.newOffScaleDayCount === 0) return <Button onClick={cancel}>Done</Button>;
    return (
      <>
        <Problem>{problem}</Problem>
        <Button className="wide" onClick={() => save(step)}>
          {step.newCount > 0 ? `Import ${counted(step.newCount, "reading")}` : "Import"}
        </Button>
      </>
    );
  }

  function content() {
    if (step?.status === "read") return <ImportPreview preview={step} zone={zone} onChange={change} />;
    if (step?.status === "failed") {
      return (
        <>
          <div className="stack tight" role="alert">
            <h2 className="title">This file was not imported</h2>
            <p>{step.message}</p>
          </div>
          <FileHelp />
        </>
      );
    }
    // An answered question goes at once, so that it cannot be answered twice.
    if (!step || isReading) return <p>A long history can take a minute. Nothing is saved until you have seen it.</p>;
    return <FileQuestion question={step} onAnswer={(answer) => setAnswers([...answers, answer])} />;
  }

  return (
    <Sheet footer={footer()}>
      <p className="detail">{file.name}</p>
      {content()}
      {answers.length > 0 && !isReading && savedFraction === null && (
        <Button kind="quiet" onClick={() => setAnswers(answers.slice(0, -1))}>
          Change my last answer
        </Button>
      )}
    </Sheet>
  );
}

/** Answers given for one file must not carry over to the next. */
export const ImportSheet = ({ file }: { file: File }) => (
  <FileImport key={`${file.name} ${file.size} ${file.lastModified}`} file={file} />
);
