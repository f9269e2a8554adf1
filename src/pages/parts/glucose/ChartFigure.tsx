import * as m from "#messages";
import type { PropsWithChildren } from "react";
import { formatGlucose, formatGlucoseWithUnit } from "../../../data/format/numbers";
import { deferred } from "../controls/deferred";
import type { GlucoseChartProps } from "./GlucoseChart";

const GlucoseChart = deferred(() => import("./GlucoseChart"), "GlucoseChart");

/** A glucose chart with its text equivalent. It needs at least one sample. */
export function ChartFigure({ children, ...chart }: PropsWithChildren<Omit<GlucoseChartProps, "description">>) {
  const values = chart.samples.map((sample) => sample.valueMgdl);
  const lowest = formatGlucose(
    values.reduce((a, b) => Math.min(a, b)),
    chart.unit,
  );
  const highest = formatGlucoseWithUnit(
    values.reduce((a, b) => Math.max(a, b)),
    chart.unit,
  );
  const summary = m.glucose_chart_summary({ count: values.length, lowest, highest });
  return (
    <figure className="cell">
      <div className="chart">
        <GlucoseChart {...chart} description={m.glucose_chart_description({ summary })} />
      </div>
      <figcaption className="detail">
        {children}
        <p>{summary}</p>
      </figcaption>
    </figure>
  );
}
