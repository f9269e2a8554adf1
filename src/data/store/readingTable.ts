import type { Table } from "dexie";
import { isImportedReadingId, readingId } from "../schema/ids";
import type { StoredRecord } from "../schema/records";

type Reading = StoredRecord<"reading">;

/** The imported readings of one UTC day, in order of id. The extremes are indexed; a day of tombstones has none. */
export interface ReadingDay {
  date: string;
  readings: Reading[];
  lowestMgdl?: number;
  highestMgdl?: number;
}

export const READING_STORES = {
  reading: "date, lowestMgdl, highestMgdl",
  typedReading: "id, data.takenAt, data.valueMgdl",
};

const dateOfId = (id: string) => id.slice(0, "2027-01-05".length);

const readingsOf = (days: (ReadingDay | undefined)[]) => days.flatMap((day) => day?.readings ?? []);

function toDay(date: string, readings: Reading[]): ReadingDay {
  const valuesMgdl = readings.flatMap((reading) => (reading.deleted ? [] : reading.data.valueMgdl));
  const extremes = valuesMgdl.length > 0 && {
    lowestMgdl: valuesMgdl.reduce((a, b) => Math.min(a, b)),
    highestMgdl: valuesMgdl.reduce((a, b) => Math.max(a, b)),
  };
  return { date, readings: readings.sort((a, b) => (a.id < b.id ? -1 : 1)), ...extremes };
}

const isImported = ({ id }: Reading) => isImportedReadingId(id);

/** A tombstone has no data, but its id begins with an instant. */
const timeOf = (reading: Reading) => (reading.deleted ? reading.id : reading.data.takenAt);

const inTimeOrder = (imported: Reading[], typed: Reading[]) =>
  typed.length === 0 ? imported : [...imported, ...typed].sort((a, b) => (timeOf(a) < timeOf(b) ? -1 : 1));

/**
 * Readings behave as any other records. Imported ones are stored a day to a row: IndexedDB charges by the row, and a
 * sensor takes 288 readings a day. Typed ones have a row each, so that they keep their id when their time is corrected.
 */
export class ReadingTable {
  constructor(
    private readonly days: Table<ReadingDay, string>,
    private readonly typed: Table<Reading, string>,
    /** Fails unless this phone has all readings from that instant on. */
    private readonly requireSince: (from: string) => Promise<unknown> = () => Promise.resolve(),
  ) {}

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
    const byDate = new Map<string, Reading[]>();
    for (const [id, reading] of byId) {
      if (!byDate.get(dateOfId(id))?.push(reading)) byDate.set(dateOfId(id), [reading]);
    }
    await Promise.all([
      this.days.bulkPut([...byDate].map((day) => toDay(...day))),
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

  /** Every reading outside this range from `since` on, and some others. */
  async ofDaysOutside({ fromMgdl, belowMgdl }: { fromMgdl: number; belowMgdl: number }, since: string) {
    const [dates, typed] = await Promise.all([
      this.days.where("lowestMgdl").below(fromMgdl).or("highestMgdl").aboveOrEqual(belowMgdl).primaryKeys(),
      this.typed.where("data.valueMgdl").below(fromMgdl).or("data.valueMgdl").aboveOrEqual(belowMgdl).toArray(),
      this.requireSince(since),
    ]);
    return [...readingsOf(await this.days.bulkGet(dates.filter((date) => date >= dateOfId(since)))), ...typed];
  }

  countTypedSince(instant: string) {
    return this.typed.where("data.takenAt").aboveOrEqual(instant).count();
  }

  async lastBefore(instant: string) {
    const isWanted = (one: Reading | undefined): one is Reading & { deleted: false } =>
      one?.deleted === false && one.data.takenAt < instant;
    const earlier = this.days.where("date").belowOrEqual(dateOfId(instant));
    const [day, typed] = await Promise.all([
      earlier.filter(({ readings }) => readings.some(isWanted)).last(),
      this.typed.where("data.takenAt").below(instant).last(),
    ]);
    const last = inTimeOrder(day?.readings ?? [], typed ? [typed] : []).findLast(isWanted);
    await this.requireSince(last?.data.takenAt ?? "");
    return last;
  }
}
