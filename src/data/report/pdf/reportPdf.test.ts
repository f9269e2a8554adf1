import * as m from "#messages";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { FOODS } from "../../food/table/foods";
import { historyRows } from "../../history/text/historyRows";
import { toPicked } from "../../programme/text/pickedChange";
import { MEDICINE_CLASSES } from "../../schema/headacheVocabulary";
import { VERSION_1 } from "../../store/testing/version1";
import { diaryOf, foodsOf, HISTORY, morningOfDay, reportOn, sampleReport, SEEDED } from "../../testing/diaries";
import { anyDiary, attack, free, freeDays, intake, numbers } from "../../testing/headaches";
import { datesBetween } from "../../time/calendar";
import { reportOutline } from "../outline/outline";
import { completeness } from "../text/findings";
import { misplacedOn } from "./testing/pagesOf";
import { readPdf } from "./testing/readPdf";

const outlineOf = (report) => reportOutline(report, foodsOf(report.history));
const followUps = (report) => outlineOf(report).followUps.points;
const numbered = (count, nameOf) => Array.from({ length: count }, (_, index) => nameOf(index + 10));
const withFoods = (...foods) => reportOn(diaryOf(foods.map((food) => ["amber", [food]])));
const count = (text, part) => text.split(part).length - 1;

const expectCleanPages = ({ pages }) => expect(pages.flatMap(misplacedOn)).toEqual([]);

const TWO_MEALS = diaryOf([
  ["red", ["Rice"]],
  ["green", ["Eggs"]],
]);

describe("page 1", () => {
  test("on day 15 holds the patient, her days, medicines, history, test, advice and the disclaimer", async () => {
    const answers = { name: "Ada Example", birthDate: "1990-02-01", sex: "female", preventiveMeds: ["Topiramate"] };
    const report = sampleReport({ history: { ...HISTORY, ...answers, allergies: ["Kiwi"] } });
    const { summary, text } = await readPdf(report);
    for (const part of [
      "Ada Example born 1 Feb 1990 · female · patient@example.org",
      "flagged nothing",
      "Baseline Recalled 2 Mar 2026 A month 6",
      "Before advice 2 Mar to 15 Mar 2026 14 of 14 3 3 0 0 5.7 too few days",
      "Preventive Topiramate",
      "Food allergies: Kiwi.",
      "Sensor on 14 days: mean 102 mg/dL; 96% of the time at 70 to 140 mg/dL",
      ...outlineOf(report).advice.summary.map(({ label }) => label),
      m.app_disclaimer(),
    ]) {
      expect(summary).toContain(part);
    }
    expect(summary).not.toMatch(/page \d\./);
    for (const part of [completeness(report), ...historyRows(report.history).map((row) => row.join(" "))]) {
      expect(text).toContain(part);
    }
  });

  test("gives a rise in a period with gaps by the logged days, not by the rate", async () => {
    const migraineDays = [...numbers(15, 22).map((number) => attack(number)), ...freeDays(23, 34)];
    const { summary } = await readPdf(reportOn({ ...TWO_MEALS, migraineDays }, { nowMs: morningOfDay(43) }));
    expect(summary).toContain("20 of 28 8 8 0 0 6.0 +2 or more");
  });

  test("gives a fall as the difference of the two numbers in its table", async () => {
    const migraineDays = [...numbers(15, 19).map((number) => attack(number)), ...freeDays(20, 42)];
    const changes = { nowMs: morningOfDay(43), history: { ...HISTORY, migraineDaysPerMonth: 8 } };
    const { summary } = await readPdf(reportOn({ ...TWO_MEALS, migraineDays }, changes));
    expect(summary).toMatch(/A month 8 .*28 of 28 5 5 0 0 6.0 −3 /);
  });

  test("tells of two low sensor readings at night under the glucose test, and does not lead with them", async () => {
    const episodes = [
      { side: "low", device: "sensor", date: "2026-03-05", time: "03:10", minutes: 30, extremeMgdl: 46 },
    ];
    const { summary, text } = await readPdf(reportOn(TWO_MEALS, { episodes }));
    expect(summary).toMatch(/flagged nothing.*Glucose test.*5 Mar 2026 at 0?3:10.*down to 46 mg\/dL, for 30 minutes/);
    expect(text).toMatch(/Lows and highs.*46 mg\/dL 30 min Sensor/);
  });

  test("says what a test with fewer than six rated meals lacks", async () => {
    expect((await readPdf(reportOn(TWO_MEALS))).summary).toContain("Only 2 meals can still be rated");
  });

  test("after three years gives the latest periods and months, and says where the others are", async () => {
    const migraineDays = numbers(1, 1100).map((number) => (number % 6 === 0 ? attack(number) : free(number)));
    const pdf = await readPdf(reportOn({ ...TWO_MEALS, migraineDays }, { nowMs: morningOfDay(1100) }));
    expectCleanPages(pdf);
    expect(pdf.summary).toMatch(/Baseline.*to 5 Mar 2029 22 of 22.*Days before 11 Jan 2028 are not in this report/);
    expect(pdf.summary).toMatch(/Mar 2029.*The earlier ones are on page 2\./);
    expect(pdf.pages[1].text).toMatch(/^Continued from page 1.*Jan 2028/);
  });

  test("of any diary gives a change only for whole periods with 20 answered days, and stays one page", async () => {
    await fc.assert(
      fc.asyncProperty(anyDiary, async ({ days, intakes }) => {
        const report = reportOn({ ...TWO_MEALS, migraineDays: days, intakes }, { nowMs: morningOfDay(105) });
        for (const { answered, change } of outlineOf(report).headaches.rows) {
          expect(change === "too few days").toBe(parseInt(answered) < 20 || !answered.endsWith("of 28"));
        }
        const pdf = await readPdf(report);
        expectCleanPages(pdf);
        expect(pdf.summary).toContain(m.app_disclaimer());
      }),
      { ...SEEDED, numRuns: 12 },
    );
  });
});

test("a report of 0.1.0 prints whole, with its migraine days as a count and never as a share", async () => {
  const [stored] = VERSION_1.exported.reports;
  const attacksOnly = { migraineDays: 4, observedDays: 5 };
  const { total, weeks } = stored.migraine;
  const migraine = { total: { ...total, ...attacksOnly }, weeks: [{ ...weeks[0], ...attacksOnly }, weeks[1]] };
  const pdf = await readPdf({ ...stored, migraine: { ...stored.migraine, ...migraine, ratePer30Days: 24 } });
  expectCleanPages(pdf);
  expect(pdf.summary).toContain("1 Mar to 7 Mar 2027 ≥ 4 8 Mar to 14 Mar 2027 – 4 migraine days logged from 1 Mar");
  expect(pdf.summary).not.toMatch(/observed|24\.0/);
  expect(pdf.text).toMatch(/Propranolol.*Kiwi.*Eggs, Spinach.*борщ.*żurek.*Cornflakes/);
});

test("every list, title and sentence of the outline's advice is printed", async () => {
  const report = sampleReport();
  const { lists, caveat } = outlineOf(report).advice;
  const { text } = await readPdf(report);
  const parts = lists.flatMap(({ heading, items }) => [heading, ...items.flatMap((one) => [one.title, one.evidence])]);
  expect(parts.length).toBeGreaterThan(10);
  for (const part of [caveat, ...parts]) expect(text).toContain(part);
});

describe("a crowded report", () => {
  const lessOf = (food) => ({ kind: "limit", eat: [], leave: [food] });
  const days = datesBetween("2026-03-10", "2026-03-28");
  const everyDay = numbers(1, 365);
  const crowded = (entries, names, changes) =>
    reportOn(
      {
        ...diaryOf(entries),
        migraineDays: everyDay.map((number) => ({ ...attack(number), aura: true, nausea: true, period: true })),
        intakes: MEDICINE_CLASSES.flatMap((kind, at) => everyDay.map((number) => intake(number, kind, names[at]))),
        weeks: numbers(1, 12).map((number) => ({ number, change: toPicked(lessOf(FOODS[number])) })),
      },
      {
        nowMs: morningOfDay(365),
        history: {
          ...{ ...HISTORY, doctorDiagnosis: false, migraineDaysPerMonth: 20, contraception: "unsure", name: names[0] },
          ...{ preventiveMeds: names, acuteMeds: names, earlierPreventives: names, allergies: names },
        },
        episodes: days.flatMap((date, at) =>
          ["sensor", "meter"].flatMap((device) => [
            { side: "low", device, date, time: "03:00", minutes: 15 + at, extremeMgdl: 30 + at },
            { side: "high", device, date, time: "13:00", minutes: 15 + at, extremeMgdl: 300 - at },
          ]),
        ),
        ...changes,
      },
    );

  test("keeps page 1 whole, cuts no follow-up, and gives the rest on the pages that it names", async () => {
    const entries = numbered(40, (n) => [n < 30 ? "green" : "red", [`Dish${n}`]]).flatMap((meal) => [meal, meal]);
    const names = numbered(30, (n) => `Name${n}`);
    const report = crowded(entries, names);
    const pdf = await readPdf(report);
    expectCleanPages(pdf);
    expect(followUps(report)).toHaveLength(13);
    for (const line of [...followUps(report), "Baseline", m.app_disclaimer()])
      expect(pdf.summary).toContain(line.replace(/\s/g, " "));

    const [, page] = pdf.summary.match(/Medicines .*? page (\d+)/);
    expect(pdf.pages[page - 1].text).toContain("Preventive Name10. Start not known.");
    expect(pdf.summary).toContain("Diet changes No answer for 12 weeks.");
    expect(pdf.text).toMatch(/Changes tried .*Week 1: no check-in/);
    expect(pdf.text).toContain(`Earlier preventives ${names.slice(0, 5).join(", ")}`);
  });

  test("keeps page 1 whole with every field at its limit and every kind of advice", async () => {
    const wide = (length) => (n) => `${n}`.padEnd(length, "W");
    const entries = [
      ...["green", "green", "red", "red"].map((rating) => [rating, numbered(50, wide(300)), "breakfast"]),
      ...numbered(6, (n) => [n < 13 ? "green" : "red", [wide(300)(n + 100)]]),
    ];
    const report = crowded(entries, numbered(30, wide(100)), { email: `${"w".repeat(242)}@example.org`, unit: "mmol" });
    const pdf = await readPdf(report);
    expectCleanPages(pdf);
    for (const line of [...followUps(report), "Food advice", m.app_disclaimer()])
      expect(pdf.summary).toContain(line.replace(/\s/g, " "));
    expect(count(pdf.text.slice(pdf.text.indexOf("All meals, smallest")), "W")).toBeGreaterThanOrEqual(4 * 50 * 298);
  });

  test("lists every meal of a report that holds a year of them", async () => {
    const report = sampleReport({}, 350);
    const { text } = await readPdf(report);
    const ranks = [...text.matchAll(/(\d+) \w{3} \d+ \w{3,4} \d\d:\d\d/g)].map(([, rank]) => Number(rank));
    const { meals, highStarts } = outlineOf(report).ranked;
    expect(ranks).toEqual(meals.map((_, index) => index + 1));
    expect(meals.length + highStarts.meals.length).toBe(report.meals.length);
    expect(text.match(/\w{3} \d+ [A-Z]\w+ \d\d:\d\d/g)).toHaveLength(report.meals.length);
  });
});

describe("the ranked meals and the method", () => {
  const diary = diaryOf([
    ["red", ["Rice", "Curry"], "dinner"],
    ["green", ["Eggs"], "breakfast"],
  ]);
  diary.meals[0].items[0].portion = "200 g";

  test("give rank, local time, foods, portions, rating, iAUC, baseline and peak", async () => {
    const { text } = await readPdf(reportOn(diary));
    expect(text).toContain(
      "1 Mon 2 Mar 09:00 Breakfast Eggs Small rise 1050 90 100 30 min " +
        "2 Mon 2 Mar 06:00 Dinner Rice (200 g), Curry Large rise 6300 90 150 30 min",
    );
    expect(text).toMatch(/local time.*one scale.*−15 mg\/dL to \+70 mg\/dL/);
  });

  test("follow the report's own zone and unit throughout", async () => {
    const { text } = await readPdf(reportOn(diary, { zone: "America/Los_Angeles", unit: "mmol" }));
    expect(text).toContain("2 Sun 1 Mar 21:00 Dinner Rice (200 g), Curry Large rise 349.69 5.0 8.3");
    expect(text).not.toContain("mg/dL");
  });

  test("name the colours, the limits as the app's own, and the source", async () => {
    const { text } = await readPdf(reportOn(diary));
    expect(text).toContain(
      "small rise (green) below 2000, medium rise (amber) 2000 to below 4000, large rise (red) 4000 or more",
    );
    expect(text).toMatch(/app's own.*Brouns et al\. 2005/);
  });
});

describe("every page", () => {
  test("has its number, the address and the date on the patient's clock", async () => {
    const pdf = await readPdf(sampleReport({ nowMs: Date.parse("2026-03-16T23:30Z") }));
    expectCleanPages(pdf);
    pdf.pages.forEach(({ text }, index) => {
      expect(text).toContain(`patient@example.org Report of 17 Mar 2026 · Page ${index + 1} of ${pdf.pages.length}`);
    });
    expect(pdf.text).not.toMatch(/sample/i);
  });

  test("of the sample patient says that its data is generated", async () => {
    const pdf = await readPdf(sampleReport({ email: null }));
    expectCleanPages(pdf);
    for (const { text } of pdf.pages) expect(text).toContain("SAMPLE: generated data");
  });
});

describe("what the patient typed", () => {
  test.each([
    ["Polish, Cyrillic and signs print as they are", "żurek, борщ ≥ ½", "żurek, борщ ≥ ½"],
    ["decomposed accents join their letters", "cafe\u0301 pho\u031b\u0309", "café phở"],
    ["line breaks and control characters become spaces", "rye\r\nbread\tand\u0007jam", "rye bread and jam"],
    ["invisible characters stay invisible", "ri\u200bce\u202e pud\u00adding", "rice pudding"],
    ["PDF syntax stays text", "a) Tj (\\ endstream", "a) Tj (\\ endstream"],
  ])("%s", async (_, typed, printed) => {
    const { text, drawn } = await readPdf(withFoods(typed));
    expect(text).toContain(`Lunch ${printed} Medium rise`);
    expect(drawn).toEqual([]);
  });

  test.each([
    ["Chinese, and not the Latin beside it", "寿司 set", ["寿司"]],
    ["Arabic words together, so that they keep their order", "فول 2 سوداني", ["فول 2 سوداني"]],
    ["Persian with the joiner that shapes it", "تخم\u200cمرغ", ["تخم\u200cمرغ"]],
    ["a long line of Chinese in pieces that fit", "米".repeat(20), ["米".repeat(15), "米".repeat(5)]],
  ])("the device draws %s", async (_, typed, pieces) => {
    const { drawn, text } = await readPdf(withFoods(typed));
    expect(drawn).toEqual(expect.arrayContaining(pieces));
    expect(text).not.toContain("\ufffd");
  });

  test("no text breaks the layout", async () => {
    const name = fc.string({
      unit: fc.oneof(fc.string({ unit: "binary", maxLength: 1 }), fc.constantFrom("W", " ", "ż")),
      maxLength: 100,
      size: "max",
    });
    await fc.assert(
      fc.asyncProperty(fc.array(name, { minLength: 1, maxLength: 8 }), async (names) => {
        const history = { ...HISTORY, preventiveMeds: names };
        const pdf = await readPdf(
          reportOn(
            diaryOf([
              ["red", names],
              ["red", names],
            ]),
            { history },
          ),
        );
        expectCleanPages(pdf);
        expect(pdf.summary).toContain(m.app_disclaimer());
      }),
      { ...SEEDED, numRuns: 15 },
    );
  });
});
