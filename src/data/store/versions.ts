import type { Dexie, Transaction } from "dexie";
import { isImportedReadingId } from "../schema/ids";
import { KINDS, rulesOf } from "../schema/kinds";
import type { StoredRecord } from "../schema/records";
import { READING_STORES, ReadingTable, type ReadingDay } from "./readingTable";

const kindStores = Object.fromEntries(
  KINDS.map((kind) => [kind, ["id", rulesOf(kind).indexes].filter(Boolean).join(", ")]),
);

/** Version 1 kept typed readings in the rows of their days. */
async function moveTypedReadings(tx: Transaction) {
  const days = tx.table<ReadingDay, string>("reading");
  const hasTyped = ({ readings }: ReadingDay) => readings.some(({ id }) => !isImportedReadingId(id));
  const mixed = await days.filter(hasTyped).toArray();
  await days.bulkDelete(mixed.map(({ date }) => date));
  await new ReadingTable(days, tx.table<StoredRecord<"reading">, string>("typedReading")).bulkPut(
    mixed.flatMap(({ readings }) => readings),
  );
}

/** Dexie adds the tables and indexes that an older database lacks, and then runs the upgrades above its version. */
export function declareVersions(db: Dexie) {
  db.version(2)
    .stores({
      ...kindStores,
      ...READING_STORES,
      outbox: "key, refusal",
      syncState: "",
      drafts: "",
      lessons: "order",
      supportMessages: "id, sentAt",
      photos: "id, isSent",
      remembered: "topic",
    })
    .upgrade(moveTypedReadings);
}
