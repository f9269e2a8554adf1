import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import config from "../vite.config";
import { folderDigest } from "./folderDigest";

test("an allergen added to the food table changes the digest that stored verdicts are kept under", () => {
  const copy = mkdtempSync(join(tmpdir(), "rules-"));
  onTestFinished(() => rmSync(copy, { recursive: true }));
  cpSync("src/data", copy, { recursive: true });
  const built = JSON.parse(config({ mode: "production" }).define["import.meta.env.VITE_RULES_DIGEST"]);
  expect(built).toContain(folderDigest(copy));

  const table = join(copy, "food/table/produce.ts");
  writeFileSync(table, readFileSync(table, "utf8").replace("| fruit | gentle", "| fruit peanuts | gentle"));
  expect(built).not.toContain(folderDigest(copy));
});
