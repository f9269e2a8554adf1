import { appleRecords, writeAppleZip } from "../../src/data/glucose/import/testing/packages";
import { sensorSeries } from "../../src/data/glucose/import/testing/writers";
import { day, type Phone } from "./Phone";

/** On the Glucose tab, late in a test: the questions that a file can raise, and the choice of a period. */
export async function fileQuestions(phone: Phone, look: (name: string) => Promise<void>) {
  await phone.pickFile(
    `Timestamp,Before (mg/dL),After (mg/dL),When,Offset\n${day(2)} 21:10:07,95,140,${day(2)} 08:00,-05:00\n${day(2)} 21:12:41,88,131,${day(2)} 13:00,-05:00`,
  );
  await look("import-columns");
  await phone.tap(/^Before/);
  await phone.tap(/^When/);
  await phone.text("World time").waitFor();
  await look("import-clock");
  await phone.closeSheet("Close");

  const sensor = sensorSeries(Date.parse(day(-5)), 96 * 9);
  await phone.pickFile(await writeAppleZip(appleRecords("Lingo", sensor), appleRecords("Contour", sensor.slice(0, 3))));
  await look("import-sources");
  await phone.tap(/^Lingo/);
  await phone.text("Which days do you want?").waitFor();
  await look("import-period");
  await phone.closeSheet("Close");
}
