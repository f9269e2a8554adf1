import { dateRange, fullDate } from "../../format/dates";
import { listed } from "../../format/lists";
import { formatGlucose, formatGlucoseWithUnit, formatPercent } from "../../format/numbers";
import { counted } from "../../format/words";
import { MIN_EVALUABLE_MEALS } from "../../glucose/rules/phase";
import { TIGHT_RANGE } from "../../glucose/rules/summary";
import { peakOf } from "../../meals/rules/curveScale";
import { highStartAmong } from "../../meals/rules/highStarts";
import { formatIauc, iaucUnit } from "../../meals/text/iauc";
import { RATING_LABELS } from "../../meals/text/meals";
import type { Report } from "../../schema/report";
import type { TestFigures } from "../../schema/reportParts";
import { UNIT_LABELS, type Unit } from "../../schema/units";
import { RATINGS } from "../../schema/vocabulary";
import { figuresOf } from "../rules/report";
import { completeness } from "../text/findings";
import { episodesOutline } from "./episodes";

const percent = (share: number) => (share > 0 && share < 0.005 ? "under 1%" : formatPercent(share));

const rangeIn = (unit: Unit) =>
  `${formatGlucose(TIGHT_RANGE.fromMgdl, unit)} to ${formatGlucoseWithUnit(TIGHT_RANGE.toMgdl, unit)}`;

const totalOf = ({ counts }: TestFigures) => counts.green + counts.amber + counts.red;

const largeRises = (test: TestFigures) => `${test.counts.red} of ${totalOf(test)}`;

function findingOf(test: TestFigures) {
  const [{ red, green }, total] = [test.counts, totalOf(test)];
  if (total === 0) return "No meal could be rated";
  if (green === total) return `All ${total} of your rated meals gave a small rise`;
  if (red === total) return `All ${total} of your rated meals gave a large rise`;
  return `${red === 0 ? "None" : red} of your ${total} rated meals gave a large rise`;
}

/** A first report has enough meals, so an update has fewer only after a deletion or a correction. */
function shortfallOf(rated: number) {
  if (rated >= MIN_EVALUABLE_MEALS) return null;
  return rated === 0
    ? "No meal can be rated any more, as meals or readings were deleted or changed. This report lacks the test's ratings and food advice."
    : `Only ${counted(rated, "meal")} can still be rated, as meals or readings were deleted or changed. A test needs ${MIN_EVALUABLE_MEALS}, so its ratings and food advice are incomplete.`;
}

function glucoseLine({ glucose, meals, unit }: Report) {
  const peakMgdl = meals.reduce((peak, meal) => Math.max(peak, peakOf(meal)[1]), glucose?.peakMgdl ?? 0);
  const peak = formatGlucoseWithUnit(peakMgdl, unit);
  if (peakMgdl === 0) return "There are no readings.";
  if (!glucose) return `The highest reading after a rated meal was ${peak}.`;
  if (!glucose.sensor) return `Peak ${peak}. The readings cover too little of the day for a mean or a time in range.`;
  const { days, meanMgdl, shareInRange, shareBelow } = glucose.sensor;
  const inRange = `${percent(shareInRange)} of the time at ${rangeIn(unit)}, ${percent(shareBelow)} below`;
  return `Sensor on ${counted(days, "day")}: mean ${formatGlucoseWithUnit(meanMgdl, unit)}; ${inRange}; peak ${peak}.`;
}

/** It sets the figures side by side and calls neither test better, as the difference may be noise. */
function comparisonOf(first: TestFigures, now: TestFigures, unit: Unit) {
  const both = (label: string, valueOf: (test: TestFigures) => string) => [label, valueOf(first), valueOf(now)];
  const rows = [
    both("Dates", ({ from, to }) => dateRange(from, to)),
    ...RATINGS.map((rating) => both(RATING_LABELS[rating], (test) => `${test.counts[rating]} of ${totalOf(test)}`)),
    both(`Median iAUC, ${iaucUnit(unit)}`, (test) => formatIauc(test.medianIaucMgdlMin, unit)),
  ];
  if (first.sensor && now.sensor) {
    rows.push(
      both(`Mean, ${UNIT_LABELS[unit]}`, ({ sensor }) => formatGlucose(sensor!.meanMgdl, unit)),
      both(`Time at ${rangeIn(unit)}`, ({ sensor }) => percent(sensor!.shareInRange)),
    );
  }
  return {
    heading: "Against the first test",
    finding: `A large rise followed ${largeRises(now)} meals, and ${largeRises(first)} in the first test.`,
    caveat:
      "The same meal often gives quite a different rise on another day, and no two sensors read alike. " +
      "A difference can be chance, and says nothing about migraine.",
    columns: ["", "First test", "This test"],
    rows,
  };
}

function sourcesOf({ readingCounts, leftOut, meals, mealsFrom, testStart }: Report) {
  const sources = [
    readingCounts.import > 0 && `${counted(readingCounts.import, "reading")} from a file`,
    readingCounts.manual > 0 && `${counted(readingCounts.manual, "reading")} entered by hand`,
  ].filter((source) => source !== false);
  return [
    leftOut.overlap > meals.length && "With two hours between meals, more of them count.",
    `Around the meals: ${listed(sources) || "no readings"}.`,
    mealsFrom && `The test began on ${fullDate(testStart)}. This report holds its latest meals.`,
  ].filter(Boolean);
}

export function testOutline(report: Report) {
  const { unit, firstTest, glucose } = report;
  const figures = figuresOf(report);
  const profile = glucose?.profile ?? [];
  const highStarts = report.meals.filter(highStartAmong(report.meals)).length;
  return {
    heading: "Glucose test",
    period: dateRange(figures.from, figures.to),
    finding: findingOf(figures),
    ratings: RATINGS.map((rating) => ({
      rating,
      label: RATING_LABELS[rating],
      count: counted(figures.counts[rating], "meal"),
    })),
    highStarts: highStarts > 0 ? `${highStarts} of these started high, which can hide a rise.` : "",
    shortfall: shortfallOf(report.meals.length),
    glucose: glucoseLine(report),
    episodes: episodesOutline(report),
    completeness: [completeness(report), ...sourcesOf(report)].join(" "),
    comparison: firstTest ? comparisonOf(firstTest, figures, unit) : null,
    profile: profile.length === 0 ? null : profileOutline(profile, unit),
  };
}

function profileOutline(hours: NonNullable<Report["glucose"]>["profile"], unit: Unit) {
  const highest = hours.reduce((top, hour) => (hour.medianMgdl > top.medianMgdl ? hour : top));
  const clock = (hour: number) => `${String(hour).padStart(2, "0")}:00`;
  const bottomMgdl = Math.min(TIGHT_RANGE.fromMgdl, ...hours.map(({ lowMgdl }) => lowMgdl)) - 10;
  const topMgdl = Math.max(TIGHT_RANGE.toMgdl, ...hours.map(({ highMgdl }) => highMgdl)) + 10;
  /** Shares of the chart's width and height, from its top left. */
  const yOf = (valueMgdl: number) => (topMgdl - valueMgdl) / (topMgdl - bottomMgdl);
  const line = (key: "lowMgdl" | "medianMgdl" | "highMgdl") =>
    hours.map((one) => ({ x: (one.hour + 0.5) / 24, y: yOf(one[key]) }));
  return {
    heading: "Glucose through the day",
    note:
      `The line is each hour's median, and the band holds eight readings in ten. The dotted lines mark ${rangeIn(unit)}. ` +
      `The median is highest, at ${formatGlucoseWithUnit(highest.medianMgdl, unit)}, in the hour from ${clock(highest.hour)}.`,
    median: line("medianMgdl"),
    band: [...line("highMgdl"), ...line("lowMgdl").reverse()],
    levels: Object.values(TIGHT_RANGE).map((valueMgdl) => ({
      y: yOf(valueMgdl),
      label: formatGlucose(valueMgdl, unit),
    })),
    times: [0, 6, 12, 18, 24].map((hour) => ({ x: hour / 24, label: clock(hour) })),
  };
}
