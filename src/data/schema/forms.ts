import * as z from "zod";
import { EARLIEST_DATE, instantOfWallClock, isInFuture, toInstant, wallClock } from "../therapy/calendar";
import { formatGlucose, isInRange, RANGE_LABELS, toMgdl, UNIT_LABELS, UNITS, type Unit } from "../therapy/units";
import { mealItemSchema, mealSchema, migraineDaySchema, type MealItem, type Reading } from "./diary";
import { calendarDate } from "./fields";
import { answersSchema, type Answers } from "./history";

// What people type, turned into what the record schemas take. The limits themselves are in those schemas.

/** `5,6` and `5.6` alike, with or without the field's own unit after it. NaN for anything else. */
function typedNumber(typed: string, unitLabel = "") {
  const plain = typed.normalize("NFKC").toLowerCase().trim().replace(/[,٫]/, ".");
  const [, digits, unit = ""] = /^(\d+\.?\d*|\.\d+)\s*(\S*)$/.exec(plain) ?? [];
  return unitLabel.toLowerCase().startsWith(unit) ? Number(digits) : NaN;
}

function refuse(context: z.RefinementCtx, message: string, ...path: PropertyKey[]) {
  context.addIssue({ code: "custom", message, path });
  return z.NEVER;
}

export interface Moment {
  date: string;
  time: string;
}

export function toMoment(atMs: number, zone: string): Moment {
  const [date = "", time = ""] = wallClock(atMs, zone).split("T");
  return { date, time };
}

const isDate = (date: string) => calendarDate.safeParse(date).success && date >= EARLIEST_DATE;

/**
 * Null while the date or the time is incomplete. An untouched time keeps its instant: its seconds, and its side of a
 * clock change that repeats an hour.
 */
export function instantOfMoment({ date, time }: Moment, zone: string, shownMs: number) {
  if (!isDate(date) || !/^\d\d:\d\d$/.test(time)) return null;
  const clock = `${date}T${time}`;
  return clock === wallClock(shownMs, zone) ? shownMs : instantOfWallClock(clock, zone);
}

export interface FormClock {
  zone: string;
  now: () => number;
  /** The instant that the form opened with. */
  shownMs: number;
}

const momentField = ({ zone, now, shownMs }: FormClock) =>
  z.object({ date: z.string(), time: z.string() }).transform((moment, context) => {
    if (!isDate(moment.date)) return refuse(context, "Enter a date from the year 2000 on.", "date");
    const atMs = instantOfMoment(moment, zone, shownMs);
    if (atMs === null) return refuse(context, "Enter the time.", "time");
    if (toMoment(atMs, zone).time !== moment.time) {
      return refuse(context, "The clocks went forward that night, so this time did not exist.", "time");
    }
    if (isInFuture(atMs, now())) {
      const field = moment.date > toMoment(now(), zone).date ? "date" : "time";
      return refuse(context, "This is in the future. Check the date and the time.", field);
    }
    return toInstant(atMs);
  });

const trimmedOrNull = z.string().transform((typed) => typed.trim() || null);

const typedItem = z
  .object({ name: z.string().trim(), portion: trimmedOrNull })
  .transform((item) => (item.name || item.portion ? item : null))
  .pipe(mealItemSchema.nullable());

export const mealForm = (clock: FormClock) =>
  z
    .object({
      when: momentField(clock),
      type: mealSchema.shape.type,
      items: z.array(typedItem).transform((lines, context) => {
        const items = mealSchema.shape.items.safeParse(lines.filter((line) => line !== null));
        return items.data ?? refuse(context, items.error.issues[0]!.message, 0, "name");
      }),
    })
    .transform(({ when, type, items }) => ({ eatenAt: when, type, items }));

export type MealFields = z.input<ReturnType<typeof mealForm>>;

export const toItemFields = (items: MealItem[]) => items.map(({ name, portion }) => ({ name, portion: portion ?? "" }));

function rangeMessage(value: number, unit: Unit) {
  const other = unit === "mgdl" ? "mmol" : "mgdl";
  const hint = isInRange(toMgdl(value, other)) ? ` If your meter shows ${UNIT_LABELS[other]}, choose that unit.` : "";
  return `This is outside the range of ${RANGE_LABELS[unit]}.${hint}`;
}

export const readingForm = (clock: FormClock, edited?: Reading) =>
  z
    .object({
      when: momentField(clock),
      glucose: z.object({ value: z.string(), unit: z.enum(UNITS) }).transform(({ value, unit }, context) => {
        // The field shows a rounded value; saving it untouched must not round the stored one.
        if (edited && value === formatGlucose(edited.valueMgdl, unit)) return { valueMgdl: edited.valueMgdl, unit };
        const number = typedNumber(value, UNIT_LABELS[unit]);
        const example = formatGlucose(101, unit);
        if (Number.isNaN(number))
          return refuse(context, `Enter the number on your meter, such as ${example}.`, "value");
        const valueMgdl = toMgdl(number, unit);
        return isInRange(valueMgdl) ? { valueMgdl, unit } : refuse(context, rangeMessage(number, unit), "value");
      }),
    })
    .transform(({ when, glucose }) => ({ takenAt: when, ...glucose }));

export const migraineForm = z.object({ note: trimmedOrNull.pipe(migraineDaySchema.shape.note) });

const yesOrNo = z.preprocess((choice: string | null) => (choice ? choice === "yes" : null), answersSchema.shape.aura);

const MEANS_NOTHING = /^(none|no|nothing|nil|n\/?a|-+)\.?$/i;

/** The entries of a typed list. A comma between digits is a decimal mark, as in "2,5 mg". */
export const splitList = (typed: string) =>
  typed
    .split(/[;\n，、]|,(?!\d)|(?<!\d),/)
    .map((entry) => entry.trim())
    .filter((entry) => entry !== "");

const typedNames = z
  .string()
  .transform((typed) => splitList(typed).filter((name) => !MEANS_NOTHING.test(name)))
  .transform((names, context) => {
    const checked = answersSchema.shape.allergies.safeParse(names);
    return checked.data ?? refuse(context, checked.error.issues[0]!.message);
  });

const numberIn = (unitLabel: string) => z.string().transform((typed) => typedNumber(typed, unitLabel));

/** Nobody is under 3 cm tall, so such a number is in metres. */
function typedHeightCm(typed: string) {
  const metres = typedNumber(typed, "m");
  return Math.round(metres < 3 ? metres * 100 : typedNumber(typed, "cm"));
}

export const historyForm = z.object({
  doctorDiagnosis: yesOrNo,
  migraineDaysPerMonth: numberIn("days").pipe(answersSchema.shape.migraineDaysPerMonth),
  aura: yesOrNo,
  preventiveMeds: typedNames,
  diabetes: yesOrNo,
  pregnant: yesOrNo,
  eatingDisorder: yesOrNo,
  dietType: z.preprocess((choice: string | null) => choice, answersSchema.shape.dietType),
  allergies: typedNames,
  heightCm: z.string().transform(typedHeightCm).pipe(answersSchema.shape.heightCm),
  weightKg: numberIn("kg").pipe(answersSchema.shape.weightKg),
});

export type HistoryFields = z.input<typeof historyForm>;
export type Question = keyof Answers;

const QUESTIONS = historyForm.keyof().options;

function toTyped(answer: Answers[Question] | undefined) {
  if (typeof answer === "boolean") return answer ? "yes" : "no";
  return Array.isArray(answer) ? answer.join(", ") : String(answer ?? "");
}

export const toHistoryFields = (answers: Partial<Answers>) =>
  Object.fromEntries(QUESTIONS.map((question) => [question, toTyped(answers[question])])) as HistoryFields;

/** The answers that are valid so far. */
export const validAnswers = (fields: HistoryFields): Partial<Answers> =>
  Object.fromEntries(
    QUESTIONS.flatMap((question) => {
      const answer = historyForm.shape[question].safeParse(fields[question]);
      return answer.success ? [[question, answer.data]] : [];
    }),
  );
