import type { HeadacheDay, Intake } from "../../schema/headache";
import type { MedicineClass } from "../../schema/headacheVocabulary";
import { addDays, datesBetween, daysBetween } from "../../time/calendar";
import { datesOf, lastDays, within, type Span } from "../../time/spans";

export interface HeadacheDiary {
  days: readonly HeadacheDay[];
  intakes: readonly Intake[];
}

export const DAY_KINDS = ["migraine", "otherHeadache", "free", "unknown"] as const;
export type DayKind = (typeof DAY_KINDS)[number];

/** An entry that says only "no migraine" leaves other headaches open, so its day is unknown. */
export function kindOf(day: HeadacheDay | null | undefined): DayKind {
  if (!day) return "unknown";
  if (day.intensity !== null) return "migraine";
  if (day.otherHeadache) return "otherHeadache";
  return day.headacheFree ? "free" : "unknown";
}

/** Null without a migraine, and for an imported one that has no intensity. Any answer since then replaces that. */
export const intensityOf = (day: HeadacheDay | null | undefined) =>
  day?.isUnrated && day.intensity === 0 ? null : (day?.intensity ?? null);

export const hasHeadache = (day: HeadacheDay | null | undefined) => ["migraine", "otherHeadache"].includes(kindOf(day));

const ONLY_FOR_MIGRAINE: MedicineClass[] = ["triptan", "ergot", "gepant", "ditan"];

/**
 * The medicine that puts a day's "no migraine" in doubt, until the patient has been asked. An attack that a triptan
 * stopped makes a migraine day (IHS guidelines for trials, 2020), but she may well have felt fine by the evening.
 */
export const medicineInDoubt = (day: HeadacheDay, intakes: readonly Intake[]) =>
  day.intensity === null && !day.medicineNotForMigraine
    ? intakes.find(({ date, medicineClass }) => date === day.date && ONLY_FOR_MIGRAINE.includes(medicineClass))
    : undefined;

export function countDays(diary: HeadacheDiary, { from, to }: Span) {
  const days = within(diary.days, { from, to });
  const ofKind = (kind: DayKind) => days.filter((day) => kindOf(day) === kind);
  const attacks = ofKind("migraine");
  const [migraine, otherHeadache, free] = [attacks.length, ofKind("otherHeadache").length, ofKind("free").length];
  const intensities = attacks.flatMap((day) => intensityOf(day) ?? []);
  const intakes = within(diary.intakes, { from, to });
  const medicineDates = datesOf(intakes);
  const length = Math.max(0, daysBetween(from, to) + 1);
  return {
    from,
    to,
    length,
    migraine,
    otherHeadache,
    free,
    unknown: length - migraine - otherHeadache - free,
    /** Days with a migraine or another headache. */
    headache: migraine + otherHeadache,
    /** Days on which it is known whether there was a migraine. It includes those that say only "no migraine". */
    answered: days.length,
    /** Those that say only "no migraine". */
    partlyAnswered: ofKind("unknown").length,
    medicine: medicineDates.length,
    /** Unanswered days with a medicine. They probably had a headache, unlike most days that are skipped. */
    medicineAlone: medicineDates.filter((date) => !days.some((day) => day.date === date)).length,
    /** Answered as without migraine, in spite of a migraine medicine. */
    inDoubt: days.filter((day) => medicineInDoubt(day, intakes)).length,
    lost: days.filter((day) => hasHeadache(day) && day.dayLost).length,
    /** Of the migraine days that have one. */
    meanIntensity: intensities.length === 0 ? null : intensities.reduce((sum, one) => sum + one) / intensities.length,
  };
}

export type DayCounts = ReturnType<typeof countDays>;

/** Whether no further day may have had a migraine. */
export const isExact = ({ answered, length, inDoubt }: DayCounts) => answered === length && inDoubt === 0;

/** Every date of a span with what is known of it, for a calendar. */
export function calendarDays(diary: HeadacheDiary, span: Span) {
  const byDate = new Map(diary.days.map((day) => [day.date, day]));
  const withMedicine = new Set(datesOf(diary.intakes));
  return datesBetween(span.from, span.to).map((date) => {
    const entry = byDate.get(date) ?? null;
    return { date, kind: kindOf(entry), entry, tookMedicine: withMedicine.has(date) };
  });
}

export type CalendarDay = ReturnType<typeof calendarDays>[number];

/**
 * The unknown days of the diary's last full week, which one answer can call free of headache. A day with a medicine is
 * left out, as it probably had a headache. Older days are not asked about: nobody remembers them well.
 */
export function openWeek(diary: HeadacheDiary, start: string, today: string) {
  const weeksDone = Math.floor(daysBetween(start, today) / 7);
  if (weeksDone < 1) return null;
  const week = lastDays(7, addDays(start, 7 * weeksDone - 1));
  const open = calendarDays(diary, week).filter((day) => day.kind === "unknown" && !day.tookMedicine);
  return open.length === 0 ? null : { ...week, dates: datesOf(open) };
}
