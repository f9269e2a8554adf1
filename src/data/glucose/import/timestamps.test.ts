import { describe, expect, it } from "vitest";
import { attempt, failure, HEADER, read, readings } from "./testing/read";

const file = (...times: string[]) => [HEADER, ...times.map((time) => `"${time}",95`)];
const timesOf = (lines: string[], options = {}) => readings(lines, options).map((reading) => reading.slice(0, 16));

describe("a time", () => {
  it.each([
    "2026-03-13T20:05:00.000Z",
    "2026-03-13t21:05+01",
    "2026-03-13 15:05:00 -0500",
    "2026-03-14 01:35 GMT+5:30",
    "20260313T200500Z",
    "2026/3/13 20:05",
    "13.03.26 20:05",
    "13. 3. 2026 20.05",
    "13/03/2026 20h05",
    "20:05 13/03/2026",
    "03-13-2026 08:05 PM",
    "3/13/26 8:05pm",
    "13/3/2026, 8:05\u202Fp.\u00A0m.",
    "2026/3/13 下午8:05",
    "2026. 3. 13. 오후 8:05",
    "2026年3月13日 午後8:05",
    "13-Mar-26 20:05",
    "Friday, March 13th, 2026 at 8:05 PM",
    "13. März 2026 um 20:05",
    "13 de marzo de 2026, 20:05",
    "13 марта 2026 г., 20:05",
    "Fri Mar 13 2026 21:05:00 GMT+0100 (CET)",
    "1773432300",
    "1773432300000",
    "46094.83680556",
  ])("is read when written as %s", (time) => {
    expect(timesOf(file(time))).toEqual(["2026-03-13T20:05"]);
  });

  it("is midnight at 12 AM and noon at 12 PM", () => {
    expect(timesOf(file("3/13/2026 12:05 AM", "3/13/2026 12:05 PM"))).toEqual(["2026-03-13T00:05", "2026-03-13T12:05"]);
  });

  it.each([
    "2026-02-30 08:00",
    "2026-03-13 24:30",
    "2026-03-13 08:60",
    "2026-03-13 14:00 AM",
    "2026-03-13",
    "2026-03-13 08:00 EST",
    "2026/3/13 \uFFFDU\uFFFD\uFFFD 8:05",
    "yesterday",
  ])("is skipped and listed when written as %s", (time) => {
    expect(read(file("2026-03-13 07:00", time)).skipped).toEqual([
      { line: 3, reason: `“${time}” is not a date and time.` },
    ]);
  });

  it.each([
    ["Date,Time", "2026-03-13,20:05"],
    ["Time,Date", "20:05,2026-03-13"],
    ["Date,Weekday,Time", "2026-03-13,Fri,20:05"],
    ["Date,Time,AM/PM", "2026-03-13,8:05,PM"],
    ["Date,Time", "46094,20:05"],
    ["Date,Time", "2026-03-13 00:00:00,20:05"],
  ])("is put together from the columns %s: %s", (names, cells) => {
    expect(timesOf([`${names},glucose mg/dL`, `${cells},95`])).toEqual(["2026-03-13T20:05"]);
  });
});

describe("the zone", () => {
  const zone = "Europe/Berlin";

  it("applies only to times without an offset", () => {
    expect(timesOf(file("2026-07-13 08:00", "2026-07-13 08:00Z"), { zone })).toEqual([
      "2026-07-13T06:00",
      "2026-07-13T08:00",
    ]);
    expect(read(file("2026-07-13 08:00"), { zone }).usesZone).toBe(true);
    expect(read(file("2026-07-13 08:00Z"), { zone }).usesZone).toBe(false);
  });

  it.each([
    ["Time (UTC)", "08:00"],
    ["timestamp_utc", "08:00"],
    ["Time (GMT-5)", "13:00"],
  ])("gives way to the header %s", (name, clock) => {
    expect(timesOf([`${name},glucose mg/dL`, "2026-07-13 08:00,95"], { zone })).toEqual([`2026-07-13T${clock}`]);
  });

  it("has no reading in an hour that a clock change omits or repeats", () => {
    const lines = file(
      ...["03-29", "10-25"].flatMap((day) => ["01:59", "02:00", "03:00"].map((clock) => `2026-${day} ${clock}`)),
    );
    expect(timesOf(lines, { zone })).toEqual([
      "2026-03-29T00:59",
      "2026-03-29T01:00",
      "2026-10-24T23:59",
      "2026-10-25T02:00",
    ]);
    expect(read(lines, { zone }).skipped).toEqual([
      { line: 3, reason: "“2026-03-29 02:00” is in the hour that a clock change omitted." },
      { line: 6, reason: "“2026-10-25 02:00” is in the hour that a clock change repeated." },
    ]);
  });
});

describe("the order of day and month", () => {
  const on = (...dates: string[]) => file(...dates.map((date) => `${date} 08:00`));
  const datesOf = (lines: string[], options = {}) => timesOf(lines, options).map((time) => time.slice(0, 10));

  it("is asked for, with both periods, if no day is above 12", () => {
    expect(attempt(on("03/04/2026", "05/04/2026"))).toMatchObject({
      status: "askDateOrder",
      ranges: [
        { order: "dmy", from: "2026-04-03", to: "2026-04-05" },
        { order: "mdy", from: "2026-03-04", to: "2026-05-04" },
      ],
    });
    expect(datesOf(on("03/04/2026"), { dateOrder: "mdy" })).toEqual(["2026-03-04"]);
  });

  it("is settled by one day above 12, whatever the answer", () => {
    expect(datesOf(on("03/04/2026", "13/04/2026"), { dateOrder: "mdy" })).toEqual(["2026-04-03", "2026-04-13"]);
  });

  it("is not asked for if dates are dotted or both orders agree", () => {
    expect(datesOf(on("03.04.2026"))).toEqual(["2026-04-03"]);
    expect(datesOf(on("04/04/2026"))).toEqual(["2026-04-04"]);
  });

  it("takes a two-digit year as first only if the days then follow each other", () => {
    expect(datesOf(on("26-03-13", "26-03-14"))).toEqual(["2026-03-13", "2026-03-14"]);
    expect(datesOf(on("26. 3. 9.", "26. 3. 10."))).toEqual(["2026-03-09", "2026-03-10"]);
    expect(datesOf(on("13-03-26", "31-02-26"))).toEqual(["2026-03-13"]);
    expect(datesOf(on("13-03-26", "14-03-26"))).toEqual(["2026-03-13", "2026-03-14"]);
  });

  it.each(["26-03-13", "26/03/13", "26.03.13"])("is asked for if %s alone may start with the year", (date) => {
    expect(attempt(on(date))).toMatchObject({
      status: "askDateOrder",
      ranges: [
        { order: "dmy", from: "2013-03-26" },
        { order: "ymd", from: "2026-03-13" },
      ],
    });
    expect(datesOf(on(date), { dateOrder: "ymd" })).toEqual(["2026-03-13"]);
    expect(datesOf(on(date), { dateOrder: "dmy" })).toEqual(["2013-03-26"]);
  });

  it("survives one mistyped date, but not a mix of both orders", () => {
    expect(read(on("13/03/2026", "14/03/2026", "03/15/2026")).skipped).toMatchObject([{ line: 4 }]);
    expect(failure(on("13/03/2026", "14/03/2026", "15/03/2026", "03/16/2026", "03/17/2026"))).toMatch(
      /line 2 .* line 5/,
    );
    expect(failure(on("03.11.2026", "03.12.2026", "03.13.2026", "03.14.2026"))).toMatch(/disagree/);
  });

  it("holds for dates that a spreadsheet merely restyled", () => {
    expect(datesOf(on("12/3/26", "13-03-2026"))).toEqual(["2026-03-12", "2026-03-13"]);
    expect(datesOf(on("2026-03-12", "13-03-2026"))).toEqual(["2026-03-12", "2026-03-13"]);
  });

  it.each(["2026-12-03 08:00", "46359.3333333"])(
    "is not guessed once a spreadsheet turned 12 March into %s",
    (converted) => {
      expect(failure(file(converted, "13-03-2026 08:00"))).toMatch(/swapped day and month.*line 2/);
    },
  );
});
