import { group } from "d3-array";
import type { Intake } from "../../schema/headache";
import { MEDICINE_CLASSES, type MedicineClass } from "../../schema/headacheVocabulary";
import { datesOf, lastDays, within } from "../../time/spans";

export const MEDICINE_WINDOW_DAYS = 30;
const NEAR_DAYS = 2;

/** Days a month from which ICHD-3 (8.2) speaks of overuse, if it lasts over three months. It sets none for the rest. */
const LIMIT_DAYS: Partial<Record<MedicineClass, number>> = {
  triptan: 10,
  ergot: 10,
  opioid: 10,
  combination: 10,
  simple: 15,
};
const LOWEST_LIMIT_DAYS = 10;

export interface MedicineUse {
  /** "several" is all classes that have a limit, taken together. */
  group: MedicineClass | "several";
  dates: string[];
  limitDays: number | null;
  level: "below" | "near" | "reached";
}

function measure(group: MedicineUse["group"], intakes: Intake[], limitDays: number | null): MedicineUse {
  const dates = datesOf(intakes);
  const left = (limitDays ?? Infinity) - dates.length;
  return { group, dates, limitDays, level: left <= 0 ? "reached" : left <= NEAR_DAYS ? "near" : "below" };
}

/** The classes taken in the 30 days up to `today`. Days count, not doses. */
export function medicineUse(intakes: readonly Intake[], today: string): MedicineUse[] {
  const recent = within(intakes, lastDays(MEDICINE_WINDOW_DAYS, today));
  const byClass = MEDICINE_CLASSES.map((group) => {
    const taken = recent.filter(({ medicineClass }) => medicineClass === group);
    return measure(group, taken, group === "unknown" ? LOWEST_LIMIT_DAYS : (LIMIT_DAYS[group] ?? null));
  }).filter(({ dates }) => dates.length > 0);

  const limited = byClass.filter(({ group }) => group in LIMIT_DAYS);
  if (limited.length < 2 || limited.some(({ level }) => level === "reached")) return byClass;
  const together = recent.filter(({ medicineClass }) => medicineClass in LIMIT_DAYS);
  const several = measure("several", together, LOWEST_LIMIT_DAYS);
  return several.level === "below" ? byClass : [...byClass, several];
}

/** The one use to mention where there is room for only one. */
export const mostPressing = (uses: readonly MedicineUse[]) =>
  uses.find(({ level }) => level === "reached") ?? uses.find(({ level }) => level === "near");

/** The form in which two names are the same medicine. */
export const medicineKey = (name: string) =>
  name.normalize("NFKD").replace(/\p{M}/gu, "").toLowerCase().replace(/\s+/g, " ").trim();

/** The same on every phone, so that a medicine entered twice on one day is stored once. */
export const intakeId = ({ date, name }: Pick<Intake, "date" | "name">) =>
  `${date}_${[...medicineKey(name)].slice(0, 44).join("")}`;

/** Each medicine with its days and how often it helped, the most used first. The latest entry gives name and class. */
export function medicinesTaken(intakes: readonly Intake[]) {
  const latestFirst = intakes.toSorted((a, b) => b.date.localeCompare(a.date));
  const byKey = group(latestFirst, ({ name }) => medicineKey(name));
  return [...byKey.values()]
    .map((taken) => {
      const { name, medicineClass } = taken[0]!;
      const daysWith = (answer: Intake["helped"]) => taken.filter(({ helped }) => helped === answer).length;
      const helped = { yes: daysWith("yes"), partly: daysWith("partly"), no: daysWith("no") };
      return { name, medicineClass, days: datesOf(taken).length, helped };
    })
    .sort((a, b) => b.days - a.days);
}
