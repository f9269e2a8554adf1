import * as m from "#messages";
import { documentAttachOutline } from "ionicons/icons";
import { useState } from "react";
import { readClock, useClock } from "../../data/clock";
import { dateRange, fullDate } from "../../data/format/dates";
import {
  confirmDiaryImport,
  openDiaryFile,
  undoDiaryImport,
  useDiaryImports,
  type DiaryPreview as Preview,
} from "../../data/headache/imports";
import { dateOf } from "../../data/time/calendar";
import { Button } from "../parts/controls/Button";
import { Group } from "../parts/controls/Group";
import { Instructions } from "../parts/controls/Instructions";
import { UndoableImport } from "../parts/feedback/UndoableImport";
import { Sheet } from "../parts/navigation/Screen";
import { useSheet } from "../parts/sheets/sheets";
import { useFilePicker } from "../parts/sheets/useFilePicker";
import { DiaryPreview, type Decisions } from "./DiaryPreview";
import { diaryWording } from "./diaryQuestions";
import { FileQuestion } from "./FileQuestion";
import { ImportFrame } from "./ImportFrame";
import { keyOf, useImport } from "./useImport";

function PickDiary({ children }: { children: string }) {
  const { pick, field } = useFilePicker("diaryImport");
  return (
    <>
      <Button icon={documentAttachOutline} onClick={pick}>
        {children}
      </Button>
      {field}
    </>
  );
}

const SOURCES = [
  { name: m.diary_help_migraine_buddy_name, steps: m.diary_help_migraine_buddy_steps },
  { name: m.diary_help_table_name, steps: m.diary_help_table_steps },
];

const Sources = () => (
  <Group note={m.diary_help_privacy()}>
    <Instructions sources={SOURCES} />
  </Group>
);

function Start() {
  const imports = useDiaryImports() ?? [];
  const { zone } = useClock();
  return (
    <Sheet footer={<PickDiary>{m.diary_pick_file()}</PickDiary>}>
      <p>{m.diary_start_lead()}</p>
      {imports.length > 0 && (
        <Group title={m.imports_heading()}>
          {imports.map((entry) => {
            const date = fullDate(dateOf(Date.parse(entry.importedAt), zone));
            return (
              <UndoableImport
                key={entry.id}
                period={dateRange(entry.from, entry.to)}
                summary={
                  entry === imports.find(({ measured }) => measured)
                    ? m.diary_imported_with_baseline({ date })
                    : m.diary_imported({ date })
                }
                consequence={m.diary_undo_detail()}
                undo={() => undoDiaryImport(entry.id).then(() => m.imports_undone())}
              />
            );
          })}
        </Group>
      )}
      <Sources />
    </Sheet>
  );
}

function DiaryImport({ file }: { file: File }) {
  const [settings] = useState(() => ({ zone: readClock().zone }));
  const flow = useImport(file, openDiaryFile, settings);
  const { step } = flow;
  // They were made for one reading of the file, whose dates another answer may change.
  const [made, setMade] = useState<{ step: typeof step; decisions: Decisions }>();
  const decisions: Decisions = made && made.step === step ? made.decisions : { isComplete: null, classes: new Map() };
  const { cancel } = useSheet();

  const save = (preview: Preview) =>
    flow.save(async () => {
      await confirmDiaryImport(preview, decisions.classes, decisions.isComplete === true);
      return decisions.isComplete ? m.diary_done_with_baseline() : m.diary_done();
    });

  function action() {
    if (step?.status === "failed") return <PickDiary>{m.import_pick_another_file()}</PickDiary>;
    if (step?.status !== "read") return null;
    if (!step.hasNews && !decisions.isComplete) return <Button onClick={cancel}>{m.done()}</Button>;
    return (
      <Button className="wide" onClick={() => save(step)}>
        {m.diary_confirm()}
      </Button>
    );
  }

  function content() {
    if (!step || step.status === "failed") return null;
    if (step.status !== "read") return <FileQuestion {...diaryWording(step)} onAnswer={flow.answer} />;
    return (
      <DiaryPreview
        preview={step}
        decisions={decisions}
        onChange={(changed) => setMade({ step, decisions: changed })}
      />
    );
  }

  return (
    <ImportFrame flow={flow} action={action()} help={<Sources />}>
      {content()}
    </ImportFrame>
  );
}

export const DiaryImportSheet = ({ file }: { file?: File }) =>
  file ? <DiaryImport key={keyOf(file)} file={file} /> : <Start />;
