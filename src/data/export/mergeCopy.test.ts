import "fake-indexeddb/auto";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { removeDiary, storeDiary } from "../headache/importedDays";
import { KINDS, rulesOf } from "../schema/kinds";
import { storeImport } from "../store/importedReadings";
import { allRecords, newDatabase, sensorFile } from "../store/testing/diary";
import { VERSION_1 } from "../store/testing/version1";
import { VERSION_3 } from "../store/testing/version3";
import { remove, save, saveSingle } from "../store/write";
import { attack, day, diaryOf, intake } from "../testing/headaches";
import { loadEverything } from "./everything";
import { jsonParts } from "./json";
import { previewCopy, saveCopy } from "./mergeCopy";

const COPY = VERSION_3.exported;
const ignore = () => undefined;
const fileOf = (copy) => new Blob([typeof copy === "string" ? copy : JSON.stringify(copy, null, 1)]);

async function exportOf(db) {
  const all = await loadEverything(db, "new@example.org", Date.parse("2027-06-01"));
  const photos = (await db.photos.toArray()).map(({ id, dataUrl }) => JSON.stringify({ id, dataUrl }));
  return new Blob(await jsonParts(db, all, [new Blob([photos.join()])])).text();
}

/** Without what belongs to the account, and in an order that does not depend on the release. */
function diaryIn(copy) {
  const ofAccount = ["version", "exportedAt", "email", "consent", "supportRead", "supportMessages"];
  const held = Object.entries(copy).filter(
    ([key, value]) => !ofAccount.includes(key) && value !== null && value.length !== 0,
  );
  const sorted = (value) => (Array.isArray(value) ? value.toSorted((a, b) => a.id.localeCompare(b.id)) : value);
  return Object.fromEntries(held.map(([key, value]) => [key, sorted(value)]));
}

/** As signing up leaves it, some weeks after the copy was made. */
async function newAccount(history = COPY.history) {
  const db = newDatabase();
  await saveSingle(db, "consent", { consentAt: "2027-05-01T08:00:00.000Z", wordingVersion: 2 });
  await saveSingle(db, "history", { ...history, completedAt: "2027-05-01T08:00:00.000Z" });
  await saveSingle(db, "testStart", { date: "2027-05-01", earlier: [] });
  return db;
}

async function readBack(db, copy) {
  const preview = await previewCopy(db, fileOf(copy), ignore);
  await saveCopy(db, preview, preview.tests?.isCopyLikelier ?? false, ignore);
  return preview;
}

describe("export, reading back into a new account and export again give the same diary", () => {
  test.each([
    ["0.1.0", VERSION_1.exported],
    ["0.2.0", COPY],
  ])("for a copy of %s", async (_, copy) => {
    const db = await newAccount(copy.history);
    await readBack(db, copy);
    const again = JSON.parse(await exportOf(db));
    expect(diaryIn(again)).toEqual(diaryIn(copy));
    expect(again.consent.wordingVersion).toBe(2);
    expect(await db.outbox.count()).toBe(Object.keys(await allRecords(db)).length);
  });

  test("for today's, of several pieces, and a second reading adds nothing", async () => {
    const first = await newAccount();
    await readBack(first, COPY);
    await storeImport(first, sensorFile(0, 9000));
    await save(first, "lessonProgress", "eat-as-usual", { completedAt: "2027-05-02T08:00:00.000Z" });
    await save(first, "lessonProgress", "two-hours", { completedAt: "2027-05-02T08:00:00.000Z" });
    const copy = await exportOf(first);

    const db = await newAccount();
    const progress = [];
    const preview = await previewCopy(db, fileOf(copy), (fraction) => progress.push(fraction));
    expect([preview.newCounts.get("reading"), preview.newPhotoIds.size, preview.knownCount]).toEqual([9041, 2, 0]);
    expect(progress.length).toBeGreaterThan(2);
    await saveCopy(db, preview, true, ignore);
    expect(await exportOf(db)).toBe(copy);

    const before = await allRecords(db);
    const second = await readBack(db, copy);
    expect([[...second.newCounts], second.newPhotoIds.size, second.tests]).toEqual([[["reading", 0]], 0, null]);
    expect(await allRecords(db)).toEqual(before);
  });

  test.each([
    ["on one line, with its keys sorted", (copy) => JSON.stringify(Object.fromEntries(Object.entries(copy).sort()))],
    ["by a Windows editor", (copy) => `\ufeff${JSON.stringify(copy, null, "\t")}\n`.replaceAll("\n", "\r\n")],
  ])("for one that was saved again %s", async (_, write) => {
    const db = await newAccount();
    await readBack(db, write(COPY));
    expect(diaryIn(JSON.parse(await exportOf(db)))).toEqual(diaryIn(COPY));
  });
});

test("the export holds nothing that reading back does not know, whatever kinds there are", async () => {
  const copy = JSON.parse(await exportOf(newDatabase()));
  const known = ["format", "version", "exportedAt", "email", "supportMessages", "photos"];
  expect(Object.keys(copy).sort()).toEqual([...known, ...KINDS.map((kind) => rulesOf(kind).exportKey)].sort());
});

describe("what is newer in the account stays:", () => {
  test("an edit, a deletion with its photo, and a test that was started again", async () => {
    const db = await newAccount();
    await readBack(db, COPY);
    const [withPhoto, { id, ...edited }] = [COPY.meals.find((meal) => meal.photoId), COPY.meals[0]];
    await save(db, "meal", id, { ...edited, type: "snack" });
    await remove(db, "meal", withPhoto.id);
    await db.photos.delete(withPhoto.photoId);
    await remove(db, "reading", COPY.readings[0].id);
    await saveSingle(db, "testStart", { date: "2027-05-03", earlier: [] });
    const before = await exportOf(db);
    await readBack(db, COPY);
    expect(await exportOf(db)).toBe(before);
  });

  test("her answers in the history, to which the copy adds only allergies and what is optional and blank", async () => {
    const own = { ...COPY.history, weightKg: 61, migraineDaysPerMonth: 3, preventiveMeds: [], name: null };
    const db = await newAccount({ ...own, allergies: ["Milk"] });
    await readBack(db, { ...COPY, history: { ...COPY.history, name: "Ann Example" } });
    expect(await db.single("history")).toEqual({
      ...own,
      allergies: ["Milk", "Kiwi"],
      name: "Ann Example",
      completedAt: "2027-05-01T08:00:00.000Z",
    });
  });

  test("the preventives that she names now, which gain the copy's dates and what came before", async () => {
    const dated = [
      { name: "Topiramate 50 mg", startedOn: "2027-01-10", stoppedOn: "2027-04-01" },
      { name: "Erenumab", startedOn: "2027-04-01" },
    ];
    const preventiveMeds = ["Erenumab", "Magnesium"];
    const preventiveCourses = preventiveMeds.map((name) => ({ name, startedBy: "2027-05-01" }));
    const db = await newAccount({ ...COPY.history, preventiveMeds, preventiveCourses });
    const history = { ...COPY.history, preventiveMeds: ["Erenumab"], preventiveCourses: dated };
    await readBack(db, { ...COPY, history });
    expect(await db.single("history")).toMatchObject({
      preventiveMeds,
      preventiveCourses: [...dated, { name: "Magnesium", startedBy: "2027-05-01" }],
    });
  });

  test("a test that is under way, unless she says otherwise, and a meal typed in both is one", async () => {
    const db = await newAccount();
    for (const { id, ...meal } of COPY.meals.slice(0, 4)) await save(db, "meal", id.replace(/.{8}/, "00000000"), meal);
    const { tests, knownCount } = await readBack(db, COPY);
    expect(tests).toEqual({ copiedStart: "2027-03-01", ownStart: "2027-05-01", isCopyLikelier: false });
    expect([knownCount, await db.indexed("meal").count()]).toEqual([4, COPY.meals.length]);
    expect((await db.single("testStart")).date).toBe("2027-05-01");
  });

  test("twelve weeks of her own, which take no week of the copy's", async () => {
    const db = await newAccount();
    await saveSingle(db, "programme", { start: "2027-05-15" });
    await save(db, "report", randomUUID(), { ...COPY.reports[0], testStart: "2027-05-01" });
    expect((await readBack(db, COPY)).tests).toBeNull();
    expect([await db.single("programme"), await db.indexed("week").count()]).toEqual([{ start: "2027-05-15" }, 0]);
  });
});

describe("a file that cannot be taken changes nothing, and names the cause:", () => {
  const text = JSON.stringify(COPY, null, 1);

  async function failureOf(copy) {
    const db = await newAccount();
    const before = await allRecords(db);
    const { message } = await readBack(db, copy).then(
      () => ({ message: "taken" }),
      (error) => error,
    );
    expect([await allRecords(db), await db.photos.count()]).toEqual([before, 0]);
    return message;
  }

  test.each([
    ["empty", "", /not a complete copy/],
    ["a CSV export", "Time,Entry\n2027-03-01,Meal", /not a complete copy/],
    ["another program's", { meals: [{ name: "Soup" }] }, /not a complete copy/],
    ["a list", [[1]], /not a complete copy/],
    ["a later release's", { ...COPY, version: 3 }, /newer version/],
    ["two copies in one", text + text, /damaged/],
    ["an impossible reading", { ...COPY, readings: [{ ...COPY.readings[0], valueMgdl: -5 }] }, /damaged: “A reading”/],
    ["a meal without an id", { ...COPY, meals: [{ ...COPY.meals[0], id: undefined }] }, /Part of this copy is damaged/],
    ["a history that is text", { ...COPY, history: "none" }, /Part of this copy is damaged/],
    ["a photo that is a link", { ...COPY, photos: [{ id: randomUUID(), dataUrl: "/api/health" }] }, /damaged photo/],
  ])("%s", async (_, copy, message) => expect(await failureOf(copy)).toMatch(message));

  test("cut short anywhere", () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 60, max: text.length - 1 }), async (length) => {
        expect(await failureOf(text.slice(0, length))).toMatch(/damaged or cut short/);
      }),
      { seed: 23, numRuns: 40, examples: [[text.length - 1]] },
    ));
});

test("entries of a later release's kinds are left out, and the preview says so", async () => {
  expect((await readBack(await newAccount(), COPY)).hasUnknownEntries).toBe(false);
  expect((await readBack(await newAccount(), { ...COPY, naps: [{ id: "1" }] })).hasUnknownEntries).toBe(true);
});

test("in the new account, undoing an earlier diary still spares what she had changed in it", async () => {
  const old = await newAccount();
  await storeDiary(old, diaryOf([attack(1), attack(2)], [intake(1), intake(2)]), undefined);
  const { migraineDays, intakes } = JSON.parse(await exportOf(old));
  const [{ id: dayId, ...seenDay }, { id, ...seenIntake }] = [migraineDays[1], intakes[1]];
  await save(old, "migraineDay", dayId, { ...seenDay, note: "On the train" }, seenDay);
  await save(old, "intake", id, { ...seenIntake, doseTimes: ["08:00"] }, seenIntake);

  const moved = await newAccount();
  await readBack(moved, await exportOf(old));
  await removeDiary(moved, seenDay.importId);
  expect(JSON.parse(await exportOf(moved))).toMatchObject({
    migraineDays: [{ date: day(2), note: "On the train" }],
    intakes: [{ date: day(2), doseTimes: ["08:00"] }],
  });
});
