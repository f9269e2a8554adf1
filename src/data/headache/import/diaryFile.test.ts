import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";
import { writeWorkbook } from "../../glucose/import/testing/packages";
import { headacheDaySchema, intakeSchema } from "../../schema/headache";
import { datesBetween, MINUTE_MS, toInstant } from "../../time/calendar";
import { kindOf } from "../rules/days";
import { diaryFileReader } from "./diaryFile";
import { attacksUpTo, dayFirst, GEOHASH, migraineBuddyRows, writeMigraineBuddy } from "./testing/migraineBuddy";

const attempt = async (content, options = {}) =>
  diaryFileReader(new Blob([await content]))({ zone: "UTC", ...options });

async function read(content, options = {}) {
  const file = await attempt(content, options);
  if (file.status !== "read") throw new Error(`${file.status}: ${file.message}`);
  file.days.forEach((day) => headacheDaySchema.parse(day));
  file.intakes.forEach((intake) => intakeSchema.parse(intake));
  return file;
}

const MARKS = { migraine: "M", otherHeadache: "H", free: "free", unknown: "no migraine" };

/** Such as "03-13 M7, 03-14 H | 03-13 triptan". An unrated migraine has no number. */
async function summary(content, options = {}) {
  const { days, intakes, remarks } = await read(content, options);
  return [
    days.map((day) => `${day.date.slice(5)} ${MARKS[kindOf(day)]}${day.isUnrated ? "" : (day.intensity ?? "")}`),
    intakes.map(({ date, medicineClass }) => `${date.slice(5)} ${medicineClass}`),
    remarks.map(({ line }) => `line ${line}`),
  ]
    .flatMap((part) => (part.length > 0 ? part.join(", ") : []))
    .join(" | ");
}

describe("Migraine Buddy's export", () => {
  it.each([
    ["2026-03-13T23:45", 300, "03-14 M5 | 03-14 triptan"],
    ["2026-03-13T23:30", 60, "03-13 M5, 03-14 M5 | 03-13 triptan"],
    ["2026-03-13T23:45", 40, "03-13 M5 | 03-13 triptan"],
    ["2026-03-13T20:00", 269, "03-13 M5 | 03-13 triptan"],
    ["2026-03-13T21:00", 57 * 60, "03-13 M5, 03-14 M5, 03-15 M5, 03-16 M5 | 03-13 triptan"],
    ["2026-03-13T21:00", null, "03-13 M5 | 03-13 triptan"],
    ["2026-03-13T21:00", 2000 * 60, "03-13 M5 | 03-13 triptan | line 5"],
  ])("counts an attack from %s of %s minutes", async (start, minutes, expected) => {
    expect(await summary(writeMigraineBuddy([{ start, minutes, helpful: "1x Sumatriptan" }]))).toBe(expected);
  });

  it("counts the hours that passed across a clock change", async () => {
    const file = writeMigraineBuddy([{ start: "2026-03-28T22:00", minutes: 25 * 60 + 45 }]);
    expect(await summary(file, { zone: "Europe/Berlin", dateOrder: "dmy" })).toBe("03-28 M5, 03-29 M5, 03-30 M5");
    expect(await summary(file, { dateOrder: "dmy" })).toBe("03-28 M5, 03-29 M5");
  });

  it("keeps times, symptoms, relief and the note as text, and no place or trigger", async () => {
    const note = '=HYPERLINK("x") <b>two</b>\nlines';
    const symptoms = "Nausea, Vomiting, Sensitivity to noise, No aura";
    const medicines = { helpful: "1x Sumatriptan 50mg", unhelpful: "2x Tylenol #3, 0.5x Zauberpille" };
    const file = await read(
      writeMigraineBuddy([{ start: "2026-03-13T21:00", minutes: 480, pain: 8, symptoms, note, ...medicines }]),
    );
    expect(file.days).toEqual([
      {
        date: "2026-03-13",
        intensity: 8,
        note,
        startTime: "21:00",
        duration: "under4h",
        nausea: true,
        vomiting: true,
        noise: true,
      },
      { date: "2026-03-14", intensity: 8, note: null, isContinued: true, endTime: "05:00", duration: "4to12h" },
    ]);
    expect(file.intakes.map(({ name, medicineClass, helped }) => [name, medicineClass, helped])).toEqual([
      ["Sumatriptan 50mg", "triptan", "yes"],
      ["Tylenol #3", "combination", "no"],
      ["Zauberpille", "unknown", "no"],
    ]);
    expect(file).toMatchObject({ isMigraineBuddy: true, assumedCount: 1 });
    expect(JSON.stringify(file)).not.toContain(GEOHASH);
  });

  it("gives five years' days and medicines", async () => {
    const { days, intakes, remarks } = await read(writeMigraineBuddy(attacksUpTo("2026-03-13", 600, 3)));
    expect([days.length, intakes.length, remarks.length]).toEqual([900, 900, 0]);
  });

  it("is read in any language, and in its older form", async () => {
    const attacks = [
      { start: "2026-03-13T09:00", minutes: 60, type: "Céphalée de tension", helpful: "Aucun médicament" },
      { start: "2026-03-14T09:00", minutes: 60, type: "Migraine, Céphalée", pain: 0 },
      { start: "2026-03-15T09:00", minutes: 60, type: "Autre" },
    ];
    const rows = migraineBuddyRows(attacks).map((cells, at) =>
      at % 3 || at > 3 ? cells : cells.map((name) => name.replace(/\p{L}/gu, "é")),
    );
    expect(await summary(Papa.unparse(rows))).toBe("03-13 H, 03-14 M0, 03-15 M5");
    expect(await summary(Papa.unparse(rows.map((cells) => cells.toSpliced(3, 5))))).toBe(
      "03-13 M5, 03-14 M0, 03-15 M5",
    );
  });

  it("gives the days that hold 30 minutes of an attack, however the file is saved", async () => {
    const attack = fc.record({
      from: fc.integer({ min: 0, max: 3 * 365 * 1440 }),
      minutes: fc.oneof(fc.nat(90), fc.nat(5000)),
      pain: fc.nat(10),
    });
    const spelling = fc.constantFrom(
      ["dmy", dayFirst],
      ["dmy", (start) => start.replace(/(\d+)-0?(\d+)-0?(\d+)T/, "$3.$2.$1, ")],
      ["mdy", (start) => new Date(`${start}Z`).toLocaleString("en-US", { timeZone: "UTC" })],
      ["mdy", (start) => start.replace(/\d\d(\d\d)-(\d\d)-(\d\d)T/, "$2/$3/$1 ")],
      ["ymd", (start) => start],
    );
    const saving = fc.record({
      delimiter: fc.constantFrom(",", ";", "\t"),
      quotes: fc.boolean(),
      encoding: fc.constantFrom("utf8", "utf16le"),
    });
    const instantOf = (minute) => toInstant(Date.UTC(2023, 0) + minute * MINUTE_MS);
    const property = fc.asyncProperty(
      fc.array(attack, { minLength: 1 }),
      spelling,
      saving,
      async (attacks, [dateOrder, spell], { encoding, ...format }) => {
        const expected = {};
        for (const { from, minutes, pain } of attacks) {
          const held = new Map();
          for (let day, minute = from; minute < from + minutes; minute += 1)
            held.set((day = Math.floor(minute / 1440)), (held.get(day) ?? 0) + 1);
          const days = [...held.keys()].filter((day) => held.get(day) >= 30);
          for (const minute of days.length > 0 ? days.map((day) => day * 1440) : [from]) {
            const date = instantOf(minute).slice(0, 10);
            expected[date] = Math.max(expected[date] ?? 0, pain);
          }
        }
        const rows = migraineBuddyRows(
          attacks.map((one) => ({ ...one, start: instantOf(one.from).slice(0, 16) })),
          spell,
        );
        const file = Buffer.from(`\uFEFF${Papa.unparse(rows, format)}`, encoding);
        const unasked = await attempt(file);
        const { days } = await read(file, unasked.status === "askDateOrder" ? { dateOrder } : {});
        expect(Object.fromEntries(days.map(({ date, intensity }) => [date, intensity]))).toEqual(expected);
      },
    );
    await fc.assert(property, { seed: 22, numRuns: 150 });
  });
});

const WEEK = datesBetween("2026-03-13", "2026-03-19");
const week = (header, cells) => [header, ...WEEK.map((date, at) => `${date},${cells[at] ?? ""}`)].join("\n");

describe("a table of her own", () => {
  it.each([
    [
      "yes or no for each day",
      "Date,Migraine?\n13/03/2026,yes\n14/03/2026,No\n15/03/2026,Y",
      "03-13 M, 03-14 no migraine, 03-15 M",
    ],
    [
      "0 to 10 for each day",
      "Day,Stress,Pain (0-10),Sleep\n2026-03-13,8,0,7\n2026-03-14,0,6.5,5\n2026-03-15,3,,6",
      "03-13 free, 03-14 M7",
    ],
    ["ticks in a calendar", week("Datum,Kopfschmerzen,Periode", [",x", "x,x", "", "X"]), "03-14 M, 03-16 M"],
    ["ones and zeros", week("date,had_migraine,triptan", ["0,0", "1,1"]), "03-13 no migraine, 03-14 M | 03-14 triptan"],
    ["a medicine alone in a calendar", week("Date,Pain,Medicine", ["5,", ",Advil"]), "03-13 M5 | 03-14 simple"],
    [
      "a column for each kind",
      "Datum;Kopfschmerz;Migräne;Stärke\n13.3.26;ja;ja;8\n14.3.26;ja;nein;3\n15.3.26;nein;nein;0",
      "03-13 M8, 03-14 H, 03-15 free",
    ],
    ["migraines ticked among headaches", "Datum;Stärke;Migräne\n13.03.2026;7;x\n20.03.2026;3;", "03-13 M7, 03-20 H"],
    ["other things' times and levels", week("Date,Intensity,Work hours,Anxiety level", ["7,30,9", ",8,5"]), "03-13 M7"],
    ["free days ticked", "Date,Headache-free\n2026-03-13,yes\n2026-03-14,no", "03-13 free, 03-14 M"],
    [
      "a title, a sum and Windows' encoding",
      Buffer.from(
        "Migränetagebuch;;;\nStand:;01.04.2026\n\nDatum;Art;Stärke;Übelkeit\nFr, 13.03.2026;Migräne ohne Aura;7;ja\n14. März 2026;Spannungskopfschmerz;2;\n15.03.2026 (So);keine Kopfschmerzen;;\nSumme;2;9;",
        "latin1",
      ),
      "03-13 M7, 03-14 H, 03-15 free",
    ],
    [
      "a start and an end",
      "Datum;Beginn;Ende;Intensität;Medikamente\n13.03.2026;22 Uhr;6:30;7/10;Sumatriptan 50 + Ibu 400\n;;;;MCP\n20.03.2026;8.15;12.00;6-7;keine",
      "03-13 M7, 03-14 M7, 03-20 M7 | 03-13 triptan, 03-13 simple, 03-13 other",
    ],
    [
      "dates for both",
      "Start,End,Severity\n3/13/2026 10:00 PM,3/15/2026 12:10 AM,severe\n3/20/2026,3/21/2026,mild",
      "03-13 M, 03-14 M, 03-20 M, 03-21 M",
    ],
    [
      "lengths in words",
      "Wann;Dauer;Schmerz\n13.03.2026;2 Tage;5\n17.03.2026;ganzer Tag;6\n20.03.2026 23:00;1,5 Std.;7\n25.03.2026;lange;8",
      "03-13 M5, 03-14 M5, 03-17 M6, 03-20 M7, 03-21 M7, 03-25 M8 | line 5",
    ],
    ["a spreadsheet's counts of days", "Start,End,Pain\n46094.9,46095.25,5", "03-13 M5, 03-14 M5"],
    ["a form's timestamps", "Timestamp,Date of attack,How bad (1-10)?\n3/15/2026 9:00:00,3/13/2026,6", "03-13 M6"],
    [
      "a scale in the header",
      "Tag;Migräne ja/nein;Intensität 1-10\n13.03.26;j;6\n14.03.26;n;",
      "03-13 M6, 03-14 no migraine",
    ],
    [
      "numbered attacks",
      'Attack #,Onset,Resolved,Peak pain,Treatment\n9,13/03/2026 20:00,14/03/2026 09:00,4,"Ice pack, Zomig"',
      "03-13 M4, 03-14 M4 | 03-13 triptan",
    ],
    [
      "notes below a title",
      "Migraine log 2026\nDate,Notes\nMarch 13,bad one\nMarch 20,woke up with it",
      "03-13 M, 03-20 M",
    ],
    [
      "a program's true and false",
      "date,migraine,took_triptan\n2026-03-13,TRUE,TRUE\n2026-03-14,FALSE,FALSE",
      "03-13 M, 03-14 no migraine | 03-13 triptan",
    ],
    [
      "medicines that she did not take",
      `Date,Pain,Medication\n2026-03-13,7,"no triptan, ibuprofen"\n2026-03-20,4,didn't take Maxalt\n2026-03-27,6,"No, ran out"`,
      "03-13 M7, 03-20 M4, 03-27 M6 | 03-13 simple",
    ],
    [
      "preventives among the medicines",
      'Date,Pain,Medication\n2026-03-13,0,"Propranolol 40 mg, Magnesium"\n2026-03-14,6,"Propranolol 40 mg, Vomex, Maxalt"',
      "03-13 free, 03-14 M6 | 03-14 other, 03-14 triptan",
    ],
    [
      "remarks under a medicine's name",
      "Datum;Stärke;Sumatriptan\n13.03.2026;7;eine halbe\n20.03.2026;6;nicht genommen",
      "03-13 M7, 03-20 M6 | 03-13 triptan",
    ],
    ["a unit in the header", "Date,Time,Duration (h),Pain\n13 Mar 2026,8pm,6,5", "03-13 M5, 03-14 M5"],
    [
      "stretches of days",
      "Datum;Art\n13.-14.03.2026;Migräne\n30.03. bis 01.04.2026;Migräne\n20.04.2026 - 21.04.2026;Kopfweh",
      "03-13 M, 03-14 M, 03-30 M, 03-31 M, 04-01 M, 04-20 H, 04-21 H",
    ],
    [
      "a calendar for each month",
      "Kopfschmerzkalender Februar 2026\nTag;Stärke;Medikament\n27;;\n28;6;Maxalt\n29;;\nMärz 2026\nTag;Stärke;Medikament\n1;0;\n2;4;",
      "02-28 M6, 03-01 free, 03-02 M4 | 02-28 triptan",
    ],
    ["the year in the title", "Migräne 2026\nDatum;Stärke\n13.03.;5\n2.4.;7", "03-13 M5, 04-02 M7"],
    ["year, month and day apart", "Year,Month,Day,Pain\n2026,March,13,5\n2026,4,2,7", "03-13 M5, 04-02 M7"],
    [
      "a header of two rows",
      "Datum;Schmerz;;Medikament\n;morgens;abends;\n13.03.2026;2;7;ASS\n14.03.2026;0;0;",
      "03-13 M7, 03-14 free | 03-13 simple",
    ],
    ["dates alone", "2026-03-13\n2026-03-20\n2026-04-02", "03-13 M, 03-20 M, 04-02 M"],
    ["no header", "13.03.2026;Migräne;Naratriptan\n20.03.2026;Kopfschmerz;", "03-13 M, 03-20 H | 03-13 triptan"],
    ["another scale", "Datum;Stärke (0-3)\n13.03.2026;3\n14.03.2026;0", "03-13 M, 03-14 free"],
    ["aura without pain", "Date,Pain,Aura\n2026-03-13,0,yes\n2026-03-14,0,no", "03-13 M0, 03-14 free"],
    [
      "the kind in a note",
      "Date,Pain,Notes\n2026-03-13,3,tension headache\n2026-03-20,7,neck tension",
      "03-13 H, 03-20 M7",
    ],
    ["a preventive", "Datum;Stärke;Prophylaxe;Akutmedikation\n13.03.2026;5;Topiramat;ja", "03-13 M5 | 03-13 unknown"],
    ["a mistyped date", "Date,Pain\n2026-03-13,5\n2026-02-31,6\n2026-03-20,7", "03-13 M5, 03-20 M7 | line 3"],
  ])("with %s", async (_, content, expected) => {
    expect(await summary(content)).toBe(expected);
  });

  it("gives doses their times, and tells light from noise", async () => {
    const { days, intakes } = await read(
      "Datum;Uhrzeit;Lichtempfindlich;Lärm;Erbrechen;Stärke;Medikament;Einnahmezeit;Wirkung\n13.03.2026;8:00;x;;x;7;Relpax;9:15;etwas",
    );
    expect(days).toEqual([
      { date: "2026-03-13", intensity: 7, note: null, startTime: "08:00", light: true, vomiting: true },
    ]);
    expect(intakes).toMatchObject([{ name: "Relpax", doseTimes: ["09:15"], helped: "partly" }]);
  });

  it("joins a workbook's years, and takes only medicines from a list of them", async () => {
    const header = ["Datum", "Dauer", "Stärke"];
    const workbook = writeWorkbook({
      2025: [["Meine Attacken"], header, [new Date("2025-12-30"), new Date("1899-12-31T04:00Z"), 6]],
      2026: [header, [new Date("2026-01-05"), new Date("1899-12-30T04:00Z"), 4]],
      Tabletten: [
        ["Datum", "Medikament"],
        [new Date("2026-01-09"), "Aspirin"],
      ],
      Gewicht: [
        ["Datum", "kg"],
        [new Date("2026-01-10"), 61],
      ],
    });
    expect(await summary(workbook)).toBe("12-30 M6, 12-31 M6, 01-05 M4 | 01-09 simple | line 2");
  });

  const sheet = (date) => [
    ["Date", "Pain"],
    [new Date(date), 5],
  ];
  it.each([
    ["askDateOrder", "Date,Pain\n03/04/26,5\n05/06/26,6", { dateOrder: "mdy" }, "03-04 M5, 05-06 M6"],
    ["askDateOrder", "Date,Pain\n15.03.24,5\n15.06.26,6", { dateOrder: "dmy" }, "03-15 M5, 06-15 M6"],
    ["askLengthUnit", "Date,Duration,Pain\n2026-03-13,2,5", { lengthUnit: "days" }, "03-13 M5, 03-14 M5"],
    [
      "askMeaning",
      "Datum;Art\n13.03.2026;M\n20.03.2026;S",
      { meanings: { m: "migraine", s: "otherHeadache" } },
      "03-13 M, 03-20 H",
    ],
    [
      "askMeaning",
      "Date,Event\n2026-03-13,Attack\n2026-03-20,constructor",
      { meanings: { constructor: "nothing" } },
      "03-13 M",
    ],
    [
      "askMeaning",
      "Date,Pain\n2026-03-13,5\n2026-03-14,\n2026-03-15,",
      { meanings: { "": "free" } },
      "03-13 M5, 03-14 free, 03-15 free",
    ],
    [
      "askHeadacheColumn",
      "Date,Coffee,Ouch\n2026-03-13,2,0\n2026-03-14,0,7",
      { headacheColumn: 2 },
      "03-13 free, 03-14 M7",
    ],
    [
      "askHeadacheColumn",
      "Datum;morgens;abends\n13.03.2026;0;7\n14.03.2026;0;0",
      { headacheColumn: 1 },
      "03-13 M7, 03-14 free",
    ],
    [
      "askHeadacheColumn",
      "Date,Traffic light,Meds\n2026-03-13,Red,Maxalt\n2026-03-14,Green,\n2026-03-15,Green,",
      { headacheColumn: 1, meanings: { red: "migraine", green: "free" } },
      "03-13 M, 03-14 free, 03-15 free | 03-13 triptan",
    ],
    [
      "askMeaning",
      "Datum;Eintrag;Wert\n13.03.2026;Migräne;6\n13.03.2026;Einnahme;Sumatriptan\n15.03.2026;Einnahme;ASS",
      { meanings: { einnahme: "nothing" } },
      "03-13 M | 03-13 triptan, 03-15 simple",
    ],
    ["askHeadacheColumn", "Date,Where\n2026-03-13,Office", { headacheColumn: null }, "03-13 M"],
    ["askDateColumn", "Date,Other,Pain\n3/15/2026,3/13/2026,5", { dateColumn: 1 }, "03-13 M5"],
    ["askDateColumn", "Logged,Happened,Pain\n2026-03-15,2026-03-13,5", { dateColumn: 1 }, "03-13 M5"],
    ["askSheet", writeWorkbook({ Anna: sheet("2026-03-13"), Tom: sheet("2026-03-20") }), { source: "Tom" }, "03-20 M5"],
  ])("brings %s, and is read with the answer (%#)", async (status, content, answer, expected) => {
    expect(await attempt(content)).toMatchObject({ status });
    expect(await summary(content, answer)).toBe(expected);
  });

  it.each([
    [/glucose/, "time,glucose (mg/dL)\n2026-03-13 08:00,95"],
    [/no table/, ""],
    [/no table/, ";Jan;Feb\n1;x;\n2;;x"],
    [/year/, "Datum;Stärke\n13.03.;5\n02.04.;7"],
    [/year/, "Migräne 2025\nDatum;Stärke\n13.12.;5\n02.01.;7"],
    [/disagree/, "Date,Pain\n13/03/2026,5\n03/20/2026,6"],
    [/totals/, "Week starting,Migraine days\n2026-03-02,2\n2026-03-09,0"],
    [/several people/, "Name,Date,Pain\nAnna,2026-03-13,5\nTom,2026-03-14,6"],
    [/20,000 rows/, `Date,Pain\n${"2026-03-13,5\n".repeat(20_000)}`],
  ])("is refused with %s (%#)", async (message, content) => {
    expect(await attempt(content)).toMatchObject({ status: "failed", message: expect.stringMatching(message) });
  });

  it("gives valid entries or a message, whatever its cells hold", async () => {
    const heading = fc.constantFrom(
      "Date",
      "Start",
      "Ende",
      "Dauer",
      "Pain",
      "Art",
      "Migraine",
      "Medikament",
      "Notes",
      "Tag",
      "#",
      "",
    );
    const known = fc.constantFrom(
      "13.03.2026",
      "2026-03-14 23:50",
      "13.-15.03.2026",
      "24:00",
      "99999h",
      "x",
      "7",
      "Ibu 8:00",
      "März 2026",
      "",
    );
    const cell = fc.oneof({ arbitrary: known, weight: 4 }, fc.string({ unit: "binary" }));
    const table = fc.tuple(
      fc.array(heading, { maxLength: 6 }),
      fc.array(fc.array(cell, { maxLength: 6 }), { maxLength: 4 }),
    );
    const property = fc.asyncProperty(table, async ([header, rows]) => {
      const text = Papa.unparse([["Datum", ...header], ...rows.map((cells) => ["20.03.2026", ...cells])]);
      const answers = { lengthUnit: "hours", headacheColumn: null, dateColumn: 0 };
      const result = await attempt(text, answers);
      if (result.status === "read") await read(text, answers);
      else expect(result.message).toMatch(/\w+ \w+/);
    });
    await fc.assert(property, { seed: 22, numRuns: 500 });
  });
});
