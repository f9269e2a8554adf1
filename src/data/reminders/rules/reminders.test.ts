import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { addDays, instantOfWallClock, MINUTE_MS, wallClock } from "../../time/calendar";
import { scheduleOf } from "./reminders";

const ZONE = "Europe/Berlin";
const TODAY = "2027-03-20";
const at = (time, date = TODAY) => instantOfWallClock(`${date}T${time}`, ZONE);

const ALL_ON = {
  fingerPrick: true,
  lesson: true,
  lessonTime: "09:00",
  evening: true,
  eveningTime: "20:30",
  checkIn: true,
  checkInTime: "18:00",
};
const INPUT = {
  choices: ALL_ON,
  nowMs: at("07:00"),
  zone: ZONE,
  pricksMs: [at("07:20"), at("07:45")],
  lessons: { start: TODAY, doneOrders: [] },
  programme: null,
  days: [],
};

const planned = (differences = {}) =>
  scheduleOf({ ...INPUT, ...differences }).map(({ kind, atMs }) => `${wallClock(atMs, ZONE)} ${kind}`);
const today = (differences) =>
  planned(differences).flatMap((line) => (line.startsWith(TODAY) ? line.slice(TODAY.length + 1) : []));

test("a day has its finger pricks, its lesson and its evening question, in order", () => {
  expect(today()).toEqual(["07:20 fingerPrick", "07:45 fingerPrick", "09:00 lesson", "20:30 evening"]);
});

test("only the chosen kinds come, and nothing whose time has passed", () => {
  expect(today({ choices: { ...ALL_ON, fingerPrick: false, evening: false } })).toEqual(["09:00 lesson"]);
  expect(today({ nowMs: at("09:00") })).toEqual(["20:30 evening"]);
});

test("a finished lesson and an answered day need no reminder, but tomorrow's do", () => {
  const done = { pricksMs: [], lessons: { start: TODAY, doneOrders: [1] }, days: [{ date: TODAY, intensity: null }] };
  expect(planned(done).slice(0, 2)).toEqual(["2027-03-21T09:00 lesson", "2027-03-21T20:30 evening"]);
});

test.each([0, 7])("on a migraine day of intensity %i only the finger pricks come", (intensity) => {
  expect(today({ days: [{ date: TODAY, intensity }] })).toEqual(["07:20 fingerPrick", "07:45 fingerPrick"]);
});

test("the lesson reminders end with lesson 28", () => {
  const lines = planned({ lessons: { start: addDays(TODAY, -26), doneOrders: [] } });
  expect(lines.filter((line) => line.endsWith("lesson"))).toEqual([`${TODAY}T09:00 lesson`, "2027-03-21T09:00 lesson"]);
});

describe("the weekly check-in", () => {
  const change = { id: "walk" };
  const checkIns = (daysAgo, weeks = [], days = []) => {
    const start = addDays(TODAY, -daysAgo);
    const lines = planned({ programme: { start, testStart: addDays(start, -14), weeks }, days });
    return lines.filter((line) => line.endsWith("checkIn")).map((line) => line.slice(5, 16));
  };

  test("comes as each week ends, and not on the day of the report", () => {
    expect(checkIns(0)).toEqual(["03-27T18:00"]);
    expect(checkIns(7, [{ number: 1, change }])).toEqual(["03-20T18:00", "03-27T18:00"]);
  });

  test("is left out once she has answered and picked the next change", () => {
    const weeks = [
      { number: 1, change, kept: "most" },
      { number: 2, change },
    ];
    expect(checkIns(7, weeks)).toEqual(["03-27T18:00"]);
  });

  test("waits for the day after a migraine day", () => {
    expect(checkIns(7, [], [{ date: TODAY, intensity: 6 }])).toEqual(["03-21T18:00", "03-27T18:00"]);
    expect(checkIns(8, [], [{ date: addDays(TODAY, -1), intensity: 6 }])[0]).toBe("03-20T18:00");
  });

  test("ends with the review of week 12, even if that is never opened", () => {
    expect(checkIns(84)).toEqual(["03-20T18:00"]);
  });
});

test("a finger prick may be five minutes late, and the others some hours, but not past midnight", () => {
  const schedule = scheduleOf({ ...INPUT, choices: { ...ALL_ON, eveningTime: "23:15" } });
  expect(schedule.slice(0, 4).map(({ validForMin }) => validForMin)).toEqual([5, 5, 180, 45]);
});

test("a reminder keeps its time of day when the clocks change", () => {
  expect(planned()).toEqual(expect.arrayContaining(["2027-03-27T20:30 evening", "2027-03-28T20:30 evening"]));
});

test("at any moment and in any zone, every reminder is still to come, none is doubled, and iOS can hold them", () => {
  const zones = fc.constantFrom("Pacific/Kiritimati", "America/Santiago", "Asia/Kathmandu", ZONE);
  const times = fc.constantFrom("00:00", "02:30", "23:59");
  fc.assert(
    fc.property(fc.nat(365 * 24 * 60), zones, times, (minutes, zone, time) => {
      const nowMs = INPUT.nowMs + minutes * MINUTE_MS;
      const pricksMs = [-5, 20, 45, 70, 95].map((minute) => nowMs + minute * MINUTE_MS);
      const choices = { ...ALL_ON, lessonTime: time, eveningTime: time };
      const lessons = { start: wallClock(nowMs, zone).slice(0, 10), doneOrders: [] };
      const schedule = scheduleOf({ choices, nowMs, zone, pricksMs, lessons, days: [] });
      expect(schedule.filter(({ atMs }) => atMs <= nowMs)).toEqual([]);
      expect(new Set(schedule.map(({ kind, atMs }) => kind + atMs)).size).toBe(schedule.length);
      expect(schedule.length).toBeLessThanOrEqual(64);
    }),
    { seed: 4 },
  );
});
