import type { Meal } from "../schema/diary";
import type { HeadacheDay } from "../schema/headache";
import type { Answers } from "../schema/history";
import type { Sample } from "../schema/vocabulary";
import { addDays, datesBetween, instantOfWallClock, MINUTE_MS, startOfDate, toInstant } from "../time/calendar";
import { eatenOn, typedItem, type Eaten } from "./sampleMenu";

export const SAMPLE_ANSWERS: Answers = {
  doctorDiagnosis: true,
  migraineDaysPerMonth: 6,
  aura: false,
  preventiveMeds: [],
  diabetes: false,
  pregnant: false,
  eatingDisorder: false,
  dietType: "omnivore",
  allergies: ["Peanuts"],
  heightCm: 168,
  weightKg: 64,
};

const READING_EVERY_MIN = 5;
const PEAK_AT_MIN = 45;
const MEAL_EFFECT_MIN = 240;

/** Between -1 and 1, and the same on every run. */
const jitter = (seed: number) => (Math.sin(seed * 12.9898) * 43758.5453) % 1;

const riseShape = (minute: number) => ((minute / PEAK_AT_MIN) * Math.exp(1 - minute / PEAK_AT_MIN)) ** 2.5;

/** An invented patient who wears a sensor on every day from `from` to `to`. No real person's data is in it. */
export function generateDiary(from: string, to: string, zone: string) {
  const dates = datesBetween(from, to);
  const startMs = startOfDate(from, zone);
  const stepMs = READING_EVERY_MIN * MINUTE_MS;
  const samples: Sample[] = Array.from(
    { length: (startOfDate(addDays(to, 1), zone) - startMs) / stepMs },
    (_, step) => ({
      atMs: startMs + step * stepMs,
      valueMgdl: 92 + 3 * Math.sin(step / 40) + 1.5 * jitter(step),
    }),
  );

  const meals: Meal[] = [];
  function eat(date: string, { time, type, dish: [peakRiseMgdl, ...lines], isForgotten }: Eaten) {
    const seed = meals.length + 1;
    const atMs = instantOfWallClock(`${date}T${time}`, zone) + Math.round(4 * jitter(seed)) * stepMs;
    const items = lines.map(typedItem);
    if (!isForgotten) meals.push({ eatenAt: toInstant(atMs), type, items });
    const first = (atMs - startMs) / stepMs;
    for (const sample of samples.slice(first, first + MEAL_EFFECT_MIN / READING_EVERY_MIN)) {
      sample.valueMgdl += peakRiseMgdl * (1 + 0.2 * jitter(seed + 0.5)) * riseShape((sample.atMs - atMs) / MINUTE_MS);
    }
  }

  dates.forEach((date, day) => eatenOn(day).forEach((eaten) => eat(date, eaten)));

  const migraineDays = dates.map((date, day): HeadacheDay => {
    const hurts = day % 5 === 2;
    return { date, intensity: hurts ? 4 + (day % 4) : null, note: null };
  });

  return {
    meals,
    migraineDays,
    samples: samples.map(({ atMs, valueMgdl }) => ({ atMs, valueMgdl: Math.round(valueMgdl) })),
  };
}
