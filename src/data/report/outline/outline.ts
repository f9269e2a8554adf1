import { APP_NAME, DISCLAIMER } from "../../account/text/notices";
import { adviceOutline } from "../../diet/outline/advice";
import type { StoredMarks } from "../../diet/rules/marks";
import { adviceMethod } from "../../diet/text/advice";
import type { FoodContext } from "../../food/rules/types";
import { fullDate } from "../../format/dates";
import { IAUC_EXPLAINED, iaucUnit, ratingLimits } from "../../meals/text/iauc";
import { RATING_LABELS } from "../../meals/text/meals";
import { withNumbersRead } from "../../medicine/rules/numbers";
import type { Report } from "../../schema/report";
import { RATINGS } from "../../schema/vocabulary";
import { dateOf } from "../../time/calendar";
import { lastDays, within } from "../../time/spans";
import { followUpsOf, NOTE_WINDOW_DAYS } from "../rules/followUps";
import { followUpText } from "../text/followUps";
import { CALCULATION, COUNTING, followUpMethod, INCLUSION, LIMITS, SENSOR_FIGURES } from "../text/method";
import { historyOutline, patientOutline } from "./background";
import { unusualDaysNote } from "./episodes";
import { headacheOutline } from "./headacheDays";
import { rankedOutline } from "./rankedMeals";
import { testOutline } from "./testFindings";
import { changesOutline, medicineOutline } from "./treatment";

function followUpOutline(report: Report, madeOn: string) {
  const { history, glucoseEpisodes: episodes = [], diary, unit } = report;
  const days = within(diary?.days ?? [], lastDays(NOTE_WINDOW_DAYS, madeOn));
  const notes = followUpsOf(history, { diary: { days, intakes: diary?.intakes ?? [] }, episodes, today: madeOn });
  return {
    heading: "To follow up",
    points: [...notes.flatMap((note) => followUpText(note, unit, madeOn)), ...unusualDaysNote(report)],
    whenNone: `The app flagged nothing in the history${diary ? ", the diary" : ""} or the readings.`,
  };
}

function methodOutline({ unit, diary, glucose }: Report) {
  const ranges = ratingLimits(unit);
  const limits = RATINGS.map((rating) => `${RATING_LABELS[rating].toLowerCase()} (${rating}) ${ranges[rating]}`);
  const topics = [
    diary && { name: "Days", text: COUNTING },
    { name: "Ratings", text: `By iAUC in ${iaucUnit(unit)}: ${limits.join(", ")}. ${IAUC_EXPLAINED}` },
    { name: "Calculation", text: `${CALCULATION} ${INCLUSION}` },
    glucose && { name: "Sensor figures", text: SENSOR_FIGURES },
    { name: "Advice", text: adviceMethod(unit) },
    { name: "To follow up", text: followUpMethod(unit) },
    { name: "Limitations", text: LIMITS },
  ];
  return { heading: "Method", topics: topics.filter((topic) => topic !== undefined) };
}

/**
 * Every section, list and sentence of a report. The screen and the PDF only draw it.
 * All comes from the stored copy, except that advice and picked changes follow today's `foods` and `marks`.
 */
export function reportOutline({ diary, ...stored }: Report, foods: FoodContext, marks?: StoredMarks) {
  const report = { ...stored, diary: diary && { ...diary, intakes: diary.intakes.map(withNumbersRead) } };
  const madeOn = report.diary?.today ?? dateOf(Date.parse(report.createdAt), report.zone);
  return {
    title: "Migraine diary and glucose test",
    maker: APP_NAME,
    fileName: `migraine-report-${madeOn}.pdf`,
    patient: patientOutline(report),
    banner: report.email === null ? "SAMPLE: generated data, not a real patient" : null,
    madeOn: fullDate(madeOn),
    purpose:
      "To support migraine prevention, the patient logged meals and glucose readings at home. Each meal is rated by the " +
      `rise in glucose over the next two hours: the incremental area under the curve (iAUC), in ${iaucUnit(report.unit)}.`,
    followUps: followUpOutline(report, madeOn),
    headaches: headacheOutline(report),
    medicines: medicineOutline(report),
    history: historyOutline(report),
    changes: changesOutline(report, foods),
    test: testOutline(report),
    advice: adviceOutline(report, foods, marks),
    ranked: rankedOutline(report),
    method: methodOutline(report),
    disclaimer: DISCLAIMER,
  };
}

export type Outline = ReturnType<typeof reportOutline>;
