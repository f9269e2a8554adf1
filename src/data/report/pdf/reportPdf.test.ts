import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { baselineComparison, completeness, historyRows } from "../../text/findings";
import { DISCLAIMER } from "../../text/notices";
import { diaryOf, foodsOf, HISTORY, reportOn, sampleReport, SEEDED } from "../../therapy/testing/diaries";
import { datesBetween } from "../../time/calendar";
import { reportOutline } from "../outline";
import { readPdf } from "./testing/readPdf";

const followUps = (report) => reportOutline(report, report.history, foodsOf()).followUps.points;
const numbered = (count, nameOf) => Array.from({ length: count }, (_, index) => nameOf(index + 10));
const withFoods = (...foods) => reportOn(diaryOf(foods.map((food) => ["amber", [food]])));
const count = (text, part) => text.split(part).length - 1;

/** Nothing is printed over anything else, or where A4 or Letter, centred or not, would cut it off. */
function expectCleanPages({ pages }) {
  for (const { pieces } of pages) {
    expect(pieces.filter((one) => one.left < 36 || one.right > 559 || one.top < 43 || one.bottom > 774)).toEqual([]);
    const collides = (a, b) =>
      a !== b && a.left < b.right - 1 && b.left < a.right - 1 && a.top < b.bottom && b.top < a.bottom;
    expect(pieces.filter((one) => pieces.some((other) => collides(one, other)))).toEqual([]);
  }
}

describe("page 1", () => {
  test("alone holds the patient, period, history, migraine days, completeness, advice and disclaimer", async () => {
    const report = sampleReport({ history: { ...HISTORY, preventiveMeds: ["Topiramate"], allergies: ["Kiwi"] } });
    const { summary } = await readPdf(report);
    for (const part of [
      "patient@example.org",
      "Test period: 2 Mar to 15 Mar 2026",
      ...historyRows(report.history).map((row) => row.join(" ")),
      "3 in 14 days observed",
      baselineComparison(report),
      completeness(report),
      ...reportOutline(report, report.history, foodsOf()).advice.summary.map(({ label }) => label),
      "flagged nothing",
      DISCLAIMER,
    ]) {
      expect(summary).toContain(part);
    }
    expect(summary).not.toContain("see page");
  });
});

test("every list, title and sentence of the outline's advice is printed", async () => {
  const report = sampleReport();
  const { lists, caveat } = reportOutline(report, report.history, foodsOf()).advice;
  const { text } = await readPdf(report);
  const parts = lists.flatMap(({ heading, items }) => [heading, ...items.flatMap((one) => [one.title, one.evidence])]);
  expect(parts.length).toBeGreaterThan(10);
  for (const part of [caveat, ...parts]) expect(text).toContain(part);
});

describe("a crowded report", () => {
  const days = datesBetween("2026-03-10", "2026-03-28");
  const crowded = (entries, preventiveMeds, allergies, changes) =>
    reportOn(diaryOf(entries), {
      nowMs: Date.parse("2027-03-01T12:00Z"),
      history: { ...HISTORY, doctorDiagnosis: false, migraineDaysPerMonth: 20, preventiveMeds, allergies },
      unusualDays: { low: days, high: days },
      ...changes,
    });

  test("keeps page 1 whole, cuts no follow-up, and gives the rest on the pages that it names", async () => {
    const [medicines, allergies] = [numbered(30, (n) => `Medicine${n}`), numbered(30, (n) => `Allergen${n}`)];
    const entries = numbered(40, (n) => [n < 30 ? "green" : "red", [`Dish${n}`]]).flatMap((meal) => [meal, meal]);
    const report = crowded(entries, medicines, allergies);
    const pdf = await readPdf(report);
    expectCleanPages(pdf);
    for (const line of [...followUps(report), DISCLAIMER]) expect(pdf.summary).toContain(line);

    const pointers = [...pdf.summary.matchAll(/and (\d+) more, see page (\d+)/g)];
    const topics = [/Medicine\d\d/g, /Allergen\d\d/g, /No entries|\d in \d days observed/g];
    const continued = pdf.text.slice(pdf.text.indexOf("Continued from page 1"), pdf.text.lastIndexOf("Food advice"));
    expect(pointers).toHaveLength(topics.length);
    topics.forEach((topic, index) => {
      const [, more, page] = pointers[index];
      expect(continued.match(topic)).toHaveLength(Number(more));
      expect(pdf.pages[page - 1].text).toContain(continued.match(topic)[0]);
      expect(pdf.summary.match(topic).length + Number(more)).toBe([30, 30, 52][index]);
    });
  });

  test("keeps page 1 whole with every field at its limit and every kind of advice", async () => {
    const wide = (length) => (n) => `${n}`.padEnd(length, "W");
    const entries = [
      ...["green", "green", "red", "red"].map((rating) => [rating, numbered(50, wide(300)), "breakfast"]),
      ...numbered(6, (n) => [n < 13 ? "green" : "red", [wide(300)(n + 100)]]),
    ];
    const longest = numbered(30, wide(100));
    const report = crowded(entries, longest, longest, { email: `${"w".repeat(242)}@example.org`, unit: "mmol" });
    for (const why in report.leftOut) report.leftOut[why] = 1000;
    report.readingCounts.manual = 1000;
    const pdf = await readPdf(report);
    expectCleanPages(pdf);
    for (const line of [...followUps(report), "Food advice", DISCLAIMER]) expect(pdf.summary).toContain(line);
    expect(count(pdf.text.slice(pdf.text.indexOf("All meals, smallest")), "W")).toBeGreaterThanOrEqual(4 * 50 * 298);
  });

  test("lists every meal of a year", async () => {
    const report = sampleReport({}, 350);
    const { text } = await readPdf(report);
    const ranks = [...text.matchAll(/(\d+) \w{3} \d+ \w{3,4} \d\d:\d\d/g)].map(([, rank]) => Number(rank));
    expect(ranks).toEqual(report.meals.map((_, index) => index + 1));
  });
});

describe("the ranked meals and the method", () => {
  const diary = diaryOf([
    ["red", ["Rice", "Curry"], "dinner"],
    ["green", ["Eggs"], "breakfast"],
  ]);
  diary.meals[0].items[0].portion = "200 g";

  test("give rank, local time, foods, portions, rating, iAUC, baseline and peak", async () => {
    const { pages } = await readPdf(reportOn(diary));
    expect(pages[1].text).toContain(
      "1 Mon 2 Mar 09:00 Breakfast Eggs Small rise 1050 90 100 30 min " +
        "2 Mon 2 Mar 06:00 Dinner Rice (200 g), Curry Large rise 6300 90 150 30 min",
    );
    expect(pages[1].text).toMatch(/local time.*one scale.*−15 mg\/dL to \+70 mg\/dL/);
  });

  test("follow the report's own zone and unit throughout", async () => {
    const { text } = await readPdf(reportOn(diary, { zone: "America/Los_Angeles", unit: "mmol" }));
    expect(text).toContain("2 Sun 1 Mar 21:00 Dinner Rice (200 g), Curry Large rise 349.69 5.0 8.3");
    expect(text).not.toContain("mg/dL");
  });

  test("name the colours, the limits as the app's own, and the source", async () => {
    const { text } = await readPdf(reportOn(diary));
    expect(text).toMatch(/Rated green: iAUC below 2000.*Rated amber.*Rated red: iAUC 4000 or more/);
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
    ["full-width letters print as plain ones", "ｔｏｆｕ", "tofu"],
    ["line breaks and control characters become spaces", "rye\r\nbread\tand\u0007jam", "rye bread and jam"],
    ["invisible characters stay invisible", "ri\u200bce\u202e pud\u00adding", "rice pudding"],
    ["PDF syntax stays text", "a) Tj (\\ endstream", "a) Tj (\\ endstream"],
  ])("%s", async (_, typed, printed) => {
    const { pages, text } = await readPdf(withFoods(typed));
    expect(pages[1].text).toContain(`Lunch ${printed} Medium rise`);
    expect(text).not.toContain("\ufffd");
  });

  test("a character that the typeface lacks prints a mark, which is explained once", async () => {
    const { pages, text } = await readPdf(withFoods("寿司 set", "🍕 slice"));
    expect(pages[1].text).toMatch(/\ufffd\ufffd set.*Lunch \ufffd slice/);
    expect(count(text, "stands for a character")).toBe(1);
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
        expect(pdf.summary).toContain(DISCLAIMER);
      }),
      { ...SEEDED, numRuns: 15 },
    );
  });
});
