import { group } from "d3-array";
import type { Table } from "dexie";
import { isImportedReadingId, readingId } from "../schema/ids";
import type { StoredRecord } from "../schema/records";
import { toSample } from "../schema/vocabulary";
import { toInstant } from "../time/calendar";
import { putSensorDay, samplesOf, type SensorDays, type StoredSample } from "./sensorDays";

type Reading = StoredRecord<"reading">;

/** The imported readings of one UTC day, in order of id. */
export interface ReadingDay {
  date: string;
  readings: Reading[];
}

export const READING_STORES = {
  reading: "date",
  sensorDay: "date, lowestMgdl, highestMgdl",
  typedReading: "id, data.takenAt, data.valueMgdl",
};

const dateOfId = (id: string) => id.slice(0, "2027-01-05".length);

const readingsOf = (days: (ReadingDay | undefined)[]) => days.flatMap((day) => day?.readings ?? []);

const isImported = ({ id }: Reading) => isImportedReadingId(id);

/** A tombstone has no data, but its id begins with an instant. */
const timeOf = (reading: Reading) => (reading.deleted ? reading.id : reading.data.takenAt);

const inTimeOrder = (imported: Reading[], typed: Reading[]) =>
  typed.length === 0 ? imported : [...imported, ...typed].sort((a, b) => (timeOf(a) < timeOf(b) ? -1 : 1));

function withTyped(imported: StoredSample[], typed: Reading[]) {
  const standing = typed.filter((record) => !record.deleted).map(({ data }) => data);
  return imported
    .concat(standing.map((reading) => ({ ...toSample(reading), source: reading.source, zone: reading.zone })))
    .sort((a, b) => a.atMs - b.atMs);
}

/**
 * Readings behave as any other records. Imported ones are stored a day to a row: IndexedDB charges by the row, and a
 * sensor takes 288 readings a day. Typed ones have a row each, so that they keep their id when their time is corrected.
 */
export class ReadingTable {
  private readonly days: Table<ReadingDay, string>;
  private readonly sensorDays: SensorDays;
  private readonly typed: Table<Reading, string>;

  constructor(
    tables: { table: <Row>(name: keyof typeof READING_STORES) => Table<Row, string> },
    /** Fails unless this phone has all readings from that instant on. */
    private readonly requireSince: (from: string) => Promise<unknown> = () => Promise.resolve(),
  ) {
    this.days = tables.table("reading");
    this.sensorDays = tables.table("sensorDay");
    this.typed = tables.table("typedReading");
  }

  private async daysOf(ids: string[]) {
    const dates = [...new Set(ids.map(dateOfId))];
    const stored = readingsOf(await this.days.bulkGet(dates));
    return new Map(stored.map((reading) => [reading.id, reading]));
  }

  async bulkGet(ids: string[]) {
    const [byId, typed] = await Promise.all([
      this.daysOf(ids.filter(isImportedReadingId)),
      this.typed.bulkGet(ids.filter((id) => !isImportedReadingId(id))),
    ]);
    for (const reading of typed) if (reading) byId.set(reading.id, reading);
    return ids.map((id) => byId.get(id));
  }

  /** Reads before it writes, so it must run within a transaction. */
  async bulkPut(readings: Reading[]) {
    const imported = readings.filter(isImported);
    const byId = await this.daysOf(imported.map(({ id }) => id));
    for (const reading of imported) byId.set(reading.id, reading);
    const inOrder = [...byId.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
    const days = Array.from(
      group(inOrder, ({ id }) => dateOfId(id)),
      ([date, readings]) => ({ date, readings }),
    );
    await Promise.all([
      this.days.bulkPut(days),
      ...days.map(({ date, readings }) => putSensorDay(this.sensorDays, date, readings)),
      this.typed.bulkPut(readings.filter((reading) => !isImported(reading))),
    ]);
  }

  async toArray() {
    return inTimeOrder(readingsOf(await this.days.toArray()), await this.typed.toArray());
  }

  /** From one instant to another, both included, with the tombstones of imported readings. */
  async between(from: string, to: string) {
    const [days, typed] = await Promise.all([
      this.days.where("date").between(dateOfId(from), dateOfId(to), true, true).toArray(),
      this.typed.where("data.takenAt").between(from, to, true, true).toArray(),
      this.requireSince(from),
    ]);
    const lastId = readingId(to, "\uffff");
    return inTimeOrder(
      readingsOf(days).filter(({ id }) => id >= from && id <= lastId),
      typed,
    );
  }

  /** Every reading in time order, without ever holding more than a day of imported ones. */
  async eachDay(visit: (readings: Reading[]) => void) {
    await this.requireSince("");
    const typed = await this.typed.orderBy("data.takenAt").toArray();
    await this.days.each(({ date, readings }) => {
      const later = typed.findIndex((reading) => dateOfId(timeOf(reading)) > date);
      visit(inTimeOrder(readings, typed.splice(0, later < 0 ? typed.length : later)));
    });
    visit(typed);
  }

  /** What `between` would give of the standing readings, for rules that need no ids. */
  async samplesBetween(fromMs: number, toMs: number) {
    const [from, to] = [toInstant(fromMs), toInstant(toMs)];
    const [days, typed] = await Promise.all([
      this.sensorDays.where("date").between(dateOfId(from), dateOfId(to), true, true).toArray(),
      this.typed.where("data.takenAt").between(from, to, true, true).toArray(),
      this.requireSince(from),
    ]);
    return withTyped(
      samplesOf(days, (atMs) => atMs >= fromMs && atMs <= toMs),
      typed,
    );
  }

  /**
   * Every reading outside this range from `since` on, and some earlier ones. An imported one comes with the rest of its
   * UTC day, and so does each of the instants `also`.
   */
  async samplesAroundOutliers(
    { fromMgdl, belowMgdl }: { fromMgdl: number; belowMgdl: number },
    since: string,
    also: string[],
  ) {
    // Dexie's `or` would walk a cursor, at a round trip for each row.
    const [lowDates, highDates, typedLow, typedHigh] = await Promise.all([
      this.sensorDays.where("lowestMgdl").below(fromMgdl).primaryKeys(),
      this.sensorDays.where("highestMgdl").aboveOrEqual(belowMgdl).primaryKeys(),
      this.typed.where("data.valueMgdl").below(fromMgdl).toArray(),
      this.typed.where("data.valueMgdl").aboveOrEqual(belowMgdl).toArray(),
      this.requireSince(since),
    ]);
    const dates = [...new Set([...lowDates, ...highDates, ...also.map(dateOfId)])].filter(
      (date) => date >= dateOfId(since),
    );
    const days = await this.sensorDays.bulkGet(dates);
    return withTyped(
      samplesOf(days, () => true),
      [...typedLow, ...typedHigh],
    );
  }

  typedSince(instant: string) {
    return this.typed.where("data.takenAt").aboveOrEqual(instant).toArray();
  }

  async lastSampleBefore(limitMs: number) {
    const limit = toInstant(limitMs);
    const [days, typed] = await Promise.all([
      // All of the first day's readings may come after the limit.
      this.sensorDays.where("date").belowOrEqual(dateOfId(limit)).reverse().limit(2).toArray(),
      this.typed.where("data.takenAt").below(limit).reverse().limit(1).toArray(),
    ]);
    const last = withTyped(
      samplesOf(days, (atMs) => atMs < limitMs),
      typed,
    ).at(-1);
    await this.requireSince(last ? toInstant(last.atMs) : "");
    return last;
  }
}
