import * as m from "#messages";
import { usePatient } from "../../data/account/patient";
import { useClock } from "../../data/clock";
import { dayName } from "../../data/format/dates";
import { useExampleMeals } from "../../data/lessons/curves";
import { fitCurve, polylineOf, sharedScale } from "../../data/meals/rules/curveScale";
import { WINDOW_MIN, type CurvePoint } from "../../data/meals/rules/rating";
import { foodNames } from "../../data/meals/text/meals";
import { riseText } from "../../data/meals/text/riseText";
import type { Bars, Curves } from "../../data/schema/lesson";
import { dateOfMeal } from "../../data/time/places";
import "../parts/meals/rating.css";

function BarFigure({ bars, caption }: Bars & { caption: string }) {
  const largest = Math.max(...bars.map(({ value }) => value));
  return (
    <figure>
      {bars.map(({ label, value, shown }) => (
        <div key={label}>
          <p className="bar-label">
            <span>{label}</span> <strong>{shown}</strong>
          </p>
          <div className="figure-bar" style={{ width: `${(100 * value) / largest}%` }} />
        </div>
      ))}
      <figcaption className="detail">{caption}</figcaption>
    </figure>
  );
}

const WIDTH = 320;
const HEIGHT = 130;
const DASHES = [undefined, "7 6", "1 5"];

const sketched = ({ label, riseMgdl }: Curves["curves"][number]) => ({
  label,
  baselineMgdl: 0,
  curve: riseMgdl.map((rise, step): CurvePoint => [(WINDOW_MIN * step) / (riseMgdl.length - 1), rise]),
});

function CurveFigure({ curves, own, caption }: Curves & { caption: string }) {
  const { today, zone } = useClock();
  const { unit } = usePatient();
  const examples = useExampleMeals(own);
  const ownCurves = (examples ?? []).map(({ meal, ...curve }) => ({
    ...curve,
    label: `${dayName(dateOfMeal(meal, zone), today)}: ${foodNames(meal.items)}`,
  }));
  const shown = ownCurves.length > 0 ? ownCurves : curves.map(sketched);
  const scale = sharedScale(shown);
  const { baselineY } = fitCurve(shown[0]!, scale, WIDTH, HEIGHT);
  const lines = shown.map((one) => polylineOf(one, scale, WIDTH, HEIGHT));
  return (
    // It keeps its place while the diary is read, so that the text below does not jump.
    <figure style={{ visibility: examples ? undefined : "hidden" }}>
      <svg className="figure-curves" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} aria-hidden="true">
        <svg height={baselineY}>
          {lines.map((line, index) => (
            <polygon key={index} className="area" points={`0,${baselineY} ${line} ${WIDTH},${baselineY}`} />
          ))}
        </svg>
        <path className="baseline" d={`M0 ${baselineY}H${WIDTH}`} />
        {lines.map((line, index) => (
          <polyline key={index} className="line" points={line} strokeDasharray={DASHES[index]} />
        ))}
      </svg>
      <p className="spread detail" aria-hidden="true">
        <span>{m.lesson_figure_start()}</span> <span>{m.lesson_figure_end()}</span>
      </p>
      <ul className="figure-key">
        {shown.map(({ label, ...curve }, index) => (
          <li key={index}>
            <svg viewBox="0 0 28 6" aria-hidden="true">
              <path className="line" d="M1 3h26" strokeDasharray={DASHES[index]} />
            </svg>
            {label}
            {ownCurves.length > 0 && <span className="visually-hidden">. {riseText([curve], unit)}</span>}
          </li>
        ))}
      </ul>
      <figcaption className="detail">
        {caption} {ownCurves.length > 0 ? m.lesson_figure_own() : m.lesson_figure_sketch()}
      </figcaption>
    </figure>
  );
}

export const LessonFigure = ({ figure, caption }: { figure: Bars | Curves; caption: string }) =>
  "bars" in figure ? <BarFigure {...figure} caption={caption} /> : <CurveFigure {...figure} caption={caption} />;
