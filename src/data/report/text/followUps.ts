import * as m from "#messages";
import { fullDate } from "../../format/dates";
import { episodesText } from "../../glucose/text/episodes";
import { MEDICINE_WINDOW_DAYS } from "../../medicine/rules/medicineDays";
import { medicineUseText } from "../../medicine/text/medicines";
import type { Unit } from "../../schema/units";
import type { FollowUp } from "../rules/followUps";

/** A report is read long after its `lastDay`, so it names that day where Home speaks of the last 30. */
export function followUpText(followUp: FollowUp, unit: Unit, lastDay?: string): string | string[] {
  switch (followUp.code) {
    case "auraWithContraception":
      return followUp.isSurelyCombined
        ? m.follow_up_aura_with_combined_contraception()
        : m.follow_up_aura_with_unknown_contraception();
    case "frequentHeadache":
      return m.follow_up_frequent_headache({ days: followUp.daysPerMonth });
    case "frequentInDiary": {
      const values = { days: followUp.dates.length, totalDays: MEDICINE_WINDOW_DAYS };
      return lastDay
        ? m.follow_up_frequent_in_diary_up_to({ ...values, date: fullDate(lastDay) })
        : m.follow_up_frequent_in_diary(values);
    }
    case "medicineLimit":
      return `${medicineUseText(followUp.use, lastDay)} ${m.medicine_overuse_explained()}`;
    case "noDiagnosis":
      return m.follow_up_no_diagnosis();
    case "frequentMigraine":
      return m.follow_up_frequent_migraine({ days: followUp.daysPerMonth });
    case "unusualGlucose":
      return followUp.groups.map((episodes) => episodesText(episodes, unit));
  }
}
