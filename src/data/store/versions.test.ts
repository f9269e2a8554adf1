import "fake-indexeddb/auto";
import { expect, test } from "vitest";
import { loadEverything } from "../export/everything";
import { jsonParts } from "../export/json";
import { toSample } from "../schema/vocabulary";
import { Database, outboxKey } from "./database";
import { readingsBetween } from "./queries";
import { allRecords } from "./testing/diary";
import { putDatabase, VERSION_1 } from "./testing/version1";
import { VERSION_3 } from "./testing/version3";

test("a diary that release 0.1.0 stored opens whole, with what was still to be sent", async () => {
  const { database, exported } = VERSION_1;
  await putDatabase(database);
  const db = new Database(database.name);

  const all = await loadEverything(db, exported.email, Date.parse(exported.exportedAt));
  expect(JSON.parse(await new Blob(await jsonParts(db, all, [])).text())).toMatchObject({ ...exported, version: 2 });

  const unsent = database.stores.outbox.rows;
  expect(await db.outbox.toArray()).toEqual(unsent);
  expect(unsent.map(({ key }) => key.split("/")[0])).toEqual(["meal", "migraineDay", "reading", "reading"]);
  const records = await allRecords(db);
  for (const reading of database.stores.reading.rows.flatMap((day) => day.readings)) {
    expect(records[outboxKey("reading", reading.id)]).toEqual(reading);
    expect(await db.readings.bulkGet([reading.id])).toEqual([reading]);
  }
  expect(await readingsBetween(db, 0, Date.parse(exported.exportedAt))).toEqual(exported.readings);
  expect(await db.readings.samplesBetween(0, Date.parse(exported.exportedAt))).toMatchObject(
    exported.readings.map(toSample),
  );
});

test("a diary that release 0.2.0 stored opens whole, with what was still to be sent and its drafts", async () => {
  const { database, exported } = VERSION_3;
  await putDatabase({ ...database, name: "0.2.0" });
  const db = new Database("0.2.0");

  const nowMs = Date.parse(exported.exportedAt);
  const photos = await db.photos.bulkGet(exported.photos.map(({ id }) => id));
  const all = await loadEverything(db, exported.email, nowMs);
  expect({ ...JSON.parse(await new Blob(await jsonParts(db, all, [])).text()), photos }).toMatchObject(exported);
  expect(await db.readings.samplesBetween(0, nowMs)).toMatchObject(exported.readings.map(toSample));
  for (const table of ["outbox", "drafts", "photos", "supportMessages", "meal", "history"]) {
    expect(await db.table(table).toArray()).toEqual(database.stores[table].rows);
  }
});
