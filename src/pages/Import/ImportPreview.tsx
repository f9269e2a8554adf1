import * as m from "#messages";
import { memo, useId, useState } from "react";
import { useClock } from "../../data/clock";
import { dateRange, dayAndMonth, formatTime, fullDate } from "../../data/format/dates";
import { formatNumber } from "../../data/format/numbers";
import type { Period } from "../../data/glucose/import/period";
import type { Preview } from "../../data/glucose/imports";
import { UNIT_LABELS } from "../../data/schema/units";
import { dateOf } from "../../data/time/calendar";
import { Choices } from "../parts/controls/Choices";
import { Facts, Group } from "../parts/controls/Group";
import { Notice } from "../parts/controls/States";
import { ChartFigure } from "../parts/glucose/ChartFigure";
import { SkippedRows } from "./SkippedRows";

function ZoneField({ zone, onChange }: Pick<Props, "zone" | "onChange">) {
  const id = useId();
  const zones = new Set([useClock().zone, "UTC", ...Intl.supportedValuesOf("timeZone")]);
  return (
    <div className="field">
      <label htmlFor={id}>{m.import_zone_label()}</label>
      <p className="detail">{m.import_zone_hint()}</p>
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
        <Notice title={m.import_future_title({ count: futureCount })}>{m.import_future_advice()}</Notice>
      )}
      {newCount === 0 && newOffScaleDayCount > 0 && (
        <Notice title={m.import_off_scale_title({ days: newOffScaleDayCount })}>{m.import_off_scale_advice()}</Notice>
      )}
      {newCount + newOffScaleDayCount + futureCount === 0 && (
        <Notice title={m.import_nothing_new_title()}>{m.import_nothing_new_reason()}</Notice>
      )}
      {mixesWithEarlier && <Notice title={m.import_overlap_title()}>{m.import_overlap_advice()}</Notice>}
      {newCount > 0 && mealsCovered === 0 && (
        <Notice title={endsBeforeTest ? m.import_before_test_title() : m.import_no_meals_title()}>
          {m.import_no_meals_advice()}
        </Notice>
      )}
    </>
  );
}

function PeriodChoice({ choice, onChange }: { choice: NonNullable<Preview["choice"]> } & Pick<Props, "onChange">) {
  const { period, testStart, testCount, allCount, firstMs } = choice;
  const [picked, setPicked] = useState(period);
  const firstDay = dateOf(firstMs, useClock().zone);
  const older = m.import_period_older({ count: allCount - testCount, date: fullDate(firstDay) });
  return (
    <Choices
      label={m.import_period_question()}
      hint={`${older} ${picked === "test" ? m.import_period_older_left_out() : m.import_period_older_not_needed()}`}
      options={{
        test: m.import_period_since_test({ date: dayAndMonth(testStart) }),
        all: m.import_period_whole_file(),
      }}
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
  const moment = (atMs: number) =>
    m.import_date_and_time({ date: dayAndMonth(dateOf(atMs, zone)), time: formatTime(atMs, zone) });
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
          [m.import_first_reading(), moment(firstMs)],
          [m.import_last_reading(), moment(lastMs)],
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
    [m.import_count_new(), formatNumber(preview.newCount)],
    [m.import_count_duplicates(), formatNumber(preview.duplicateCount)],
    [m.import_count_skipped(), formatNumber(skipped.length)],
    [m.import_count_meals(), formatNumber(preview.mealsGained)],
  ];
  if (deletedEarlier > 0) counts.push([m.import_count_deleted(), formatNumber(deletedEarlier)]);

  return (
    <>
      <div>
        <h2 className="title">
          {firstDay && lastDay ? dateRange(firstDay, lastDay) : m.import_title_without_readings()}
        </h2>
        <p>{m.import_layout_and_unit({ layout: preview.layoutName, unit: UNIT_LABELS[preview.unit] })}</p>
      </div>
      <Warnings preview={preview} />
      {choice && <PeriodChoice choice={choice} onChange={onChange} />}
      <Group note={otherRows > 0 && m.import_other_rows({ count: otherRows })}>
        <Facts rows={counts} />
      </Group>
      {firstDay && <Curve preview={preview} />}
      {preview.usesZone ? (
        <ZoneField zone={zone} onChange={onChange} />
      ) : (
        <p className="detail">{m.import_zone_in_file()}</p>
      )}
      <SkippedRows title={m.import_skipped_heading()} rows={skipped} />
    </>
  );
});
