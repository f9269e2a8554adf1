import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";
import { attempt, failure, read, readings, readingsOf } from "./testing/read";
import { sensorSeries, writeClarity, writeLibreView, writeMeterApp } from "./testing/writers";

const TIME = "2026-03-13 08:00";
const READING = ["2026-03-13T08:00 95"];
const choicesOf = (lines: string[]) => {
  const { status, choices } = attempt(lines);
  return { [status]: choices?.map(({ name }) => name) };
};

describe("the glucose column", () => {
  it.each([
    ["date,time,food,total_carb,Sugar (g)", "2026-03-13,08:00,fruit,40,21"],
    ["time,Glucose (g),Fructose (g)", `${TIME},25,30`],
    ["time,Glycemic index,Steps", `${TIME},55,412`],
    ["time,Creatinine (mg/dL)", `${TIME},25`],
  ])("is none of %s, whatever unit is given", (...lines) => {
    expect(failure(lines, { unit: "mgdl" })).toMatch(/no column is headed as glucose/);
  });

  it.each([
    [["Before (mg/dL)", "After (mg/dL)"], "time,Before (mg/dL),After (mg/dL)", `${TIME},95,140`],
    [["Sokeri mg/dL", "Aine mmol/L"], "time,Sokeri mg/dL,Aine mmol/L", `${TIME},95,1.5`],
    [["Sugar"], "time,food,Sugar", `${TIME},fruit,21`],
    [["value"], "time,value", `${TIME},412`],
    [["Average glucose (mg/dL)"], "time,Average glucose (mg/dL)", `${TIME},95`],
    [["Column 2", "Column 3"], `${TIME},72,95`],
  ])("is asked for among %j", (names, ...lines) => {
    expect(choicesOf(lines)).toEqual({ askGlucoseColumn: names });
  });

  it("is shown with the first rows, and read as picked", () => {
    const lines = [`${TIME},72,,95`, "2026-03-13 08:15,74,,99"];
    expect(attempt(lines)).toMatchObject({
      message: expect.stringContaining("no header row"),
      firstRows: { names: ["Column 1", "Column 2", "Column 4"], rows: [[TIME, "72", "95"], expect.anything()] },
      choices: [{ columns: [1] }, { columns: [3], examples: ["95", "99"] }],
    });
    expect(attempt(lines, { glucoseColumn: 3 })).toMatchObject({ status: "askUnit", columnName: "Column 4" });
    expect(readings(lines, { glucoseColumn: 3, unit: "mgdl" })).toEqual([...READING, "2026-03-13T08:15 99"]);
    expect(failure(lines, { glucoseColumn: 8 })).toMatch(/no column 9/);
  });

  it("gives only the rows of the kind that is glucose, or of the kind picked", () => {
    const file = (kind: string) => ["class,value,time", `${kind},95,${TIME}`, "StepCount,412,2026-03-13 23:59"];
    expect(readings(file("GlucoseMeasurement"), { unit: "mgdl" })).toEqual(READING);
    const answers = { glucoseColumn: 1, unit: "mgdl" };
    expect(attempt(file("Sokeri"), answers)).toMatchObject({ status: "askSource" });
    expect(readings(file("Sokeri"), { ...answers, source: "Sokeri" })).toEqual(READING);
  });

  it("is not shared with another substance in the same unit", () => {
    const lines = ["Date,Test,Result,Unit", `${TIME},Glucose,95,mg/dL`, `${TIME},Cholesterol,180,mg/dL`];
    expect(attempt(lines).sources).toMatchObject([{ name: "Glucose" }, { name: "Cholesterol" }]);
  });

  it("is found where one row in thousands has a value", () => {
    const steps = Array(5000).fill("2026-03-13 07:00,,412");
    expect(readings(["time,Glucose (mg/dL),Steps", ...steps.with(2501, `${TIME},95,`)])).toEqual(READING);
  });
});

describe("the time column", () => {
  it.each([
    [["Timestamp", "When"], "Timestamp,glucose mg/dL,When", `2026-03-13 21:10:07,95,${TIME}`],
    [["Timestamp", "Date and Time"], "Timestamp,Date,Time,glucose mg/dL", "2026-03-13 21:10:07,2026-03-13,08:00,95"],
    [["Timestamp", "Timestamp and Time"], "Timestamp,Time,glucose mg/dL", "2026-03-13 21:10:07,08:00,95"],
    [["Date and Meal time", "Date and Time"], "Date,Meal time,Time,glucose mg/dL", "2026-03-13,07:00,08:00,95"],
    [["A", "B"], "A,B,glucose mg/dL", `2026-03-13T21:10:07Z,${TIME},95`],
  ])("is asked for among %j", (names, ...lines) => {
    expect(choicesOf(lines)).toEqual({ askTimeColumn: names });
    expect(readings(lines, { timeColumns: attempt(lines).choices[1].columns })).toEqual(READING);
  });

  it("is asked about if a bare date beside it names another day", () => {
    const file = (date: string) => ["Timestamp,Date,glucose mg/dL", `${TIME},${date},95`];
    expect(choicesOf(file("2026-03-12"))).toEqual({ askTimeColumn: ["Timestamp"] });
    expect(readings(file("2026-03-13"))).toEqual(READING);
  });

  it.each([
    ["Submitted at,Time", `2026-03-13 21:10:07,${TIME}`],
    ["Timestamp,Time of reading", "2026-03-13 21:10:07,08:00"],
    ["Submitted,Date,Hour", "2026-03-13 21:10:07,2026-03-13,8am"],
    ["Date,Time,Duration", "2026-03-13,08:00,00:30"],
    ["Timestamp,Date,Time", `${TIME}:20,2026-03-13,08:00`],
  ])("is known among %s", (names, cells) => {
    expect(readings([`${names},glucose mg/dL`, `${cells},95`])).toEqual(READING);
  });
});

describe("a reading taken at 03:00 in New York, read in Berlin,", () => {
  const zone = "Europe/Berlin";
  const file = (names: string, cells: string) => [`${names},glucose mg/dL`, `${cells},95`];

  it.each([
    ["Time (Local),Time (UTC)", "2026-01-13 03:00,2026-01-13 08:00"],
    ["Local,Other", "2026-01-13 03:00,2026-01-13T08:00Z"],
    ["Local date,Local time,UTC time,UTC date", "2026-01-13,03:00,08:00,2026-01-13"],
    ["Device Time,Zulu Time,Timezone Offset", "2026-01-13 03:00,2026-01-13 08:00,-300"],
    ["time,place", "2026-01-13 03:00,America/New_York"],
    ["Date,Time,Timezone", '"Jan 13, 2026",3:00:00 AM,GMT-05:00'],
    ["time,TZ", "2026-01-13 03:00,-5"],
    ["local time,utc_offset", "2026-01-13 03:00,-0500"],
  ])("keeps its instant under %s", (names, cells) => {
    expect(readings(file(names, cells), { zone })).toEqual(["2026-01-13T08:00 95"]);
    expect(read(file(names, cells), { zone }).usesZone).toBe(false);
  });

  it("keeps its instant under a title that names the zone, and is asked about under one that mentions UTC", () => {
    const rows = file("time", "2026-01-13 03:00");
    expect(readings(["Time zone,America/New_York", ...rows], { zone })).toEqual(["2026-01-13T08:00 95"]);
    expect(attempt(["All times in UTC", ...rows], { zone }).status).toBe("askClock");
    expect(attempt(["Generated on 14 January at 09:00 UTC", ...rows], { zone }).status).toBe("read");
  });

  it("is asked about beside a bare offset, since apps write local time or UTC there", () => {
    const lines = file("time,offset", "2026-01-13 03:00,-05:00");
    expect(attempt(lines, { zone })).toMatchObject({
      status: "askClock",
      firstMs: { local: Date.UTC(2026, 0, 13, 8), utc: Date.UTC(2026, 0, 13, 3) },
    });
    expect(readings(lines, { zone, clock: "local" })).toEqual(["2026-01-13T08:00 95"]);
    expect(readings(lines, { zone, clock: "utc" })).toEqual(["2026-01-13T03:00 95"]);
    expect(attempt(file("time,offset", "2026-01-13 03:00,+00:00"), { zone }).status).toBe("read");
  });

  it.each(["EST", "300"])("is asked about beside the zone “%s”, and then takes the zone that is chosen", (cell) => {
    const lines = file("time,time zone", `2026-01-13 03:00,${cell}`);
    for (const zone of ["Europe/Berlin", "UTC"]) expect(attempt(lines, { zone }).status).toBe("askClock");
    expect(read(lines, { zone: "America/New_York", clock: "local" })).toMatchObject({
      usesZone: true,
      samples: [{ atMs: Date.UTC(2026, 0, 13, 8) }],
    });
  });
});

it("a file with its columns in any order gives the same readings", () => {
  const series = sensorSeries(Date.UTC(2026, 2, 13), 45);
  const withStrip = (text: string) => `${text}Libre,0,2026/03/14 08:00,2${",".repeat(11)}123,,,,\r\n`;
  const writers = [(...args) => withStrip(writeLibreView(...args)), writeClarity, writeMeterApp];
  const orders = fc.shuffledSubarray([...Array(19).keys()], { minLength: 19 });
  const property = fc.property(
    fc.constantFrom(...writers),
    fc.constantFrom("mgdl", "mmol"),
    orders,
    (write, unit, order) => {
      const text = write(series, { unit });
      const rows = Papa.parse<string[]>(text).data.map((cells) => order.flatMap((column) => cells[column] ?? []));
      expect(readings(Papa.unparse(rows))).toEqual(readingsOf(attempt(text)));
    },
  );
  fc.assert(property, { seed: 4, numRuns: 150 });
});
