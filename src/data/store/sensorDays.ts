import { group } from "d3-array";
import type { Table } from "dexie";
import type { StoredRecord } from "../schema/records";
import type { SourcedSample } from "../schema/vocabulary";

/** The standing imported readings of one UTC day, as numbers alone. They load far faster than their records. */
export interface SensorDay {
  date: string;
  series: { importId?: string; timesMs: Float64Array; valuesMgdl: Float64Array }[];
  lowestMgdl: number;
  highestMgdl: number;
}

export type SensorDays = Table<SensorDay, string>;

export type StoredSample = SourcedSample & { importId?: string; zone?: string };

/** Brings a day's numbers in line with its records. A day of tombstones has no row. */
export function putSensorDay(table: SensorDays, date: string, records: readonly StoredRecord<"reading">[]) {
  const readings = records.filter((record) => !record.deleted).map(({ data }) => data);
  if (readings.length === 0) return table.delete(date);
  return table.put({
    date,
    series: Array.from(
      group(readings, ({ importId }) => importId),
      ([importId, own]) => ({
        importId,
        timesMs: Float64Array.from(own, ({ takenAt }) => Date.parse(takenAt)),
        valuesMgdl: Float64Array.from(own, ({ valueMgdl }) => valueMgdl),
      }),
    ),
    lowestMgdl: readings.reduce((lowest, { valueMgdl }) => Math.min(lowest, valueMgdl), Infinity),
    highestMgdl: readings.reduce((highest, { valueMgdl }) => Math.max(highest, valueMgdl), -Infinity),
  });
}

export function samplesOf(days: readonly (SensorDay | undefined)[], isWanted: (atMs: number, mgdl: number) => boolean) {
  const samples: StoredSample[] = [];
  for (const { importId, timesMs, valuesMgdl } of days.flatMap((day) => day?.series ?? [])) {
    timesMs.forEach((atMs, index) => {
      const valueMgdl = valuesMgdl[index]!;
      if (isWanted(atMs, valueMgdl)) samples.push({ atMs, valueMgdl, source: "import", importId });
    });
  }
  return samples;
}
