import fc from "fast-check";
import { expect, test } from "vitest";
import { SEEDED } from "../testing/diaries";
import { addDays, dateOf, datesBetween, daysBetween, instantOfWallClock, startOfDate, wallClock } from "./calendar";

const HOUR_MS = 3_600_000;
const zones = fc.constantFrom(
  ...["UTC", "Europe/Berlin", "America/New_York", "America/St_Johns", "America/Santiago", "America/Havana"],
  ...["Asia/Kathmandu", "Australia/Lord_Howe", "Pacific/Kiritimati", "Pacific/Pago_Pago"],
);
const YEAR = datesBetween("2026-01-01", "2026-12-31");

test("a late meal belongs to the date on the patient's own clock", () => {
  const atMs = Date.parse("2026-03-13T23:30:00Z");
  expect([dateOf(atMs, "Europe/Berlin"), dateOf(atMs, "America/New_York")]).toEqual(["2026-03-14", "2026-03-13"]);
});

test.each([
  ["Europe/Berlin", "2026-03-29", 23],
  ["Europe/Berlin", "2026-10-25", 25],
  ["Australia/Lord_Howe", "2026-10-04", 23.5],
  ["America/Santiago", "2026-09-06", 23],
])("in %s, %s lasts %d hours and is still one day", (zone, date, hours) => {
  const next = addDays(date, 1);
  expect((startOfDate(next, zone) - startOfDate(date, zone)) / HOUR_MS).toBe(hours);
  expect(daysBetween(date, next)).toBe(1);
});

test.each([
  ["Europe/Berlin", "2026-03-29T01:00Z", "01:59", "03:00"],
  ["America/New_York", "2026-11-01T06:00Z", "01:59", "01:00"],
  ["Africa/Cairo", "2026-04-23T22:00Z", "23:59", "01:00"],
  ["Asia/Jerusalem", "2026-03-27T00:00Z", "01:59", "03:00"],
])("in %s, the clock changes at %s to the minute", (zone, instant, before, after) => {
  const shown = [-60_000, 0].map((offsetMs) => wallClock(Date.parse(instant) + offsetMs, zone).slice(11));
  expect(shown).toEqual([before, after]);
});

test("a time that the clock change omits moves forward", () => {
  expect(wallClock(instantOfWallClock("2026-03-29T02:30", "Europe/Berlin"), "Europe/Berlin")).toBe("2026-03-29T03:30");
});

test.each(["Europe/Berlin", "America/Santiago", "America/Havana", "Australia/Lord_Howe"])(
  "in %s, every day of the year begins just where the one before ends",
  (zone) => {
    const datesAround = (date) => [-1, 0].map((offsetMs) => dateOf(startOfDate(date, zone) + offsetMs, zone));
    expect(YEAR.map(datesAround)).toEqual(YEAR.map((date) => [addDays(date, -1), date]));
  },
);

test("any time that a clock shows reads back the same", () => {
  fc.assert(
    fc.property(zones, fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) }), (zone, atMs) => {
      const shown = wallClock(atMs, zone);
      expect(shown).toBe(new Date(atMs).toLocaleString("sv", { timeZone: zone }).replace(" ", "T").slice(0, 16));
      expect(wallClock(instantOfWallClock(shown, zone), zone)).toBe(shown);
    }),
    SEEDED,
  );
});

test("a period includes both its ends, and is empty if it ends before it begins", () => {
  expect(datesBetween("2028-02-28", "2028-03-01")).toEqual(["2028-02-28", "2028-02-29", "2028-03-01"]);
  expect(datesBetween("2026-03-05", "2026-03-01")).toEqual([]);
});
