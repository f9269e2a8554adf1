import * as m from "#messages";
import { appleRecords, writeAppleZip } from "../../src/data/glucose/import/testing/packages";
import { sensorSeries } from "../../src/data/glucose/import/testing/writers";
import { attacksUpTo, writeMigraineBuddy } from "../../src/data/headache/import/testing/migraineBuddy";
import { day, type Phone } from "./Phone";

/** On the Glucose tab, late in a test: the questions that a file can raise, and the choice of a period. */
export async function fileQuestions(phone: Phone, look: (name: string) => Promise<void>) {
  await phone.pickFile(
    `Timestamp,Before (mg/dL),After (mg/dL),When,Offset\n${day(2)} 21:10:07,95,140,${day(2)} 08:00,-05:00\n${day(2)} 21:12:41,88,131,${day(2)} 13:00,-05:00`,
  );
  await look("import-columns");
  await phone.tap(/^Before/);
  await phone.tap(/^When/);
  await phone.text(m.import_clock_utc()).waitFor();
  await look("import-clock");
  await phone.closeSheet(m.close());

  const sensor = sensorSeries(Date.parse(day(-5)), 96 * 9);
  await phone.pickFile(await writeAppleZip(appleRecords("Lingo", sensor), appleRecords("Contour", sensor.slice(0, 3))));
  await look("import-sources");
  await phone.tap(/^Lingo/);
  await phone.text(m.import_period_question()).waitFor();
  await look("import-period");
  await phone.closeSheet(m.close());
}

/** From the calendar: the way to an earlier diary, a question about it, and its preview. Nothing is saved. */
export async function earlierDiary(phone: Phone, look: (name: string) => Promise<void>) {
  await phone.openSheet(m.diary_import_link());
  await look("diary-import");
  await phone.pickFile("Datum;Art;Medikament\n13.01.2027;S;Ibu 400", m.diary_pick_file());
  await phone.text(m.diary_meaning_nothing()).waitFor();
  await look("diary-import-question");
  await phone.closeSheet(m.close());

  await phone.openSheet(m.diary_import_link());
  const forgotten = { start: `${day(-200)}T09:00`, minutes: 99_999, helpful: "1x Zauberpille" };
  await phone.pickFile(writeMigraineBuddy([...attacksUpTo(day(-2), 30, 5), forgotten]), m.diary_pick_file());
  await phone.fact(m.diary_count_migraine()).waitFor();
  await look("diary-import-preview");
  await phone.closeSheet(m.close());
}
