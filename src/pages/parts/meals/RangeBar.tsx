import type { Forecast } from "../../../data/diet/rules/model";
import { rangeText } from "../../../data/diet/text/forecast";
import { AMBER_FROM_MGDL_MIN } from "../../../data/meals/rules/rating";
import { RATINGS } from "../../../data/schema/vocabulary";
import { percent } from "../controls/percent";
import "./curves.css";
import { RatingLabel } from "./Rating";

/** Each rating has a third of the width, which makes the scale even: the limits are one and two steps from zero. */
const shareOf = (iaucMgdlMin: number) => Math.min(1, iaucMgdlMin / (RATINGS.length * AMBER_FROM_MGDL_MIN));

/** Where the next rise will probably lie, across the three ratings. */
export function RangeBar({ forecast }: { forecast: Forecast }) {
  const { low, typical, high } = forecast;
  return (
    <div className="range">
      <div className="range-track" aria-hidden="true">
        <span className="likely" style={{ left: percent(shareOf(low)), right: percent(1 - shareOf(high)) }} />
        <span className="typical" style={{ left: percent(shareOf(typical)) }} />
      </div>
      <div className="range-names" aria-hidden="true">
        {RATINGS.map((rating) => (
          <RatingLabel key={rating} rating={rating} />
        ))}
      </div>
      <p className="detail">{rangeText(forecast)}</p>
    </div>
  );
}
