import { spanOfWeeks, WEEKS_IN_A_REVIEW } from "../programme/rules/weeks";
import type { HeadacheDay, Intake } from "../schema/headache";
import type { PickedChange, Week } from "../schema/programme";
import type { Keeping } from "../schema/programmeVocabulary";
import { addDays, datesBetween } from "../time/calendar";

/** The test's 14 days, eight weeks, and two days of the ninth. */
export const SAMPLE_DAYS = 72;

type Attack = [intensity: number, details?: Partial<HeadacheDay>];

const BAD: Partial<HeadacheDay> = { nausea: true, light: true, noise: true, dayLost: true, duration: "over12h" };

/** By day of the diary. She recalled six a month, had as many in weeks 1 to 4, and four in weeks 5 to 8. */
const ATTACKS: Record<number, Attack> = {
  3: [6, { light: true, duration: "4to12h" }],
  9: [8, { ...BAD, period: true }],
  10: [5, { period: true }],
  18: [5, { duration: "4to12h" }],
  24: [7, { nausea: true, light: true }],
  25: [4],
  31: [6, { light: true }],
  37: [8, { ...BAD, period: true }],
  38: [6, { nausea: true, period: true }],
  47: [5, { duration: "under4h" }],
  56: [6, { light: true, duration: "4to12h" }],
  65: [7, { ...BAD, period: true }],
  66: [5, { period: true }],
};
const OTHER_HEADACHES = [6, 21, 34, 44, 52, 61];
const FORGOTTEN = [28, 29, 50];

export function sampleHeadaches(start: string) {
  const days: HeadacheDay[] = [];
  const intakes: Intake[] = [];
  datesBetween(start, addDays(start, SAMPLE_DAYS - 1)).forEach((date, index) => {
    const number = index + 1;
    const day = { date, intensity: null, note: null };
    const [intensity, details] = ATTACKS[number] ?? [];
    if (intensity !== undefined) {
      days.push({ ...day, intensity, ...details });
      const helped = intensity >= 7 ? "partly" : "yes";
      if (intensity >= 5) intakes.push({ date, name: "Sumatriptan", medicineClass: "triptan", helped });
    } else if (OTHER_HEADACHES.includes(number)) {
      days.push({ ...day, otherHeadache: true });
      if (number % 2 === 0) intakes.push({ date, name: "Ibuprofen", medicineClass: "simple", helped: "yes" });
    } else if (!FORGOTTEN.includes(number)) days.push({ ...day, headacheFree: true });
  });
  return { days, intakes };
}

/** For each week, which of the changes she picked and how it went. She missed the fifth. */
const PICKS: ([change: number, kept: Keeping] | null)[] = [
  [0, "most"],
  [0, "most"],
  [1, "some"],
  [1, "most"],
  null,
  [2, "none"],
  [3, "some"],
  [3, "most"],
];

/** The second review is left to be done. */
export const sampleWeeks = (adviceFrom: string, changes: readonly PickedChange[]) =>
  PICKS.flatMap((pick, index): Week[] => {
    if (!pick) return [];
    const number = index + 1;
    const review = number === WEEKS_IN_A_REVIEW && { reviewedOn: spanOfWeeks(adviceFrom, number + 1).from };
    return [{ number, change: changes[pick[0]], kept: pick[1], ...review }];
  });
