import type { FoodContext } from "../../food/rules/types";
import { dateRange, fullDate } from "../../format/dates";
import {
  MEDICINE_WINDOW_DAYS,
  medicineKey,
  medicinesTaken,
  medicineUse,
  type MedicineUse,
} from "../../medicine/rules/medicineDays";
import { MEDICINE_GROUP_LABELS, medicineSummary } from "../../medicine/text/medicines";
import { changesTried } from "../../programme/rules/weeks";
import { changeToday } from "../../programme/text/pickedChange";
import { howItWent } from "../../programme/text/programme";
import type { Report } from "../../schema/report";
import type { ReportDiary } from "../../schema/reportParts";
import { datesOf, lastDays } from "../../time/spans";

function daysAgainstLimit({ group, dates, limitDays }: MedicineUse) {
  const name = group === "several" ? "Together" : MEDICINE_GROUP_LABELS[group];
  return `${name}: ${dates.length} of ${MEDICINE_WINDOW_DAYS} days${limitDays === null ? "" : ` (limit ${limitDays})`}.`;
}

const recentUse = ({ intakes, today }: ReportDiary) => ({
  label: dateRange(lastDays(MEDICINE_WINDOW_DAYS, today).from, today),
  text: medicineUse(intakes, today).map(daysAgainstLimit).join(" "),
});

export function medicineOutline({ history, diary }: Report) {
  const { preventiveMeds, earlierPreventives = [], acuteMeds = [] } = history;
  const intakes = diary?.intakes ?? [];
  const [since] = datesOf(intakes);
  const taken = medicinesTaken(intakes);
  const unlogged = acuteMeds.filter((name) => !taken.some((one) => medicineKey(one.name) === medicineKey(name)));
  const facts = [
    { label: "Preventive", text: preventiveMeds.join(", ") || "None" },
    { label: "Earlier preventives", text: earlierPreventives.join(", ") },
    ...(diary ? [recentUse(diary)] : []),
    ...taken.map((one, index) => ({
      label: index === 0 ? `Since ${fullDate(since!)}` : "",
      text: `${one.name} on ${medicineSummary(one)}`,
    })),
    { label: taken.length > 0 ? "Also for attacks" : "For attacks", text: unlogged.join(", ") },
  ];
  return { heading: "Medicines", facts: facts.filter(({ text }) => text) };
}

export function changesOutline({ diary }: Report, foods: FoodContext) {
  const changes = changesTried(diary?.weeks ?? []).map(({ change, weeks }) => ({
    sentence: changeToday(change, foods).sentence,
    outcome: howItWent(weeks),
  }));
  return { heading: "Changes tried", changes };
}
