import * as m from "#messages";
import { useCallback, useState } from "react";
import { readClock, useClock } from "../../data/clock";
import { confirmImport, openGlucoseFile, type GlucoseOptions, type Preview } from "../../data/glucose/imports";
import { Button } from "../parts/controls/Button";
import { useConfirm } from "../parts/feedback/feedback";
import { FileHelp } from "../parts/glucose/FileHelp";
import { ImportButton } from "../parts/glucose/ImportButton";
import { useSheet } from "../parts/sheets/sheets";
import { FileQuestion } from "./FileQuestion";
import { glucoseWording } from "./glucoseQuestions";
import { ImportFrame } from "./ImportFrame";
import { ImportPreview } from "./ImportPreview";
import { keyOf, useImport } from "./useImport";

const mixAnyway = () => ({
  question: m.import_mix_question(),
  detail: m.import_mix_detail(),
  yes: m.import_mix_yes(),
});

function GlucoseImport({ file }: { file: File }) {
  const [settings, setSettings] = useState((): GlucoseOptions => ({ zone: readClock().zone, period: "test" }));
  const change = useCallback((changed: Partial<GlucoseOptions>) => setSettings((all) => ({ ...all, ...changed })), []);
  const flow = useImport(file, openGlucoseFile, settings);
  const { step } = flow;
  const { zone } = useClock();
  const { cancel } = useSheet();
  const confirm = useConfirm();

  async function save(preview: Preview) {
    if (preview.mixesWithEarlier && !(await confirm(mixAnyway()))) return;
    await flow.save(async (onProgress) => {
      const count = await confirmImport(preview, onProgress);
      return count > 0 ? m.import_done({ count }) : m.import_done_without_readings();
    });
  }

  function action() {
    if (step?.status === "failed") return <ImportButton>{m.import_pick_another_file()}</ImportButton>;
    if (step && "choices" in step) return <ImportButton kind="secondary">{m.import_no_column_fits()}</ImportButton>;
    if (step?.status !== "read") return null;
    if (step.newCount + step.newOffScaleDayCount === 0) return <Button onClick={cancel}>{m.done()}</Button>;
    return (
      <Button className="wide" onClick={() => save(step)}>
        {step.newCount > 0 ? m.import_confirm({ count: step.newCount }) : m.import_confirm_without_readings()}
      </Button>
    );
  }

  function content() {
    if (!step || step.status === "failed") return null;
    if (step.status === "read") return <ImportPreview preview={step} zone={settings.zone} onChange={change} />;
    return <FileQuestion {...glucoseWording(step, zone)} onAnswer={flow.answer} />;
  }

  return (
    <ImportFrame flow={flow} action={action()} help={<FileHelp />}>
      {content()}
    </ImportFrame>
  );
}

export const ImportSheet = ({ file }: { file: File }) => <GlucoseImport key={keyOf(file)} file={file} />;
