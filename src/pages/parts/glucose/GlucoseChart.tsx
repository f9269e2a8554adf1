import { Chart as ChartJs, LinearScale, LineController, LineElement, PointElement, type ChartOptions } from "chart.js";
import { Chart } from "react-chartjs-2";
import { useShownTheme } from "../../../data/account/theme";
import { formatLocale } from "../../../data/format/locale";
import { MAX_GAP_MIN } from "../../../data/meals/rules/rating";
import { fromMgdl, type Unit } from "../../../data/schema/units";
import type { Sample } from "../../../data/schema/vocabulary";
import { MINUTE_MS } from "../../../data/time/calendar";
import { MEAL_MARKS_HEIGHT, mealMarks, type MealMark, type MealMarkOptions } from "./mealMarks";

ChartJs.register(LineController, LineElement, PointElement, LinearScale);

/** A canvas cannot use the theme's variables, so they are read again whenever the theme changes. */
function useThemeValue() {
  useShownTheme();
  const style = getComputedStyle(document.documentElement);
  return (name: string) => style.getPropertyValue(name);
}

const USUAL_AXIS_MGDL = { from: 60, to: 160 };
const MOST_POINTS = 600;
const MOST_DOTS = 40;

/** Keeps the lowest and the highest of each run of readings, so that thinning hides no extreme. */
function thinned(samples: readonly Sample[]) {
  const run = Math.ceil((2 * samples.length) / MOST_POINTS);
  if (run <= 2) return samples;
  return Array.from({ length: Math.ceil(samples.length / run) }, (_, index) => {
    const byValue = samples.slice(index * run, (index + 1) * run).sort((a, b) => a.valueMgdl - b.valueMgdl);
    return [byValue[0]!, byValue.at(-1)!].sort((a, b) => a.atMs - b.atMs);
  }).flat();
}

export interface GlucoseChartProps {
  samples: readonly Sample[];
  meals: MealMark[];
  /** The labelled times, in order. The first and the last are the ends of the axis. */
  ticks: { atMs: number; label: string }[];
  unit: Unit;
  /** What the chart shows, in words. */
  description: string;
}

export function GlucoseChart({ samples, meals, ticks, unit, description }: GlucoseChartProps) {
  const theme = useThemeValue();
  const shown = thinned(samples);
  const [min, max] = [ticks[0]!.atMs, ticks.at(-1)!.atMs];
  const gapMs = shown === samples ? MAX_GAP_MIN * MINUTE_MS : (max - min) / 30;
  const isAlone = (index: number) =>
    [index - 1, index + 1].every((other) => Math.abs((shown[other]?.atMs ?? Infinity) - shown[index]!.atMs) > gapMs);

  const labels = { color: theme("--soft-ink"), font: { family: theme("--ion-font-family"), size: 12 } };
  const axis = { type: "linear", grid: { color: theme("--hairline") }, border: { display: false } } as const;
  const marks: MealMarkOptions = {
    meals,
    colours: {
      green: theme("--green"),
      amber: theme("--amber"),
      red: theme("--red"),
      unrated: labels.color,
      ink: theme("--ink"),
    },
    font: `${labels.font.size}px ${labels.font.family}`,
  };
  const options: ChartOptions<"line"> = {
    locale: formatLocale(),
    animation: false,
    parsing: false,
    events: [],
    maintainAspectRatio: false,
    layout: { padding: { top: meals.length > 0 ? MEAL_MARKS_HEIGHT : 0 } },
    plugins: { [mealMarks.id]: marks },
    scales: {
      x: {
        ...axis,
        min,
        max,
        afterBuildTicks: (scale) => (scale.ticks = ticks.map(({ atMs }) => ({ value: atMs }))),
        ticks: { ...labels, minRotation: 0, maxRotation: 0, callback: (_value, index) => ticks[index]?.label },
      },
      y: {
        ...axis,
        suggestedMin: fromMgdl(USUAL_AXIS_MGDL.from, unit),
        suggestedMax: fromMgdl(USUAL_AXIS_MGDL.to, unit),
        ticks: { ...labels, maxTicksLimit: 7 },
      },
    },
  };

  const toPoints = (some: readonly Sample[]) =>
    some.map(({ atMs, valueMgdl }) => ({ x: atMs, y: fromMgdl(valueMgdl, unit) }));
  const line = {
    label: "line",
    data: toPoints(shown),
    borderColor: theme("--accent"),
    borderWidth: 1.75,
    spanGaps: gapMs,
    pointRadius: 0,
  };
  // Finger pricks show as dots. Among a sensor's readings, only one that no line reaches needs a dot.
  const dotted = shown.filter((_, index) => shown.length <= MOST_DOTS || isAlone(index));
  const dots = {
    label: "dots",
    data: toPoints(dotted),
    backgroundColor: theme("--accent"),
    showLine: false,
    pointRadius: 2.5,
  };

  return (
    <Chart
      type="line"
      options={options}
      plugins={[mealMarks]}
      data={{ datasets: [line, dots].filter(({ data }) => data.length > 0) }}
      role="img"
      aria-label={description}
    />
  );
}
