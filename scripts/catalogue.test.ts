import { readdirSync, readFileSync } from "node:fs";
import { expect, test } from "vitest";
import * as m from "#messages";
import { readCatalogue } from "./catalogue";

const keys = Object.keys(readCatalogue().en);

test("every message is compiled", () => {
  expect(keys.filter((key) => typeof m[key] !== "function")).toEqual([]);
});

test("every message is used", () => {
  const sources = ["src", "server"]
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file));
  const used = new Set(sources.flatMap((file) => readFileSync(file, "utf8").match(/(?<=\bm\.)\w+/g) ?? []));
  expect(keys.filter((key) => !used.has(key))).toEqual([]);
});
