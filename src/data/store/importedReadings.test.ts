import "fake-indexeddb/auto";
import { expect, test } from "vitest";
import { readingId } from "../schema/ids";
import { removeImport, sortOutKnown, storeImport } from "./importedReadings";
import { allEntries, unitInUse } from "./queries";
import { allRecords, glucoseValues, newDatabase, sensorFile } from "./testing/diary";
import { remove, save, saveSingle } from "./write";

const idsOf = async (db, kind) => (await allEntries(db, kind)).map(({ id }) => id);

async function type(db, { atMs, valueMgdl }) {
  const takenAt = new Date(atMs).toISOString();
  await save(db, "reading", readingId(takenAt, "typed"), { takenAt, valueMgdl, source: "manual" });
}

test("a file imported a second time adds nothing", async () => {
  const db = newDatabase();
  expect(await storeImport(db, sensorFile(0, 3))).toBe(3);
  const before = await allRecords(db);
  expect(await storeImport(db, sensorFile(0, 3))).toBe(0);
  expect(await allRecords(db)).toEqual(before);
});

test("the preview tells new readings from stored, typed and deleted ones", async () => {
  const db = newDatabase();
  const { samples } = sensorFile(0, 5);
  await storeImport(db, sensorFile(0, 2));
  await remove(db, "reading", (await idsOf(db, "reading"))[0]);
  await type(db, samples[4]);
  expect(await sortOutKnown(db, samples)).toMatchObject({
    fresh: [samples[2], samples[3]],
    alreadyStored: 2,
    deletedEarlier: 1,
  });
});

test("undoing an import removes only what it added", async () => {
  const db = newDatabase();
  await storeImport(db, sensorFile(2, 1));
  await type(db, sensorFile(3, 1).samples[0]);
  await storeImport(db, sensorFile(0, 5));
  const [wider, narrower] = await idsOf(db, "import");
  expect(await removeImport(db, wider)).toBe(3);
  expect(await glucoseValues(db)).toEqual([82, 83]);
  expect(await idsOf(db, "import")).toEqual([narrower]);
  expect(await removeImport(db, wider)).toBe(0);
});

test("an undone import can be made and undone again", async () => {
  const db = newDatabase();
  for (let turn = 0; turn < 2; turn++) {
    expect(await storeImport(db, sensorFile(0, 3))).toBe(3);
    expect(await removeImport(db, (await idsOf(db, "import"))[0])).toBe(3);
  }
});

test("an import that runs out of space halfway leaves nothing behind", async () => {
  const db = newDatabase();
  let written = 0;
  db.outbox.hook("creating", () => {
    if (++written === 2500) throw new DOMException("The disk is full.", "QuotaExceededError");
  });
  await expect(storeImport(db, sensorFile(0, 3000))).rejects.toThrow("The disk is full.");
  expect(await allRecords(db)).toEqual({});
  expect(await db.outbox.count()).toBe(0);
});

test("an import around an undone one claims none of its days, and its file is no second series", async () => {
  const db = newDatabase();
  const inner = sensorFile(288, 3 * 288);
  await storeImport(db, inner);
  await storeImport(db, sensorFile(0, 5 * 288));
  await removeImport(db, (await idsOf(db, "import"))[1]);

  expect((await allEntries(db, "import"))[0].spans).toEqual([
    { firstAt: "2027-01-05T00:00:00.000Z", lastAt: "2027-01-05T23:55:00.000Z" },
    { firstAt: "2027-01-09T00:00:00.000Z", lastAt: "2027-01-09T23:55:00.000Z" },
  ]);
  expect(await sortOutKnown(db, inner.samples)).toMatchObject({ besideImported: 0, alreadyStored: 0 });
  const shifted = sensorFile(0, 100).samples.map(({ atMs, valueMgdl }) => ({ atMs: atMs + 3_600_000, valueMgdl }));
  expect((await sortOutKnown(db, shifted)).besideImported).toBe(100);
});

test("a file whose only news is a Low is kept once with its times, and can be undone", async () => {
  const db = newDatabase();
  await storeImport(db, sensorFile(0, 3));
  const offScale = ["22:50", "22:55", "23:10", "23:45"].map((time) => ({
    atMs: Date.parse(`2027-01-06T${time}Z`),
    side: "low",
  }));
  for (let turn = 0; turn < 2; turn++) await storeImport(db, { ...sensorFile(0, 3), offScale, zone: "Europe/Berlin" });
  const [first, ...others] = await allEntries(db, "import");
  expect(others).toMatchObject([
    {
      offScaleDays: { low: ["2027-01-06", "2027-01-07"], high: [] },
      offScaleSpans: [
        { side: "low", firstAt: "2027-01-06T22:50:00.000Z", lastAt: "2027-01-06T23:10:00.000Z" },
        { side: "low", firstAt: "2027-01-06T23:45:00.000Z", lastAt: "2027-01-06T23:45:00.000Z" },
      ],
    },
  ]);

  await removeImport(db, others[0].id);
  expect([await allEntries(db, "import"), await glucoseValues(db)]).toEqual([[first], [80, 81, 82]]);
});

test("of more runs of Low than an import holds, the latest are kept, and the file is then no news", async () => {
  const db = newDatabase();
  const offScale = Array.from({ length: 1200 }, (_, hour) => ({ atMs: Date.UTC(2027, 0, 1, hour), side: "low" }));
  for (let turn = 0; turn < 2; turn++) await storeImport(db, { samples: [], offScale });
  const [{ offScaleSpans, offScaleDays }, ...others] = await allEntries(db, "import");
  expect([offScaleSpans.length, offScaleDays.low.length, others]).toEqual([1000, 50, []]);
  expect(offScaleSpans.at(-1).lastAt).toBe("2027-02-19T23:00:00.000Z");
});

test("a file's unit is in use until its import is undone, or the patient chooses one", async () => {
  const db = newDatabase();
  await storeImport(db, { ...sensorFile(0, 3), unit: "mmol" });
  expect(await unitInUse(db)).toBe("mmol");
  await removeImport(db, (await idsOf(db, "import"))[0]);
  expect(await unitInUse(db)).toBeUndefined();

  await storeImport(db, { ...sensorFile(0, 3), unit: "mmol" });
  await saveSingle(db, "unit", { unit: "mgdl" });
  expect(await unitInUse(db)).toBe("mgdl");
});
