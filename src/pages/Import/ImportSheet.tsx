import * as m from "#messages";
import { useCallback, useState } from "react";
import { describeFailure } from "../../data/account/failure";
import { readClock } from "../../data/clock";
import type { Period } from "../../data/glucose/import/period";
import type { Answers } from "../../data/glucose/import/result";
import { confirmImport, type Preview } from "../../data/glucose/imports";
import { Button } from "../parts/controls/Button";
import { Problem, Progress } from "../parts/controls/States";
import { useConfirm } from "../parts/feedback/feedback";
import { FileHelp } from "../parts/glucose/FileHelp";
import { ImportButton } from "../parts/glucose/ImportButton";
import { Sheet } from "../parts/navigation/Screen";
import { useSheet } from "../parts/sheets/sheets";
import { ImportPreview } from "./ImportPreview";
import { FileQuestion } from "./Questions";
import { useImportStep } from "./useImportStep";

const mixAnyway = () => ({
  question: m.import_mix_question(),
  detail: m.import_mix_detail(),
  yes: m.import_mix_yes(),
});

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
    if (preview.mixesWithEarlier && !(await confirm(mixAnyway()))) return;
    setSavedFraction(0);
    setProblem(undefined);
    try {
      const count = await confirmImport(preview, setSavedFraction);
      await close(count > 0 ? m.import_done({ count }) : m.import_done_without_readings());
    } catch (error) {
      setSavedFraction(null);
      setProblem(describeFailure(error));
    }
  }

  function footer() {
    if (isReading) return <Progress label={m.import_progress_reading()} fraction={fraction} />;
    if (savedFraction !== null) return <Progress label={m.import_progress_saving()} fraction={savedFraction} />;
    if (step?.status === "failed") return <ImportButton>{m.import_pick_another_file()}</ImportButton>;
    if (step && "choices" in step) return <ImportButton kind="secondary">{m.import_no_column_fits()}</ImportButton>;
    if (step?.status !== "read") return null;
    if (step.newCount + step.newOffScaleDayCount === 0) return <Button onClick={cancel}>{m.done()}</Button>;
    return (
      <>
        <Problem>{problem}</Problem>
        <Button className="wide" onClick={() => save(step)}>
          {step.newCount > 0 ? m.import_confirm({ count: step.newCount }) : m.import_confirm_without_readings()}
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
            <h2 className="title">{m.import_failed_title()}</h2>
            <p>{step.message}</p>
          </div>
          <FileHelp />
        </>
      );
    }
    // An answered question goes at once, so that it cannot be answered twice.
    if (!step || isReading) return <p>{m.import_progress_hint()}</p>;
    return <FileQuestion question={step} onAnswer={(answer) => setAnswers([...answers, answer])} />;
  }

  return (
    <Sheet footer={footer()}>
      <p className="detail">{file.name}</p>
      {content()}
      {answers.length > 0 && !isReading && savedFraction === null && (
        <Button kind="quiet" onClick={() => setAnswers(answers.slice(0, -1))}>
          {m.import_change_answer()}
        </Button>
      )}
    </Sheet>
  );
}

/** Answers given for one file must not carry over to the next. */
export const ImportSheet = ({ file }: { file: File }) => (
  <FileImport key={`${file.name} ${file.size} ${file.lastModified}`} file={file} />
);
