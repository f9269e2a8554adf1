import * as m from "#messages";
import { formatGlucose, formatGlucoseWithUnit } from "../../../data/format/numbers";
import { fitCurve, peakOf, polylineOf, type CurveScale } from "../../../data/meals/rules/curveScale";
import type { WithStart } from "../../../data/meals/rules/highStarts";
import { ratingText } from "../../../data/meals/text/meals";
import type { RatedMeal } from "../../../data/schema/report";
import type { Unit } from "../../../data/schema/units";
import type { Rating } from "../../../data/schema/vocabulary";
import "./rating.css";
import { SHAPES } from "./shapes";

export const RatingShape = ({ rating }: { rating: Rating }) => (
  <svg className={`shape ${rating}`} viewBox="0 0 12 12" aria-hidden="true">
    <path d={SHAPES[rating]} />
  </svg>
);

export const RatingLabel = ({ rating, startedHigh = false }: { rating: Rating; startedHigh?: boolean }) => (
  <span className={`rating ${rating}`}>
    <RatingShape rating={rating} />
    {ratingText(rating, startedHigh)}
  </span>
);

const WIDTH = 96;
const HEIGHT = 44;

interface Props {
  meal: WithStart<Pick<RatedMeal, "curve" | "baselineMgdl" | "rating">>;
  scale: CurveScale;
  unit: Unit;
}

function MealCurve({ meal, scale, unit }: Props) {
  const { baselineY } = fitCurve(meal, scale, WIDTH, HEIGHT);
  const line = polylineOf(meal, scale, WIDTH, HEIGHT);
  const [peakMin, peakMgdl] = peakOf(meal);
  const description = m.curve_description({
    baseline: formatGlucose(meal.baselineMgdl, unit),
    peak: formatGlucoseWithUnit(peakMgdl, unit),
    minute: Math.round(peakMin),
  });
  return (
    <span className={`curve ${meal.rating}`} role="img" aria-label={description}>
      <svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {/* The inner frame cuts the shading off at the baseline, as the iAUC does. */}
        <svg height={baselineY}>
          <polygon className="area" points={`0,${baselineY} ${line} ${WIDTH},${baselineY}`} />
        </svg>
        <path className="baseline" d={`M0 ${baselineY}H${WIDTH}`} />
        <polyline className="line" points={line} />
      </svg>
    </span>
  );
}

/** A meal's rating as colour, shape and word, with a line of detail and its curve. */
export function MealResult({ detail, ...props }: Props & { detail: string }) {
  return (
    <span className="result">
      <span className="row-text">
        <RatingLabel rating={props.meal.rating} startedHigh={props.meal.startedHigh} />
        <span className="detail">{detail}</span>
      </span>
      <MealCurve {...props} />
    </span>
  );
}
