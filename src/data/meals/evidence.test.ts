import "fake-indexeddb/auto";
import { expect, test } from "vitest";
import { loadFoodContext } from "../food/context";
import { identify } from "../food/rules/identify";
import { newDatabase } from "../store/testing/diary";
import { save, saveSingle } from "../store/write";
import { HISTORY } from "../testing/diaries";
import { intake } from "../testing/headaches";

test("a medicine is no food, wherever the patient has named it", async () => {
  const db = newDatabase();
  const lists = { preventiveMeds: ["Blorvix"], acuteMeds: ["Quendax"], earlierPreventives: ["Trumzal"] };
  await saveSingle(db, "history", { ...HISTORY, ...lists });
  await save(db, "intake", "one", intake(1, "unknown", "Wexmor"));
  const foods = await loadFoodContext(db);
  const passed = ["Blorvix", "Quendax", "Trumzal", "Wexmor", "Zorblat"].filter(
    (name) => !identify({ name }, foods).medicine,
  );
  expect(passed).toEqual(["Zorblat"]);
});
