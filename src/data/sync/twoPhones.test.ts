import "fake-indexeddb/auto";
import { randomUUID } from "node:crypto";
import { afterEach, describe, expect, test, vi } from "vitest";
import { history, meal } from "../../../server/testing/changes";
import { times } from "../../../server/testing/client";
import { shareServer } from "../../../server/testing/sharedServer";
import { coursesOf, toPreventives } from "../history/rules/preventives";
import { courseText } from "../history/text/preventives";
import { allEntries } from "../store/queries";
import { remove, save, saveSingle } from "../store/write";
import { newPhone } from "./testing/phone";
import { inRelease } from "./testing/releases";
import { syncInTurn, twoPhones } from "./testing/rounds";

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
    const [a, b] = await twoPhones(server);
    await at("2027-03-01T08:00Z", shared)(a.db);
    for (const phone of [a, b]) await phone.sync();
    await at("2027-03-01T09:00Z", onA)(a.db);
    await at("2027-03-01T10:00Z", onB)(b.db);
    for (const phone of order(a, b)) await phone.sync();
    for (const { db } of [a, b]) expect(await db.outbox.toArray()).toEqual([]);
    results.push(await allEntries(a.db, kind), await allEntries(b.db, kind));
  }
  for (const result of results) expect(result).toEqual(results[0]);
  return results[0][0];
}

const answer = (fields) => async (db) =>
  saveSingle(db, "history", { ...((await db.single("history")) ?? history().data), ...fields });

const toItem = (line) => ({ name: line.split(": ")[0], portion: line.split(": ")[1] ?? null });
const eat =
  (...lines) =>
  (db) =>
    save(db, "meal", "m", { ...meal("m").data, items: lines.map(toItem) });
const linesOf = ({ items }) => items.map(({ name, portion }) => (portion ? `${name}: ${portion}` : name));

const DATE = "2027-03-01";
const note = (intensity) => (db) => save(db, "migraineDay", DATE, { date: DATE, intensity, note: null });
const attack = (fields) => (db) => save(db, "migraineDay", DATE, { date: DATE, note: null, ...fields });
const start = (date, earlier) => (db) => saveSingle(db, "testStart", { date, earlier });

const inTurn =
  (...writes) =>
  async (db) => {
    for (const write of writes) await write(db);
  };

describe.each(["today", "0.2.0"])("beside a phone whose release is %s", (release) => {
  const take = (fields) => (db) =>
    save(db, "intake", "i", { date: DATE, name: "Sumatriptan", medicineClass: "triptan", helped: null, ...fields });
  const unaware = (write) => inRelease(release, write);

  test("a new dose survives that phone's answer whether it helped", async () => {
    const edits = { shared: take({ doseTimes: ["07:00"] }), onA: take({ doseTimes: ["07:00", "09:30"] }) };
    const merged = await outcome("intake", { ...edits, onB: unaware(take({ helped: "no" })) });
    expect(merged).toMatchObject({ doseTimes: ["07:00", "09:30"], helped: "no" });
  });

  const eatItem = (item) => (db) => save(db, "meal", "m", { ...meal("m").data, items: [{ portion: null, ...item }] });

  test("a food's language survives that phone's new portion, and goes with the name that it changes", async () => {
    const chips = { name: "Chips", language: "de" };
    const itemAfter = async (onA, onB) =>
      (await outcome("meal", { shared: eatItem(chips), onA: eatItem(onA), onB: unaware(eatItem(onB)) })).items;
    expect(await itemAfter({ ...chips, name: "Eis" }, { name: "Chips", portion: "2" })).toEqual([
      { name: "Eis", language: "de", portion: "2" },
    ]);
    expect(await itemAfter({ ...chips, name: "Eis" }, { name: "Biscuit" })).toContainEqual({
      name: "Biscuit",
      portion: null,
    });
  });

  test("a preventive's stop survives that phone's new allergy", async () => {
    const shared = answer({ preventiveMeds: ["A"], preventiveCourses: [{ name: "A", startedOn: "2027-01-01" }] });
    const stop = { preventiveMeds: [], preventiveCourses: [{ name: "A", startedOn: "2027-01-01", stoppedOn: DATE }] };
    const merged = await outcome("history", {
      shared,
      onA: answer(stop),
      onB: unaware(answer({ allergies: ["Kiwi"] })),
    });
    expect(merged).toMatchObject({ ...stop, allergies: ["Kiwi"] });
  });
});

test("two phones' doses of one medicine all stay, and so does the wider span of an attack", async () => {
  const took =
    (...doseTimes) =>
    (db) =>
      save(db, "intake", "i", { date: DATE, name: "Sumatriptan", medicineClass: "triptan", helped: null, doseTimes });
  const doses = async (edits) => (await outcome("intake", edits)).doseTimes.sort();
  expect(await doses({ onA: took("07:00"), onB: took("09:30") })).toEqual(["07:00", "09:30"]);
  const edits = { shared: took("06:00"), onA: took("05:30", "07:00"), onB: took("06:00", "09:30") };
  expect(await doses(edits)).toEqual(["05:30", "07:00", "09:30"]);

  const onA = attack({ intensity: 5, startTime: "05:00", endTime: "09:00" });
  const onB = attack({ intensity: 5, startTime: "06:00", endTime: "08:00" });
  expect(await outcome("migraineDay", { onA, onB })).toMatchObject({ startTime: "05:00", endTime: "09:00" });
});

test("one phone's switch of preventive and the other's start date and new preventive all stay", async () => {
  const takes = (...courses) =>
    answer(toPreventives(courses.map((course) => ({ ...course, isTaken: !course.stoppedOn }))));
  const merged = await outcome("history", {
    shared: answer({ preventiveMeds: ["Topiramate"] }),
    onA: takes({ name: "Topiramate", stoppedOn: DATE }, { name: "Erenumab", startedOn: DATE }),
    onB: takes({ name: "Topiramate", startedOn: "2026-06-01" }, { name: "Riboflavin", startedOn: "2027-02-01" }),
  });
  expect(coursesOf(merged).map(courseText).sort()).toEqual([
    "Erenumab. Started 1 Mar 2027.",
    "Riboflavin. Started 1 Feb 2027.",
    "Topiramate. Started 1 Jun 2026. Stopped 1 Mar 2027.",
  ]);
});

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

test("edits that would together leave a meal empty keep the later one's foods, and all else of both", async () => {
  const onA = inTurn(eat("Tea"), (db) => save(db, "meal", "m", { type: "snack" }));
  const merged = await outcome("meal", { shared: eat("Tea", "Toast"), onA, onB: eat("Toast") });
  expect(merged).toMatchObject({ items: [{ name: "Toast" }], type: "snack" });
});

describe.each(["today", "0.2.0", "0.1.0"] as const)("with the later phone on %s", (release) => {
  const outcomeWith = (kind, { onB, ...edits }) => outcome(kind, { ...edits, onB: inRelease(release, onB) });

  test("the worse answer for a day stands, with both notes", async () => {
    const onA = attack({ intensity: 9, duration: "over12h", note: "Sick twice" });
    const onB = attack({ intensity: 3, duration: "under4h", note: "Slept badly" });
    expect(await outcomeWith("migraineDay", { onA, onB })).toMatchObject({
      intensity: 9,
      duration: "over12h",
      note: "Sick twice\nSlept badly",
    });
  });

  test("a correction of what both had seen stands, even a milder one", async () => {
    const shared = attack({ intensity: 9, note: "Wine" });
    const edits = { shared, onA: attack({ intensity: 9, note: "Beer" }), onB: attack({ intensity: 3, note: "Wine" }) };
    expect(await outcomeWith("migraineDay", edits)).toMatchObject({ intensity: 3, note: "Beer" });
  });

  test.each([
    ["Tomato soup", "Soup: 2 bowls", "Tomato soup: 2 bowls"],
    ["Minestrone", "Soup: 2 bowls", "Minestrone: 2 bowls"],
    ["Soup: 2 bowls", "Tomato soup", "Tomato soup: 2 bowls"],
    ["Soup: 2 bowls", "Minestrone", "Minestrone: 2 bowls"],
  ])("a soup that becomes “%s” and “%s” is one “%s”", async (ofA, ofB, merged) => {
    const edits = { shared: eat("Tea", "Soup"), onA: eat("Tea", ofA), onB: eat("Tea", ofB) };
    expect(linesOf(await outcomeWith("meal", edits))).toEqual(["Tea", merged]);
  });

  test("two changes of a dose give the later one, and two new medicines both stay", async () => {
    const takes = (...preventiveMeds) => answer({ preventiveMeds });
    const shared = takes("Topiramate 25 mg", "Vitamin B2");
    const [onA, onB] = [takes("Topiramate 50 mg", "Vitamin D3"), takes("topiramate 100mg", "Vitamin B12")];
    const { preventiveMeds } = await outcomeWith("history", { shared, onA, onB });
    expect(preventiveMeds).toEqual(["topiramate 100mg", "Vitamin B12", "Vitamin D3"]);
  });

  test("a new order of the medicines and a new weight both stand, whichever came first", async () => {
    const shared = answer({ acuteMeds: ["Ibuprofen", "Sumatriptan"] });
    const [reorder, weigh] = [answer({ acuteMeds: ["Sumatriptan", "Ibuprofen"] }), answer({ weightKg: 70 })];
    for (const [onA, onB] of [
      [reorder, weigh],
      [weigh, reorder],
    ]) {
      expect(await outcomeWith("history", { shared, onA, onB })).toMatchObject({
        acuteMeds: ["Sumatriptan", "Ibuprofen"],
        weightKg: 70,
      });
    }
  });

  test("it removes the allergy that it had seen, and no other, nor a pregnancy or a diet", async () => {
    const shared = answer({ allergies: ["Egg", "Fish"] });
    const onA = answer({ allergies: ["Egg", "Kiwi"], pregnant: true, dietType: "vegan" });
    expect(await outcomeWith("history", { shared, onA, onB: answer({ allergies: ["Fish"] }) })).toMatchObject({
      allergies: ["Kiwi"],
      pregnant: true,
      dietType: "vegan",
    });
  });

  test("an attack stays, though the news of it came with the reply to the phone's history", async () => {
    const edits = { shared: answer({}), onA: note(8), onB: inTurn(answer({ weightKg: 70 }), note(null)) };
    expect(await outcomeWith("migraineDay", edits)).toMatchObject({ intensity: 8 });
  });

  test("its deletion does not take an edit that it had not seen", async () => {
    const edits = { shared: eat("Tea"), onA: eat("Tea", "Toast"), onB: (db) => remove(db, "meal", "m") };
    expect(linesOf(await outcomeWith("meal", edits))).toEqual(["Tea", "Toast"]);
  });
});

test("an allergy that was still unsent in 0.1.0 outlasts a later change on another phone", async () => {
  const edits = { onA: inRelease("0.1.0", answer({ allergies: ["Kiwi"] })), onB: answer({ weightKg: 70 }) };
  expect(await outcome("history", { shared: answer({}), ...edits })).toMatchObject({
    allergies: ["Kiwi"],
    weightKg: 70,
  });
});

test("an attack that was still unsent in 0.1.0 outlasts a later deletion that had not seen it", async () => {
  const onB = inTurn(note(null), (db) => remove(db, "migraineDay", DATE));
  expect(await outcome("migraineDay", { onA: inRelease("0.1.0", note(8)), onB })).toMatchObject({ intensity: 8 });
});

test.each(["today", "0.2.0", "0.1.0"] as const)(
  "a food that %s wrote stays one, however it is renamed",
  async (release) => {
    const shared = inRelease(release, eat("Soup", "Tea"));
    const onA = inTurn(eat("Broth", "Tea"), eat("Tea", "Broth: 1 cup"));
    expect(linesOf(await outcome("meal", { shared, onA, onB: eat("Minestrone", "Tea") }))).toEqual([
      "Tea",
      "Minestrone: 1 cup",
    ]);
  },
);

test("of two teas, the one that was removed goes and the one that was changed stays", async () => {
  const edits = {
    shared: eat("Tea: 1 cup", "Tea: 2 cups"),
    onA: eat("Tea: 2 cups"),
    onB: eat("Tea: 1 cup", "Tea: a pot"),
  };
  expect(linesOf(await outcome("meal", edits))).toEqual(["Tea: a pot"]);
});

test("an allergy that both phones made more exact is two allergies", async () => {
  const [shared, onA, onB] = ["Nuts", "Brazil nuts", "Pine nuts"].map((name) => answer({ allergies: [name] }));
  expect((await outcome("history", { shared, onA, onB })).allergies).toEqual(["Pine nuts", "Brazil nuts"]);
});

test.each(["before", "after"])("an Undo %s a sync takes back nothing that another phone has changed", async (when) => {
  const [a, b] = await twoPhones(server);
  await attack({ intensity: 3, note: "Mild" })(a.db);
  await syncInTurn(a, b);
  await attack({ intensity: 2, note: "Gone by noon" })(a.db);
  await a.sync();
  const undo = await remove(b.db, "migraineDay", DATE);
  if (when === "after") await b.sync();
  await undo();
  await syncInTurn(b, a);
  expect(await allEntries(a.db, "migraineDay")).toMatchObject([{ intensity: 2, note: "Gone by noon" }]);
});

describe("full lists and notes", () => {
  const numbered = (word, count) => times(count, (index) => `${word}${index}`);

  test("are merged with nothing dropped", async () => {
    const onA = answer({ preventiveMeds: numbered("a", 30), allergies: ["Kiwi"] });
    const merged = await outcome("history", { onA, onB: answer({ preventiveMeds: numbered("b", 30) }) });
    expect([merged.preventiveMeds.length, merged.allergies]).toEqual([60, ["Kiwi"]]);
    const foods = { onA: eat(...numbered("a", 50)), onB: eat(...numbered("b", 50)) };
    expect((await outcome("meal", foods)).items).toHaveLength(100);
    const [longA, longB] = ["a", "b"].map((letter) => attack({ intensity: 5, note: letter.repeat(2000) }));
    expect((await outcome("migraineDay", { onA: longA, onB: longB })).note).toHaveLength(4001);
  });

  test("that no record could hold stay on their phone, with the reason, until they are shortened", async () => {
    const [a, b] = await twoPhones(server);
    await answer({ preventiveMeds: numbered("a", 120) })(a.db);
    await answer({ preventiveMeds: ["b"], allergies: ["Kiwi"] })(b.db);
    await syncInTurn(a, b);
    expect(await b.db.outbox.toArray()).toMatchObject([{ refusal: expect.stringContaining("too long") }]);
    await answer({ preventiveMeds: [] })(b.db);
    await syncInTurn(b, a);
    expect(await a.db.single("history")).toMatchObject({ preventiveMeds: numbered("a", 120), allergies: ["Kiwi"] });
  });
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
