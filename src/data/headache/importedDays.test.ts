import "fake-indexeddb/auto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { shareServer } from "../../../server/testing/sharedServer";
import { intakeId } from "../medicine/rules/medicineDays";
import { allEntries } from "../store/queries";
import { newDatabase } from "../store/testing/diary";
import { remove, save } from "../store/write";
import { syncInTurn, twoPhones } from "../sync/testing/rounds";
import { anyDiary, attack, day, diaryOf, free, intake } from "../testing/headaches";
import { removeDiary, storeDiary } from "./importedDays";
import { diaryImports, loadMeasuredBaseline } from "./queries";
import { measurableWeeks } from "./rules/baseline";

const server = await shareServer();

const FILE = diaryOf([attack(1), attack(40), attack(84)], [intake(1), intake(40, "unknown", "Drops")]);
const WEEKS = measurableWeeks(FILE.days, day(85));

const answer = (db, entry) => save(db, "migraineDay", entry.date, entry);
const take = (db, entry) => save(db, "intake", intakeId(entry), entry);
const undo = async (db) => removeDiary(db, (await diaryImports(db))[0].id);
const diaryIn = async (db) => diaryOf(await allEntries(db, "migraineDay"), await allEntries(db, "intake"));

test("an import adds only unanswered days, and its undo leaves the diary as it was", async () => {
  const property = fc.asyncProperty(anyDiary, anyDiary, async (own, file) => {
    fc.pre(file.days.length > 0);
    const db = newDatabase();
    await db.atomically(() => Promise.all(own.days.map((entry) => answer(db, entry))));
    for (const entry of own.intakes.slice(0, 10)) await take(db, entry);
    const before = await diaryIn(db);

    for (let round = 0; round < 2; round += 1) {
      await storeDiary(db, file, undefined);
      const after = await diaryIn(db);
      expect(after.days).toEqual(expect.arrayContaining(before.days));
      expect(after.intakes).toEqual(expect.arrayContaining(before.intakes));
      expect(new Set(after.days.map(({ date }) => date))).toEqual(
        new Set([...own.days, ...file.days].map(({ date }) => date)),
      );
      await undo(db);
      expect(await diaryIn(db)).toEqual(before);
    }
  });
  await fc.assert(property, { seed: 22, numRuns: 10 });
});

test("a day that she corrects counts in the baseline and outlives the undo, and one that she deletes stays away", async () => {
  const db = newDatabase();
  await storeDiary(db, FILE, WEEKS);
  await answer(db, free(40));
  await remove(db, "migraineDay", day(84));
  await take(db, { ...FILE.intakes[1], medicineClass: "simple", isClassChosen: true });
  expect(await loadMeasuredBaseline(db)).toEqual({ from: day(1), to: day(84), migraineDays: 1, otherHeadacheDays: 0 });

  await undo(db);
  expect(await diaryIn(db)).toMatchObject({ days: [free(40)], intakes: [] });
  expect(await loadMeasuredBaseline(db)).toBeUndefined();
  await storeDiary(db, FILE, undefined);
  expect((await diaryIn(db)).days).toMatchObject([attack(1), free(40)]);
});

test("a medicine that she has entered under a shorter name is not added again", async () => {
  const db = newDatabase();
  await take(db, intake(1, "triptan", "sumatriptan"));
  await storeDiary(db, diaryOf([], [intake(1, "triptan", "Sumatriptan 50mg"), intake(1, "simple", "ASS")]), undefined);
  expect((await diaryIn(db)).intakes.map(({ name }) => name)).toEqual(["ASS", "sumatriptan"]);
});

test.each(["first", "last"])(
  "her answer on a phone that syncs %s stands, through an import and its undo",
  async (order) => {
    const [a, b] = await twoPhones(server);
    await storeDiary(a.db, FILE, WEEKS);
    await answer(b.db, free(40));
    await (order === "first" ? syncInTurn(b, a, b) : syncInTurn(a, b, a));
    for (const { db } of [a, b]) {
      expect(await diaryIn(db)).toMatchObject({ ...FILE, days: [attack(1), free(40), attack(84)] });
      expect(await loadMeasuredBaseline(db)).toMatchObject({ migraineDays: 2 });
    }

    await undo(b.db);
    await answer(a.db, attack(84, 9));
    await (order === "first" ? syncInTurn(a, b, a) : syncInTurn(b, a, b));
    for (const { db } of [a, b]) {
      expect(await diaryIn(db)).toMatchObject({ days: [free(40), attack(84, 9)], intakes: [] });
      expect(await db.outbox.count()).toBe(0);
    }

    await storeDiary(a.db, FILE, undefined);
    await syncInTurn(a, b);
    expect((await diaryIn(b.db)).days).toHaveLength(3);
  },
);
