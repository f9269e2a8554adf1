import "fake-indexeddb/auto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { toSample } from "../schema/vocabulary";
import { toInstant } from "../time/calendar";
import { removeImport, storeImport } from "./importedReadings";
import { allEntries } from "./queries";
import { newDatabase, sensorFile } from "./testing/diary";
import { remove, save } from "./write";

/** Three days of a sensor's steps. */
const step = fc.nat(3 * 288);
const timeOf = (index) => sensorFile(index, 1).samples[0].atMs;

async function removeOne(db, kind, place, work) {
  const all = await allEntries(db, kind);
  if (all.length > 0) await work(all[place % all.length].id);
}

const action = fc.oneof(
  fc.tuple(step, fc.integer({ min: 1, max: 300 })).map((file) => (db) => storeImport(db, sensorFile(...file))),
  step.map((place) => (db) => removeOne(db, "import", place, (id) => removeImport(db, id))),
  step.map((place) => (db) => removeOne(db, "reading", place, (id) => remove(db, "reading", id))),
  fc.tuple(step, fc.constantFrom("a", "b")).map(([index, id]) => (db) => {
    const takenAt = toInstant(timeOf(index) + (id === "a" ? 1000 : 2000));
    return save(db, "reading", id, { takenAt, valueMgdl: 60 + (index % 100), source: "manual" });
  }),
);

test("the bare numbers that the rules read agree with the records, after any imports, undos and edits", () =>
  fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 1, maxLength: 6 }), step, step, async (actions, a, b) => {
      const db = newDatabase();
      for (const act of actions) await act(db);
      const all = (await allEntries(db, "reading"))
        .map((reading) => ({ ...toSample(reading), source: reading.source }))
        .sort((x, y) => x.atMs - y.atMs);
      const [fromMs, toMs] = [timeOf(Math.min(a, b)), timeOf(Math.max(a, b))];

      expect(await db.readings.samplesBetween(fromMs, toMs)).toMatchObject(
        all.filter(({ atMs }) => atMs >= fromMs && atMs <= toMs),
      );
      expect((await db.readings.lastSampleBefore(toMs))?.atMs).toBe(all.findLast(({ atMs }) => atMs < toMs)?.atMs);
      const isOutlier = ({ valueMgdl }) => valueMgdl < 82 || valueMgdl >= 148;
      const around = await db.readings.samplesAroundOutliers({ fromMgdl: 82, belowMgdl: 148 }, "", []);
      expect(around.filter(isOutlier)).toMatchObject(all.filter(isOutlier));
    }),
    { seed: 7, numRuns: 40 },
  ));
