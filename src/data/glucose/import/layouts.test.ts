import { describe, expect, it } from "vitest";
import { attempt, failure, read, readings } from "./testing/read";
import { writeClarity, writeLibreView } from "./testing/writers";

describe("a Libre file", () => {
  const file = (names: string[], ...rows: string[]) => [
    "Title,Made on,25-03-2026 09:00 UTC,Made by,001",
    `A,B,C,D,${names[0]},${names[1]},E,F,Notes,${names[2]},${names[3]},G`,
    ...rows.map((row) => `Libre,0,2026-03-13 ${row}`),
  ];
  const english = ["Historic mmol/L", "Scan mmol/L", "Strip mmol/L", "Ketone mmol/L"];
  const rows = ["08:00,0,5.0", "08:05,1,,6.0", "08:10,2,,,,,,7.0", "08:15,3,,,,,,,1.5", "08:20,6,,,,,tea"];

  it.each([
    english,
    ["Historique de la glycémie mmol/L", "Numérisation mmol/L", "Bandelette mmol/L", "Cétone mmol/L"],
    ["Historische glucose mmol/l", "Scan mmol/l", "Strip mmol/l", "Keton mmol/l"],
    ["История ммоль/л", "Сканирование ммоль/л", "Полоска ммоль/л", "Кетоны ммоль/л"],
    ["過去のグルコース値（ｍｍｏｌ／Ｌ）", "スキャン mmol/L", "試験紙 mmol/L", "ケトン mmol/L"],
    ["Hist\uFFFDrico (MMOL/L)", "Le\uFFFDda (MMOL/L)", "Tira (MMOL/L)", "C\uFFFDtone (MMOL/L)"],
  ])("gives its historic and strip values under the header %s", (...names) => {
    expect(readings(file(names, ...rows))).toEqual(["2026-03-13T08:00 90.1", "2026-03-13T08:10 126.1"]);
    expect(read(file(names, ...rows))).toMatchObject({
      layoutName: "FreeStyle Libre",
      unit: "mmol",
      skipped: [],
      otherRows: 5,
    });
  });

  it("gives its scans if it has no historic values", () => {
    expect(readings(file(english, ...rows.slice(1)))).toEqual(["2026-03-13T08:05 108.1", "2026-03-13T08:10 126.1"]);
  });

  it("takes no reading from a note that spills into the strip column", () => {
    expect(readings(file(english, rows[0], "08:20,6,,,,,slices,4"))).toEqual(["2026-03-13T08:00 90.1"]);
  });

  it("is refused for having no readings if it has only notes, or only its header", () => {
    expect(failure(file(english, rows[4]))).toMatch(/has no glucose readings in it/);
    expect(failure(writeLibreView([]))).toMatch(/has no glucose readings in it/);
  });

  it("is read after a spreadsheet put each row into one quoted cell", () => {
    const text = writeLibreView([{ atMs: Date.UTC(2026, 2, 13, 8), valueMgdl: 97 }], {
      unit: "mmol",
      decimalComma: true,
    });
    const wrapped = text
      .split("\r\n")
      .slice(0, 4)
      .map((line) => `"${line.replaceAll('"', '""')}"`);
    expect(readings(wrapped)).toEqual(["2026-03-13T08:00 97.3"]);
  });
});

describe("a Clarity file", () => {
  const file = (...values: (number | string)[]) => {
    const samples = values.map((_, index) => ({ atMs: Date.UTC(2026, 2, 13 + index, 8), valueMgdl: 1000 + index }));
    return writeClarity(samples).replace(/,G7,10(\d\d)/g, (_, index) => `,G7,${values[Number(index)]}`);
  };

  it("leaves out alerts and calibrations, also where EGV is translated", () => {
    for (const type of ["EGV", "egv", "Niveles estimados de glucosa"]) {
      expect(readings(file(95, 99).replaceAll("EGV", type))).toEqual(["2026-03-13T08:00 95", "2026-03-14T08:00 99"]);
    }
  });

  it("is refused if it has only alerts and calibrations", () => {
    expect(failure(file(95).replace(/.*EGV.*/, ""))).toMatch(/no glucose readings/);
  });

  it.each([
    ["Low", "High"],
    ["Nivel bajo", "Nivel alto"],
    ["Niedrig", "Hoch"],
    ["低", "高"],
    ["Below 40", "Above 400"],
  ])("tells %s from %s and keeps their times", (low, high) => {
    const { offScale, skipped } = read(file(low, 62, 380, high, high, 390));
    expect(offScale).toEqual([
      { side: "low", atMs: Date.UTC(2026, 2, 13, 8) },
      { side: "high", atMs: Date.UTC(2026, 2, 16, 8) },
      { side: "high", atMs: Date.UTC(2026, 2, 17, 8) },
    ]);
    expect(skipped[0]).toEqual({ line: 5, reason: `“${low}” is too low for the device to measure.` });
  });

  it("takes no error for a Low, even between low readings", () => {
    expect(read(file(60, "Sensor Error", 58, "E-3", 55, 5, 60, 120, "paused", 125)).offScale).toEqual([]);
  });
});

describe("a Nightscout file", () => {
  const row = (minute: number, value: number, device: string) =>
    `"2026-03-13T09:0${minute}:00.000+0100",${Date.UTC(2026, 2, 13, 8, minute)},${value},"Flat","${device}"`;

  it("needs no header or unit, keeps its uploaders together, and takes no error code for a low", () => {
    const lines = [
      row(0, 95, "xDrip-DexcomG5"),
      row(1, 5, "xDrip-DexcomG5"),
      row(2, 38, "xDrip-DexcomG5"),
      row(5, 99, "xDrip-DexcomG5 Backfill"),
    ];
    expect(readings(lines)).toEqual(["2026-03-13T08:00 95", "2026-03-13T08:05 99"]);
    expect(read(lines)).toMatchObject({
      layoutName: "Nightscout",
      skipped: [{ line: 2 }, { reason: "“38” is an error code of the sensor." }],
      offScale: [],
    });
  });
});

describe("a Samsung Health file", () => {
  const names = ["meal_time", "start_time", "glucose", "meal_type", "time_offset", "update_time", "pkg_name"];
  const row = (value: string, app: string) =>
    `,2026-03-13 08:00:00.000,${value},80001,UTC+0900,2026-03-14 11:00:00.000,${app},`;

  it.each(["", "com.samsung.health.blood_glucose."])(
    "has times in UTC and values in mmol/L, under names like “%sglucose”",
    (prefix) => {
      const lines = [
        "com.samsung.health.blood_glucose,6300000,3",
        names.map((name) => prefix + name).join(),
        row("5.3", "a"),
      ];
      expect(readings(lines, { zone: "Europe/Berlin" })).toEqual(["2026-03-13T08:00 95.5"]);
      expect(read(lines)).toMatchObject({ layoutName: "Samsung Health", usesZone: false });
    },
  );

  it("keeps apart what two apps wrote", () => {
    const lines = [names.join(), row("5.3", "org.sensor"), row("6.0", "org.meter")];
    expect(attempt(lines)).toMatchObject({
      status: "askSource",
      sources: [{ name: "org.sensor" }, { name: "org.meter" }],
    });
    expect(readings(lines, { source: "org.meter" })).toEqual(["2026-03-13T08:00 108.1"]);
  });
});

describe("a plain file", () => {
  it.each([
    [
      "month names and many other columns",
      '"Date","Time","Tags","Blood Sugar (mg/dL)","HbA1c (mmol/mol)","Food type"',
      '"Mar 13, 2026","8:00:00 AM","a,b","95","40","Carbohydrate"',
      '"Mar 13, 2026","9:00:00 AM","","","",""',
    ],
    ["dots in the time", "#,Dato og Tid,BGValue[mg/dL],Måltid[g]", "1,13.03.2026 08.00.00,95,30"],
    [
      "a unit column and a control test",
      "Serial number;Download date;Download time",
      "92345678;20.03.2026;17:04",
      "Date;Time;Result;Unit;Control test",
      "13.03.2026;08:00;95;mg/dl; ;",
      "13.03.2026;08:05;140;mg/dl;X;",
    ],
    [
      "a logbook's mixed value column",
      "Item Type,Date and Time,Value,Unit",
      "Glucose,3/13/2026 8:00 AM,95,mg/dL",
      "Carbs,3/13/2026 8:05 AM,45,g",
      "Ketone,3/13/2026 8:06 AM,1.5,mmol/L",
      "Fat,3/13/2026 8:07 AM,180,mg/dL",
    ],
    [
      "a creation time before the reading's",
      "type,unit,creationDate,startDate,value",
      "BloodGlucose,mg/dL,2026-03-13 12:00:00 +0100,2026-03-13 09:00:00 +0100,95",
    ],
    ["Unix time first", "Sensor\tnr\tUnixTime\tLocal\tmg/dL\tRate", "A\t88\t1773388800\t2026-03-13-11:00:00\t95\t+0.4"],
    ["two time columns", "Time (UTC),Time (Local),Glucose (mg/dL)", "2026-03-13T08:00:00.000Z,2026-03-13T01:00:00,95"],
    [
      "other figures in glucose units",
      "time,Target (mg/dL),Ketones (mmol/L),Glucose change (mg/dL),Reading (mg/dL)",
      "2026-03-13 08:00,110,1.5,25,95",
    ],
    ["g/L in the header", "Date;Heure;Glycémie (g/L)", "13/03/2026;08:00;0,95"],
    ["g/L in a column", "Date,Valeur,Unité", "13/03/2026 08:00,0.95,g/L", "13/03/2026 08:05,45,g"],
    ["both units", "time,glucose mg/dL,glucose mmol/L", "2026-03-13 08:00,95,5.3"],
    ["the unit in the value", "when,what", "2026-03-13 08:00,95\u00A0mg/dL"],
    ["a row of units", "time,glucose", ",mg/dL", "2026-03-13 08:00,95"],
    [
      "titles that name the unit",
      "sep=;",
      "Glucose report;mg/dL",
      "Printed;20.03.2026 10:00",
      "",
      "Zeit;Wert, mg/dl",
      "13.03.2026 08:00;95",
    ],
    [
      "a line with the patient's name, as Glooko writes it",
      "Name:Sample Person,Date Range:2026-03-01 - 2026-03-14",
      "Timestamp,CGM Glucose Value (mg/dl),Serial Number",
      "2026-03-13 08:00,95.0,1234",
    ],
    [
      "a start, a finish and everything else that a phone measures",
      "Start,Finish,Blood Alcohol Content (%),Blood Glucose (mg/dL),Dietary Sugar (g),Steps (count)",
      "13-Mar-2026 07:59,13-Mar-2026 08:00,,,21,412",
      "13-Mar-2026 08:00,13-Mar-2026 08:01,0,95,30,100",
    ],
    [
      "steps and distances in the same column",
      "class,value,unit,occurred_at,updated_at",
      "GlucoseMeasurement,95,mg/dL,3/13/26 8:00,3/14/26 9:41",
      "StepCountMeasurement,412,,3/13/26 23:59,",
    ],
    [
      "an alert and a calibration among the readings",
      "Date,Time,Event type,Glucose (mg/dL)",
      "13-Mar-2026,08:00 AM,Sensor,95",
      "13-Mar-2026,08:02 AM,Calibration,120",
      "13-Mar-2026,08:03 AM,High alert,180",
    ],
    ["spaces before quotes", '"time", "glucose (mg/dL)"', '"2026-03-13 08:00", "95"'],
    ["full-width digits", "时间,血糖 mg/dL", "２０２６年３月１３日 ８：００,９５"],
  ])("is read with %s", (_, ...lines) => {
    expect(readings(lines)).toEqual(["2026-03-13T08:00 95"]);
    expect(read(lines).skipped).toEqual([]);
  });

  it("gives the sensor's column and not the occasional finger pricks", () => {
    const rows = [10, 11, 12, 13, 14, 15].map((minute) => `13.03.2026;08:${minute};95;`);
    const lines = ["DAY;TIME;UDT_CGMS;BG_LEVEL", "13.03.2026;08:00;;140", ...rows];
    expect(read(lines, { unit: "mgdl" }).samples.map(({ valueMgdl }) => valueMgdl)).toEqual(Array(6).fill(95));
  });

  it("asks for a missing unit, and lets the header overrule the answer", () => {
    const lines = ["time,glucose", "2026-03-13 08:00,25"];
    expect(attempt(lines)).toMatchObject({ status: "askUnit", exampleValues: ["25"] });
    expect(readings(lines, { unit: "mmol" })).toEqual(["2026-03-13T08:00 450.4"]);
    expect(readings(["time,glucose mg/dL", lines[1]], { unit: "mmol" })).toEqual(["2026-03-13T08:00 25"]);
  });

  it("is refused without a glucose column", () => {
    expect(failure(["time,Heart rate", "2026-03-13 08:00,72"])).toMatch(/no column is headed as glucose/);
  });
});
