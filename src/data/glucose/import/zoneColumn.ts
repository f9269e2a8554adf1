import { tzOffset } from "@date-fns/tz";
import { memoize } from "../../memoize";
import { holds, type Column } from "../../tables/columns";
import { cellAt } from "../../tables/rows";
import { parseOffsetMin } from "../../tables/timestamps";
import { OFFSET, ZONE } from "./words";

/** An IANA name, or minutes east of UTC. */
export type RowZone = string | number;

export interface ZoneColumn {
  name: string;
  /** Undefined where a cell is empty or not understood. */
  zoneOf(cells: string[]): RowZone | undefined;
  /** The times beside it are certainly those of the place. Beside an offset, some apps write them in UTC. */
  timesAreLocal: boolean;
}

const isZoneName = (cell: string) =>
  /^[A-Z][a-z]+\/[\w/+-]{2,30}$/.test(cell) && !Number.isNaN(tzOffset(cell, new Date(0)));

/** Counts of minutes are left out: programs disagree about their sign. */
function parseZone(cell: string): RowZone | null {
  if (isZoneName(cell)) return cell;
  if (!/^[+-]?\d+(\.\d+)?$/.test(cell) || /^[+-][01]\d\d\d$/.test(cell)) return parseOffsetMin(cell) ?? null;
  return Math.abs(Number(cell)) <= 14 ? Number(cell) * 60 : null;
}

const looksLikeZone = (cell: string) =>
  isZoneName(cell) || (/^(utc|gmt|[+-]\d\d:\d\d$)/i.test(cell) && parseZone(cell) !== null);

/** The column that says in which zone each reading was taken. */
export function findZoneColumn(columns: Column[], timeColumns: Column[]): ZoneColumn | undefined {
  const found = columns.filter(
    (column) =>
      !timeColumns.includes(column) &&
      column.cells.length > 0 &&
      (ZONE.test(column.name) || OFFSET.test(column.name) || holds(column, looksLikeZone)),
  );
  const understood = found.filter((column) => holds(column, (cell) => parseZone(cell) !== null));
  const column = understood.find((one) => holds(one, isZoneName)) ?? understood[0] ?? found[0];
  if (!column) return undefined;

  const isHeadedAsZone = ZONE.test(column.name) && !OFFSET.test(column.name);
  const zoneIn = memoize(parseZone);
  return {
    name: column.name,
    zoneOf: (cells) => zoneIn(cellAt(cells, column.index)) ?? undefined,
    timesAreLocal:
      timeColumns.some(({ name }) => /lo[ck]al/i.test(name)) ||
      (understood.includes(column) && (isHeadedAsZone || holds(column, isZoneName))),
  };
}

/** A title such as "All times in UTC" or "Time zone, Asia/Tokyo" counts as a column that is the same in every row. */
export function zoneInTitles(titles: string[]): ZoneColumn | undefined {
  const title = titles.find(
    (cell) => isZoneName(cell) || (/\b(UTC|GMT)\b/.test(cell) && !/\d[:.]\d\d.*(UTC|GMT)/.test(cell)),
  );
  if (!title) return undefined;
  // An offset in a title is that of the day of the export, and a clock change may lie before it.
  const zone = isZoneName(title) ? title : undefined;
  return { name: title, zoneOf: () => zone, timesAreLocal: zone !== undefined };
}
