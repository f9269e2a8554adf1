import type { Dexie, Transaction } from "dexie";
import { isImportedReadingId } from "../schema/ids";
import { KINDS, rulesOf } from "../schema/kinds";
import { READING_STORES, ReadingTable, type ReadingDay } from "./readingTable";
import { putSensorDay, type SensorDay } from "./sensorDays";

const kindStores = Object.fromEntries(
  KINDS.map((kind) => [kind, ["id", rulesOf(kind).indexes].filter(Boolean).join(", ")]),
);

/** Version 1 kept typed readings in the rows of their days, and no version before 3 had the days' bare numbers. */
async function sortReadings(tx: Transaction) {
  const days = tx.table<ReadingDay, string>("reading");
  const mixed: ReadingDay[] = [];
  await days.each((day) => {
    if (day.readings.some(({ id }) => !isImportedReadingId(id))) mixed.push(day);
    else void putSensorDay(tx.table<SensorDay, string>("sensorDay"), day.date, day.readings);
  });
  await days.bulkDelete(mixed.map(({ date }) => date));
  await new ReadingTable(tx).bulkPut(mixed.flatMap(({ readings }) => readings));
}

const STORES = {
  ...kindStores,
  ...READING_STORES,
  outbox: "key, refusal",
  syncState: "",
  drafts: "",
  lessons: "order",
  supportMessages: "id, sentAt",
  photos: "id, isSent",
  remembered: "topic",
};

/** Dexie adds the tables and indexes that an older database lacks, and then runs the upgrades above its version. */
export function declareVersions(db: Dexie) {
  db.version(3).stores(STORES).upgrade(sortReadings);
  db.version(4).stores(STORES);
}
