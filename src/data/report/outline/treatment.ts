import * as m from "#messages";
import type { FoodContext } from "../../food/rules/types";
import { dateRange, fullDate } from "../../format/dates";
import { coursesOf } from "../../history/rules/preventives";
import { courseText } from "../../history/text/preventives";
import {
  MEDICINE_WINDOW_DAYS,
  medicineKey,
  medicinesTaken,
  medicineUse,
  type MedicineUse,
} from "../../medicine/rules/medicineDays";
import { MEDICINE_GROUP_LABELS } from "../../medicine/text/medicines";
import { withRelief } from "../../medicine/text/relief";
import { changesTried, weekOf } from "../../programme/rules/weeks";
import { howItWent } from "../../programme/text/outcomes";
import { changeToday } from "../../programme/text/pickedChange";
import { PROGRAMME_WEEKS, type Keeping } from "../../schema/programmeVocabulary";
import type { Report } from "../../schema/report";
import type { ReportDiary } from "../../schema/reportParts";
import { datesOf, lastDays } from "../../time/spans";

function daysAgainstLimit({ group, dates, limitDays }: MedicineUse) {
  const name = group === "several" ? m.report_medicines_together() : MEDICINE_GROUP_LABELS[group]();
  const values = { group: name, days: dates.length, totalDays: MEDICINE_WINDOW_DAYS };
  return limitDays === null
    ? m.report_medicines_days(values)
    : m.report_medicines_days_with_limit({ ...values, limitDays });
}

const recentUse = ({ intakes, today }: ReportDiary) => ({
  label: dateRange(lastDays(MEDICINE_WINDOW_DAYS, today).from, today),
  text: medicineUse(intakes, today).map(daysAgainstLimit).join(" "),
});

const linesUnder = (label: string, texts: string[]) =>
  texts.map((text, index) => ({ label: index === 0 ? label : "", text }));

export function medicineOutline({ history, diary }: Report) {
  const { earlierPreventives = [], acuteMeds = [] } = history;
  const intakes = diary?.intakes ?? [];
  const [since] = datesOf(intakes);
  const taken = medicinesTaken(intakes);
  const unlogged = acuteMeds.filter((name) => !taken.some((one) => medicineKey(one.name) === medicineKey(name)));
  const courses = coursesOf(history);
  const current = courses.filter(({ isTaken }) => isTaken).map(courseText);
  const stopped = courses.filter(({ isTaken }) => !isTaken).map(courseText);
  const facts = [
    ...linesUnder(m.report_medicines_preventive(), current.length > 0 ? current : [m.report_medicines_no_preventive()]),
    ...linesUnder(m.preventive_report_stopped(), stopped),
    { label: m.report_medicines_earlier_preventives(), text: earlierPreventives.join(", ") },
    ...(diary ? [recentUse(diary)] : []),
    ...taken.map(({ name, days, helped }, index) => ({
      label: index === 0 ? m.report_medicines_since({ date: fullDate(since!) }) : "",
      text: withRelief(m.report_medicines_taken({ medicine: name, days }), helped),
    })),
    {
      label: taken.length > 0 ? m.report_medicines_also_for_attacks() : m.report_medicines_for_attacks(),
      text: unlogged.join(", "),
    },
  ];
  return { heading: m.report_medicines_heading(), facts: facts.filter(({ text }) => text) };
}

/** Of the weeks that are over, as only those are asked about. Empty in the first one. */
function keepingOf({ weeks, adviceFrom, today }: ReportDiary) {
  const countOf = (answer: Keeping) => weeks.filter(({ kept }) => kept === answer).length;
  const counts = { most: countOf("most"), some: countOf("some"), none: countOf("none") };
  const answered = counts.most + counts.some + counts.none;
  const total = Math.max(answered, Math.min(weekOf(adviceFrom, today) - 1, PROGRAMME_WEEKS));
  return [
    answered > 0 && m.report_keeping({ ...counts, weeks: total }),
    answered < total && m.report_keeping_unanswered({ weeks: total - answered }),
  ]
    .filter(Boolean)
    .join(" ");
}

export function changesOutline({ diary }: Report, foods: FoodContext) {
  const changes = changesTried(diary?.weeks ?? []).map(({ change, weeks }) => ({
    sentence: changeToday(change, foods).sentence,
    outcome: howItWent(weeks),
  }));
  return { heading: m.report_changes_heading(), changes, keeping: diary ? keepingOf(diary) : "" };
}
