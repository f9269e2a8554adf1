import type { PropsWithChildren } from "react";
import { formatGlucose, formatGlucoseWithUnit } from "../../../data/format/numbers";
import { counted } from "../../../data/format/words";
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
  const summary = `${counted(values.length, "reading")}${values.length > 1 ? `, from ${lowest} to` : " of"} ${highest}`;
  return (
    <figure className="cell">
      <div className="chart">
        <GlucoseChart {...chart} description={`Glucose chart: ${summary}`} />
      </div>
      <figcaption className="detail">
        {children}
        <p>{summary}</p>
      </figcaption>
    </figure>
  );
}
