import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { appleHealthReader } from "./appleHealth";
import { glucoseFileReader } from "./glucoseFile";
import {
  APPLE_END,
  APPLE_START,
  appleRecords,
  farFlungWorkbooks,
  workbookFiles,
  writeAppleXml,
  writeAppleZip,
  writeWorkbook,
  writeZip,
} from "./testing/packages";
import { attemptFile, readingsOf } from "./testing/read";
import { sensorSeries, writePlain } from "./testing/writers";

const START_MS = Date.UTC(2026, 2, 13, 8);
const series = sensorSeries(START_MS, 100, 5);
const HEADER = ["Time", "Glucose (mg/dL)"];
const sheetOf = (samples) => [HEADER, ...samples.map(({ atMs, valueMgdl }) => [new Date(atMs), valueMgdl])];

async function failure(content) {
  const { status, message } = await attemptFile(content);
  expect(status).toBe("failed");
  return message;
}

/** Overwrites the unpacked size that the archive gives for its only file. */
async function claiming(bytes: number, zip: Promise<Buffer>) {
  const buffer = await zip;
  buffer.writeUInt32LE(bytes, 22);
  buffer.writeUInt32LE(bytes, buffer.lastIndexOf("PK\x01\x02") + 24);
  return buffer;
}

describe("a workbook", () => {
  it("gives its dates to the second, as times in the patient's zone", async () => {
    const file = await attemptFile(writeWorkbook({ Glucose: sheetOf(series) }), { zone: "Europe/Berlin" });
    expect(file.samples).toEqual(series.map(({ atMs, valueMgdl }) => ({ atMs: atMs - 3_600_000, valueMgdl })));
  });

  it.each([
    [
      ["Date", "Time", "Reading (mg/dL)"],
      [new Date("2026-03-13"), new Date("1899-12-30T08:00Z"), 95],
    ],
    [
      ["Time", "Sensor Reading(mg/dL)"],
      ["13-03-2026 09:00 GMT+1", "95"],
    ],
  ])("is read under %j", async (...rows) => {
    expect(readingsOf(await attemptFile(writeWorkbook({ Sheet1: [["Report"], [], ...rows] })))).toEqual([
      "2026-03-13T08:00 95",
    ]);
  });

  it("gives the one sheet with readings, or the one picked", async () => {
    const sheets = {
      Notes: [["Hello"]],
      Meals: [
        ["Time", "Amount"],
        [new Date(START_MS), 50],
      ],
      Sensor: sheetOf(series),
    };
    expect((await attemptFile(writeWorkbook(sheets))).samples).toEqual(series);

    const both = writeWorkbook({ ...sheets, Meter: sheetOf(series.slice(0, 2)) });
    expect((await attemptFile(both)).sources).toEqual([
      { name: "Sensor", readings: { count: 100, firstMs: START_MS, lastMs: series[99].atMs } },
      { name: "Meter", readings: { count: 2, firstMs: START_MS, lastMs: series[1].atMs } },
    ]);
    expect((await attemptFile(both, { source: "Meter" })).samples).toHaveLength(2);
  });

  it.each(farFlungWorkbooks(sheetOf(series)))("gives its readings in spite of %s", async (_, files) => {
    expect((await attemptFile(writeZip(files))).samples).toEqual(series);
  });

  it("is read with shared and rich texts, prefixes, formulas, its own date format and the calendar of 1904", async () => {
    const files = workbookFiles({ Log: [] });
    const row = (cells: string, line = "") => `<x:row ${line}>${cells}</x:row>`;
    const reading = (days: number, value: string) =>
      `<x:c r="B9" s="1"><x:v>${days}</x:v></x:c><x:c s="2"><x:f>A1*2</x:f><x:v>${value}</x:v></x:c>`;
    const file = await attemptFile(
      writeZip({
        "xl/workbook.xml": files["xl/workbook.xml"].replace("<sheets>", '<workbookPr date1904="1"/>$&'),
        "xl/_rels/workbook.xml.rels": files["xl/_rels/workbook.xml.rels"].replace(
          "</Rel",
          '<Relationship Id="s" Type="a/sharedStrings" Target="/xl/texts.xml"/>$&',
        ),
        "xl/texts.xml":
          "<sst><si/><si><t>Time</t></si><si><r><t>mmol</t></r><r><t>&#47;L</t></r><rPh><t>mg/dL</t></rPh></si></sst>",
        "xl/styles.xml": `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="dd/mm/yy\\ hh:mm"/><numFmt numFmtId="165" formatCode="[Red]0.0&quot; mmol&quot;"/></numFmts><cellStyleXfs><xf/></cellStyleXfs><cellXfs><xf/><xf numFmtId="164"/><xf numFmtId="165"/></cellXfs></styleSheet>`,
        "xl/worksheets/sheet1.xml": `<x:worksheet><x:sheetData>${[
          row('<x:c r="B3" t="s"><x:v>1</x:v></x:c><x:c t="s"><x:v>2</x:v></x:c>', 'r="3"'),
          row(reading(44632.333333333328, "5.0999999999999996"), 'r="9"'),
          row(reading(44632.5, "0.3")),
        ].join("\n")}</x:sheetData></x:worksheet>`,
      }),
    );
    expect(readingsOf(file)).toEqual(["2026-03-13T08:00 91.9"]);
    expect(file.skipped).toMatchObject([{ line: 10 }]);
  });

  it.each([
    ["deep", "<a>".repeat(1000)],
    ["long", `<a b="${"c".repeat(3_000_000)}"/>`],
  ])("is refused with tags that are far too %s", async (_, xml) => {
    const files = workbookFiles({ Sheet1: sheetOf(series) });
    const path = "xl/worksheets/sheet1.xml";
    const sheet = files[path].replace("</sheetData>", `${xml}${"</a>".repeat(xml.match(/<a>/g)?.length ?? 0)}$&`);
    expect(await failure(writeZip({ ...files, [path]: sheet }))).toMatch(/damaged/);
  });

  it("is refused if it is damaged", async () => {
    expect(await failure((await writeWorkbook({ Sheet1: sheetOf(series) })).subarray(0, 900))).toMatch(/damaged/);
    expect(await failure(writeZip({ "xl/workbook.xml": "<workbook" }))).toMatch(/damaged/);
  });
});

describe("Apple Health's export", () => {
  it.each([writeAppleXml, writeAppleZip])("gives glucose at its start time, and nothing else", async (write) => {
    expect(await attemptFile(write(appleRecords("Lingo", series)), { zone: "Asia/Tokyo" })).toMatchObject({
      layoutName: "Apple Health, from Lingo",
      samples: series,
      usesZone: false,
    });
  });

  it("asks which app's readings to take, and is not opened again for the answer", async () => {
    const blob = new Blob([
      await writeAppleZip(appleRecords("Sensor", series), appleRecords("Ann&apos;s meter", series.slice(0, 1), "mmol")),
    ]);
    const read = glucoseFileReader(blob);
    expect((await read({ zone: "UTC" })).sources).toMatchObject([{ name: "Sensor" }, { name: "Ann's meter" }]);

    const progress = [];
    const file = await read({ zone: "UTC", source: "Ann's meter" }, (fraction) => progress.push(fraction));
    expect(readingsOf(file)).toEqual(["2026-03-13T08:00 104.5"]);
    expect({ unit: file.unit, progress }).toEqual({ unit: "mmol", progress: [1] });
  });

  it("lists a value out of range with its line", async () => {
    const file = await attemptFile(writeAppleXml(appleRecords("A", [series[0], { atMs: START_MS, valueMgdl: 700 }])));
    expect(file).toMatchObject({ skipped: [{ line: 14 }], offScale: [] });
  });

  it("gives the same however its text is cut into chunks", () => {
    const workouts = ' <Workout duration="30"/>\n'.repeat(1000);
    const xml = writeAppleXml(
      appleRecords("A", series),
      workouts,
      appleRecords("A", [{ atMs: START_MS, valueMgdl: 9 }]),
      workouts,
    );
    const property = fc.property(fc.array(fc.nat(xml.length), { maxLength: 200, size: "max" }), (cuts) => {
      const reader = appleHealthReader();
      [0, ...cuts.sort((a, b) => a - b)].forEach((cut, index) => reader.push(xml.slice(cut, cuts[index])));
      expect(reader.finish()()[0].result).toMatchObject({
        samples: series,
        duplicates: 0,
        skipped: [{ line: 1608 }],
      });
    });
    fc.assert(property, { seed: 5, numRuns: 60 });
  });

  it("is refused without glucose, or if it is cut short", async () => {
    expect(await failure(APPLE_START + APPLE_END)).toMatch(/no glucose readings/);
    expect(await failure(APPLE_START + appleRecords("A", series))).toMatch(/not a complete/);
  });
});

describe("a ZIP file", () => {
  it("gives its one table of readings, or the one picked", async () => {
    const files = {
      "export/readme.txt": "Hello",
      "export/2026.csv": writePlain(series),
      "__MACOSX/._2026.csv": "\0\0",
    };
    expect((await attemptFile(writeZip(files))).samples).toEqual(series);

    const two = writeZip({ ...files, "cgm_data_1.csv": writePlain(series), "bg_data_1.csv": writePlain([series[0]]) });
    expect((await attemptFile(two)).sources).toMatchObject([{ name: "cgm_data_1.csv" }, { name: "bg_data_1.csv" }]);
    expect((await attemptFile(two, { source: "bg_data_1.csv" })).samples).toEqual([series[0]]);
  });

  it("joins the numbered parts of one series, but no two series for the same time, and no two people", async () => {
    const [early, late] = [series.slice(0, 60), series.slice(59)].map((some) => writePlain(some));
    const parts = writeZip({ "cgm_1.csv": late, "cgm_2.csv": early, "cgm_3.csv": writePlain([]) });
    expect(await attemptFile(parts)).toMatchObject({ samples: series, duplicates: 1 });
    expect((await attemptFile(parts, { source: "cgm_2.csv" })).samples).toHaveLength(60);

    const other = writePlain(sensorSeries(START_MS + 60_000, 100, 5));
    expect((await attemptFile(writeZip({ "cgm_1.csv": early, "cgm_2.csv": other }))).sources).toHaveLength(2);
    expect((await attemptFile(writeZip({ "patient1.csv": early, "patient2.csv": late }))).status).toBe("askSource");
  });

  it.each([
    ["no CSV file", { "photo.jpg": "" }],
    ["no CSV file", {}],
    ["a spreadsheet of another kind", { mimetype: "application/vnd.oasis.opendocument.spreadsheet" }],
    ["not a complete Apple Health export", { "settings.xml": "<settings/>" }],
  ])("is refused as “%s”", async (cause, files) => {
    expect(await failure(writeZip(files))).toContain(cause);
  });

  it.each([
    ["100 MB", "glucose.csv", 101 * 2 ** 20],
    ["100 MB", "xl/workbook.xml", 101 * 2 ** 20],
    ["2 GB", "apple_health_export/export.xml", 2049 * 2 ** 20],
  ])("is refused before unpacking if it holds more than %s in %s", async (limit, path, bytes) => {
    expect(await failure(claiming(bytes, writeZip({ [path]: "small" })))).toContain(limit);
  });

  it("is refused if it holds more than it says", async () => {
    expect(await failure(claiming(100, writeZip({ "glucose.csv": writePlain(series) })))).toMatch(/damaged/);
  });

  it("gives its readings or a message with any byte changed", async () => {
    const archives = await Promise.all([
      writeZip({ "a.csv": writePlain(series) }),
      writeWorkbook({ A: sheetOf(series) }),
      writeAppleZip(appleRecords("A", series)),
    ]);
    const property = fc.asyncProperty(
      fc.constantFrom(...archives),
      fc.nat(),
      fc.nat(255),
      async (archive, at, byte) => {
        const result = await attemptFile(archive.with(at % archive.length, byte));
        if (result.status === "read") expect(result.samples).toEqual(series);
        else expect(result.message).toMatch(/\w+ \w+/);
      },
    );
    await fc.assert(property, { seed: 6, numRuns: 150 });
  });
});

describe("a text file", () => {
  it("is refused above 100 MB", async () => {
    const megabyte = new Blob([" ".repeat(2 ** 20)]);
    expect(await failure(new Blob([writePlain(series), ...Array(100).fill(megabyte)]))).toMatch(/100 MB/);
  });

  it.each([
    ["UTF-16", (text) => Buffer.from(`\uFEFF${text}`, "utf16le")],
    ["Windows-1252", (text) => Buffer.from(text.replace("glucose", "glycémie"), "latin1")],
  ])("is read in %s", async (_, encode) => {
    expect((await attemptFile(encode(writePlain(series)))).samples).toEqual(series);
  });
});

it.each([
  ["text", () => writePlain(sensorSeries(START_MS, 20_000))],
  ["Apple's export", () => writeAppleZip(appleRecords("A", sensorSeries(START_MS, 2000)))],
])("progress through %s rises to 1 in several steps", async (_, write) => {
  const fractions = [];
  await glucoseFileReader(new Blob([await write()]))({ zone: "UTC" }, (fraction) => fractions.push(fraction));
  expect(new Set(fractions).size).toBeGreaterThan(4);
  expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});
