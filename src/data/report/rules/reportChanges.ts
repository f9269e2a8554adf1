import { dequal } from "dequal/lite";
import { PERIOD_DAYS } from "../../headache/rules/progress";
import type { Report } from "../../schema/report";
import { REPORT_DIARY_DAYS } from "../../schema/reportLimits";
import { daysBetween } from "../../time/calendar";
import { lastDays, within } from "../../time/spans";

export type ReportChange = "headaches" | "weeks" | "meals" | "history" | "unit" | "age";

/** As they would be after a journey to the server, where a field that is undefined is lost. */
const isSame = (a: unknown, b: unknown) => dequal(JSON.parse(JSON.stringify([a])), JSON.parse(JSON.stringify([b])));

/** Why a meal was left out can change with the time alone, so only their number counts. */
const mealsOf = ({ meals, leftOut, glucose, unusualDays, glucoseEpisodes = [], firstTest }: Report) => [
  [meals, glucose, unusualDays, glucoseEpisodes, firstTest],
  Object.values(leftOut).reduce((sum, count) => sum + count, 0),
];

/** That a review was read shows nowhere in a report. */
const weeksOf = ({ diary }: Report) =>
  (diary?.weeks ?? []).flatMap(({ number, change, kept, impression, reviewedOn }) =>
    change || impression ? [[number, change, kept, impression, impression && reviewedOn]] : [],
  );

/** What a fresh report would say that the stored one does not. Days without an entry are a change once they fill a period. */
export function changesBetween(stored: Report, fresh: Report & Required<Pick<Report, "diary">>): ReportChange[] {
  const span = lastDays(REPORT_DIARY_DAYS, fresh.diary.today);
  const entriesOf = ({ diary }: Report) =>
    diary && [within(diary.days, span), within(diary.intakes, span), diary.measuredBaseline];
  const parts: Record<ReportChange, (report: Report) => unknown> = {
    headaches: entriesOf,
    weeks: weeksOf,
    meals: mealsOf,
    // The PDF carries the name of today.
    history: ({ history }) => ({ ...history, name: null }),
    unit: ({ unit }) => unit,
    age: ({ diary = fresh.diary }) => daysBetween(diary.today, fresh.diary.today) >= PERIOD_DAYS,
  };
  return (Object.keys(parts) as ReportChange[]).filter((part) => !isSame(parts[part](stored), parts[part](fresh)));
}
