// When an attack began and ended, and the days on which it counts.
import * as m from "#messages";
import type { Column } from "../../tables/columns";
import type { DateOrder } from "../../tables/dates";
import { quote } from "../../tables/importError";
import { choiceOf, nameOf } from "../../tables/questions";
import { DAY_MS, MINUTE_MS, offsetIn, toInstant } from "../../time/calendar";
import type { Columns } from "./columns";
import { Unanswered, type DiaryOptions } from "./result";
import type { DiaryRow } from "./tables";
import { parseClock, parseClocks, parseDateCell, parseLength, unitInHeader, type Moment, type When } from "./times";
import { NO, OPEN_END, plain } from "./words";

/** Times are those of the patient's clock, counted as if it were UTC. An unknown start is the day's midnight. */
export interface Course {
  startMs: number;
  isStartKnown: boolean;
  endMs?: number;
  /** False for a rough length, and where the row gives only the last day. */
  isEndKnown: boolean;
  /** The row says how long it lasted, perhaps without saying when. */
  hasLength?: boolean;
}

const COUNTS_FROM_MS = 30 * MINUTE_MS;
/** An attack that is recorded as longer was not ended in the app. */
const MAX_DAYS = 31;
/** A longer one counts, but is pointed out. */
const USUAL_MAX_DAYS = 7;

const midnightOf = (ms: number) => Math.floor(ms / DAY_MS) * DAY_MS;

/** Each day that holds 30 minutes of the attack, or else the day of its start. */
export function daysOf({ startMs, endMs = startMs }: Pick<Course, "startMs" | "endMs">) {
  const days: { dayMs: number; heldMs: number }[] = [];
  for (let dayMs = midnightOf(startMs); dayMs < endMs; dayMs += DAY_MS) {
    const heldMs = Math.min(endMs, dayMs + DAY_MS) - Math.max(startMs, dayMs);
    if (heldMs >= COUNTS_FROM_MS) days.push({ dayMs, heldMs });
  }
  const counted = days.length > 0 ? days : [{ dayMs: midnightOf(startMs), heldMs: endMs - startMs }];
  return counted.map((day) => ({ ...day, date: toInstant(day.dayMs).slice(0, 10) }));
}

export function courseReader(columns: Columns, order: DateOrder, options: DiaryOptions) {
  const offsetMs = offsetIn(options.zone);

  /** A workbook writes midnight for a date without a time. A time with an offset is local already, unless it is UTC. */
  function onClock({ date, clockMs, offsetMin }: Moment) {
    const ms = date[order] + (clockMs ?? 0);
    const isUtc = offsetMin === 0 && Boolean(clockMs) && !Number.isNaN(ms);
    return { ms: isUtc ? ms + offsetMs(ms) : ms, hasTime: Boolean(clockMs) };
  }

  function unitOf(column: Column) {
    const unit = unitInHeader(column.name) ?? options.lengthUnit;
    if (unit) return unit;
    const message = m.diary_ask_length_unit({ column: quote(nameOf(column)) });
    throw new Unanswered({ status: "askLengthUnit", message, column: choiceOf(column) });
  }

  /** Null if the row's date does not exist. */
  return ({ cells, heading }: DiaryRow, when: When): (Course & { remark?: string }) | null => {
    const filled = (among: Column[]) => among.filter(({ index }) => cells[index] && !NO.test(plain(cells[index])));
    const textIn = (among: Column[]) => cells[filled(among)[0]?.index ?? -1] ?? "";
    const start = onClock(when.start);
    if (Number.isNaN(start.ms)) return null;
    const [startClockMs, rangeEndMs] = parseClocks(textIn(columns.start));
    const isStartKnown = start.hasTime || startClockMs !== undefined;
    const startMs = start.ms + (start.hasTime ? 0 : (startClockMs ?? 0) % DAY_MS);
    const open = { startMs, isStartKnown, isEndKnown: false };

    function statedEnd() {
      const end = when.end ?? parseDateCell(textIn(columns.endDate), heading)?.start;
      const clockMs = when.endClockMs ?? rangeEndMs ?? parseClock(textIn([...columns.end, ...columns.endDate]));
      const last = end && onClock(end);
      if (last?.hasTime) return { endMs: last.ms, isEndKnown: true };
      if (last && clockMs !== undefined) return { endMs: last.ms + clockMs, isEndKnown: true };

      const lengths = filled(columns.duration).map((column) => parseLength(cells[column.index]!, () => unitOf(column)));
      const length = lengths.find(Boolean);
      if (last && !(length && isStartKnown)) return { endMs: last.ms + DAY_MS, isEndKnown: false };
      if (length) {
        const instantMs = startMs - offsetMs(startMs - offsetMs(startMs));
        const lengthMs = Math.min(length.ms, (MAX_DAYS + 1) * DAY_MS);
        const shiftMs = isStartKnown ? offsetMs(instantMs + lengthMs) - offsetMs(instantMs) : 0;
        return {
          endMs: startMs + Math.max(0, lengthMs + shiftMs),
          isEndKnown: isStartKnown && length.isExact,
          hasLength: true,
        };
      }
      if (clockMs === undefined) return undefined;
      const endMs = midnightOf(startMs) + clockMs;
      return { endMs: endMs < startMs ? endMs + DAY_MS : endMs, isEndKnown: true };
    }

    const end = statedEnd();
    const unread = textIn([...columns.duration, ...columns.endDate, ...columns.end]);
    if (!end)
      return {
        ...open,
        remark: unread && !OPEN_END.test(plain(unread)) ? m.diary_row_no_length({ cell: quote(unread) }) : undefined,
      };
    const days = (end.endMs - startMs) / DAY_MS;
    if (!(days >= 0 && days <= MAX_DAYS)) return { ...open, remark: m.diary_row_impossible_end({ days: MAX_DAYS }) };
    return {
      ...open,
      ...end,
      remark: days > USUAL_MAX_DAYS ? m.diary_row_long_attack({ days: Math.floor(days) }) : undefined,
    };
  };
}
