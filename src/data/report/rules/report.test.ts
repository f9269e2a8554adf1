import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { reportSchema } from "../../schema/report";
import { MEAL_TYPES } from "../../schema/vocabulary";
import {
  diaryOf,
  foodsOf,
  HISTORY,
  mealAt,
  reportOn,
  sampleReport,
  samplesAfter,
  SEEDED,
  ZONE,
} from "../../testing/diaries";
import { intake, numbers } from "../../testing/headaches";
import { instantOfWallClock, MINUTE_MS } from "../../time/calendar";
import { reportOutline } from "../outline/outline";
import { completeness } from "../text/findings";

const followUps = (report) => reportOutline(report, foodsOf()).followUps.points;

const at = (clock) => instantOfWallClock(clock, ZONE);
const FLAT = [0, 30, 60, 90, 120].map((minute) => [minute, 100]);

describe("a report", () => {
  test("ranks the meals by rise, the smallest first, and equal ones by time", () => {
    const diary = diaryOf(["red", "green", "amber", "green"].map((rating, index) => [rating, [`food ${index}`]]));
    expect(reportOn(diary).meals.map(({ items }) => items[0].name)).toEqual(["food 1", "food 3", "food 2", "food 0"]);
  });

  test("says how many meals were left out and why", () => {
    const diary = diaryOf([["green", ["eggs"]]]);
    const others = ["2026-03-05T12:00", "2026-03-05T13:00", "2026-03-06T12:00", "2026-03-16T08:00"];
    const report = reportOn({ ...diary, meals: [...diary.meals, ...others.map((clock) => mealAt(at(clock)))] });
    expect(report.leftOut).toMatchObject({ overlap: 2, noReadings: 1, inProgress: 1 });
    expect(completeness(report)).toMatch(/^1 of 5 .* 2 within two hours of another meal.* 1 without readings/);
  });

  test("ends on day 14, or on the day of the last evaluable meal if that is later", () => {
    const [rated, unrated] = [at("2026-03-19T00:30"), at("2026-03-21T12:00")];
    const later = { nowMs: at("2026-03-25T09:00") };
    expect(reportOn(diaryOf([["green", ["eggs"]]]), later).testEnd).toBe("2026-03-15");
    const diary = { meals: [mealAt(rated), mealAt(unrated)], samples: samplesAfter(rated, FLAT) };
    expect(reportOn(diary, later).testEnd).toBe("2026-03-19");
  });

  test("holds the headache diary without its notes, and takes no meal for an answer", () => {
    const migraineDays = [{ id: "2026-03-04", date: "2026-03-04", intensity: 7, note: "After the row with Sam" }];
    const { diary, migraine } = reportOn({ ...diaryOf([["green", ["eggs"]]]), migraineDays });
    expect(diary.days).toEqual([{ date: "2026-03-04", intensity: 7, note: null }]);
    expect(migraine.total).toMatchObject({ migraineDays: 1, observedDays: 1 });
  });

  test("applies the patient's allergies to its tips", () => {
    const preferred = (allergies) => sampleReport({ history: { ...HISTORY, allergies } }).tips.flatMap((t) => t.foods);
    expect(preferred([])).toContain("scrambled eggs");
    expect(preferred(["egg"])).not.toContain("scrambled eggs");
  });

  test("tells imported readings from those entered by hand", () => {
    const readings = ["manual", "import", "import"].map((source) => ({ source }));
    expect(reportOn(diaryOf([]), { readings }).readingCounts).toEqual({ manual: 1, import: 2 });
  });
});

describe("what the doctor is asked to follow up", () => {
  const linesFor = (answers, changes) =>
    followUps(reportOn(diaryOf([]), { history: { ...HISTORY, ...answers }, ...changes }));

  test("is nothing for a confirmed diagnosis and 14 migraine days a month", () => {
    expect(linesFor({ migraineDaysPerMonth: 14 })).toEqual([]);
  });

  test("includes an unconfirmed diagnosis and 15 migraine days a month", () => {
    expect(linesFor({ doctorDiagnosis: false, migraineDaysPerMonth: 15 })).toEqual([
      expect.stringContaining("diagnosis"),
      expect.stringContaining("15 days a month"),
    ]);
  });

  const low = { side: "low", device: "meter", date: "2026-03-04", time: "14:10", minutes: null, extremeMgdl: 38 };
  const high = { side: "high", device: "sensor", date: "2026-03-09", time: "13:00", minutes: 45, extremeMgdl: 220 };

  test("includes lows and highs in the patient's unit, says that they are unconfirmed, and names no condition", () => {
    const text = linesFor({}, { unit: "mmol", episodes: [low, high] }).join(" ");
    expect(text).toMatch(/below 3\.0 mmol\/L once.*4 Mar.*2\.1 mmol.*9 Mar.*12\.2 mmol\/L, for 45 minutes.*confirmed/);
    expect(text).not.toMatch(/diabet|glyc|chronic/i);
  });

  test("includes the Tylenol #3 that a report of 0.2.0 holds as a simple painkiller, with dates", () => {
    const intakes = numbers(1, 12).map((number) => intake(number, "simple", "Tylenol #3"));
    expect(followUps(reportOn({ ...diaryOf([]), intakes }))).toEqual([
      expect.stringContaining("Combination painkillers on 12 of the 30 days up to 16 Mar 2026, above"),
    ]);
  });

  test("includes the days of a report of 0.2.0, which holds no more of them", () => {
    const stored = { ...reportOn(diaryOf([]), { episodes: [low] }), glucoseEpisodes: undefined };
    expect(followUps(stored)).toEqual([expect.stringMatching(/below 54 mg\/dL.*on 4 Mar 2026.*An updated one/)]);
  });
});

describe("for any diary", () => {
  const startMs = at("2026-03-02T06:00");
  const food = fc.oneof(fc.constantFrom("rice", "Eggs"), fc.string({ unit: "grapheme", minLength: 1 }));
  const meal = fc.tuple(fc.nat(1500), fc.array(food, { minLength: 1, maxLength: 3 }), fc.constantFrom(...MEAL_TYPES));
  const diaries = fc
    .tuple(
      fc.uniqueArray(meal, { selector: ([minute]) => minute }),
      fc.array(fc.option(fc.double({ min: 20, max: 600, noNaN: true })), { minLength: 110, maxLength: 110 }),
    )
    .map(([meals, values]) => ({
      meals: meals.map(([minute, foods, type]) =>
        mealAt(
          startMs + minute * MINUTE_MS,
          foods.map((name) => name.trim() || "tea"),
          type,
        ),
      ),
      samples: samplesAfter(
        startMs,
        values.flatMap((value, step) => (value ? [[15 * step - 20.3, value]] : [])),
      ),
    }));

  test("the report passes its schema, survives JSON unchanged and accounts for every meal", () => {
    fc.assert(
      fc.property(diaries, (diary) => {
        const report = reportOn(diary);
        expect(reportSchema.parse(JSON.parse(JSON.stringify(report)))).toEqual(report);
        expect(Object.values(report.leftOut).reduce((sum, n) => sum + n, report.meals.length)).toBe(diary.meals.length);
      }),
      SEEDED,
    );
  });

  test("the order in which meals and readings were entered changes nothing", () => {
    fc.assert(
      fc.property(diaries, ({ meals, samples }) => {
        const reversed = { meals: meals.toReversed(), samples: samples.toReversed() };
        expect(reportOn(reversed)).toEqual(reportOn({ meals, samples }));
      }),
      SEEDED,
    );
  });
});
