import { expect, test } from "vitest";
import { instantOfWallClock } from "./calendar";
import { likelyZone, zonesOn } from "./zoneChoice";

const [BERLIN, NEW_YORK] = ["Europe/Berlin", "America/New_York"];
const place = (clock, zone) => ({ atMs: instantOfWallClock(`2027-03-${clock}`, zone), zone });
const BREAKFAST = place("05T08:00", BERLIN);

test("a day's zones are its own and its neighbours', and one stands for those that agree", () => {
  const places = [place("04T19:00", "Europe/Paris"), BREAKFAST, place("06T08:00", NEW_YORK)];
  expect(zonesOn("2027-03-04", places, [BERLIN])).toEqual([BERLIN]);
  expect(zonesOn("2027-03-05", places, [BERLIN])).toEqual([BERLIN, NEW_YORK]);
  expect(zonesOn("2027-03-07", places, [NEW_YORK])).toEqual([NEW_YORK]);
});

test.each([
  ["a dinner that is added that night was eaten in New York", "19:00", "06T00:30", [], NEW_YORK],
  ["an early lunch was eaten in Berlin", "11:00", "06T00:30", [], BERLIN],
  ["a dinner that is added next morning could be either", "19:00", "06T09:00", [], null],
  ["between two entries in New York she was there", "22:00", "06T19:00", [place("05T15:00", NEW_YORK)], NEW_YORK],
  ["a time that has come only in Berlin is Berlin's", "19:00", "05T14:00", [], BERLIN],
])("after breakfast in Berlin and a flight to New York, %s", (_, time, nowAt, later, zone) => {
  const now = place(nowAt, NEW_YORK);
  expect(likelyZone(`2027-03-05T${time}`, [NEW_YORK, BERLIN], [BREAKFAST, ...later, now], now.atMs)).toBe(zone);
});
