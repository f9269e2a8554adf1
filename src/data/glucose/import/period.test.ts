import { expect, test } from "vitest";
import { takePeriod } from "./period";
import { HEADER, read } from "./testing/read";

const zone = "Europe/Berlin";
const rows = [
  "01 08:00,Low",
  "01 23:59,90",
  "02 00:00,91",
  "03 08:00,High",
  "03 12:10,92",
  "03 13:00,45",
  "04 08:00,Low",
];
const file = read([HEADER, ...rows.map((row) => `2027-03-${row}`)], { zone });
const take = (period, testStart) => {
  const taken = takePeriod(file, { period, testStart, nowMs: Date.parse("2027-03-03T12:00+01:00"), zone });
  return { ...taken, values: taken.samples.map(({ valueMgdl }) => valueMgdl) };
};

test("the test's period begins at midnight by the patient's clock, and nothing in the future is taken", () => {
  expect(take("test", "2027-03-02")).toMatchObject({
    values: [91, 92],
    offScale: [{ side: "high" }],
    futureSamples: [{ valueMgdl: 45 }],
    choice: { testCount: 2, allCount: 3 },
  });
  expect(take("all", "2027-03-02")).toMatchObject({
    values: [90, 91, 92],
    offScale: [{ side: "low" }, { side: "high" }],
  });
});

test("a file wholly within the test, or wholly before it, is taken whole with no choice", () => {
  expect(take("test", "2027-03-01")).toMatchObject({ values: [90, 91, 92], choice: null, endsBeforeTest: false });
  expect(take("test", "2027-03-05")).toMatchObject({ values: [90, 91, 92], choice: null, endsBeforeTest: true });
});
