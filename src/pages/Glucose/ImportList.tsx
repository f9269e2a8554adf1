import * as m from "#messages";
import { useState } from "react";
import { useClock } from "../../data/clock";
import { dateRange, dayAndMonth, formatTime } from "../../data/format/dates";
import { listed } from "../../data/format/lists";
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
    const detail = m.imports_undo_detail();
    if (!(await confirm({ question: m.imports_undo_question(), detail, yes: m.imports_undo_yes() }))) return;
    setUndoing(id);
    await attempt(
      undoImport(id).then((count) => toast(count > 0 ? m.imports_undone_readings({ count }) : m.imports_undone())),
    );
    setUndoing(null);
  }

  if (!imports?.length) return null;
  return (
    <Group title={m.imports_heading()}>
      <FirstFew items={imports} count={IMPORTS_SHOWN} moreLabel={m.imports_show_older()}>
        {({ id, importedAt, firstAt, lastAt, spans = [{ firstAt, lastAt }], readingCount }) => {
          const period =
            spans.length <= SPANS_NAMED
              ? listed(spans.map((span) => dateRange(day(span.firstAt), day(span.lastAt))))
              : m.imports_period_with_gaps({ period: dateRange(day(firstAt), day(lastAt)) });
          const when = { date: dayAndMonth(day(importedAt)), time: formatTime(importedAt, zone) };
          return (
            <div key={id} className="with-action">
              <div className="row-text">
                <p>{period}</p>
                <p className="detail">
                  {readingCount > 0
                    ? m.imports_summary({ count: readingCount, ...when })
                    : m.imports_summary_off_scale(when)}
                </p>
              </div>
              <button
                type="button"
                className="link"
                aria-label={m.imports_undo_label({ period })}
                disabled={undoing !== null}
                onClick={() => askToUndo(id)}
              >
                {undoing === id ? m.imports_undoing() : m.undo()}
              </button>
            </div>
          );
        }}
      </FirstFew>
    </Group>
  );
}
