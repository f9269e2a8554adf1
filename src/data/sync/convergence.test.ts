import "fake-indexeddb/auto";
import fc from "fast-check";
import { isDeepStrictEqual } from "node:util";
import { expect, test, vi } from "vitest";
import { history, meal, report } from "../../../server/testing/changes";
import { shareServer } from "../../../server/testing/sharedServer";
import { StillArriving } from "../store/arrival";
import { removeImport, storeImport } from "../store/importedReadings";
import { allEntries, entryById } from "../store/queries";
import { allRecords, sensorFile } from "../store/testing/diary";
import { remove, save, saveSingle } from "../store/write";
import { newPhone } from "./testing/phone";
import { inRelease } from "./testing/releases";
import { steppedNetwork } from "./testing/steppedNetwork";

// Small pages on both sides, so that edits, losses and restores also fall between two pages.
vi.mock("../schema/protocol", async (original) => ({ ...(await original()), PAGE_SIZE: 4 }));

const server = await shareServer();

const EMAIL = "patient@example.org";
const START_MS = Date.UTC(2027, 0, 5, 9);
const DATE = "2027-01-05";
const DAY_MS = 86_400_000;

async function withOneOf(db, kind, pick, act) {
  const entries = await allEntries(db, kind);
  if (entries.length > 0) await act(entries[pick % entries.length].id, entries[pick % entries.length]);
}

async function editHistory(db, change) {
  const current = (await db.single("history")) ?? history().data;
  await saveSingle(db, "history", { ...current, ...change(current) });
}

/** Foods and medicines are told apart by their first word, whatever an edit puts after it. */
const stemOf = (name) => name.split(" ")[0];

const changeOne = (list, pick, change) => list.map((one, at) => (at === pick % list.length ? change(one) : one));

async function editDinner(db, change) {
  const dinner = await entryById(db, "meal", "dinner");
  await save(db, "meal", "dinner", { items: change(dinner.items) });
}

/** What every phone holds at the start. */
async function writeShared(db) {
  await editHistory(db, () => ({ acuteMeds: ["Aspirin 500 mg", "Sumatriptan"] }));
  const items = ["Soup", "Bread"].map((name) => ({ name, portion: null }));
  await save(db, "meal", "dinner", { ...meal("").data, items });
}

/** `pick` chooses among few records, so that phones collide. `serial` makes each edit's content its own. */
const EDITS = {
  saveMeal: (db, pick, serial) => save(db, "meal", `meal-${pick % 2}`, meal("", `food ${serial}`).data),
  deleteMeal: (db, pick) => remove(db, "meal", `meal-${pick % 2}`),
  addFood: (db, _pick, serial) => editDinner(db, (items) => [...items, { name: `food${serial}`, portion: null }]),
  renameFood: (db, pick, serial) =>
    editDinner(db, (items) => changeOne(items, pick, (one) => ({ ...one, name: `${stemOf(one.name)} kind${serial}` }))),
  changePortion: (db, pick, serial) =>
    editDinner(db, (items) => changeOne(items, pick, (one) => ({ ...one, portion: `${serial} g` }))),
  changeDose: (db, pick, serial) =>
    editHistory(db, ({ acuteMeds }) => ({
      acuteMeds: changeOne(acuteMeds, pick, (one) => `${stemOf(one)} ${serial} mg`),
    })),
  reorderMedicines: (db) => editHistory(db, ({ acuteMeds }) => ({ acuteMeds: acuteMeds.toReversed() })),
  logAttack: (db, pick, serial) => save(db, "migraineDay", DATE, { date: DATE, intensity: pick, note: `${serial}.` }),
  deleteAndUndo: async (db, pick) =>
    (await (pick % 2 ? remove(db, "meal", "dinner") : remove(db, "migraineDay", DATE)))(),
  logNoAttack: (db) => save(db, "migraineDay", DATE, { date: DATE, intensity: null, note: null }),
  deleteDay: (db, pick) => withOneOf(db, "migraineDay", pick, (id) => remove(db, "migraineDay", id)),
  changeWeight: (db, _pick, serial) => editHistory(db, () => ({ weightKg: 50 + serial })),
  addAllergy: (db, _pick, serial) => editHistory(db, ({ allergies }) => ({ allergies: [...allergies, `${serial}`] })),
  dropAllergy: (db) => editHistory(db, ({ allergies }) => ({ allergies: allergies.slice(1) })),
  makeReport: (db, _pick, serial) => save(db, "report", `report-${serial}`, report("", 0).data),
  importFile: (db, pick) => storeImport(db, sensorFile(pick % 3, 3)),
  undoImport: (db, pick) => withOneOf(db, "import", pick, (id) => removeImport(db, id)),
  deleteReading: (db, pick) => withOneOf(db, "reading", pick, (id) => remove(db, "reading", id)),
};

const phone = fc.nat(2);
const pick = fc.nat(5);
const edit = fc.constantFrom(...Object.keys(EDITS));
const fate = fc.constantFrom("arrives", "arrives", "arrives", "arrives", "lost", "late");
const steps = (weight, type, fields = {}) => ({ weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) });

const ON_PHONES = [
  steps(10, "edit", { phone, edit, pick }),
  steps(3, "editInFlight", { phone, edit, pick }),
  steps(10, "message", { phone, fate }),
  steps(4, "sync", { phone }),
  steps(1, "lateRequests", { phone }),
];
const ON_SERVER = [steps(2, "backup"), steps(2, "restore", { pick })];

const histories = (kindsOfStep, ...thirdPhoneOn) =>
  fc.record({
    thirdPhoneOn: fc.constantFrom(...thirdPhoneOn),
    // Equal clocks make equal stamps.
    skewsMs: fc.array(fc.constantFrom(0, 0, 1, -DAY_MS, DAY_MS), { minLength: 3, maxLength: 3 }),
    steps: fc.array(fc.oneof(...kindsOfStep), { maxLength: 60, size: "max" }),
  });

async function at(nowMs, work) {
  const clock = vi.spyOn(Date, "now").mockReturnValue(nowMs);
  await work().finally(() => clock.mockRestore());
}

/** Plays a history, and returns its phones and every version written, with those that its author had seen. */
async function play({ thirdPhoneOn, skewsMs, steps }) {
  // The first backup is older than the account.
  const backups = [{}];
  await server.restore({});
  const phones = [];
  for (const skewMs of skewsMs) {
    const own = await newPhone(server.url, EMAIL);
    const release = phones.length === 2 ? thirdPhoneOn : "today";
    phones.push({ db: own.db, network: steppedNetwork(own), release, skewMs, held: [] });
  }
  await at(START_MS - 2 * DAY_MS, () => writeShared(phones[0].db));
  const shared = await allRecords(phones[0].db);
  const written = Object.entries(shared).map(([key, version]) => ({ key, version, before: undefined, seen: [] }));
  for (const { db, network, release } of phones) {
    // Release 0.1.0 takes no entry before its first sync. The others start in the middle of theirs.
    if (release === "0.1.0") await phones[0].network.syncFully().then(network.syncFully);
    else for (const [key, record] of Object.entries(shared)) await db.table(key.split("/")[0]).put(record);
  }
  let serial = 0;

  async function look(own) {
    const records = await allRecords(own.db);
    own.held.push(records);
    return records;
  }

  async function applyEdit(own, { edit, pick }) {
    // Its cursor cannot show that it passed over news which was under way when it made the edit.
    if (own.release === "0.1.0") await own.network.finishRound();
    const before = await look(own);
    serial += 1;
    const write = inRelease(own.release, (db) => EDITS[edit](db, pick, serial));
    await at(START_MS + own.skewMs + (serial >> 2), () => write(own.db)).catch((error) => {
      // As in the app, an import waits until a new phone has the readings that it needs.
      if (!(error instanceof StillArriving)) throw error;
    });
    for (const [key, version] of Object.entries(await allRecords(own.db))) {
      if (isDeepStrictEqual(version, before[key])) continue;
      written.push({ key, version, before: before[key], seen: own.held.flatMap((records) => records[key] ?? []) });
    }
  }

  for (const step of steps) {
    const own = phones[step.phone];
    if (step.type === "edit") await applyEdit(own, step);
    if (step.type === "message") await own.network.step(step.fate);
    if (step.type === "sync") await own.network.syncFully();
    if (step.type === "lateRequests") await own.network.deliverLateRequests();
    if (step.type === "backup") backups.push(await server.backup());
    if (step.type === "restore") await server.restore(backups.at(-1 - (step.pick % backups.length)));
    if (step.type === "editInFlight") {
      await applyEdit(own, step);
      await own.network.step("arrives");
      await applyEdit(own, step);
    }
    if (step.type === "message" || step.type === "sync") await look(own);
  }
  return { phones, written };
}

const without = (list, others) => list.filter((one) => !others.includes(one));

const linesOf = (record) => record?.data?.note?.split("\n") ?? [];

/** Each field's value, each element of a list, each food's name and portion, and each line of a note. */
const factsOf = (record) =>
  Object.entries({
    ...record.data,
    deleted: record.deleted,
    note: linesOf(record),
    items: record.data?.items?.flatMap(Object.values) ?? [],
  }).flatMap(([field, value]) =>
    [value].flat().map((one) => `${field}: ${JSON.stringify(one, Object.keys(Object(one)).sort())}`),
  );

/** What was put into a record's list and never taken out by a phone that had it. */
function neverRemoved(edits, listOf) {
  const added = edits.flatMap(({ version, before }) => without(listOf(version), listOf(before)));
  const removed = edits.flatMap(({ version, before }) => without(listOf(before), listOf(version)));
  return without([...new Set(added)], removed).sort();
}

function expectNothingLost(agreed, written, thirdPhoneOn) {
  const editsOf = (key) => written.filter((edit) => edit.key === key);
  const day = `migraineDay/${DATE}`;
  const stems = (names = []) => names.map(stemOf);
  for (const [what, key, listOf, isExact] of [
    ["an allergy", "history/history", (record) => record?.data.allergies ?? [], thirdPhoneOn !== "0.1.0"],
    ["a medicine", "history/history", (record) => stems(record?.data.acuteMeds), thirdPhoneOn === "today"],
    ["a food", "meal/dinner", (record) => stems(record?.data.items.map(({ name }) => name)), thirdPhoneOn === "today"],
    ["a note", day, linesOf, false],
  ]) {
    const [held, wanted] = [listOf(agreed[key]).toSorted(), neverRemoved(editsOf(key), listOf)];
    expect(held, `${what} goes only if someone removed it`).toEqual(expect.arrayContaining(wanted));
    if (isExact) expect(held, `${what} is there once, and does not come back`).toEqual(wanted);
  }

  const intensityOf = (record) => record?.data?.intensity ?? -1;
  const changes = editsOf(day).filter(({ version, before }) => intensityOf(version) !== intensityOf(before));
  const [worstLogged, worstReplaced] = ["version", "before"].map((side) =>
    Math.max(-1, ...changes.map((edit) => intensityOf(edit[side]))),
  );
  if (worstLogged > worstReplaced) {
    expect(intensityOf(agreed[day]), "the worst attack goes only if someone who saw it replaced it").toBe(worstLogged);
  }
}

async function expectConvergence(history) {
  const { phones, written } = await play(history);
  // One turn each to send, one to answer an undo, and one to fetch those answers.
  for (const { network } of [...phones, ...phones, ...phones]) await network.syncFully();
  const newcomer = await newPhone(server.url, EMAIL);
  await newcomer.sync();
  const agreed = await allRecords(newcomer.db);

  for (const { db } of phones) {
    expect(await allRecords(db), "every phone holds what the server holds").toEqual(agreed);
    expect(await db.outbox.toArray(), "nothing is left to send").toEqual([]);
  }
  for (const { key, version, seen } of written) {
    const rivals = written.filter((other) => other.key === key).map((other) => other.version);
    for (const fact of factsOf(agreed[key])) {
      expect(rivals.flatMap(factsOf), `${key} holds only what someone wrote`).toContain(fact);
    }
    expect(seen, `no edit of ${key} loses to a version that its author had seen`).not.toContainEqual(agreed[key]);
    expect(agreed[key].updatedAt >= version.updatedAt, `no edit of ${key} loses to an earlier stamp`).toBe(true);
  }

  expectNothingLost(agreed, written, history.thirdPhoneOn);
  for (const { db } of [...phones, newcomer]) await db.delete();
}

const settings = { seed: Number(process.env.SYNC_SEED ?? 77), numRuns: Number(process.env.SYNC_HISTORIES ?? 20) };

const check = (...kinds) => fc.assert(fc.asyncProperty(histories(...kinds), expectConvergence), settings);

test("three phones agree and lose no edit, whatever their clocks and the network do", () => check(ON_PHONES, "today"));

test("so do they with one on an earlier release", () => check(ON_PHONES, "0.2.0", "0.1.0"));

test("a server restored from older backups gets everything back from the phones", () =>
  check([...ON_PHONES, ...ON_SERVER], "today", "0.2.0"));
