import type { Table } from "dexie";
import type { StoredRecord } from "../schema/records";

type Reading = StoredRecord<"reading">;

/** The readings of one UTC day, in order of id. The extremes are indexed; a day of tombstones has none. */
export interface ReadingDay {
  date: string;
  readings: Reading[];
  lowestMgdl?: number;
  highestMgdl?: number;
}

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

/**
 * Readings behave as any other records, but are stored a day to a row. IndexedDB charges by the row, and a sensor takes
 * 288 readings a day.
 */
export class ReadingTable {
  constructor(private readonly days: Table<ReadingDay, string>) {}

  private async daysOf(ids: string[]) {
    const dates = [...new Set(ids.map(dateOfId))];
    const stored = readingsOf(await this.days.bulkGet(dates));
    return new Map(stored.map((reading) => [reading.id, reading]));
  }

  async bulkGet(ids: string[]) {
    const byId = await this.daysOf(ids);
    return ids.map((id) => byId.get(id));
  }

  /** Reads before it writes, so it must run within a transaction. */
  async bulkPut(readings: Reading[]) {
    const byId = await this.daysOf(readings.map(({ id }) => id));
    for (const reading of readings) byId.set(reading.id, reading);
    const byDate = new Map<string, Reading[]>();
    for (const [id, reading] of byId) {
      if (!byDate.get(dateOfId(id))?.push(reading)) byDate.set(dateOfId(id), [reading]);
    }
    await this.days.bulkPut([...byDate].map((day) => toDay(...day)));
  }

  async toArray() {
    return readingsOf(await this.days.toArray());
  }

  async between(fromId: string, toId: string) {
    const days = await this.days.where("date").between(dateOfId(fromId), dateOfId(toId), true, true).toArray();
    return readingsOf(days).filter(({ id }) => id >= fromId && id <= toId);
  }

  /** All readings of the days that have one outside this range. */
  async ofDaysOutside({ fromMgdl, belowMgdl }: { fromMgdl: number; belowMgdl: number }) {
    return readingsOf(
      await this.days.where("lowestMgdl").below(fromMgdl).or("highestMgdl").aboveOrEqual(belowMgdl).toArray(),
    );
  }

  async lastBefore(id: string) {
    const isWanted = (reading: Reading): reading is Reading & { deleted: false } => !reading.deleted && reading.id < id;
    const earlier = this.days.where("date").belowOrEqual(dateOfId(id));
    return (await earlier.filter((day) => day.readings.some(isWanted)).last())?.readings.findLast(isWanted);
  }
}
