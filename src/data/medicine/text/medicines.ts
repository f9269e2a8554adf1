import * as m from "#messages";
import { fullDate } from "../../format/dates";
import { MEDICINE_WINDOW_DAYS, type MedicineUse } from "../rules/medicineDays";

export const MEDICINE_GROUP_LABELS: Record<MedicineUse["group"], () => string> = {
  triptan: m.medicine_group_triptan,
  simple: m.medicine_group_simple,
  combination: m.medicine_group_combination,
  opioid: m.medicine_group_opioid,
  ergot: m.medicine_group_ergot,
  gepant: m.medicine_group_gepant,
  ditan: m.medicine_group_ditan,
  other: m.medicine_group_other,
  unknown: m.medicine_group_unknown,
  several: m.medicine_group_several,
};

/** States the count and the limit. It never says what to take or to leave. */
export function medicineUseText({ group, dates, limitDays, level }: MedicineUse, lastDay?: string) {
  const use = { group: MEDICINE_GROUP_LABELS[group](), days: dates.length, totalDays: MEDICINE_WINDOW_DAYS };
  const date = lastDay && fullDate(lastDay);
  if (limitDays === null) {
    const count = date ? m.medicine_days_up_to({ ...use, date }) : m.medicine_days_recent(use);
    return `${count} ${m.medicine_days_no_limit()}`;
  }
  const standing = level !== "reached" ? level : dates.length > limitDays ? "above" : "at";
  const limited = { ...use, standing, limitDays, limit: group === "unknown" ? "lowest" : "own" };
  return date ? m.medicine_days_up_to_with_limit({ ...limited, date }) : m.medicine_days_recent_with_limit(limited);
}
