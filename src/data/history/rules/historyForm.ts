import * as m from "#messages";
import * as z from "zod";
import { unclearAllergies } from "../../food/rules/allergies";
import { formatNumber } from "../../format/numbers";
import { refuse, splitList, trimmedOrNull, typedNumber } from "../../forms/typed";
import { answersSchema, typedNamesSchema, type Answers } from "../../schema/history";
import { allergyLabel, storedAllergy } from "../text/allergies";

const yesOrNo = z.preprocess((choice: string | null) => (choice ? choice === "yes" : null), answersSchema.shape.aura);

const MEANS_NOTHING = /^(none|no|nothing|nil|n\/?a|-+)\.?$/i;

const typedNames = z
  .string()
  .transform((typed) => splitList(typed).filter((name) => !MEANS_NOTHING.test(name)))
  .transform((names, context) => {
    const checked = typedNamesSchema.safeParse(names);
    return checked.data ?? refuse(context, checked.error.issues[0]!.message);
  });

const typedAllergies = typedNames.transform((labels) => labels.map(storedAllergy));

const numberIn = (unitLabel: () => string) => z.string().transform((typed) => typedNumber(typed, unitLabel()));

const optionalNumberIn = (unitLabel: () => string) =>
  trimmedOrNull.transform((typed) => (typed === null ? null : typedNumber(typed, unitLabel())));

const optionalChoice = <Choice extends z.ZodType>(choice: Choice) =>
  z.preprocess((chosen: string) => chosen || null, choice);

/** Nobody is under 3 cm tall, so such a number is in metres. */
function typedHeightCm(typed: string) {
  const metres = typedNumber(typed, "m");
  return Math.round(metres < 3 ? metres * 100 : typedNumber(typed, "cm"));
}

export const historyForm = z.object({
  doctorDiagnosis: yesOrNo,
  migraineDaysPerMonth: numberIn(m.history_unit_typed_after_days).pipe(answersSchema.shape.migraineDaysPerMonth),
  aura: yesOrNo,
  preventiveMeds: typedNames,
  diabetes: yesOrNo,
  pregnant: yesOrNo,
  eatingDisorder: yesOrNo,
  dietType: z.preprocess((choice: string | null) => choice, answersSchema.shape.dietType),
  allergies: typedAllergies,
  heightCm: z.string().transform(typedHeightCm).pipe(answersSchema.shape.heightCm),
  weightKg: numberIn(() => "kg").pipe(answersSchema.shape.weightKg),
  otherHeadacheDaysPerMonth: optionalNumberIn(m.history_unit_typed_after_days).pipe(
    answersSchema.shape.otherHeadacheDaysPerMonth.unwrap(),
  ),
  acuteMeds: typedNames,
  earlierPreventives: typedNames,
  contraception: optionalChoice(answersSchema.shape.contraception),
  caffeineDrinksPerDay: optionalNumberIn(m.history_unit_typed_after_drinks).pipe(
    answersSchema.shape.caffeineDrinksPerDay.unwrap(),
  ),
  name: trimmedOrNull.pipe(answersSchema.shape.name.unwrap()),
  birthDate: trimmedOrNull.pipe(z.iso.date({ error: m.history_invalid_birth_date }).nullable()),
  sex: optionalChoice(answersSchema.shape.sex),
});

const clearAllergies = typedAllergies.transform((allergies, context) => {
  const [unclear] = unclearAllergies(allergies);
  return unclear ? refuse(context, m.history_invalid_allergy({ allergy: unclear })) : allergies;
});

const LONGEST_MONTH_DAYS = 31;
const AGE = { adult: 18, oldest: 120 };

/** Beyond these, in kg/m², the height or the weight is a slip, such as a missing digit. */
const BODY_MASS_INDEX = { lowest: 11, highest: 100 };

const yearsBefore = (today: string, years: number) => `${Number(today.slice(0, 4)) - years}${today.slice(4)}`;

/** What cannot be true today, or beside the other answers. Only the form asks this: stored histories may hold such. */
function plausibleAnswers(today: string, { migraineDaysPerMonth = 0, heightCm }: Partial<Answers>) {
  const { birthDate, otherHeadacheDaysPerMonth, weightKg } = historyForm.shape;
  const fitsHeight = (kg: number) => {
    const index = heightCm && kg / (heightCm / 100) ** 2;
    return !index || (index >= BODY_MASS_INDEX.lowest && index <= BODY_MASS_INDEX.highest);
  };
  return {
    allergies: clearAllergies,
    birthDate: birthDate
      .refine((date) => !date || (date >= yearsBefore(today, AGE.oldest) && date < today), {
        error: m.history_invalid_birth_date,
        abort: true,
      })
      .refine((date) => !date || date <= yearsBefore(today, AGE.adult), m.history_invalid_age({ age: AGE.adult })),
    otherHeadacheDaysPerMonth: otherHeadacheDaysPerMonth.refine(
      (days) => (days ?? 0) + migraineDaysPerMonth <= LONGEST_MONTH_DAYS,
      m.history_invalid_headache_days(),
    ),
    weightKg: weightKg.refine(fitsHeight, m.history_invalid_weight_for_height()),
  };
}

/** The form for what has been typed so far. An answer that is not `shown` cannot be mended, and must not hold it up. */
export function historyFormOn(today: string, typed: HistoryFields, shown: readonly string[]) {
  const checks = Object.entries(plausibleAnswers(today, validAnswers(typed)));
  const ofShown = Object.fromEntries(checks.filter(([question]) => shown.includes(question)));
  return z.object({ ...historyForm.shape, ...ofShown });
}

export type HistoryFields = z.input<typeof historyForm>;
export type Question = keyof HistoryFields;

const QUESTIONS = historyForm.keyof().options;

function toTyped(answer: Answers[Question] | undefined) {
  if (typeof answer === "boolean") return answer ? "yes" : "no";
  if (typeof answer === "number") return formatNumber(answer);
  return Array.isArray(answer) ? answer.join(", ") : (answer ?? "");
}

export function toHistoryFields(answers: Partial<Answers>) {
  const shown = { ...answers, allergies: answers.allergies?.map(allergyLabel) };
  return Object.fromEntries(QUESTIONS.map((question) => [question, toTyped(shown[question])])) as HistoryFields;
}

/** The answers that are valid so far. */
export const validAnswers = (fields: HistoryFields): Partial<Answers> =>
  Object.fromEntries(
    QUESTIONS.flatMap((question) => {
      const answer = historyForm.shape[question].safeParse(fields[question]);
      return answer.success ? [[question, answer.data]] : [];
    }),
  );
