import * as m from "#messages";
import { useEffect } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useClock } from "../../../data/clock";
import { usePlacesAround } from "../../../data/diary/places";
import { cityOf } from "../../../data/format/dates";
import { isAsShown, isComplete, isDate, type Moment } from "../../../data/forms/moment";
import { dateOf } from "../../../data/time/calendar";
import { likelyZone, zonesOn } from "../../../data/time/zoneChoice";
import { ChoiceField } from "./ChoiceField";
import { useKept } from "./draft";
import { PickerField } from "./Fields";
import { usePreset } from "./Form";
import { momentNow, type EntryTime } from "./useEntryTime";

type Fields = { when: Moment };

/** A form for now keeps up with the clock until something is entered: that is the moment which the patient means. */
function useRunningTime(isForNow: boolean, isBlank: boolean) {
  const { getValues } = useFormContext<Fields>();
  const preset = usePreset<Fields>();
  const clock = useClock();
  const [isRunning, setRunning] = useKept("isTimeRunning", isForNow && isBlank);
  useEffect(() => {
    if (!isRunning) return;
    if (isAsShown(getValues("when"))) preset("when", momentNow());
    if (!isBlank) setRunning(false);
  }, [isRunning, isBlank, clock, getValues, preset, setRunning]);
}

/** The zones to choose from. Until the patient chooses, the form takes the one that her other entries suggest. */
function useZoneChoice(when: Moment, { initial, hasOwnZone }: EntryTime) {
  const { setValue } = useFormContext<Fields>();
  const here = useClock();
  const [isChosen, setChosen] = useKept("isZoneChosen", false);
  const date = isDate(when.date) ? when.date : initial.date;
  const entered = usePlacesAround(date);
  const places = [...(entered ?? []), { atMs: here.nowMs, zone: here.zone }].sort((a, b) => a.atMs - b.atMs);
  const isGuessed = !isChosen && !hasOwnZone && !isAsShown(when) && isComplete(when) && entered !== undefined;
  const zones = zonesOn(date, places, [
    ...(isGuessed || !when.zone ? [] : [when.zone]),
    ...(hasOwnZone ? [initial.zone] : []),
    here.zone,
  ]);
  const zone = isGuessed
    ? (likelyZone(`${date}T${when.time}`, zones, places, here.nowMs) ?? "")
    : (when.zone ?? initial.zone);
  useEffect(() => {
    if (zone !== when.zone) setValue("when.zone", zone, { shouldValidate: zone !== "" });
  }, [zone, when.zone, setValue]);
  return { zones, keepZone: () => setChosen(true) };
}

interface Props {
  timeLabel: string;
  entryTime: EntryTime;
  /** Nothing but the time has been entered. */
  isBlank: boolean;
}

export function MomentFields({ timeLabel, entryTime, isBlank }: Props) {
  const { getValues, setValue } = useFormContext<Fields>();
  const { nowMs } = useClock();
  const when = useWatch<Fields, "when">({ name: "when" });
  useRunningTime(entryTime.isForNow, isBlank);
  const { zones, keepZone } = useZoneChoice(when, entryTime);
  const followTime = (time: string) => setValue("when.date", entryTime.dateFor({ ...getValues("when"), time }));
  const lastDate = zones
    .map((zone) => dateOf(nowMs, zone))
    .sort()
    .at(-1);
  return (
    <>
      <div className="side-by-side">
        <PickerField name="when.time" type="time" label={timeLabel} onPick={followTime} />
        <PickerField
          name="when.date"
          type="date"
          label={m.entry_time_date_label()}
          max={lastDate}
          onPick={entryTime.keepDate}
        />
      </div>
      {zones.length > 1 && (
        <ChoiceField
          name="when.zone"
          label={m.entry_time_zone_label()}
          options={Object.fromEntries(zones.toSorted().map((zone) => [zone, cityOf(zone)]))}
          revalidates="when.time"
          onChoose={keepZone}
        />
      )}
    </>
  );
}
