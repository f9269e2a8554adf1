import { execFile } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, describe, expect, it } from "vitest";
import { writeZip } from "../src/data/glucose/import/testing/packages";
import { writePlain } from "../src/data/glucose/import/testing/writers";

const folder = mkdtempSync(join(tmpdir(), "evaluate-"));
afterAll(() => rmSync(folder, { recursive: true }));

function save(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

const evaluate = (...args) =>
  new Promise((done) =>
    execFile(process.execPath, ["--import", "tsx", "scripts/evaluate.ts", ...args], (error, stdout, stderr) =>
      done({ code: error?.code ?? 0, stdout, stderr }),
    ),
  );

const samples = [13, 14].flatMap((day) =>
  [90, 120, 110, 100, 95].map((valueMgdl, index) => ({ atMs: Date.UTC(2026, 2, day, 7, 30 * index), valueMgdl })),
);
const text = writePlain(samples, { zone: "Europe/Berlin" });
const glucose = save("glucose.csv", text);

describe.concurrent("the evaluate command", () => {
  it("prints a headache diary's days, once its question is answered", async () => {
    const diary = save("diary.csv", "Date,Type,Medicine\n2026-03-13,Migraine,Maxalt\n2026-03-20,S,\n");
    expect(await evaluate(diary, "--headaches")).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('--meaning "s=KIND"'),
    });
    const { stdout } = await evaluate(diary, "--headaches", "--meaning", "s=otherHeadache");
    expect(JSON.parse(stdout)).toEqual({
      days: { migraine: ["2026-03-13"], otherHeadache: ["2026-03-20"], triptan: ["2026-03-13"] },
    });
  });

  it("prints readings, ratings in the file's order, and tips without allergens", async () => {
    const items = [{ name: "Eggs", portion: null }, { name: "walnuts" }];
    const times = ["2026-03-20T08:00", "2026-03-13T08:00:00", "2026-03-14T07:00Z"];
    const meals = save("meals.json", JSON.stringify(times.map((eatenAt) => ({ eatenAt, type: "breakfast", items }))));
    const { stdout } = await evaluate(glucose, "--zone", "Europe/Berlin", "--meals", meals, "--allergy", "walnuts");
    expect(JSON.parse(stdout)).toMatchObject({
      readings: { count: 10, first: "2026-03-13T07:00:00.000Z", last: "2026-03-14T09:00:00.000Z", sumMgdl: 1030 },
      duplicates: 0,
      skipped: 0,
      meals: [
        { iaucMgdlMin: null, rating: "not_evaluable", countedAs: "meal", forecast: { low: expect.any(Number) } },
        { iaucMgdlMin: 1875, rating: "green" },
        { iaucMgdlMin: 1875, rating: "green" },
      ],
      tips: { prefer: ["eggs"], limit: [], mixed: [], breakfastPattern: false, backed: ["eggs"] },
      advice: { steady: [], swaps: [] },
    });
  });

  it("says what each entry counts as, and points to a steady meal by its place in the file", async () => {
    const entries = [
      ["07:20", "Bacon"],
      ["06:30", "Water"],
      ["07:00", "Omelette"],
    ].map(([time, name]) => ({ eatenAt: `2026-03-13T${time}Z`, type: "breakfast", items: [{ name }] }));
    const file = save("entries.json", JSON.stringify(entries));
    const { meals, advice } = JSON.parse((await evaluate(glucose, "--zone", "Europe/Berlin", "--meals", file)).stdout);
    expect(meals.map(({ countedAs, rating }) => `${countedAs} ${rating}`)).toEqual([
      "part not_evaluable",
      "nothing not_evaluable",
      "meal green",
    ]);
    expect(advice.steady).toEqual([2]);
  });

  it("names the option that answers each question, and takes it", async () => {
    const file = save(
      "open.zip",
      await writeZip({ "a.csv": "26-03-13,21:10,08:00,-05:00,72,95", "b.csv": "26-03-13 08:00,1,99" }),
    );
    const args = [];
    for (const answer of [
      "--source a.csv",
      "--glucose-column 6",
      "--time-column 1+3",
      "--unit mgdl",
      "--date-order ymd",
      "--clock local",
    ]) {
      const [option, value] = answer.split(" ");
      expect((await evaluate(file, ...args)).stderr).toContain(option);
      args.push(option, value);
    }
    const { readings } = JSON.parse((await evaluate(file, ...args)).stdout);
    expect(readings).toMatchObject({ first: "2026-03-13T13:00:00.000Z", sumMgdl: 95 });
  }, 60_000);

  it.each([
    ["Usage", []],
    ["not a time zone", [glucose, "--zone", "Mars/Olympus"]],
    ["--unit is mgdl or mmol", [glucose, "--unit", "grams"]],
    ["There is no file", [join(folder, "missing.csv")]],
    ["--time-column is a column's number", [glucose, "--time-column", "first"]],
    ["Add --unit", [save("unitless.csv", text.replace("(mg/dL)", ""))]],
    ["not a JSON list of meals", [glucose, "--meals", glucose]],
    ["eatenAt", [glucose, "--meals", save("bad.json", '[{"eatenAt":"soon","type":"lunch","items":[]}]')]],
  ])("exits with 1 and says “%s”", async (message, args) => {
    const { code, stdout, stderr } = await evaluate(...args);
    expect({ code, stdout }).toEqual({ code: 1, stdout: "" });
    expect(stderr).toContain(message);
    expect(stderr).not.toMatch(/^\s+at /m);
  });
});
