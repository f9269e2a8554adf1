import type { FoodContext } from "../food/types";
import type { History } from "../schema/history";
import type { Report } from "../schema/report";
import { RATINGS } from "../schema/vocabulary";
import { ADVICE_METHOD } from "../text/advice";
import { dateRange, fullDate } from "../text/dates";
import {
  baselineComparison,
  completeness,
  historyRows,
  IAUC_EXPLAINED,
  iaucUnit,
  OBSERVED_EXPLAINED,
  observedText,
  ratingLimits,
} from "../text/findings";
import { followUpText } from "../text/followUps";
import { RATING_LABELS } from "../text/meals";
import { CALCULATION, followUpMethod, INCLUSION, LIMITS } from "../text/method";
import { APP_NAME, DISCLAIMER } from "../text/notices";
import { counted, listed } from "../text/words";
import { countRatings } from "../therapy/evidence";
import { followUpsOf } from "../therapy/followUps";
import { dateOf } from "../time/calendar";
import { adviceOutline } from "./advice";
import { rankedOutline } from "./rankedMeals";

function historyOutline({ history }: Report, today: History) {
  const rows = historyRows(history);
  const lists = [history.preventiveMeds, history.allergies].map((names) => (names.length > 0 ? names : ["None"]));
  return {
    heading: "History, self-reported",
    rows: rows.map(([label, answer]) => ({ label, answer, names: lists.find((list) => list.join(", ") === answer) })),
    hasChanged: JSON.stringify(rows) !== JSON.stringify(historyRows(today)),
  };
}

function migraineOutline(report: Report) {
  const { total, weeks } = report.migraine;
  return {
    heading: "Migraine days",
    finding: `${observedText(total)}, ${dateRange(total.from, total.to)}`,
    comparison: baselineComparison(report),
    weeks: weeks.map((week) => ({ ...week, period: dateRange(week.from, week.to), finding: observedText(week) })),
    note: `Purple: migraine days. Grey: other observed days. ${OBSERVED_EXPLAINED}`,
  };
}

function overviewOutline(report: Report) {
  const counts = countRatings(report.meals);
  const limits = ratingLimits(report.unit);
  const { manual, import: imported } = report.readingCounts;
  const sources = [
    imported > 0 && `${counted(imported, "reading")} from a file`,
    manual > 0 && `${counted(manual, "reading")} entered by hand`,
  ].filter((source) => source !== false);
  const remedy =
    report.leftOut.overlap > report.meals.length ? " With two hours between meals, more of them count." : "";
  return {
    heading: "Meals and readings",
    ratings: RATINGS.map((rating) => ({
      rating,
      label: RATING_LABELS[rating],
      count: counted(counts[rating], "meal"),
      limits: `Rated ${rating}: iAUC ${limits[rating]} ${iaucUnit(report.unit)}`,
    })),
    note: `${completeness(report)}${remedy} Around the meals: ${listed(sources) || "no readings"}.`,
  };
}

/**
 * Every section, list and sentence of a report. The screen and the PDF only draw it.
 * All comes from the stored copy, except that what is known of `foods` today withholds advice that has become unsafe.
 */
export function reportOutline(report: Report, today: History, foods: FoodContext) {
  const { email, unit } = report;
  const madeOn = dateOf(Date.parse(report.createdAt), report.zone);
  return {
    title: "Glucose test report",
    maker: APP_NAME,
    fileName: `migraine-report-${madeOn}.pdf`,
    patient: email ?? "Sample patient",
    banner: email === null ? "SAMPLE: generated data, not a real patient" : null,
    madeOn: fullDate(madeOn),
    period: dateRange(report.testStart, report.testEnd),
    purpose:
      "To support migraine prevention, the patient logged meals and glucose readings at home. Each meal is rated by the " +
      `rise in glucose over the next two hours: the incremental area under the curve (iAUC), in ${iaucUnit(unit)}.`,
    followUps: {
      heading: "For the doctor to follow up",
      points: followUpsOf(report.history, report.unusualDays).map((followUp) => followUpText(followUp, unit)),
      whenNone: "The app flagged nothing in the history or the readings.",
    },
    history: historyOutline(report, today),
    migraine: migraineOutline(report),
    overview: overviewOutline(report),
    advice: adviceOutline(report, foods),
    ranked: rankedOutline(report),
    method: {
      heading: "Method",
      topics: [
        { name: "Ratings", text: IAUC_EXPLAINED },
        { name: "Calculation", text: `${CALCULATION} ${INCLUSION}` },
        { name: "Advice", text: ADVICE_METHOD },
        { name: "To follow up", text: followUpMethod(unit) },
        { name: "Limitations", text: LIMITS },
      ],
    },
    disclaimer: DISCLAIMER,
  };
}

export type Outline = ReturnType<typeof reportOutline>;
