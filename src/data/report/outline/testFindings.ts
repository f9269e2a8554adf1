import * as m from "#messages";
import { dateRange, fullDate } from "../../format/dates";
import { listed } from "../../format/lists";
import { formatGlucose, formatGlucoseWithUnit, formatPercent } from "../../format/numbers";
import { MIN_EVALUABLE_MEALS } from "../../glucose/rules/phase";
import { TIGHT_RANGE } from "../../glucose/rules/summary";
import { peakOf } from "../../meals/rules/curveScale";
import { highStartAmong } from "../../meals/rules/highStarts";
import { formatIauc, iaucUnit } from "../../meals/text/iauc";
import { ratingText } from "../../meals/text/meals";
import type { Report } from "../../schema/report";
import type { TestFigures } from "../../schema/reportParts";
import { UNIT_LABELS, type Unit } from "../../schema/units";
import { RATINGS } from "../../schema/vocabulary";
import { figuresOf } from "../rules/report";
import { completeness } from "../text/findings";
import { episodesOutline } from "./episodes";

const percent = (share: number) =>
  share > 0 && share < 0.005 ? m.report_test_under_one_percent() : formatPercent(share);

const rangeIn = (unit: Unit) => ({
  low: formatGlucose(TIGHT_RANGE.fromMgdl, unit),
  high: formatGlucoseWithUnit(TIGHT_RANGE.toMgdl, unit),
});

const totalOf = ({ counts }: TestFigures) => counts.green + counts.amber + counts.red;

function findingOf(test: TestFigures) {
  const [{ red, green }, total] = [test.counts, totalOf(test)];
  if (total === 0) return m.report_test_finding_no_meals();
  if (green === total) return m.report_test_finding_all_small({ total });
  if (red === total) return m.report_test_finding_all_large({ total });
  return m.report_test_finding_large({ count: red, total });
}

/** A first report has enough meals, so an update has fewer only after a deletion or a correction. */
function shortfallOf(rated: number) {
  if (rated >= MIN_EVALUABLE_MEALS) return null;
  return rated === 0
    ? m.report_test_no_meals_left()
    : m.report_test_few_meals_left({ count: rated, needed: MIN_EVALUABLE_MEALS });
}

function glucoseLine({ glucose, meals, unit }: Report) {
  const peakMgdl = meals.reduce((peak, meal) => Math.max(peak, peakOf(meal)[1]), glucose?.peakMgdl ?? 0);
  const peak = formatGlucoseWithUnit(peakMgdl, unit);
  if (peakMgdl === 0) return m.report_test_no_readings();
  if (!glucose) return m.report_test_peak_after_meal({ peak });
  if (!glucose.sensor) return m.report_test_peak_only({ peak });
  const { days, meanMgdl, shareInRange, shareBelow } = glucose.sensor;
  return m.report_test_sensor({
    ...rangeIn(unit),
    days,
    peak,
    mean: formatGlucoseWithUnit(meanMgdl, unit),
    percentInRange: percent(shareInRange),
    percentBelow: percent(shareBelow),
  });
}

/** It sets the figures side by side and calls neither test better, as the difference may be noise. */
function comparisonOf(first: TestFigures, now: TestFigures, unit: Unit) {
  const both = (label: string, valueOf: (test: TestFigures) => string) => [label, valueOf(first), valueOf(now)];
  const rows = [
    both(m.report_comparison_row_dates(), ({ from, to }) => dateRange(from, to)),
    ...RATINGS.map((rating) =>
      both(ratingText(rating), (test) => m.report_count_of_total({ count: test.counts[rating], total: totalOf(test) })),
    ),
    both(m.report_comparison_row_median({ unit: iaucUnit(unit) }), (test) => formatIauc(test.medianIaucMgdlMin, unit)),
  ];
  if (first.sensor && now.sensor) {
    rows.push(
      both(m.report_comparison_row_mean({ unit: UNIT_LABELS[unit] }), ({ sensor }) =>
        formatGlucose(sensor!.meanMgdl, unit),
      ),
      both(m.report_comparison_row_in_range(rangeIn(unit)), ({ sensor }) => percent(sensor!.shareInRange)),
    );
  }
  return {
    heading: m.report_comparison_heading(),
    finding: m.report_comparison_finding({
      count: now.counts.red,
      total: totalOf(now),
      firstCount: first.counts.red,
      firstTotal: totalOf(first),
    }),
    caveat: m.report_comparison_caveat(),
    columns: ["", m.report_comparison_column_first(), m.report_comparison_column_now()],
    rows,
  };
}

function sourcesOf({ readingCounts, leftOut, meals, mealsFrom, testStart }: Report) {
  const sources = [
    readingCounts.import > 0 && m.report_test_source_file({ count: readingCounts.import }),
    readingCounts.manual > 0 && m.report_test_source_by_hand({ count: readingCounts.manual }),
  ].filter((source) => source !== false);
  return [
    leftOut.overlap > meals.length && m.report_test_space_meals(),
    sources.length > 0 ? m.report_test_sources({ readingsBySource: listed(sources) }) : m.report_test_sources_none(),
    mealsFrom && m.report_test_latest_meals_only({ date: fullDate(testStart) }),
  ].filter(Boolean);
}

export function testOutline(report: Report) {
  const { unit, firstTest, glucose } = report;
  const figures = figuresOf(report);
  const profile = glucose?.profile ?? [];
  const highStarts = report.meals.filter(highStartAmong(report.meals)).length;
  const period = dateRange(figures.from, figures.to);
  return {
    heading: m.report_test_heading(),
    period,
    title: m.report_test_title({ dateRange: period }),
    finding: findingOf(figures),
    ratings: RATINGS.map((rating) => ({
      rating,
      label: ratingText(rating),
      count: m.report_test_meal_count({ count: figures.counts[rating] }),
    })),
    highStarts: highStarts > 0 ? m.report_test_high_starts({ count: highStarts }) : "",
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
    heading: m.report_profile_heading(),
    note: m.report_profile_note({
      ...rangeIn(unit),
      highestMedian: formatGlucoseWithUnit(highest.medianMgdl, unit),
      time: clock(highest.hour),
    }),
    median: line("medianMgdl"),
    band: [...line("highMgdl"), ...line("lowMgdl").reverse()],
    levels: Object.values(TIGHT_RANGE).map((valueMgdl) => ({
      y: yOf(valueMgdl),
      label: formatGlucose(valueMgdl, unit),
    })),
    times: [0, 6, 12, 18, 24].map((hour) => ({ x: hour / 24, label: clock(hour) })),
  };
}
