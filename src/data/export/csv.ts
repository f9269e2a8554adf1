import { getLocale } from "#language";
import * as m from "#messages";
import Papa from "papaparse";
import { adviceOutline } from "../diet/outline/advice";
import { loadFoodContext } from "../food/context";
import type { FoodContext } from "../food/rules/types";
import { formatFixed, formatNumber } from "../format/numbers";
import { OFF_SCALE_LABELS } from "../glucose/text/measuring";
import { intensityOf } from "../headache/rules/days";
import { dayDetails, dayTitle } from "../headache/text/headache";
import { coursesOf } from "../history/rules/preventives";
import { historyRows } from "../history/text/historyRows";
import { courseDates } from "../history/text/preventives";
import { withStarts } from "../meals/rules/highStarts";
import { foodsWithPortions, mealTypeLabel, ratingText } from "../meals/text/meals";
import { withNumbersRead } from "../medicine/rules/numbers";
import { MEDICINE_GROUP_LABELS } from "../medicine/text/medicines";
import { RELIEF_LABELS } from "../medicine/text/relief";
import { memoize } from "../memoize";
import { spanOfWeeks } from "../programme/rules/weeks";
import { howItWent, impressionScore } from "../programme/text/outcomes";
import { changeToday } from "../programme/text/pickedChange";
import type { Reading } from "../schema/diary";
import { UNKNOWN_TIME } from "../schema/headacheVocabulary";
import { fromMgdl, UNIT_LABELS, type Unit } from "../schema/units";
import type { Database } from "../store/database";
import { offsetIn, toInstant } from "../time/calendar";
import { zoneOfReading } from "../time/places";
import { writeReadings, type Everything } from "./everything";

const DEVICES = { sensor: m.csv_device_sensor, meter: m.csv_device_meter, none: m.csv_device_none };

/** What spreadsheets in that language split a file at when it is opened with a click. */
const SEPARATORS = { en: ",", de: ";" };

type Row = [time: string, entry: string, valueMgdl: number | null, details: string, note?: string];

/**
 * A spreadsheet runs a cell that begins with one of these characters. Where it splits at another separator than
 * the file's it ignores the quotes, so a cell can also begin after any separator, or after a line break.
 */
const FORMULA = /[\s"]*[=+\-@＝＋－＠]/.source;
const [AT_START, AFTER_BREAK] = [new RegExp(`^(?=${FORMULA})`), new RegExp(`[,;\\t\\r\\n](?=${FORMULA})`, "g")];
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
  yield [local(all.exportedAt), m.csv_entry_export(), null, email ?? m.csv_sample_patient()];
  if (consent)
    yield [
      local(consent.consentAt),
      m.csv_entry_consent(),
      null,
      m.csv_consent_version({ version: consent.wordingVersion }),
    ];
  if (history) {
    for (const [label, answer] of historyRows(history))
      yield [local(history.completedAt), m.csv_entry_history(), null, label, answer];
    for (const course of coursesOf(history))
      yield [course.startedOn ?? "", m.csv_entry_preventive(), null, course.name, courseDates(course)];
  }
  for (const date of testStart ? [...testStart.earlier, testStart.date] : [])
    yield [date, m.csv_entry_test_start(), null, ""];
  for (const { eatenAt, type, items, zone, isUnmeasured } of all.meals) {
    yield [local(eatenAt, zone), m.csv_entry_meal(), null, foodsWithPortions(items), mealTypeLabel(type)];
    if (isUnmeasured) yield [local(eatenAt, zone), m.csv_entry_unmeasured_meal(), null, foodsWithPortions(items)];
  }
  for (const { name, meaning } of all.foodCorrections) {
    yield [
      local(all.exportedAt),
      m.csv_entry_food_correction(),
      null,
      name,
      meaning.is === "food" ? meaning.food : meaning.is,
    ];
  }
  for (const day of all.migraineDays) {
    const intensity = intensityOf(day);
    const [entry, ...strength] =
      intensity === null ? [dayTitle(day)] : [m.csv_entry_migraine_day(), m.csv_intensity({ intensity })];
    yield [day.date, entry, null, [...strength, ...dayDetails(day, String)].join(", "), day.note ?? ""];
    if (day.medicineNotForMigraine) yield [day.date, m.csv_entry_not_for_migraine(), null, ""];
  }
  for (const { date, name, medicineClass, helped, doseTimes = [] } of all.intakes.map(withNumbersRead)) {
    yield [
      date,
      m.csv_entry_medicine(),
      null,
      `${name} (${MEDICINE_GROUP_LABELS[medicineClass]()})`,
      helped ? RELIEF_LABELS[helped]() : "",
    ];
    for (const time of doseTimes.toSorted())
      yield [time === UNKNOWN_TIME ? date : `${date}T${time}`, m.csv_entry_dose(), null, name];
  }
  for (const { id, facts } of all.acknowledgements) {
    if (facts.length > 0) yield ["", m.csv_entry_acknowledged(), null, id, facts.join(", ")];
  }
  if (all.programme) yield [all.programme.start, m.csv_entry_programme_start(), null, ""];
  for (const week of all.weeks) {
    const from = all.programme ? spanOfWeeks(all.programme.start, week.number).from : "";
    const change = week.change ? changeToday(week.change, foods).sentence : "";
    if (week.change || week.kept) yield [from, m.csv_entry_weekly_change(), null, change, howItWent([week])];
    if (week.reviewedOn)
      yield [week.reviewedOn, m.csv_entry_review(), null, m.csv_review_week({ number: week.number })];
    if (week.impression) yield [week.reviewedOn ?? "", m.csv_entry_own_view(), null, impressionScore(week.impression)];
    if (week.isDiaryAlone) yield [week.reviewedOn ?? "", m.csv_entry_after_programme(), null, m.csv_diary_alone()];
  }
  for (const { id, completedAt } of all.lessonProgress) yield [local(completedAt), m.csv_entry_lesson_done(), null, id];
  for (const { sentAt, fromSupport, text } of all.supportMessages) {
    yield [local(sentAt), fromSupport ? m.csv_entry_support_reply() : m.csv_entry_support_message(), null, text];
  }
  for (const report of all.reports) {
    const { createdAt, testStart, testEnd, meals } = report;
    yield [local(createdAt), m.csv_entry_report(), null, m.csv_report_period({ from: testStart, to: testEnd })];
    for (const { eatenAt, items, rating, iaucMgdlMin, zone, startedHigh } of withStarts(meals)) {
      const result = m.csv_meal_result({ rating: ratingText(rating, startedHigh), area: iaucMgdlMin });
      yield [local(eatenAt, zone), m.csv_entry_rated_meal(), null, foodsWithPortions(items), result];
    }
    const diet = adviceOutline(report, foods, all.recommendations);
    if (diet.withheld) yield [local(createdAt), m.csv_entry_advice_withheld(), null, diet.withheld];
    for (const { heading, items } of diet.all) {
      for (const { title, evidence, tried, dismissed } of items) {
        const notes = [evidence, tried && m.csv_advice_tried(), dismissed && m.csv_advice_dismissed()];
        yield [local(createdAt), heading, null, title, notes.filter(Boolean).join(". ")];
      }
    }
  }
  if (all.measuring) yield ["", m.csv_entry_device(), null, DEVICES[all.measuring.device]()];
  const strips = all.measuring?.strips;
  if (strips) yield [local(strips.countedAt), m.csv_entry_strips(), null, String(strips.count)];
  for (const { takenAt, zone, side } of all.offScale) {
    yield [local(takenAt, zone), m.csv_entry_meter_off_scale({ display: OFF_SCALE_LABELS[side] }), null, ""];
  }
  for (const { importedAt, readingCount, offScaleDays } of all.imports) {
    yield [local(importedAt), m.csv_entry_import(), null, m.csv_import_readings({ count: readingCount })];
    for (const date of offScaleDays.low) yield [date, m.csv_entry_sensor_low(), null, ""];
    for (const date of offScaleDays.high) yield [date, m.csv_entry_sensor_high(), null, ""];
  }
}

const glucoseColumn = (unit: Unit) => m.csv_column_glucose({ unit: UNIT_LABELS[unit] });

export async function csvParts(db: Database, all: Everything, phoneZone: string): Promise<BlobPart[]> {
  const local = (instant: string, zone = phoneZone) => localTime(instant, zone);
  const zoneOf = zoneOfReading(all.imports);
  const readingRow = ({ takenAt, valueMgdl, source, ...place }: Reading): Row => [
    local(takenAt, zoneOf(place)),
    m.csv_entry_reading(),
    valueMgdl,
    source === "manual" ? m.csv_reading_typed() : m.csv_reading_imported(),
  ];

  // The patient's own unit comes last, so that the other columns are where programs expect them.
  const ownUnits = all.unit === "mmol" ? [all.unit] : [];
  const columns = [
    m.csv_column_time(),
    m.csv_column_entry(),
    glucoseColumn("mgdl"),
    m.csv_column_details(),
    m.csv_column_note(),
  ];
  // Half a million readings have only some hundred values.
  const inEachUnit = memoize((valueMgdl: number | null) => [
    valueMgdl && formatNumber(Number(valueMgdl.toFixed(1))),
    ...ownUnits.map((unit) => valueMgdl && formatFixed(fromMgdl(valueMgdl, unit), 1)),
  ]);
  function cells([time, entry, valueMgdl, details, note = ""]: Row) {
    const [inMgdl, ...inOwnUnits] = inEachUnit(valueMgdl);
    return [time, entry, inMgdl, asText(details), asText(note), ...inOwnUnits];
  }
  const style = { delimiter: SEPARATORS[getLocale()] };
  const lines = (rows: Iterable<Row>) => `\r\n${Papa.unparse(Array.from(rows, cells), style)}`;
  return [
    // Without a byte-order mark, Excel reads the file in the system's code page.
    Papa.BYTE_ORDER_MARK + Papa.unparse([[...columns, ...ownUnits.map(glucoseColumn)]], style),
    lines(rowsOf(all, await loadFoodContext(db), local)),
    ...(await writeReadings(db, (readings) => lines(readings.map(readingRow)))),
  ];
}
