import "fake-indexeddb/auto";
import { expect, test, vi } from "vitest";
import { inLanguage } from "../format/locale";
import { Database } from "./database";
import { storedResult } from "./storedResult";

test("an answer outlasts a restart, but not a change of what it follows from, of the language or of the rules", async () => {
  const before = new Database("remembering");
  await storedResult(before, "safe", ["Milk"], async () => "first");
  await vi.waitFor(async () => expect(await before.remembered.count()).toBe(1));

  const db = new Database("remembering");
  expect(await storedResult(db, "safe", ["Milk"], async () => "second")).toBe("first");
  expect(await storedResult(db, "safe", ["Milk", "Peanuts"], async () => "third")).toBe("third");
  vi.stubEnv("VITE_RULES_DIGEST", "of another table");
  expect(await storedResult(db, "safe", ["Milk", "Peanuts"], async () => "fourth")).toBe("fourth");
  const inGerman = inLanguage("de", () => storedResult(db, "safe", ["Milk", "Peanuts"], async () => "fifth"));
  expect(await inGerman).toBe("fifth");
});
