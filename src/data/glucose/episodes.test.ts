import "fake-indexeddb/auto";
import { expect, test } from "vitest";
import { storeImport } from "../store/importedReadings";
import { newDatabase } from "../store/testing/diary";
import { save } from "../store/write";
import { MINUTE_MS, toInstant } from "../time/calendar";
import { loadEpisodes } from "./episodes";

const zone = "Europe/Berlin";
const timeOf = (index) => Date.parse("2026-03-05T02:00+01:00") + index * 5 * MINUTE_MS;

/** A sensor's night from 02:00, with these values from 02:30. */
function night(...middle) {
  const all = [...Array(6).fill(80), ...middle, ...Array(6).fill(80)].map((value, at) => ({ atMs: timeOf(at), value }));
  return {
    zone,
    samples: all.flatMap(({ atMs, value }) => (value === "Low" ? [] : { atMs, valueMgdl: value })),
    offScale: all.flatMap(({ atMs, value }) => (value === "Low" ? { atMs, side: "low" } : [])),
  };
}

async function episodesAfter(...files) {
  const db = newDatabase();
  for (const file of files) await storeImport(db, file);
  return loadEpisodes(db, "2026-03-02", "America/New_York");
}

test("a sensor's “Low” joins the readings around it, and keeps its clock time after a journey west", async () => {
  expect(await episodesAfter(night(50, "Low", "Low", 45), night(50, "Low", "Low", 45, 80))).toEqual([
    { side: "low", device: "sensor", date: "2026-03-05", time: "02:30", minutes: 20, extremeMgdl: null },
  ]);
});

test("one “Low” among a sensor's ordinary readings is no episode", async () => {
  expect(await episodesAfter(night("Low"))).toEqual([]);
});

test("a meter's LO counts, unless it lies before the test or in the future", async () => {
  const db = newDatabase();
  for (const takenAt of ["2026-03-01T22:30:00.000Z", "2026-03-01T23:30:00.000Z", toInstant(Date.now() + 1e8)]) {
    await save(db, "offScale", takenAt, { takenAt, side: "low", zone });
  }
  expect(await loadEpisodes(db, "2026-03-02", zone)).toEqual([
    { side: "low", device: "meter", date: "2026-03-02", time: "00:30", minutes: null, extremeMgdl: null },
  ]);
});

test("a day that an import of 0.2.0 marked is kept without a time, until the file is imported again", async () => {
  const db = newDatabase();
  const at = toInstant(timeOf(0));
  const offScaleDays = { low: ["2026-03-05"], high: [] };
  await save(db, "import", "old", { importedAt: at, firstAt: at, lastAt: at, readingCount: 0, offScaleDays });
  expect(await loadEpisodes(db, "2026-03-02", zone)).toMatchObject([{ date: "2026-03-05", time: null }]);
  await storeImport(db, night("Low", "Low", "Low"));
  expect(await loadEpisodes(db, "2026-03-02", zone)).toMatchObject([{ time: "02:30", minutes: 15 }]);
});
