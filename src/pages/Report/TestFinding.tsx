import * as m from "#messages";
import { fitCurve, polylineOf } from "../../data/meals/rules/curveScale";
import type { Outline } from "../../data/report/outline/outline";
import { Group, Row } from "../parts/controls/Group";
import { RatingLabel } from "../parts/meals/Rating";

const WIDTH = 100;
const HEIGHT = 80;
/** More lines than this are a blot. */
const CURVES_SHOWN = 12;

/** Spread evenly over a list that is in order of rise. */
const someOf = <T,>(all: T[]) => all.filter((_, index) => index % Math.ceil(all.length / CURVES_SHOWN) === 0);

/** The meals' own curves side by side on one scale, and the way to all of them. */
export function TestFinding({
  id,
  test,
  ranked: { meals, highStarts, scale, heading },
}: { id: string } & Pick<Outline, "test" | "ranked">) {
  const { baselineY } = fitCurve({ curve: [], baselineMgdl: 0 }, scale, WIDTH, HEIGHT);
  if (meals.length + highStarts.meals.length === 0) return <p>{test.finding}</p>;
  return (
    <Group title={test.finding}>
      <figure className="rises">
        <ul>
          {test.ratings.map(({ rating, count }) => (
            <li key={rating}>
              <svg className={rating} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none" aria-hidden="true">
                <path className="baseline" d={`M0 ${baselineY}H${WIDTH}`} />
                {someOf(meals.filter((meal) => meal.rating === rating)).map((meal) => (
                  <polyline key={meal.id} className="line" points={polylineOf(meal, scale, WIDTH, HEIGHT)} />
                ))}
              </svg>
              <strong>{count}</strong>
              <RatingLabel rating={rating} />
            </li>
          ))}
        </ul>
        <figcaption className="detail">
          {test.highStarts} {m.report_curves_caption()}
        </figcaption>
      </figure>
      <Row to={`/report/meals/${id}`}>{heading}</Row>
    </Group>
  );
}
