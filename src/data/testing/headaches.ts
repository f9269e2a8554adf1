import fc from "fast-check";
import { MEDICINE_CLASSES } from "../schema/headacheVocabulary";
import { addDays } from "../time/calendar";
import { START } from "./diaries";

export const day = (number) => addDays(START, number - 1);
export const numbers = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

export const noMigraine = (number) => ({ date: day(number), intensity: null, note: null });
export const attack = (number, intensity = 6) => ({ ...noMigraine(number), intensity });
export const otherHeadache = (number) => ({ ...noMigraine(number), otherHeadache: true });
export const free = (number) => ({ ...noMigraine(number), headacheFree: true });
export const freeDays = (from, to) => numbers(from, to).map(free);

export const intake = (number, medicineClass = "triptan", name = medicineClass) => ({
  date: day(number),
  name,
  medicineClass,
  helped: null,
});

export const diaryOf = (days, intakes = []) => ({ days, intakes });

const anyDayNumber = fc.integer({ min: 1, max: 105 });
const anyAnswer = fc.constantFrom(attack, otherHeadache, free, free, noMigraine, null);

export const anyDiary = fc.record({
  days: fc
    .array(anyAnswer, { maxLength: 105, size: "max" })
    .map((answers) => answers.flatMap((answer, index) => (answer ? [answer(index + 1)] : []))),
  intakes: fc.array(
    fc.tuple(anyDayNumber, fc.constantFrom(...MEDICINE_CLASSES)).map(([number, kind]) => intake(number, kind)),
    { maxLength: 80, size: "max" },
  ),
});
