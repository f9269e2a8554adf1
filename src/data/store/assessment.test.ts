import "fake-indexeddb/auto";
import { expect, test } from "vitest";
import { refusalOf } from "../food/safety";
import { HISTORY } from "../therapy/testing/diaries";
import { intake } from "../therapy/testing/headaches";
import { loadUnusualDays } from "./assessment";
import { loadFoodContext } from "./foodContext";
import { storeImport } from "./importedReadings";
import { newDatabase } from "./testing/diary";
import { save, saveSingle } from "./write";

test("a sensor's low keeps its day after a journey west", async () => {
  const db = newDatabase();
  const samples = [{ atMs: Date.parse("2026-03-05T03:00+01:00"), valueMgdl: 45 }];
  await storeImport(db, { samples, zone: "Europe/Berlin" });
  expect((await loadUnusualDays(db, "2026-03-02", "America/New_York")).low).toEqual(["2026-03-05"]);
});

test("a medicine is no food, wherever the patient has named it", async () => {
  const db = newDatabase();
  const lists = { preventiveMeds: ["Blorvix"], acuteMeds: ["Quendax"], earlierPreventives: ["Trumzal"] };
  await saveSingle(db, "history", { ...HISTORY, ...lists });
  await save(db, "intake", "one", intake(1, "unknown", "Wexmor"));
  const foods = await loadFoodContext(db);
  const passed = ["Blorvix", "Quendax", "Trumzal", "Wexmor", "Zorblat"].filter((name) => !refusalOf(name, foods));
  expect(passed).toEqual(["Zorblat"]);
});
