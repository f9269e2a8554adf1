import { expect } from "@playwright/test";
import { generateDiary } from "../../src/data/sample/generateDiary";
import { importedReadingId } from "../../src/data/schema/ids";
import { toInstant } from "../../src/data/time/calendar";
import { pdfText } from "./diaries";
import { openOn, record, seedPatient } from "./headaches";
import { day, type Phone } from "./Phone";

/** The meals of some days with a sensor's readings, every 15 minutes, as the server holds them. */
export function measuredDays(from: number, to: number) {
  const { meals, samples } = generateDiary(day(from), day(to), "Europe/Berlin");
  const readings = samples
    .filter((_, index) => index % 3 === 0)
    .map(({ atMs, valueMgdl }) => ({ takenAt: toInstant(atMs), valueMgdl, source: "import" }));
  return [
    ...meals.map((meal) => record("meal", meal.eatenAt, meal)),
    ...readings.map((reading) => record("reading", importedReadingId(reading.takenAt, reading.valueMgdl), reading)),
  ];
}

/** A patient who wore a sensor for 14 days, and has made her first report on the evening of day 15. */
export async function withFirstReport(phone: Phone, server, entries = [], answers = {}) {
  const email = await seedPatient(server, 15, [...measuredDays(1, 14), ...entries], answers);
  await openOn(phone, email, 15);
  await phone.makeReport();
  return email;
}

/** Week 1 begins on day 15. */
export const startOfWeek = (phone: Phone, week: number) => phone.setClock(`${day(8 + 7 * week)}T20:00`);

export const nextStep = (phone: Phone) => phone.page.getByRole("region", { name: "Next step" }).getByRole("heading");

export async function updateReport(phone: Phone) {
  await phone.tap("Update the report");
  await expect(phone.page.getByRole("button", { name: "Export PDF" })).toBeVisible();
}

export const exportedText = async (phone: Phone, button = "Export PDF") => pdfText(await phone.download(button));
