import { dateRange, settleDateOrder } from "./dateOrder";
import { collectEntries } from "./entries";
import { refuseOtherFormats } from "./otherFormats";
import { refuseImplausible } from "./plausibility";
import { Refusal } from "./refusal";
import type { ReadOptions, ReadResult } from "./result";
import { toSamples } from "./samples";
import { findTable } from "./table";

/** The shares of the time that have passed once the text is split into cells, and once the cells are read. */
const SPLIT_SHARE = 0.4;
const ENTRIES_SHARE = 0.75;
const EXAMPLE_VALUES = 5;

/** Turns the text of a glucose export into readings, a question for the patient, or the reason why it can't. */
export function readExport(text: string, options: ReadOptions, onProgress?: (fraction: number) => void): ReadResult {
  try {
    return read(text, options, onProgress);
  } catch (error) {
    if (error instanceof Refusal) return { status: "refused", message: error.message };
    throw error;
  } finally {
    onProgress?.(1);
  }
}

function read(text: string, options: ReadOptions, onProgress?: (fraction: number) => void): ReadResult {
  refuseOtherFormats(text);
  const table = findTable(text, (fraction) => onProgress?.(fraction * SPLIT_SHARE));
  const { entries, skipped: unreadable } = collectEntries(table);
  onProgress?.(ENTRIES_SHARE);
  const numbers = entries.filter(({ amount }) => amount !== undefined);

  const unitless = numbers.filter(({ unit }) => !unit);
  const unit = unitless.length > 0 ? options.unit : (numbers[0]?.unit ?? "mgdl");
  if (!unit) {
    return {
      status: "askUnit",
      message: "This file does not name the unit of its glucose values. Are they in mg/dL or in mmol/L?",
      exampleValues: unitless.slice(0, EXAMPLE_VALUES).map(({ valueText }) => valueText),
    };
  }

  const dateOrder = settleDateOrder(entries) ?? options.dateOrder;
  if (!dateOrder) {
    return {
      status: "askDateOrder",
      message: "The dates in this file can be read in two ways. Does the day or the month come first?",
      ranges: { dmy: dateRange(entries, "dmy"), mdy: dateRange(entries, "mdy") },
    };
  }

  const { name, wordsAreOffScale } = table.layout;
  const found = toSamples(entries, { zone: options.zone, dateOrder, unit, wordsAreOffScale });
  const skipped = unreadable.concat(found.skipped).sort((a, b) => a.line - b.line);
  refuseImplausible(entries, found.samples, skipped);
  return {
    status: "read",
    layoutName: name,
    unit,
    dateOrder,
    usesZone: entries.some(({ offsetMin }) => offsetMin === undefined),
    ...found,
    skipped,
    otherRows: table.rowCount - entries.length - unreadable.length,
  };
}
