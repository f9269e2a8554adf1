import { importedReadingId } from "../../src/data/schema/ids";
import { LOWEST_STAMP } from "../../src/data/schema/protocol";
import type { Change, DataOf } from "../../src/data/schema/records";
import { OBSTACLES } from "../../src/data/schema/vocabulary";
import { times } from "./client";

export const stamp = (minute: number) => new Date(Date.UTC(2027, 0, 5, 9, minute)).toISOString();

const live = <K extends Change["kind"]>(kind: K, id: string, updatedAt: string, data: DataOf<K>) => ({
  kind,
  id,
  updatedAt,
  deleted: false as const,
  data,
});

export const meal = (id: string, food = "porridge", updatedAt = stamp(0)) =>
  live("meal", id, updatedAt, { eatenAt: stamp(0), type: "breakfast", items: [{ name: food, portion: null }] });

/** An imported sensor file, with a reading every five minutes. */
export const readings = (count: number) =>
  times(count, (index) => {
    const [takenAt, valueMgdl] = [stamp(index * 5), 80 + (index % 70)];
    const data = { takenAt, valueMgdl, source: "import" as const, importId: "3f0c2a9e-6d1b-4c57-9a40-8e5b7d21c6f3" };
    return live("reading", importedReadingId(takenAt, valueMgdl), LOWEST_STAMP, data);
  });

export const history = (weightKg = 64, updatedAt = stamp(0)) =>
  live("history", "history", updatedAt, {
    doctorDiagnosis: true,
    migraineDaysPerMonth: 5,
    aura: false,
    preventiveMeds: ["topiramate"],
    diabetes: false,
    pregnant: false,
    eatingDisorder: false,
    dietType: "vegetarian",
    allergies: [],
    heightCm: 170,
    weightKg,
    completedAt: stamp(0),
  });

export function report(id: string, mealCount = 1) {
  const observed = { from: "2027-01-05", to: "2027-01-18", migraineDays: 2, observedDays: 14 };
  return live("report", id, stamp(0), {
    createdAt: stamp(0),
    zone: "Europe/Warsaw",
    unit: "mgdl",
    email: null,
    history: history().data,
    testStart: observed.from,
    testEnd: observed.to,
    meals: times(mealCount, (index) => ({
      ...meal("").data,
      id: `meal-${index}`,
      baselineMgdl: 90,
      iaucMgdlMin: 1875,
      rating: "green",
      curve: times(121, (minute) => [minute, 90 + minute / 8]),
    })),
    leftOut: Object.fromEntries(OBSTACLES.map((obstacle) => [obstacle, 0])) as DataOf<"report">["leftOut"],
    readingCounts: { manual: 0, import: 121 * mealCount },
    tips: [],
    mixed: [],
    migraine: { total: observed, weeks: [], last28: observed, ratePer30Days: null },
    unusualDays: { low: [], high: [] },
  });
}
