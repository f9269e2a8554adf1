import { memo, useId, useState } from "react";
import { useClock } from "../../data/clock";
import { dateRange, dayAndMonth, formatTime, fullDate } from "../../data/format/dates";
import { formatNumber } from "../../data/format/numbers";
import { counted } from "../../data/format/words";
import type { Period } from "../../data/glucose/import/period";
import type { Preview } from "../../data/glucose/imports";
import { UNIT_LABELS } from "../../data/schema/units";
import { dateOf } from "../../data/time/calendar";
import { Choices } from "../parts/controls/Choices";
import { Cell, Facts, Group, Paged } from "../parts/controls/Group";
import { Notice } from "../parts/controls/States";
import { ChartFigure } from "../parts/glucose/ChartFigure";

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

function Warnings({ preview }: { preview: Preview }) {
  const { newCount, newOffScaleDayCount, futureSamples, mealsCovered, mixesWithEarlier, endsBeforeTest } = preview;
  const futureCount = futureSamples.length;
  return (
    <>
      {futureCount > 0 && (
        <Notice title={`${counted(futureCount, "reading lies", "readings lie")} in the future`}>
          Such readings are left out. Check the dates and the time zone before you import.
        </Notice>
      )}
      {newCount === 0 && newOffScaleDayCount > 0 && (
        <Notice title={`Your sensor read “Low” or “High” on ${counted(newOffScaleDayCount, "day")}`}>
          There are no new readings. Import the file to put this in the notes for your doctor.
        </Notice>
      )}
      {newCount + newOffScaleDayCount + futureCount === 0 && (
        <Notice title="Nothing new">Your diary already knows every reading of these days.</Notice>
      )}
      {mixesWithEarlier && (
        <Notice title="An earlier import has other readings for this time">
          Together they would give wrong ratings. Choose the time zone and source that you used then, or undo the
          earlier import first.
        </Notice>
      )}
      {newCount > 0 && mealsCovered === 0 && (
        <Notice
          title={
            endsBeforeTest ? "These readings are all from before your test" : "These readings cover none of your meals"
          }
        >
          You can import them. If you logged meals while you wore the sensor, check that this is the right file and
          period.
        </Notice>
      )}
    </>
  );
}

function PeriodChoice({ choice, onChange }: { choice: NonNullable<Preview["choice"]> } & Pick<Props, "onChange">) {
  const { period, testStart, testCount, allCount, firstMs } = choice;
  const [picked, setPicked] = useState(period);
  const firstDay = dateOf(firstMs, useClock().zone);
  return (
    <Choices
      label="Which days do you want?"
      hint={`The file also has ${counted(allCount - testCount, "reading")} from before your test, back to ${fullDate(firstDay)}. ${picked === "test" ? "They are left out unless you choose the whole file." : "Your test does not need them."}`}
      options={{ test: `Since my test began on ${dayAndMonth(testStart)}`, all: "The whole file" }}
      value={picked}
      onChange={(period) => {
        setPicked(period);
        onChange({ period });
      }}
    />
  );
}

function Curve({ preview: { shownSamples, unit } }: { preview: Preview }) {
  // Times are shown as the diary will show them, so a wrong zone is seen to move them.
  const { zone } = useClock();
  const [firstMs, lastMs] = [shownSamples[0]!.atMs, shownSamples.at(-1)!.atMs];
  const moment = (atMs: number) => `${dayAndMonth(dateOf(atMs, zone))}, ${formatTime(atMs, zone)}`;
  return (
    <Group>
      <ChartFigure
        samples={shownSamples}
        meals={[]}
        ticks={[firstMs, lastMs].map((atMs) => ({ atMs, label: moment(atMs) }))}
        unit={unit}
      />
      <Facts
        rows={[
          ["First reading", moment(firstMs)],
          ["Last reading", moment(lastMs)],
        ]}
      />
    </Group>
  );
}

interface Props {
  preview: Preview;
  zone: string;
  onChange: (changed: { zone: string } | { period: Period }) => void;
}

/** Memoised, or its chart would be drawn again at each step of the progress bar. */
export const ImportPreview = memo(function ImportPreview({ preview, zone, onChange }: Props) {
  const { shownSamples, skipped, deletedEarlier, otherRows, choice } = preview;
  const ownZone = useClock().zone;
  const [firstDay, lastDay] = [shownSamples[0], shownSamples.at(-1)].map((one) => one && dateOf(one.atMs, ownZone));

  const counts: [string, string][] = [
    ["New readings", formatNumber(preview.newCount)],
    ["Duplicates skipped", formatNumber(preview.duplicateCount)],
    ["Rows skipped", formatNumber(skipped.length)],
    ["Meals that can now be rated", formatNumber(preview.mealsGained)],
  ];
  if (deletedEarlier > 0) counts.push(["Left out, as you deleted them", formatNumber(deletedEarlier)]);

  return (
    <>
      <div>
        <h2 className="title">{firstDay && lastDay ? dateRange(firstDay, lastDay) : "No readings with a number"}</h2>
        <p>
          {preview.layoutName}, in {UNIT_LABELS[preview.unit]}
        </p>
      </div>
      <Warnings preview={preview} />
      {choice && <PeriodChoice choice={choice} onChange={onChange} />}
      <Group
        note={
          otherRows > 0 && `Not counted: ${counted(otherRows, "other row")}, such as titles, events and unused scans.`
        }
      >
        <Facts rows={counts} />
      </Group>
      {firstDay && <Curve preview={preview} />}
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
