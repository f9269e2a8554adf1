import { useState } from "react";
import { useClock } from "../../data/clock";
import { dateRange, dayAndMonth, formatTime } from "../../data/format/dates";
import { listed } from "../../data/format/lists";
import { counted } from "../../data/format/words";
import { undoImport, useImports } from "../../data/glucose/imports";
import { dateOf } from "../../data/time/calendar";
import { FirstFew, Group } from "../parts/controls/Group";
import { useAttempt, useConfirm, useToast } from "../parts/feedback/feedback";

const IMPORTS_SHOWN = 3;
const SPANS_NAMED = 3;

export function ImportList() {
  const imports = useImports();
  const { zone } = useClock();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const toast = useToast();
  const [undoing, setUndoing] = useState<string | null>(null);
  const day = (instant: string) => dateOf(Date.parse(instant), zone);

  async function askToUndo(id: string) {
    const detail = "What it added is removed. You can import the file again afterwards.";
    if (!(await confirm({ question: "Undo this import?", detail, yes: "Undo import" }))) return;
    setUndoing(id);
    await attempt(
      undoImport(id).then((count) => toast(count > 0 ? `${counted(count, "reading")} removed.` : "Import undone.")),
    );
    setUndoing(null);
  }

  if (!imports?.length) return null;
  return (
    <Group title="Imported files">
      <FirstFew items={imports} count={IMPORTS_SHOWN} moreLabel="Older imports">
        {({ id, importedAt, firstAt, lastAt, spans = [{ firstAt, lastAt }], readingCount }) => {
          const period =
            spans.length <= SPANS_NAMED
              ? listed(spans.map((span) => dateRange(day(span.firstAt), day(span.lastAt))))
              : `${dateRange(day(firstAt), day(lastAt))}, with gaps`;
          return (
            <div key={id} className="with-action">
              <div className="row-text">
                <p>{period}</p>
                <p className="detail">
                  {readingCount > 0 ? counted(readingCount, "reading") : "Only “Low” or “High”"}, imported{" "}
                  {dayAndMonth(day(importedAt))} at {formatTime(importedAt, zone)}
                </p>
              </div>
              <button
                type="button"
                className="link"
                aria-label={`Undo the import of ${period}`}
                disabled={undoing !== null}
                onClick={() => askToUndo(id)}
              >
                {undoing === id ? "Undoing…" : "Undo"}
              </button>
            </div>
          );
        }}
      </FirstFew>
    </Group>
  );
}
