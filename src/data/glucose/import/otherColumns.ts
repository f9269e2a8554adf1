import * as m from "#messages";
import { median } from "d3-array";
import type { Column } from "../../tables/columns";
import { DATE_ORDERS } from "../../tables/dates";
import { ImportError } from "../../tables/importError";
import { cellAt } from "../../tables/rows";
import { HOUR_MS, MINUTE_MS } from "../../time/calendar";
import { delayMinIn, namesDuration, saysDuration } from "./delays";
import { mayHoldReadings } from "./glucoseColumn";
import type { TimeColumns } from "./timeColumns";
import { parseValue } from "./values";
import { DURATION, END, OTHER_FIGURE } from "./words";

/** The longest step between a sensor's readings, and some slack. */
const SENSOR_STEP_MS = 16 * MINUTE_MS;
const SENSOR_ROWS = 5;
/** From a peak down to a fasting value, and from a fasting value up to the highest peaks. */
const ALIKE_RATIO = { from: 0.5, to: 3 };

/** Each row's time on its own clock. The order of day and month is still open, so it serves only to compare rows. */
export const clockTimesMs = (time: TimeColumns, rows: string[][]) =>
  rows.map((cells) => {
    const stamp = time.parse(time.textOf(cells));
    const dayMs = DATE_ORDERS.map((order) => stamp?.date[order] ?? NaN).find((ms) => !Number.isNaN(ms));
    return (dayMs ?? NaN) + (stamp?.clockMs ?? NaN);
  });

/** A sensor writes each reading into a row of its own, at its own time. A person may do otherwise. */
export function isSensorSeries(timesMs: number[]) {
  const stepsMs = timesMs.slice(1).map((atMs, row) => Math.abs(atMs - (timesMs[row] ?? NaN)));
  const stepMs = median(stepsMs) ?? 0;
  return timesMs.length >= SENSOR_ROWS && stepMs > 0 && stepMs <= SENSOR_STEP_MS;
}

/** Also the 140 of "140 after 1h". */
const amountsOf = ({ cells }: Column) =>
  cells.flatMap((cell) => {
    const [first = "", ...rest] = cell.split(" ");
    return parseValue(saysDuration(rest.join(" ")) ? first : cell)?.amount ?? [];
  });

function isCounterOrScore(amounts: number[]) {
  const steps = new Set(amounts.slice(1).map((amount, row) => Math.abs(amount - (amounts[row] ?? NaN))));
  const isCounterOrConstant = amounts.length > 2 && steps.size === 1 && (steps.has(0) || steps.has(1));
  // Scores are whole numbers, and so are the decimals that a comma split off. Readings in mmol/L are not.
  return isCounterOrConstant || amounts.every((amount) => Number.isInteger(amount) && amount <= 10);
}

/** The columns that nothing explains, and whose numbers could be more readings like those of `value`. */
export function columnsAlike(value: Column, others: Column[], rows: string[][]) {
  const usual = median(amountsOf(value)) ?? NaN;
  return others.filter((column) => {
    const { name, index } = column;
    const amounts = amountsOf(column);
    const ratio = (median(amounts) ?? NaN) / usual;
    const isExplained =
      !mayHoldReadings(name.replace(/minutes/i, "min")) ||
      namesDuration(column) ||
      [OTHER_FIGURE, DURATION].some((words) => words.test(name)) ||
      rows.every((cells) => ["", cellAt(cells, value.index)].includes(cellAt(cells, index))) ||
      (delayMinIn(name) === undefined && isCounterOrScore(amounts));
    return ratio > ALIKE_RATIO.from && ratio < ALIKE_RATIO.to && !isExplained;
  });
}

/** Health apps can export one value for each hour or day, between a start and an end. */
export function refusePeriods(candidates: TimeColumns[], rows: string[][]) {
  const isEnd = ({ columns }: TimeColumns) => columns.some(({ name }) => END.test(name));
  const [start, end] = [candidates.find((time) => !isEnd(time)), candidates.findLast(isEnd)];
  if (!start || !end) return;
  const endsMs = clockTimesMs(end, rows);
  const periods = clockTimesMs(start, rows).filter((startMs, row) => {
    const lengthMs = (endsMs[row] ?? NaN) - startMs;
    return lengthMs > SENSOR_STEP_MS && startMs % (HOUR_MS / 2) === 0;
  });
  if (periods.length > rows.length * 0.8) throw new ImportError(m.import_error_averages());
}
