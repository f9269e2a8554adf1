import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { toMgdl, UNITS } from "../../schema/units";
import { attempt, failure, HEADER, read, readings } from "./testing/read";
import {
  sensorSeries,
  TIME_STYLES,
  writeClarity,
  writeLibreView,
  writeLingo,
  writeMeterApp,
  writePlain,
} from "./testing/writers";

const WRITERS = [writePlain, writeMeterApp, writeLingo, writeLibreView, writeClarity];
const START_MS = Date.UTC(2026, 2, 13);
const at = (minute: number) => `2026-03-13 08:${String(minute).padStart(2, "0")}`;

describe("the rows of a file", () => {
  it("are each a reading, a duplicate, skipped with line and reason, or counted as other", () => {
    const lines = [
      "My readings",
      "",
      `${HEADER},note`,
      `${at(0)},95,"two`,
      'lines"',
      `${at(0)},95.04`,
      `${at(0)},96`,
      `${at(5)},n/a`,
      `${at(10)},601`,
      `${at(15)},,tea`,
      ",99",
      `${at(20)};97`,
    ];
    expect(read(lines)).toMatchObject({
      samples: [{ valueMgdl: 95 }, { valueMgdl: 96 }],
      duplicates: 1,
      otherRows: 4,
      skipped: [
        { line: 8, reason: "“n/a” is not a glucose value." },
        { line: 9, reason: "“601” is outside 20 to 600 mg/dL." },
        { line: 11, reason: "The date and time are missing." },
        { line: 12, reason: "“2026-03-13 08:20;97” has other separators than the header." },
      ],
    });
  });

  it("may end in any mix of line ends", () => {
    expect(readings(`\uFEFF${HEADER}\r${at(0)},95\r\n${at(5)},96\n${at(10)},97`)).toHaveLength(3);
  });

  it.each([
    ['"open', "", ""],
    ['"open', "", '"again'],
    ['"open', "", 'a 12"'],
    ['a 12" pizza', "", 'a 9" pizza'],
    ['"open', '"closed"', ""],
  ])("are not swallowed by the stray quotes in %j, %j and %j", (...notes) => {
    for (const day of ["2026-03-13", "13 Mar 2026"]) {
      expect(
        readings([`${HEADER},note`, ...notes.map((note, index) => `${day} 08:0${index},95,${note}`)]),
      ).toHaveLength(3);
    }
  });

  it("may repeat the header", () => {
    expect(read([HEADER, `${at(0)},95`, HEADER.toUpperCase(), `${at(5)},96`, `${at(10)},97`])).toMatchObject({
      samples: [{ valueMgdl: 95 }, { valueMgdl: 96 }, { valueMgdl: 97 }],
      skipped: [],
      otherRows: 2,
    });
  });

  it("have an unquoted decimal comma mended where only one reading is possible", () => {
    expect(readings(["time,glucose mmol/L", `${at(0)},5,4`])).toEqual(["2026-03-13T08:00 97.3"]);
    for (const write of [writeLibreView, writeClarity]) {
      const text = write([{ atMs: START_MS, valueMgdl: 97 }], { unit: "mmol" }).replaceAll("5.4", "5,4");
      expect(readings(text)).toEqual(["2026-03-13T00:00 97.3"]);
    }
    const unclear = read(["time,glucose mmol/L,carbs", `${at(0)},5,4,`, `${at(5)},5,4`]);
    expect(unclear.skipped).toEqual([{ line: 2, reason: expect.stringMatching(/“5,4” may be one number or two/) }]);
  });

  it("have a value mended that a decimal comma split from its unit", () => {
    const header = "Concentration,Measured,Date,Time";
    const [split, whole] = ["5,3mmol/L,Fasting,13.03.2026,08:00", "12mmol/L,Fasting,13.03.2026,09:00"];
    expect(readings([header, split, whole])).toEqual(["2026-03-13T08:00 95.5", "2026-03-13T09:00 216.2"]);
    expect(readings([header, split].map((line) => line.replaceAll(",", ";")))).toEqual(["2026-03-13T08:00 95.5"]);
    expect(read([header, split, split.replace("5", "?")]).skipped).toMatchObject([{ line: 3 }]);
    expect(readings([header, split.replace("Fasting,", "")])).toEqual(["2026-03-13T08:00 95.5"]);
    expect(readings(["no.,value,time", `1,5mmol/L,${at(0)}`, `2,5.3mmol/L,${at(5)}`])[0]).toBe("2026-03-13T08:00 90.1");
  });

  it("are skipped where a decimal comma in an earlier column moved the value", () => {
    const { samples, skipped } = read(["time,insulin,glucose mg/dL", `${at(0)},2,25,95`, `${at(5)},3,99`], {
      glucoseColumn: 2,
    });
    expect(samples).toMatchObject([{ valueMgdl: 99 }]);
    expect(skipped).toEqual([{ line: 2, reason: expect.stringMatching(/“2,25” may be one number or two/) }]);
  });

  it("may all be Low or High, unless they are numbers in the wrong unit", () => {
    expect(read([HEADER, `${at(0)},Low`, `${at(5)},<40`])).toMatchObject({
      samples: [],
      offScale: [{ side: "low" }, { side: "low" }],
    });
    expect(failure([HEADER, `${at(0)},5.4`])).toMatch(/no usable glucose readings/);
  });

  it("mark a Low or High in words, but no gap, and no number that a device cannot show", () => {
    const values = ["LO", "10", "0", "n/a", "100", "paused", "110", ">600", "999"];
    const lines = [HEADER, ...values.map((value, index) => `2026-03-1${index}T23:30Z,${value}`)];
    expect(read(lines).offScale).toEqual([
      { side: "low", atMs: Date.UTC(2026, 2, 10, 23, 30) },
      { side: "high", atMs: Date.UTC(2026, 2, 17, 23, 30) },
    ]);
  });
});

describe("a file is refused", () => {
  const series = sensorSeries(START_MS, 200);
  const decoded = (latin1: string) => new TextDecoder().decode(Buffer.from(latin1, "latin1"));

  it.each([
    ["a spreadsheet", "\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1\0\0"],
    ["an archive", "\x1F\x8B\x08\0"],
    ["a PDF", "%PDF-1.7"],
    ["a picture", "\x89PNG\r\n"],
    ["a picture", "\xFF\xD8\xFF\xE0\0\x10JFIF"],
    ["a picture", "\0\0\0\x18ftypheic"],
    ["encoding", "t\0i\0m\0e\0"],
    ["XML", '<?xml version="1.0"?>'],
    ["JSON", '[{"sgv":95}]'],
    ["insulin pump", `Date,Time,BWZ Estimate (U),Sensor Glucose (mg/dL)\n2026/03/13,08:00,,95`],
    ["empty", ""],
  ])("with a message that says %s", (cause, bytes) => {
    expect(failure(decoded(bytes))).toContain(cause);
  });

  it("above two million lines", () => {
    expect(failure(`${HEADER}\n${at(0)},95${"\na".repeat(2_000_000)}`)).toMatch(/2 million rows/);
  });

  it("if its header names the wrong unit, though a few values fit", () => {
    expect(failure(`${writePlain(series).replace("mg/dL", "mmol/L")}${at(0)},30`)).toMatch(/Most rows.*Line 2.*unit/);
  });

  it("if a spreadsheet turned most values into dates", () => {
    const text = writePlain(series, { unit: "mmol" }).replace(/,(\d)\.[1-9]/g, ",0$1. Apr");
    expect(failure(text)).toMatch(/Most rows.*Apr” is not a glucose value/);
  });

  it("if it has lost its times of day", () => {
    expect(failure(writePlain(series).replace(/T\d.{7}/g, ""))).toMatch(/time of day/);
    expect(failure(writePlain(series).replace(/T\d.{7}/g, " 00:00"))).toMatch(/times of day seem to be lost/);
  });

  it("if it has daily averages, or mostly values that only ketones reach", () => {
    const days = [13, 14, 15].map((day) => `2026-03-${day}`);
    expect(failure([HEADER, ...days.map((day) => `${day} 00:00:00,95.3`)])).toMatch(/daily averages/);
    expect(failure(["time,mmol/L", ...days.map((day) => `${day} 08:00,1.5`)])).toMatch(/too low to be glucose/);
  });

  it("if a spreadsheet put the decimals in a column of their own", () => {
    const text = writePlain(series, { unit: "mmol", delimiter: ";" }).replaceAll(".", ";");
    expect(failure(text)).toMatch(/comma seems to have split/);
  });

  it("if it has lost AM and PM", () => {
    expect(failure(writePlain(series, { times: "twelveHour" }).replace(/ [AP]M/g, ""))).toMatch(/AM and PM/);
  });
});

describe("for any input", () => {
  const styles = fc.record({
    zone: fc.constantFrom("UTC", "Europe/Berlin", "America/Los_Angeles", "Asia/Kathmandu", "Pacific/Auckland"),
    unit: fc.constantFrom(...UNITS),
    times: fc.constantFrom(...Object.keys(TIME_STYLES)),
    delimiter: fc.constantFrom(",", ";", "\t", "|"),
    newline: fc.constantFrom("\n", "\r\n", "\r"),
    decimalComma: fc.boolean(),
    quoteAll: fc.boolean(),
  });

  it("a series reads back the same from every layout and style", () => {
    // From May to August none of the zones changes its clocks.
    const steps = fc.array(fc.tuple(fc.integer({ min: 1, max: 600 }), fc.integer({ min: 40, max: 333 })), {
      minLength: 1,
      maxLength: 60,
      size: "max",
    });
    const property = fc.property(
      fc.constantFrom(...WRITERS),
      styles,
      fc.nat(90 * 1440),
      steps,
      (write, style, minute, steps) => {
        const samples = steps.map(([gapMin, amount]) => ({
          atMs: Date.UTC(2026, 4, 1, 0, (minute += gapMin)),
          valueMgdl: toMgdl(style.unit === "mmol" ? amount / 10 : amount, style.unit),
        }));
        const dateOrder = style.times === "dayFirst" ? "dmy" : "mdy";
        const file = read(write(samples, style), { zone: style.zone, dateOrder });
        expect(file).toMatchObject({ samples, unit: style.unit, duplicates: 0, skipped: [] });
      },
    );
    fc.assert(property, { seed: 1, numRuns: 400 });
  });

  function expectSoundResult(text: string) {
    const result = attempt(text, { zone: "Europe/Berlin" });
    if (result.status !== "read") {
      expect(result.message).toMatch(/\w+ \w+/);
      return;
    }
    expect(result.otherRows).toBeGreaterThanOrEqual(0);
    expect(result.samples.length + result.offScale.length).toBeGreaterThan(0);
    for (const { atMs, valueMgdl } of result.samples) {
      expect(Number.isInteger(atMs) && valueMgdl >= 20 && valueMgdl <= 600).toBe(true);
    }
  }

  it("arbitrary text gives sound readings or a message", () => {
    const piece = fc.oneof(
      fc.string({ unit: "binary", maxLength: 5 }),
      fc.constantFrom(
        `${HEADER}\n`,
        "\n",
        ",",
        ";",
        '"',
        at(0),
        "1/2/26 8:00",
        "31.02.26",
        "46094.5",
        "95",
        "1e999",
        "Low",
        "EGV",
        "mmol",
      ),
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 60, size: "max" }), (pieces) => expectSoundResult(pieces.join(""))),
      { seed: 2, numRuns: 500 },
    );
  });

  it("a damaged file gives sound readings or a message", () => {
    const edits = fc.array(fc.tuple(fc.nat(), fc.nat(4), fc.stringMatching(/^[\d",;:./\n -]{0,3}$/)), {
      maxLength: 12,
    });
    const property = fc.property(fc.constantFrom(...WRITERS), styles, edits, (write, style, edits) => {
      let text = write(sensorSeries(START_MS, 8, 400), style);
      for (const [place, cut, insert] of edits) {
        const index = place % text.length;
        text = text.slice(0, index) + insert + text.slice(index + cut);
      }
      expectSoundResult(text);
    });
    fc.assert(property, { seed: 3, numRuns: 500 });
  });

  it.each(['"', '"\n', '"a"a', ",", "\n", " ", "1", "mg ", '",\n""\n'])(
    "half a megabyte of %j does not hang the reader",
    (piece) => {
      expectSoundResult(`${HEADER}\n${at(0)},95\n${at(5)},${piece.repeat(500_000 / piece.length)}`);
    },
  );
});
