import Papa from "papaparse";
import { adviceOutline } from "../diet/outline/advice";
import { loadFoodContext } from "../food/context";
import type { FoodContext } from "../food/rules/types";
import { formatGlucose } from "../format/numbers";
import { capitalised } from "../format/words";
import { OFF_SCALE_LABELS } from "../glucose/text/measuring";
import { dayDetails, dayTitle } from "../headache/text/headache";
import { historyRows } from "../history/text/historyRows";
import { withStarts } from "../meals/rules/highStarts";
import { foodsWithPortions, mealTypeLabel, ratingText } from "../meals/text/meals";
import { withNumbersRead } from "../medicine/rules/numbers";
import { MEDICINE_GROUP_LABELS, RELIEF_LABELS } from "../medicine/text/medicines";
import { spanOfWeeks } from "../programme/rules/weeks";
import { changeToday } from "../programme/text/pickedChange";
import { howItWent, impressionScore } from "../programme/text/programme";
import type { Reading } from "../schema/diary";
import { UNIT_LABELS } from "../schema/units";
import type { Database } from "../store/database";
import { offsetIn, toInstant } from "../time/calendar";
import { zoneOfReading } from "../time/places";
import { writeReadings, type Everything } from "./everything";

const COLUMNS = ["Time", "Entry", "Glucose (mg/dL)", "Details", "Note"];

type Row = [time: string, entry: string, valueMgdl: number | null, details: string, note?: string];

/**
 * A spreadsheet runs a cell that begins with one of these characters. Where it splits at semicolons or tabs it ignores
 * the quotes of a comma file, so a cell can also begin after one of those, or after a line break.
 */
const FORMULA = /[\s"]*[=+\-@＝＋－＠]/.source;
const [AT_START, AFTER_BREAK] = [new RegExp(`^(?=${FORMULA})`), new RegExp(`[;\\t\\r\\n](?=${FORMULA})`, "g")];
const asText = (cell: string) => cell.replace(AT_START, "'").replace(AFTER_BREAK, "$&'");

/** The local time with its offset: people read the first part, and programs get the exact instant. */
function localTime(instant: string, zone: string) {
  const atMs = Date.parse(instant);
  const offsetMs = offsetIn(zone)(atMs);
  const offset = toInstant(Math.abs(offsetMs)).slice(11, 16);
  return `${toInstant(atMs + offsetMs).slice(0, 19)}${offsetMs < 0 ? "-" : "+"}${offset}`;
}

function* rowsOf(
  all: Everything,
  foods: FoodContext,
  local: (instant: string, zone?: string) => string,
): Generator<Row> {
  const { email, consent, history, testStart } = all;
  yield [local(all.exportedAt), "Export", null, email ?? "Sample patient: generated data"];
  if (consent) yield [local(consent.consentAt), "Consent", null, `Wording version ${consent.wordingVersion}`];
  if (history) {
    for (const [label, answer] of historyRows(history))
      yield [local(history.completedAt), "History", null, label, answer];
  }
  for (const date of testStart ? [...testStart.earlier, testStart.date] : []) yield [date, "Test start", null, ""];
  for (const { eatenAt, type, items, zone, isUnmeasured } of all.meals) {
    yield [local(eatenAt, zone), "Meal", null, foodsWithPortions(items), mealTypeLabel(type)];
    if (isUnmeasured) yield [local(eatenAt, zone), "Not measuring this one", null, foodsWithPortions(items)];
  }
  for (const { name, meaning } of all.foodCorrections) {
    yield [local(all.exportedAt), "Food correction", null, name, meaning.is === "food" ? meaning.food : meaning.is];
  }
  for (const day of all.migraineDays) {
    const [entry, ...strength] =
      day.intensity === null ? [dayTitle(day)] : ["Migraine day", `Intensity ${day.intensity} of 10`];
    yield [day.date, entry, null, [...strength, ...dayDetails(day)].join(", "), day.note ?? ""];
    if (day.medicineNotForMigraine) yield [day.date, "Medicine was not for a migraine", null, ""];
  }
  for (const { date, name, medicineClass, helped } of all.intakes.map(withNumbersRead)) {
    yield [
      date,
      "Medicine",
      null,
      `${name} (${MEDICINE_GROUP_LABELS[medicineClass]})`,
      helped ? RELIEF_LABELS[helped] : "",
    ];
  }
  for (const { id, facts } of all.acknowledgements) {
    if (facts.length > 0) yield ["", "Acknowledged", null, id, facts.join(", ")];
  }
  if (all.programme) yield [all.programme.start, "Twelve weeks start", null, ""];
  for (const week of all.weeks) {
    const from = all.programme ? spanOfWeeks(all.programme.start, week.number).from : "";
    const change = week.change ? changeToday(week.change, foods).sentence : "";
    if (week.change || week.kept) yield [from, "Weekly change", null, change, howItWent([week])];
    if (week.reviewedOn) yield [week.reviewedOn, "Review", null, `Week ${week.number}`];
    if (week.impression) yield [week.reviewedOn ?? "", "Own view", null, impressionScore(week.impression)];
    if (week.isDiaryAlone) yield [week.reviewedOn ?? "", "After the twelve weeks", null, "Keep the diary alone"];
  }
  for (const { id, completedAt } of all.lessonProgress) yield [local(completedAt), "Lesson done", null, id];
  for (const { sentAt, fromSupport, text } of all.supportMessages) {
    yield [local(sentAt), fromSupport ? "Reply from support" : "Message to support", null, text];
  }
  for (const report of all.reports) {
    const { createdAt, testStart, testEnd, meals } = report;
    yield [local(createdAt), "Report", null, `Test from ${testStart} to ${testEnd}`];
    for (const { eatenAt, items, rating, iaucMgdlMin, zone, startedHigh } of withStarts(meals)) {
      const result = `${ratingText(rating, startedHigh)}, iAUC ${iaucMgdlMin} mg/dL·min`;
      yield [local(eatenAt, zone), "Rated meal", null, foodsWithPortions(items), result];
    }
    const diet = adviceOutline(report, foods, all.recommendations);
    if (diet.withheld) yield [local(createdAt), "Advice withheld", null, diet.withheld];
    for (const { heading, items } of diet.all) {
      for (const { title, evidence, tried, dismissed } of items) {
        const notes = [evidence, tried && "Tried", dismissed && "Dismissed"];
        yield [local(createdAt), heading, null, title, notes.filter(Boolean).join(". ")];
      }
    }
  }
  if (all.measuring) yield ["", "Measures with", null, capitalised(all.measuring.device)];
  const strips = all.measuring?.strips;
  if (strips) yield [local(strips.countedAt), "Strips counted", null, String(strips.count)];
  for (const { takenAt, zone, side } of all.offScale) {
    yield [local(takenAt, zone), `Meter read ${OFF_SCALE_LABELS[side]}`, null, ""];
  }
  for (const { importedAt, readingCount, offScaleDays } of all.imports) {
    yield [local(importedAt), "Import", null, `${readingCount} readings`];
    for (const date of offScaleDays.low) yield [date, "Sensor read Low", null, ""];
    for (const date of offScaleDays.high) yield [date, "Sensor read High", null, ""];
  }
}

export async function csvParts(db: Database, all: Everything, phoneZone: string): Promise<BlobPart[]> {
  const local = (instant: string, zone = phoneZone) => localTime(instant, zone);
  const zoneOf = zoneOfReading(all.imports);
  const readingRow = ({ takenAt, valueMgdl, source, ...place }: Reading): Row => [
    local(takenAt, zoneOf(place)),
    "Reading",
    valueMgdl,
    source === "manual" ? "Typed" : "Imported",
  ];

  // The patient's own unit comes last, so that the other columns are where programs expect them.
  const ownUnits = all.unit === "mmol" ? [all.unit] : [];
  const cells = ([time, entry, valueMgdl, details, note = ""]: Row) => [
    ...[time, entry, valueMgdl && Number(valueMgdl.toFixed(1)), asText(details), asText(note)],
    ...ownUnits.map((unit) => valueMgdl && formatGlucose(valueMgdl, unit)),
  ];
  const lines = (rows: Iterable<Row>) => `\r\n${Papa.unparse(Array.from(rows, cells))}`;
  return [
    // Without a byte-order mark, Excel reads the file in the system's code page.
    Papa.BYTE_ORDER_MARK + Papa.unparse([[...COLUMNS, ...ownUnits.map((unit) => `Glucose (${UNIT_LABELS[unit]})`)]]),
    lines(rowsOf(all, await loadFoodContext(db), local)),
    ...(await writeReadings(db, (readings) => lines(readings.map(readingRow)))),
  ];
}
