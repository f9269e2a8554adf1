import "fake-indexeddb/auto";
import { expect, test } from "vitest";
import { meal } from "../../../server/testing/changes";
import { newDatabase } from "../store/testing/diary";
import { save } from "../store/write";
import { refusalReason } from "./refusalReason";

const STORED = "The sentence that was stored.";

test.each([
  ["a known code", "soup", { code: "too_large" }, "This is too large to send to the server."],
  ["a code with its values", "soup", { code: "account_full", values: { limit: 3 } }, "Your account is full (3 GB)"],
  ["a fault that the phone finds too", " ", { code: "invalid_record" }, "Name the food"],
  ["a fault by another release's rules", "soup", { code: "invalid_record" }, STORED],
  ["a code without the values that it needs", "soup", { code: "account_full" }, STORED],
  ["an unknown code", "soup", { code: "constructor" }, STORED],
  ["what 0.2.0 stored", " ", {}, STORED],
])("a refusal is worded when it is shown: %s", async (_, food, stored, sentence) => {
  const db = newDatabase();
  await save(db, "meal", "1", meal("1", food).data);
  expect(await refusalReason(db, { key: "meal/1", refusal: STORED, ...stored })).toContain(sentence);
});
