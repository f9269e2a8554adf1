import * as m from "#messages";
import { useClock } from "../../data/clock";
import { dateRange, dayAndMonth, formatTime } from "../../data/format/dates";
import { listed } from "../../data/format/lists";
import { undoImport, useImports } from "../../data/glucose/imports";
import { dateOf } from "../../data/time/calendar";
import { FirstFew, Group } from "../parts/controls/Group";
import { UndoableImport } from "../parts/feedback/UndoableImport";

const IMPORTS_SHOWN = 3;
const SPANS_NAMED = 3;

const undoneMessage = (count: number) => (count > 0 ? m.imports_undone_readings({ count }) : m.imports_undone());

export function ImportList() {
  const imports = useImports();
  const { zone } = useClock();
  const day = (instant: string) => dateOf(Date.parse(instant), zone);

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
            <UndoableImport
              key={id}
              period={period}
              summary={
                readingCount > 0
                  ? m.imports_summary({ count: readingCount, ...when })
                  : m.imports_summary_off_scale(when)
              }
              consequence={m.imports_undo_detail()}
              undo={() => undoImport(id).then(undoneMessage)}
            />
          );
        }}
      </FirstFew>
    </Group>
  );
}
