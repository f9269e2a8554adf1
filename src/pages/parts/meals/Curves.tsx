import * as m from "#messages";
import type { Side } from "../../../data/diet/outline/adviceItems";
import { fitCurve, polylineOf, sharedScale } from "../../../data/meals/rules/curveScale";
import { riseText } from "../../../data/meals/text/riseText";
import type { Unit } from "../../../data/schema/units";
import "./curves.css";
import "./rating.css";

const WIDTH = 300;
const HEIGHT = 120;
/** More lines than this are a tangle. */
const CURVES_OF_A_SIDE = 6;

const latest = ({ meals }: Side) =>
  [...meals].sort((a, b) => b.eatenAt.localeCompare(a.eatenAt)).slice(0, CURVES_OF_A_SIDE);

/** Of two sides, the one to leave is dashed. */
const dashOf = (sides: readonly Side[], index: number) => (index < sides.length - 1 ? "dashed" : "");

const scaleOf = (sides: readonly Side[]) => sharedScale(sides.flatMap(latest));

/** Meals' curves over each other, each from its own level before the meal and in the colour of its rating. */
export function Overlay({ sides }: { sides: readonly Side[] }) {
  const scale = scaleOf(sides);
  const { baselineY } = fitCurve({ curve: [], baselineMgdl: 0 }, scale, WIDTH, HEIGHT);
  return (
    <svg className="overlay" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none" aria-hidden="true">
      <path className="baseline" d={`M0 ${baselineY}H${WIDTH}`} />
      {sides.map((side, index) =>
        latest(side).map((meal) => (
          <polyline
            key={`${index} ${meal.id}`}
            className={`line ${dashOf(sides, index)} ${meal.rating}`}
            points={polylineOf(meal, scale, WIDTH, HEIGHT)}
          />
        )),
      )}
    </svg>
  );
}

/** The overlay with its axis, and a key that says in words what it shows. */
export function Curves({ sides, unit }: { sides: readonly Side[]; unit: Unit }) {
  return (
    <figure className="curves">
      <Overlay sides={sides} />
      <div className="axis detail" aria-hidden="true">
        <span>{m.curve_axis_start()}</span>
        <span>{m.curve_axis_end()}</span>
      </div>
      <figcaption>
        {sides.map((side, index) => (
          <span key={side.label} className="key">
            <svg viewBox="0 0 24 8" aria-hidden="true">
              <path className={`line ${dashOf(sides, index)}`} d="M1 4h22" />
            </svg>
            <span className="row-text">
              <span>{side.label}</span>
              <span className="detail">{riseText(latest(side), unit)}</span>
            </span>
          </span>
        ))}
      </figcaption>
    </figure>
  );
}
