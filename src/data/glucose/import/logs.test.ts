import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { attempt, failure, read, readings } from "./testing/read";

const HEADER = "Date,Time,Glucose (mg/dL)";
const MEALS = [
  "2026-03-13T08:00 90",
  "2026-03-13T09:00 140",
  "2026-03-13T10:00 100",
  "2026-03-14T08:00 92",
  "2026-03-14T09:00 131",
  "2026-03-14T10:00 97",
];
const ROWS = MEALS.map((reading) => reading.replace(/[T ]/g, ","));
const [FRIDAY, SATURDAY] = [ROWS.slice(0, 3), ROWS.slice(3)];
const undated = (rows: string[]) => rows.map((row) => row.slice(11));
const withCells = (...cells: (string | number)[]) => ROWS.map((row, index) => `${row},${cells[index % cells.length]}`);

describe("a date that is written once", () => {
  const sparse = (mark: string) => ROWS.map((row, index) => (index % 3 === 0 ? row : mark + row.slice(10)));

  it.each([
    ["in the day's first row", HEADER, ...sparse("")],
    ["with ditto marks below it", HEADER, ...sparse('""""')],
    ["in a row of its own", HEADER, "2026-03-13,,", ...undated(FRIDAY).map((row) => `,${row}`), ...SATURDAY],
    [
      "in the column of the times",
      "Time,mg/dL",
      ...sparse("").map((row) => row.replace(/^,/, "").replace(/(-\d\d),/, "$1 ")),
    ],
    ["as a heading", "Time,mg/dL", "Friday 13 March 2026", ...undated(FRIDAY), "", "14.3.2026", ...undated(SATURDAY)],
    [
      "above each day's header",
      "2026-03-13",
      "Time,mg/dL",
      ...undated(FRIDAY),
      "2026-03-14",
      "Time,mg/dL",
      ...undated(SATURDAY),
    ],
    [
      "in a log that runs backwards",
      HEADER,
      ...ROWS.toReversed().map((row, index) => (index % 3 ? row.slice(10) : row)),
    ],
  ])("counts for the rows below it %s", (_, ...lines) => {
    expect(readings(lines)).toEqual(MEALS);
  });

  it("counts neither past midnight nor past a date that cannot be read", () => {
    const lines = [
      HEADER,
      "2026-03-13,22:00,80",
      ",22:30,90",
      ",23:30,140",
      ",00:30,100",
      "Sunday,08:00,92",
      ",09:00,131",
    ];
    expect(readings(lines)).toEqual(["2026-03-13T22:00 80", "2026-03-13T22:30 90", "2026-03-13T23:30 140"]);
    expect(read(lines).skipped).toMatchObject([{ line: 5, reason: "“00:30” has no date." }, { line: 6 }, { line: 7 }]);
  });
});

it.each([
  [/AM and PM/, "3/13/2026,8:00,90", "3/13/2026,12:30,100", "3/13/2026,1:30,140", "3/13/2026,6:30,95"],
  [/Most rows.*Line 3/, "2026-03-13,08:00,90", "2026-03-13,+45,140", "2026-03-13,+2h,100"],
])("a short log whose times are not what they seem is refused with %s", (cause, ...rows) => {
  expect(failure([HEADER, ...rows])).toMatch(cause);
});

describe("minutes or hours after a meal", () => {
  const atEight = (rows: string[]) => rows.map((row) => row.replace(/\d\d:00/, "08:00"));
  const wide = ["2026-03-13,08:00,90,140,100", "2026-03-14,08:00,92,131,97"];

  it.each([
    [`${HEADER},Minutes after meal`, ...atEight(withCells(0, 60, 120))],
    [`${HEADER},Stunden nach dem Essen`, ...atEight(withCells("", 1, 2))],
    [`${HEADER},Min`, ...atEight(withCells(0, 60, 120))],
    [`${HEADER},When`, ...atEight(withCells("before", "1 h after", "+120"))],
    [`${HEADER},After 1h,After 2h`, ...wide],
    [`${HEADER},Offset`, ...atEight(withCells(0, 60, 120))],
    [`${HEADER},Elapsed`, ...atEight(withCells("0:00", "1:00", "2:00"))],
    [`${HEADER},One hour later,Two hours later`, ...wide],
    [`${HEADER},+60,+120`, ...wide],
    [`${HEADER},60,120`, ...wide],
    [`${HEADER},after 60 minutes,after 120 minutes`, ...wide],
    ["Date,Meal time,Before (mg/dL),60 min (mg/dL),120 min (mg/dL)", ...wide],
    ["Datum,Uhrzeit,BZ vorher mg/dl,BZ nach 1 Std.,BZ nach 2 Std.", ...wide],
  ])("are asked about under %s, and then added", (...lines) => {
    expect(attempt(lines).status).toBe("askDelays");
    expect(readings(lines, { delays: "add" })).toEqual(MEALS);
  });

  it("are shown as each answer would read them, and can be left out", () => {
    const lines = [`${HEADER},After 1h,After 2h`, ...wide];
    const at = (hour: number, value: string) => ({ clockMs: hour * 3_600_000, value });
    expect(attempt(lines).examples).toEqual({
      add: [at(8, "90"), at(9, "140"), at(10, "100")],
      ignore: [at(8, "90"), at(8, "92")],
    });
    expect(readings(lines, { delays: "ignore" })).toEqual([MEALS[0], MEALS[3]]);
  });

  it("reach past midnight, and count in a row whose first reading is missing", () => {
    const lines = [`${HEADER},1h30`, "2026-03-13,23:00,,140", "2026-03-14,08:00,92,"];
    expect(readings(lines, { delays: "add" })).toEqual(["2026-03-14T00:30 140", MEALS[3]]);
  });

  it("are asked about in the name of the only glucose column", () => {
    const lines = ["Date,Time,Glucose after 2 hours (mg/dL)", "2026-03-13,08:00,100"];
    expect(attempt(lines).status).toBe("askDelays");
    expect(readings(lines, { delays: "add" })).toEqual([MEALS[2]]);
  });

  it.each([
    [`${HEADER},Minutes after meal`, ...withCells(0, 60, 120)],
    [`${HEADER},Tag`, ...withCells("Fasting", "1h after", "2h after")],
    [`${HEADER},Walk (minutes)`, ...withCells(90, 60, 120)],
  ])("bring no question under %s, where each reading has its own time", (...lines) => {
    expect(readings(lines)).toEqual(MEALS);
  });

  it("cannot be guessed from “before” and “after”, or from the time of the meal", () => {
    expect(failure([`${HEADER},When`, ...atEight(withCells("before", "after", "later"))])).toMatch(/same time/);
    expect(attempt(["Date,Meal time,Glucose (mg/dL)", ...ROWS]).status).toBe("askTimeColumn");
  });
});

describe("another column of a log", () => {
  it.each(["After", "nachher", "Posilek", ""])(
    "is asked about if it is headed “%s” and could hold readings",
    (name) => {
      const lines = [`${HEADER},${name}`, ...withCells(150, 121, 108)];
      expect(attempt(lines)).toMatchObject({
        status: "askGlucoseColumn",
        choices: [{ columns: [2] }, { columns: [3] }],
      });
      expect(readings(lines, { glucoseColumn: 2 })).toEqual(MEALS);
    },
  );

  it.each([
    ["Pulse", 72, 80, 66],
    ["Systolic", 121, 130, 118],
    ["Carbs", 60, 75, 90],
    ["Anything", 3, 12, 7],
    ["Anything", 101, 102, 103, 104, 105, 106],
    ["Food", "toast", "rice"],
  ])("is passed over if it is %s with %s", (name, ...cells) => {
    expect(readings([`${HEADER},${name}`, ...withCells(...cells)])).toEqual(MEALS);
  });

  it("keeps two people or quantities apart, and leaves out control tests and excluded rows", () => {
    expect(attempt([`${HEADER},Name`, ...withCells("Ann", "Tom")]).sources).toHaveLength(2);
    expect(attempt(["Date,Time,Value (mg/dL),What", ...withCells("Finger", "Carbs")]).sources).toHaveLength(2);
    expect(readings([`${HEADER},Tag`, ...withCells("", "Control solution", "")])).toHaveLength(4);
    expect(readings([`${HEADER},Excluded`, ...withCells("FALSE", "TRUE", "FALSE")])).toHaveLength(4);
  });

  it.each([
    ["Unit", "g", "U"],
    ["Einheit", "g KH", "IE"],
    ["Type", "Bolus", "Bolus"],
  ])("shows under %s that values in %s are no glucose", (name, ...cells) => {
    const lines = [`Date,Time,Value,${name}`, ...withCells(...cells)];
    expect(failure(lines, { glucoseColumn: 2, unit: "mgdl" })).toMatch(/no glucose readings/);
  });
});

it.each([
  ["Start,Finish,Glucose (mg/dL)", (hour: number) => `2026-03-13 ${hour}:00,2026-03-13 ${hour + 1}:00,95`],
  ["Datum,Von,Bis,mg/dl", (hour: number) => `13.03.2026,${hour}:00,${hour}:59,95`],
  [HEADER, (hour: number) => `2026-03-13,${hour}:00-${hour + 1}:00,95`],
])("a value for each hour under %s is refused as averages", (header, rowAt) => {
  expect(failure([header, ...[8, 9, 10, 11].map(rowAt)])).toMatch(/averages/);
});

describe("a second section", () => {
  const namesOf = (lines: string[], options = {}) =>
    attempt(lines, options)
      .sources.map(({ name }) => name)
      .sort();

  it("is read with the first if it only divides the log", () => {
    for (const between of [
      ["", "Week 2", HEADER],
      ["", "Saturday"],
      ["felt dizzy"],
      ["Monday,no time today"],
      [",,,5000 steps"],
      ["", "My log", "Page 2", HEADER],
    ])
      expect(readings(["My log", HEADER, ...FRIDAY, ...between, ...SATURDAY])).toEqual(MEALS);
  });

  it("is left out if its header says that it is no glucose, above the readings or below", () => {
    const insulin = ["Date,Time,Insulin (U)", ...ROWS.map((row) => row.replace(":00", ":10")), ""];
    expect(readings([...insulin, HEADER, ...ROWS])).toEqual(MEALS);
    expect(readings([HEADER, ...ROWS, ...insulin])).toEqual(MEALS);
  });

  it.each([
    [["Ketones"], "Ketones"],
    [["", "Tom"], "Tom"],
    [["Date,Time,Value"], "Date, Time, Value"],
    [["Date,Time,Glucose (mmol/L)"], "Date, Time, Glucose (mmol/L)"],
  ])("is asked about below %j", (between, name) => {
    const lines = [HEADER, ...ROWS, ...between, "2026-03-13,08:30,25"];
    expect(namesOf(lines)).toEqual(["Date, Time, Glucose (mg/dL)", name].sort());
    expect(readings(lines, { source: "Date, Time, Glucose (mg/dL)" })).toEqual(MEALS);
  });

  it("can be taken with the first if it has the same columns and another time", () => {
    const lines = ["Home", HEADER, ...FRIDAY, "", "Holiday", ...SATURDAY];
    expect(namesOf(lines)).toEqual(["All of them", "Holiday", "Home"]);
    expect(readings(lines, { source: "All of them" })).toEqual(MEALS);
  });

  it("is not mixed into the readings of a file without headers, whatever column is picked", () => {
    const lines = ["Meal ***", "(g)", "2026-03-13,07:50,25", "", "Glucose ***", "(mg/dL)", ...ROWS];
    const answers = { glucoseColumn: 2, unit: "mgdl" };
    expect(namesOf(lines, answers)).toEqual(["Glucose ***", "Meal ***"]);
    expect(readings(lines, { ...answers, source: "Glucose ***" })).toEqual(MEALS);
  });

  it("never adds its rows to the readings unasked, wherever it stands", () => {
    const heading = fc.constantFrom(
      ["", "Other"],
      ["Weight"],
      ["Date,Time,Amount"],
      ["Date,Time,Carbs (g)"],
      ["", "X", HEADER],
    );
    const property = fc.property(heading, fc.integer({ min: 1, max: 8 }), fc.boolean(), (lines, count, isFirst) => {
      const other = [...lines, ...Array.from({ length: count }, (_, day) => `2026-03-2${day},07:50,77`)];
      const own = ["", "Readings", HEADER, ...ROWS];
      const file = isFirst ? [...other, ...own] : [...own, ...other];
      expect(readings(file, attempt(file).status === "askSource" ? { source: "Readings" } : {})).toEqual(MEALS);
    });
    fc.assert(property, { seed: 7, numRuns: 80 });
  });
});

it("a recorder's file with a raw signal, a stray number in its header and one short year is read", () => {
  const lines = ["Index\tTimestamp\tISIG Value\tSensor Glucose (mg/dL)\t100", "1\t13/03/26 08:00:00\t20.5\t90"];
  expect(readings(lines)).toEqual([MEALS[0]]);
});
