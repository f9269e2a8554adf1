import "fake-indexeddb/auto";
import fc from "fast-check";
import { isDeepStrictEqual } from "node:util";
import { expect, test, vi } from "vitest";
import { history, meal, report } from "../../../server/testing/changes";
import { shareServer } from "../../../server/testing/sharedServer";
import { removeImport, storeImport } from "../store/importedReadings";
import { allEntries } from "../store/queries";
import { allRecords, sensorFile } from "../store/testing/diary";
import { remove, save, saveSingle } from "../store/write";
import { newPhone } from "./testing/phone";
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

/** `pick` chooses among few records, so that phones collide. `serial` makes each edit's content its own. */
const EDITS = {
  saveMeal: (db, pick, serial) => save(db, "meal", `meal-${pick % 2}`, meal("", `food ${serial}`).data),
  deleteMeal: (db, pick) => withOneOf(db, "meal", pick, (id) => remove(db, "meal", id)),
  addFood: (db, pick, serial) =>
    withOneOf(db, "meal", pick, (id, { items }) =>
      save(db, "meal", id, { items: [...items, { name: `food ${serial}`, portion: null }] }),
    ),
  logAttack: (db, pick, serial) => save(db, "migraineDay", DATE, { date: DATE, intensity: pick, note: `${serial}` }),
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

const histories = (kindsOfStep) =>
  fc.record({
    // Equal clocks make equal stamps.
    skewsMs: fc.array(fc.constantFrom(0, 0, 1, -DAY_MS, DAY_MS), { minLength: 3, maxLength: 3 }),
    steps: fc.array(fc.oneof(...kindsOfStep), { maxLength: 60, size: "max" }),
  });

async function at(nowMs, work) {
  const clock = vi.spyOn(Date, "now").mockReturnValue(nowMs);
  await work().finally(() => clock.mockRestore());
}

/** Plays a history, and returns its phones and every version written, with those that its author had seen. */
async function play({ skewsMs, steps }) {
  // The first backup is older than the account.
  const backups = [{}];
  await server.restore({});
  const phones = [];
  for (const skewMs of skewsMs) {
    const own = await newPhone(server.url, EMAIL);
    phones.push({ db: own.db, network: steppedNetwork(own), skewMs, held: [] });
  }
  const written = [];
  let serial = 0;

  async function look(own) {
    const records = await allRecords(own.db);
    own.held.push(records);
    return records;
  }

  async function applyEdit(own, { edit, pick }) {
    const before = await look(own);
    serial += 1;
    await at(START_MS + own.skewMs + (serial >> 2), () => EDITS[edit](own.db, pick, serial));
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

/** Each field's value, and each element of a list. */
const factsOf = ({ deleted, data }) =>
  Object.entries({ deleted, ...data }).flatMap(([field, value]) =>
    [value].flat().map((one) => `${field}: ${JSON.stringify(one, Object.keys(Object(one)).sort())}`),
  );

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

  const allergiesOf = (record) => record?.data.allergies ?? [];
  const ofHistory = written.filter(({ key }) => key === "history/history");
  const added = ofHistory.flatMap(({ version, before }) => without(allergiesOf(version), allergiesOf(before)));
  const dropped = ofHistory.flatMap(({ version, before }) => without(allergiesOf(before), allergiesOf(version)));
  expect(allergiesOf(agreed["history/history"]).toSorted(), "an allergy goes only if someone dropped it").toEqual(
    without(added, dropped).sort(),
  );

  const isAttack = (record) => typeof record?.data?.intensity === "number";
  const ofDay = written.filter(({ key }) => key === `migraineDay/${DATE}`);
  const isTakenBack = ofDay.some(({ version, before }) => isAttack(before) && !isAttack(version));
  if (!isTakenBack && ofDay.some(({ version }) => isAttack(version))) {
    expect(isAttack(agreed[`migraineDay/${DATE}`]), "an attack goes only if someone who saw it took it back").toBe(
      true,
    );
  }
  for (const { db } of [...phones, newcomer]) await db.delete();
}

const settings = { seed: 1, numRuns: Number(process.env.SYNC_HISTORIES ?? 25) };

test("three phones agree and lose no edit, whatever their clocks and the network do", () =>
  fc.assert(fc.asyncProperty(histories(ON_PHONES), expectConvergence), settings));

test("a server restored from older backups gets everything back from the phones", () =>
  fc.assert(fc.asyncProperty(histories([...ON_PHONES, ...ON_SERVER]), expectConvergence), settings));
