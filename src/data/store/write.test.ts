import "fake-indexeddb/auto";
import { expect, onTestFinished, test, vi } from "vitest";
import { meal } from "../../../server/testing/changes";
import { allRecords, newDatabase } from "./testing/diary";
import { remove, save } from "./write";

const { data } = meal("lunch");

test("an edit is stamped by the clock, or just after the last version if the clock is behind it", async () => {
  const db = newDatabase();
  const clock = vi.spyOn(Date, "now");
  onTestFinished(() => clock.mockRestore());
  const stamps = [];
  for (const time of ["09:00", "08:00", "10:00"]) {
    clock.mockReturnValue(Date.parse(`2027-01-05T${time}Z`));
    await save(db, "meal", "lunch", meal("lunch", time).data);
    stamps.push((await db.records("meal").get("lunch")).updatedAt.slice(11));
  }
  expect(stamps).toEqual(["09:00:00.000Z", "09:00:00.001Z", "10:00:00.000Z"]);
});

test("a form writes only what was changed in it, and a save that changes nothing is not sent", async () => {
  const db = newDatabase();
  const withFoods = (...names) => ({ ...data, items: names.map((name) => ({ name, portion: null })) });
  const opened = withFoods("Tea", "Toast");
  await save(db, "meal", "lunch", { ...withFoods("Tea", "Toast", "Arrived meanwhile"), type: "snack" });
  await db.outbox.clear();
  await save(db, "meal", "lunch", opened, opened);
  expect(await db.outbox.count()).toBe(0);

  await save(db, "meal", "lunch", withFoods("Egg", "Tea"), opened);
  const expected = { ...withFoods("Egg", "Tea", "Arrived meanwhile"), type: "snack" };
  expect((await db.records("meal").get("lunch")).data).toEqual(expected);
});

test("a form and what arrived while it was open can change one food, or one note", async () => {
  const db = newDatabase();
  const withSoup = (name, portion) => ({ ...data, items: [{ name, portion }] });
  await save(db, "meal", "lunch", withSoup("Minestrone", null));
  await save(db, "meal", "lunch", withSoup("Soup", "2 bowls"), { ...withSoup("Soup", null), id: "lunch", mark: null });
  expect((await db.records("meal").get("lunch")).data).toEqual(withSoup("Minestrone", "2 bowls"));

  const day = (note) => ({ date: "2027-01-05", intensity: 5, note });
  await save(db, "migraineDay", "2027-01-05", day("Wine\nSick"));
  await save(db, "migraineDay", "2027-01-05", day("Wine, two glasses"), day("Wine"));
  expect((await db.records("migraineDay").get("2027-01-05")).data).toEqual(day("Sick\nWine, two glasses"));
});

test("a deleted record keeps none of its content and waits to be sent", async () => {
  const db = newDatabase();
  await save(db, "meal", "lunch", data);
  await db.outbox.clear();
  await remove(db, "meal", "lunch");
  expect(await db.records("meal").get("lunch")).toMatchObject({ deleted: true, data: null });
  expect(JSON.stringify(await allRecords(db))).not.toContain(data.items[0].name);
  expect(await db.outbox.toArray()).toEqual([{ key: "meal/lunch" }]);
});

test("a record is not saved without its outbox entry", async () => {
  const db = newDatabase();
  db.outbox.hook("creating", () => {
    throw new DOMException("The disk is full.", "QuotaExceededError");
  });
  await expect(save(db, "meal", "lunch", data)).rejects.toThrow("The disk is full.");
  expect(await allRecords(db)).toEqual({});
});
