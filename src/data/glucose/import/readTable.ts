import * as m from "#messages";
import { possibleDateOrders } from "../../tables/dateOrder";
import { noReadings, quote } from "../../tables/importError";
import { askDateOrder } from "../../tables/questions";
import type { OnProgress } from "../../tables/result";
import type { Rows } from "../../tables/rows";
import { collectEntries, type Entry, type Series } from "./entries";
import { refuseImplausible } from "./plausibility";
import type { Clock, ReadFile, ReadOptions, ReadResult, Source } from "./result";
import { instantFinder, toSamples, type Timing } from "./samples";
import { sectionsOf, type Section } from "./sections";
import { isKnownGlucose, orFailure, within } from "./sources";
import { findTable, type Table } from "./table";
import { GLUCOSE } from "./words";

/** The share of the time that has passed once the cells are read. */
const ENTRIES_SHARE = 0.8;
const EXAMPLE_VALUES = 5;

/** Turns the rows of a glucose export into readings, a question for the patient, or the reason why it can't. */
export function readTable(rows: Rows, options: ReadOptions, onProgress?: OnProgress): Source[] {
  const sections = sectionsOf(rows);
  return sections.flatMap((section, place) => {
    const { name, columnNames, isPreamble } = section;
    const onRead = (fraction: number) => onProgress?.((ENTRIES_SHARE * (place + fraction)) / sections.length);
    const sources = within(
      name,
      orFailure(() => readSection(section, options, onRead)),
    );
    if (isPreamble && sources.every(({ result }) => !isKnownGlucose(result))) return [];
    return sources.map((source) => ({
      ...source,
      columnNames: source.name === name ? columnNames : undefined,
      mayBeGlucose: sections.length > 1 && (source.result.status !== "failed" || GLUCOSE.test(name)),
    }));
  });
}

function readSection(section: Section, options: ReadOptions, onProgress: OnProgress): Source[] {
  const table = findTable(section, options);
  if ("status" in table) return [{ name: "", result: table }];

  const sources = [...collectEntries(table, onProgress)];
  if (sources.length === 0) throw noReadings();
  return sources.flatMap(([name, series]) =>
    within(
      name,
      orFailure(() => [{ name: "", result: readSeries(table, series, section.rows.count, options) }]),
    ),
  );
}

function readSeries(table: Table, series: Series, rowCount: number, options: ReadOptions): ReadResult {
  const { entries } = series;
  const { layout } = table;
  const unitless = entries.filter(({ amount, unit }) => amount !== undefined && !unit);
  const unit = unitless.length > 0 ? options.unit : (entries.find((entry) => entry.unit)?.unit ?? "mgdl");
  if (!unit) {
    return {
      status: "askUnit",
      message: m.import_ask_unit(),
      columnName: table.valueName,
      exampleValues: unitless.slice(0, EXAMPLE_VALUES).map(({ valueText }) => valueText),
    };
  }

  const orders = possibleDateOrders(entries);
  const dateOrder = orders.find((order) => orders.length === 1 || order === options.dateOrder);
  if (!dateOrder) return askDateOrder(entries, orders);

  const timing = { zone: options.zone, dateOrder };
  const doubt = table.zone && !table.zone.timesAreLocal && !layout.timesAreUtc && firstOpenTime(entries, timing);
  if (doubt && !options.clock) {
    const message = m.import_ask_clock({ place: quote(table.zone?.name ?? "") });
    return { status: "askClock", message, firstMs: doubt };
  }
  const clock = layout.timesAreUtc || (doubt && options.clock === "utc") ? "utc" : "local";

  const found = toSamples(entries, { ...layout, ...timing, clock, unit });
  const file: ReadFile = {
    status: "read",
    layoutName: layout.name,
    unit,
    usesZone: clock === "local" && entries.some(({ offsetMin, zone }) => (offsetMin ?? zone) === undefined),
    ...found,
    skipped: series.skipped.concat(found.skipped).sort((a, b) => a.line - b.line),
    otherRows: rowCount - series.rowCount,
  };
  refuseImplausible(entries, file);
  return file;
}

/** The first time that the file leaves open, as a local time and in UTC. Beside an offset of zero, both are the same. */
function firstOpenTime(entries: Entry[], timing: Omit<Timing, "clock">): Record<Clock, number> | undefined {
  const entry = entries.find(
    ({ date, offsetMin, zone }) => offsetMin === undefined && zone !== 0 && !Number.isNaN(date[timing.dateOrder]),
  );
  if (!entry) return undefined;
  const [utc = NaN] = instantFinder({ ...timing, clock: "utc" })(entry);
  const [local = utc] = instantFinder({ ...timing, clock: "local" })(entry);
  return { local, utc };
}
