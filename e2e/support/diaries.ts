import { extractText } from "unpdf";
import { writePlain } from "../../src/data/glucose/import/testing/writers";
import { instantOfWallClock, MINUTE_MS } from "../../src/data/time/calendar";
import { day, type Phone } from "./Phone";

/** Readings at minutes 0, 30, 60, 90 and 120, whose iAUC is 1875, 3000 and 5100 mg/dL·min. */
export const CURVES = {
  green: [90, 120, 110, 100, 95],
  amber: [90, 130, 130, 110, 90],
  red: [90, 160, 150, 130, 90],
};

export interface TestMeal {
  at: string;
  foods: string[];
  curve: number[];
}

export const EIGHT_MEALS: TestMeal[] = [
  { at: `${day(1)}T08:00`, foods: ["Eggs", "Spinach"], curve: CURVES.green },
  { at: `${day(2)}T08:00`, foods: ["eggs", "Spinach"], curve: CURVES.green },
  { at: `${day(3)}T08:00`, foods: ["Cornflakes"], curve: CURVES.red },
  { at: `${day(4)}T08:00`, foods: ["Cornflakes"], curve: CURVES.red },
  { at: `${day(5)}T13:00`, foods: ["żurek"], curve: CURVES.amber },
  { at: `${day(6)}T13:00`, foods: ["борщ"], curve: CURVES.green },
  { at: `${day(7)}T19:00`, foods: ["Salmon"], curve: CURVES.green },
  { at: `${day(13)}T19:00`, foods: ["Salmon"], curve: CURVES.green },
];

export function fileFor(meals: TestMeal[], zone: string) {
  const samples = meals.flatMap(({ at, curve }) =>
    curve.map((valueMgdl, index) => ({ atMs: instantOfWallClock(at, zone) + index * 30 * MINUTE_MS, valueMgdl })),
  );
  return writePlain(samples, { zone });
}

/** From Home during a test to the given day, with these meals and their readings entered. */
export async function enterMeals(phone: Phone, meals: TestMeal[], onDay = 15) {
  await phone.setClock(`${day(onDay)}T10:00`);
  for (const { foods, at } of meals) await phone.logMeal(foods, at);
  await phone.goTo("Glucose");
  await phone.importFile(fileFor(meals, phone.zone));
}

export async function pdfText(bytes: Uint8Array) {
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return text.replace(/\s+/g, " ");
}
