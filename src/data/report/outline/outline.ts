import * as m from "#messages";
import { adviceOutline } from "../../diet/outline/advice";
import type { Finding } from "../../diet/rules/findings";
import type { StoredMarks } from "../../diet/rules/marks";
import type { FoodContext } from "../../food/rules/types";
import { fullDate } from "../../format/dates";
import { iaucUnit } from "../../meals/text/iauc";
import { withNumbersRead } from "../../medicine/rules/numbers";
import type { Report } from "../../schema/report";
import { dateOf } from "../../time/calendar";
import { lastDays, within } from "../../time/spans";
import { followUpsOf, NOTE_WINDOW_DAYS } from "../rules/followUps";
import { followUpText } from "../text/followUps";
import { historyOutline, patientOutline } from "./background";
import { dietOutline } from "./diet";
import { unusualDaysNote } from "./episodes";
import { headacheOutline } from "./headacheDays";
import { methodOutline } from "./method";
import { rankedOutline } from "./rankedMeals";
import { testOutline } from "./testFindings";
import { changesOutline, medicineOutline } from "./treatment";

function followUpOutline(report: Report, madeOn: string) {
  const { history, glucoseEpisodes: episodes = [], diary, unit } = report;
  const days = within(diary?.days ?? [], lastDays(NOTE_WINDOW_DAYS, madeOn));
  const notes = followUpsOf(history, { diary: { days, intakes: diary?.intakes ?? [] }, episodes, today: madeOn });
  return {
    heading: m.report_follow_ups_heading(),
    points: [...notes.flatMap((note) => followUpText(note, unit, madeOn)), ...unusualDaysNote(report)],
    whenNone: diary ? m.report_follow_ups_none() : m.report_follow_ups_none_without_diary(),
  };
}

/**
 * Every section, list and sentence of a report. The screen and the PDF only draw it.
 * All comes from the stored copy, except that advice and picked changes follow today's `foods` and `marks`, and the
 * `findings` today's diary.
 */
export function reportOutline(
  { diary, ...stored }: Report,
  foods: FoodContext,
  marks?: StoredMarks,
  findings: readonly Finding[] = [],
) {
  const report = { ...stored, diary: diary && { ...diary, intakes: diary.intakes.map(withNumbersRead) } };
  const madeOn = report.diary?.today ?? dateOf(Date.parse(report.createdAt), report.zone);
  const advice = adviceOutline(report, foods, marks);
  return {
    title: m.report_title(),
    maker: m.app_name(),
    fileName: m.report_file_name({ date: madeOn }),
    patient: patientOutline(report),
    banner: report.email === null ? m.report_sample_banner() : null,
    madeOn: fullDate(madeOn),
    purpose: m.report_purpose({ unit: iaucUnit(report.unit) }),
    followUps: followUpOutline(report, madeOn),
    headaches: headacheOutline(report),
    medicines: medicineOutline(report),
    history: historyOutline(report),
    changes: changesOutline(report, foods),
    test: testOutline(report),
    advice,
    diet: dietOutline(findings, advice),
    ranked: rankedOutline(report),
    method: methodOutline(report),
    disclaimer: m.app_disclaimer(),
  };
}

export type Outline = ReturnType<typeof reportOutline>;
