import * as m from "#messages";
import { closeOutline } from "ionicons/icons";
import { readClock } from "../../../data/clock";
import { timeError } from "../../../data/headache/rules/dayForm";
import { deleteDose, setDoseTime } from "../../../data/medicine/medicines";
import { dosesOf } from "../../../data/medicine/rules/doses";
import type { Intake } from "../../../data/schema/headache";
import { UNKNOWN_TIME } from "../../../data/schema/headacheVocabulary";
import { wallClock } from "../../../data/time/calendar";
import { IconButton } from "../controls/Button";
import { useAttempt, useToast } from "../feedback/feedback";
import { SavedTime } from "../forms/Fields";

/** The time of each dose of a day's medicine. The last dose goes only with the medicine. */
export function Doses({ intake }: { intake: Intake & { id: string } }) {
  const attempt = useAttempt();
  const toast = useToast();
  const doses = dosesOf(intake);
  const removeDose = async (index: number) => toast(m.dose_removed(), { undo: await deleteDose(intake.id, index) });
  function errorOf(time: string) {
    const { nowMs, zone } = readClock();
    return timeError(intake.date, time, wallClock(nowMs, zone));
  }

  return doses.map((time, index) => (
    <div key={`${index}/${doses.length}`} className="dose">
      <SavedTime
        label={m.dose_time_label({ number: index + 1 })}
        value={time === UNKNOWN_TIME ? "" : time}
        errorOf={errorOf}
        onPick={(picked) => attempt(setDoseTime(intake.id, index, picked || UNKNOWN_TIME))}
      />
      {doses.length > 1 && (
        <IconButton
          icon={closeOutline}
          label={m.dose_remove_label({ number: index + 1, medicine: intake.name })}
          onClick={() => attempt(removeDose(index))}
        />
      )}
    </div>
  ));
}
