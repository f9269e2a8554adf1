import type { Answers } from "../schema/history";
import type { Report } from "../schema/report";
import { fromMgdl, UNIT_LABELS, type Unit } from "../schema/units";
import { OBSTACLES, type Obstacle, type Rating } from "../schema/vocabulary";
import { AMBER_FROM_MGDL_MIN, MAX_GAP_MIN, MIN_READINGS, RED_FROM_MGDL_MIN } from "../therapy/rating";
import { fullDate } from "./dates";
import { CONTRACEPTION_LABELS } from "./medicines";
import { capitalised, counted, listed } from "./words";

export const iaucUnit = (unit: Unit) => `${UNIT_LABELS[unit]}·min`;

/** In mmol/L·min it takes two decimals to keep 1999 and 2000 mg/dL·min, which differ in rating, apart. */
export const formatIauc = (iaucMgdlMin: number, unit: Unit) =>
  fromMgdl(iaucMgdlMin, unit).toFixed(unit === "mmol" ? 2 : 0);

export function ratingLimits(unit: Unit): Record<Rating, string> {
  const amber = formatIauc(AMBER_FROM_MGDL_MIN, unit);
  const red = formatIauc(RED_FROM_MGDL_MIN, unit);
  return { green: `below ${amber}`, amber: `${amber} to below ${red}`, red: `${red} or more` };
}

export const IAUC_EXPLAINED =
  "The iAUC is the area between the glucose curve and its level before the meal, over two hours. " +
  "The limits between the ratings are this app's own and are not clinically validated.";

const LEFT_OUT_REASONS: Record<Obstacle, string> = {
  overlap: "within two hours of another meal",
  inProgress: "whose two hours had not passed",
  noReadings: "without readings",
  noBaseline: "without a reading before the first bite",
  tooFewReadings: `with fewer than ${MIN_READINGS} readings`,
  gap: `with a gap of over ${MAX_GAP_MIN} minutes in the readings`,
};

export const leftOutReasons = (leftOut: Report["leftOut"]) =>
  listed(OBSTACLES.filter((why) => leftOut[why] > 0).map((why) => `${leftOut[why]} ${LEFT_OUT_REASONS[why]}`));

export function completeness({ meals, leftOut }: Report) {
  const left = OBSTACLES.reduce((sum, why) => sum + leftOut[why], 0);
  const rated = `${meals.length} of ${counted(meals.length + left, "logged meal")} could be rated.`;
  return left === 0 ? rated : `${rated} Left out: ${leftOutReasons(leftOut)}.`;
}

const yesOrNo = (answer: boolean) => (answer ? "Yes" : "No");

/** An optional question that was left blank has no row. */
export function historyRows(answers: Answers) {
  const { birthDate, sex, contraception } = answers;
  const rows: [label: string, answer: string | null | undefined][] = [
    ["Name", answers.name],
    ["Date of birth", birthDate && fullDate(birthDate)],
    ["Sex", sex && capitalised(sex)],
    ["Diagnosis confirmed by a doctor", yesOrNo(answers.doctorDiagnosis)],
    ["Migraine days a month, as recalled", String(answers.migraineDaysPerMonth)],
    ["Other headache days a month, as recalled", answers.otherHeadacheDaysPerMonth?.toString()],
    ["Aura", yesOrNo(answers.aura)],
    ["Medicines for attacks", answers.acuteMeds?.join(", ")],
    ["Preventive medication", answers.preventiveMeds.join(", ") || "None"],
    ["Earlier preventives", answers.earlierPreventives?.join(", ")],
    ["Hormonal contraception", contraception && CONTRACEPTION_LABELS[contraception]],
    ["Diabetes", yesOrNo(answers.diabetes)],
    ["Pregnant", yesOrNo(answers.pregnant)],
    ["Eating disorder", yesOrNo(answers.eatingDisorder)],
    ["Diet", capitalised(answers.dietType)],
    ["Allergies", answers.allergies.join(", ") || "None"],
    ["Drinks with caffeine a day", answers.caffeineDrinksPerDay?.toString()],
    ["Height and weight", `${answers.heightCm} cm, ${answers.weightKg} kg`],
  ];
  return rows.filter((row): row is [label: string, answer: string] => Boolean(row[1]));
}

export const iaucText = (iaucMgdlMin: number, unit: Unit) => `iAUC ${formatIauc(iaucMgdlMin, unit)} ${iaucUnit(unit)}`;
