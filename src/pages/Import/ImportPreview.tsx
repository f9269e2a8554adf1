import { memo, useId } from "react";
import { useClock } from "../../data/clock";
import type { Preview } from "../../data/imports";
import { UNIT_LABELS } from "../../data/schema/units";
import { dateRange, dayAndMonth, formatTime } from "../../data/text/dates";
import { counted, formatNumber } from "../../data/text/words";
import { dateOf } from "../../data/time/calendar";
import { ChartFigure } from "../parts/glucose/ChartFigure";
import { Cell, Facts, Group, Paged } from "../parts/ui/Group";
import { Notice } from "../parts/ui/States";

function ZoneField({ zone, onChange }: Pick<Props, "zone" | "onChange">) {
  const id = useId();
  const zones = new Set([useClock().zone, "UTC", ...Intl.supportedValuesOf("timeZone")]);
  return (
    <div className="field">
      <label htmlFor={id}>Time zone of the file</label>
      <p className="detail">Change it if you wore the sensor in another zone.</p>
      <select id={id} className="input" value={zone} onChange={({ target }) => onChange({ zone: target.value })}>
        {[...zones].map((name) => (
          <option key={name} value={name}>
            {name.replaceAll("_", " ")}
          </option>
        ))}
      </select>
    </div>
  );
}

function Warnings({ preview: { newCount, futureCount, mealsCovered, mixesWithEarlier } }: { preview: Preview }) {
  if (newCount === 0) return <Notice title="Nothing new">Your diary already knows every reading in this file.</Notice>;
  return (
    <>
      {mixesWithEarlier && (
        <Notice title="An earlier import has other readings for this time">
          Together they would give wrong ratings. Choose the time zone that you used then, or undo the earlier import
          first.
        </Notice>
      )}
      {futureCount > 0 && (
        <Notice title={`${counted(futureCount, "reading lies", "readings lie")} in the future`}>
          Check the dates and the time zone before you import.
        </Notice>
      )}
      {mealsCovered === 0 && (
        <Notice title="These readings cover none of your meals">
          If you logged meals while you wore the sensor, check that this is the right file and period.
        </Notice>
      )}
    </>
  );
}

interface Props {
  preview: Preview;
  zone: string;
  onChange: (options: { zone: string }) => void;
}

/** Memoised, or its chart would be drawn again at each step of the progress bar. */
export const ImportPreview = memo(function ImportPreview({ preview, zone, onChange }: Props) {
  const { firstMs, lastMs, skipped, deletedEarlier } = preview;
  // Times are shown as the diary will show them, so a wrong zone is seen to move them.
  const ownZone = useClock().zone;
  const [firstDay, lastDay] = [dateOf(firstMs, ownZone), dateOf(lastMs, ownZone)];
  const moment = (atMs: number) => `${dayAndMonth(dateOf(atMs, ownZone))}, ${formatTime(atMs, ownZone)}`;

  const counts: [string, string][] = [
    ["New readings", formatNumber(preview.newCount)],
    ["Duplicates skipped", formatNumber(preview.duplicateCount)],
    ["Rows skipped", formatNumber(skipped.length)],
    ["Meals that become evaluable", formatNumber(preview.mealsGained)],
  ];
  if (deletedEarlier > 0) counts.push(["Left out, as you deleted them", formatNumber(deletedEarlier)]);

  return (
    <>
      <div>
        <h2 className="title">{dateRange(firstDay, lastDay)}</h2>
        <p>
          {preview.layoutName}, in {UNIT_LABELS[preview.unit]}
        </p>
      </div>
      <Warnings preview={preview} />
      <Group note={`Not counted: ${counted(preview.otherRows, "other row")}, such as titles, events and unused scans.`}>
        <Facts rows={counts} />
      </Group>
      <Group>
        <ChartFigure
          samples={preview.samples}
          mealTimesMs={[]}
          ticks={[firstMs, lastMs].map((atMs) => ({ atMs, label: moment(atMs) }))}
          unit={preview.unit}
        />
        <Facts
          rows={[
            ["First reading", moment(firstMs)],
            ["Last reading", moment(lastMs)],
          ]}
        />
      </Group>
      {preview.usesZone ? (
        <ZoneField zone={zone} onChange={onChange} />
      ) : (
        <p className="detail">The file states its own time zone.</p>
      )}
      {skipped.length > 0 && (
        <Group title="Skipped rows">
          <Paged items={skipped}>
            {({ line, reason }, index) => (
              <Cell key={index}>
                <p className="detail">
                  <strong>Line {line}:</strong> {reason}
                </p>
              </Cell>
            )}
          </Paged>
        </Group>
      )}
    </>
  );
});
