import * as m from "#messages";
import { useClock } from "../../../data/clock";
import { useHeadacheDay } from "../../../data/headache/days";
import { isGoingOn } from "../../../data/headache/rules/attack";
import { kindOf } from "../../../data/headache/rules/days";
import { DETAIL_LABELS, DURATION_LABELS } from "../../../data/headache/text/headache";
import type { HeadacheDay } from "../../../data/schema/headache";
import { DAY_DETAILS, DURATIONS } from "../../../data/schema/headacheVocabulary";
import { addDays } from "../../../data/time/calendar";
import { Chip } from "../controls/Chip";
import { PickerField } from "../forms/Fields";

interface Props {
  entry: HeadacheDay;
  change: (changes: Partial<HeadacheDay>) => unknown;
}

export function Details({ entry, change }: Props) {
  return (
    <fieldset className="field">
      <legend>{m.headache_sheet_details_label()}</legend>
      <div className="chips one-of-three">
        {DURATIONS.map((duration) => (
          <Chip
            key={duration}
            isOn={entry.duration === duration}
            onChange={(isOn) => change({ duration: isOn ? duration : null })}
          >
            {DURATION_LABELS[duration]()}
          </Chip>
        ))}
      </div>
      <div className="chips symptoms">
        {DAY_DETAILS.filter((detail) => detail !== "lightAndNoise" || entry.lightAndNoise).map((detail) => (
          <Chip key={detail} isOn={entry[detail] === true} onChange={(isOn) => change({ [detail]: isOn || null })}>
            {DETAIL_LABELS[detail]()}
          </Chip>
        ))}
      </div>
    </fieldset>
  );
}

/** When a migraine began and ended. Each end has either its time, or the mark that it lies beyond this day. */
export function Times({ entry, change }: Props) {
  const isToday = useClock().today === entry.date;
  const followsMigraine = kindOf(useHeadacheDay(addDays(entry.date, -1))) === "migraine";
  const isContinued = entry.isContinued === true;
  const isOngoing = isToday && isGoingOn(entry);
  return (
    <div className="stack tight">
      <div className="side-by-side attack-marks">
        {(followsMigraine || isContinued) && (
          <Chip isOn={isContinued} onChange={(isOn) => change({ isContinued: isOn || null, startTime: null })}>
            {m.attack_continued_label()}
          </Chip>
        )}
        {isToday && (
          <Chip isOn={isOngoing} onChange={(isOn) => change({ isOngoing: isOn || null, endTime: null })}>
            {m.attack_ongoing_label()}
          </Chip>
        )}
      </div>
      <div className="side-by-side">
        {!isContinued && <PickerField name="startTime" type="time" label={m.attack_start_label()} />}
        {!isOngoing && <PickerField name="endTime" type="time" label={m.attack_end_label()} />}
      </div>
    </div>
  );
}
