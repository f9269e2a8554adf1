import "fake-indexeddb/auto";
import { randomUUID } from "node:crypto";
import { afterEach, expect, test, vi } from "vitest";
import { history, meal } from "../../../server/testing/changes";
import { shareServer } from "../../../server/testing/sharedServer";
import { allEntries } from "../store/queries";
import { remove, save, saveSingle } from "../store/write";
import { newPhone } from "./testing/phone";

const server = await shareServer();

afterEach(() => vi.restoreAllMocks());

const at = (time, write) => (db) => {
  const clock = vi.spyOn(Date, "now").mockReturnValue(Date.parse(time));
  return write(db).finally(() => clock.mockRestore());
};

/** Both phones hold what `shared` wrote, and then edit offline, B later. The result must not depend on who syncs first. */
async function outcome(kind, { shared = async () => {}, onA, onB }) {
  const results = [];
  for (const order of [(a, b) => [a, b, a], (a, b) => [b, a, b]]) {
    const email = `${randomUUID()}@example.org`;
    const [a, b] = [await newPhone(server.url, email), await newPhone(server.url, email)];
    await at("2027-03-01T08:00Z", shared)(a.db);
    for (const phone of [a, b]) await phone.sync();
    await at("2027-03-01T09:00Z", onA)(a.db);
    await at("2027-03-01T10:00Z", onB)(b.db);
    for (const phone of order(a, b)) await phone.sync();
    results.push(await allEntries(a.db, kind), await allEntries(b.db, kind));
  }
  for (const result of results) expect(result).toEqual(results[0]);
  return results[0][0];
}

const answer = (fields) => async (db) =>
  saveSingle(db, "history", { ...((await db.single("history")) ?? history().data), ...fields });

const eat =
  (...names) =>
  (db) =>
    save(db, "meal", "m", { ...meal("m").data, items: names.map((name) => ({ name, portion: null })) });

const DATE = "2027-03-01";
const note = (intensity) => (db) => save(db, "migraineDay", DATE, { date: DATE, intensity, note: null });
const start = (date, earlier) => (db) => saveSingle(db, "testStart", { date, earlier });

const inTurn =
  (...writes) =>
  async (db) => {
    for (const write of writes) await write(db);
  };

test("changes to different fields both survive", async () => {
  const edits = { shared: answer({}), onA: answer({ allergies: ["Kiwi"] }), onB: answer({ weightKg: 70 }) };
  expect(await outcome("history", edits)).toMatchObject({ allergies: ["Kiwi"], weightKg: 70 });
});

test("an allergy goes only from the phone that had seen it", async () => {
  const shared = answer({ allergies: ["Egg"] });
  const edits = { shared, onA: answer({ allergies: ["Egg", "Kiwi"] }), onB: answer({ allergies: ["Fish"] }) };
  expect((await outcome("history", edits)).allergies).toEqual(["Fish", "Kiwi"]);
});

test("a history given twice keeps every allergy and every exclusion", async () => {
  const edits = { onA: answer({ allergies: ["Kiwi"], pregnant: true }), onB: answer({ weightKg: 70 }) };
  expect(await outcome("history", edits)).toMatchObject({ allergies: ["Kiwi"], pregnant: true, weightKg: 70 });
});

test.each([
  ["notes no migraine", note(null)],
  ["notes one and takes it back", inTurn(note(3), note(null))],
  ["notes one and deletes it", inTurn(note(3), (db) => remove(db, "migraineDay", DATE))],
])("an attack stays when a phone that has not seen it %s", async (_, onB) => {
  expect(await outcome("migraineDay", { onA: note(8), onB })).toMatchObject({ intensity: 8 });
});

test("an attack goes when a phone that has seen it takes it back", async () => {
  const onA = (db) => save(db, "migraineDay", DATE, { note: "Slept badly" });
  const day = await outcome("migraineDay", { shared: note(8), onA, onB: note(null) });
  expect(day).toMatchObject({ intensity: null, note: "Slept badly" });
});

test("foods added on both phones are all kept, a repeated one too", async () => {
  const edits = { shared: eat("Tea", "Toast"), onA: eat("Tea", "Toast", "Tea"), onB: eat("Tea", "Egg") };
  expect((await outcome("meal", edits)).items.map(({ name }) => name)).toEqual(["Tea", "Egg", "Tea"]);
});

test("edits that would together leave a meal empty give way to the later", async () => {
  const edits = { shared: eat("Tea", "Toast"), onA: eat("Tea"), onB: eat("Toast") };
  expect((await outcome("meal", edits)).items).toEqual([{ name: "Toast", portion: null }]);
});

test("after a stamp from 2031 the later edit wins, however often the other phone edited", async () => {
  const shared = at("2031-03-01T08:00Z", answer({}));
  const onA = inTurn(answer({ weightKg: 71 }), answer({ weightKg: 72 }));
  expect(await outcome("history", { shared, onA, onB: answer({ weightKg: 80 }) })).toMatchObject({ weightKg: 80 });
});

test("a phone that knew nothing of the test does not start it again, nor undo a restart", async () => {
  const onB = start("2027-03-20", []);
  expect(await outcome("testStart", { onA: start("2027-03-01", []), onB })).toMatchObject({ date: "2027-03-01" });
  const onA = start("2027-03-25", ["2027-03-01"]);
  expect(await outcome("testStart", { onA, onB })).toMatchObject({ date: "2027-03-25" });
});

test("a program that writes whole records replaces what it names, and leaves the rest", async () => {
  const phone = await newPhone(server.url, `${randomUUID()}@example.org`);
  await save(phone.db, "meal", "m", { ...meal("m", "Toast").data, zone: "Europe/Berlin" });
  await phone.sync();
  await phone.exchange([meal("m", "Rice", "2020-01-01T00:00:00.000Z")], null);
  await phone.exchange([meal("m", "Egg", "2999-01-01T00:00:00.000Z")], null);
  await phone.sync();
  expect(await allEntries(phone.db, "meal")).toEqual([{ ...meal("m", "Egg").data, id: "m", zone: "Europe/Berlin" }]);
});

test("a program that edits a pulled record and sends all of it back is heard", async () => {
  const phone = await newPhone(server.url, `${randomUUID()}@example.org`);
  await eat("Toast")(phone.db);
  await phone.sync();
  const [pulled] = (await phone.exchange([], null)).serverChanges;
  await phone.exchange([{ ...pulled, ...meal("m", "Egg", "2998-01-01T00:00:00.000Z") }], null);
  await phone.sync();
  expect((await allEntries(phone.db, "meal"))[0].items).toMatchObject([{ name: "Egg" }]);

  await phone.exchange([{ ...meal("m", "Rice", "2999-01-01T00:00:00.000Z"), lineage: [] }], null);
  await phone.sync();
  expect((await allEntries(phone.db, "meal"))[0].items).toMatchObject([{ name: "Rice" }]);
});
