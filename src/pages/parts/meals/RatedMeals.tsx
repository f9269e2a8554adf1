import { useMemo } from "react";
import { sharedScale } from "../../../data/report/curveScale";
import type { RatedMeal, Report } from "../../../data/schema/report";
import { formatTime, weekdayAndDate } from "../../../data/text/dates";
import { foodsWithPortions, mealTypeLabel } from "../../../data/text/meals";
import { dateOf } from "../../../data/time/calendar";
import { Paged } from "../ui/Group";
import { MealResult } from "./Rating";

/** Some of a report's meals, each with its rank among all of them, on the scale that they all share. */
export function RatedMeals({ report, meals }: { report: Report; meals: readonly RatedMeal[] }) {
  const { zone, unit } = report;
  const scale = useMemo(() => sharedScale(report.meals), [report]);
  return (
    <Paged items={meals}>
      {(meal) => (
        <article key={meal.id} className="rated-meal">
          <span className="rank">
            <span className="visually-hidden">Rank </span>
            {report.meals.indexOf(meal) + 1}
          </span>
          <div className="row-text">
            <p>{foodsWithPortions(meal.items)}</p>
            <p className="detail">
              {mealTypeLabel(meal.type)}, {weekdayAndDate(dateOf(Date.parse(meal.eatenAt), zone))},{" "}
              {formatTime(meal.eatenAt, zone)}
            </p>
            <MealResult meal={meal} scale={scale} unit={unit} />
          </div>
        </article>
      )}
    </Paged>
  );
}
