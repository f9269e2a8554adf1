import * as m from "#messages";
import { formatTimeOfDay } from "../../../data/format/dates";
import { iaucText } from "../../../data/meals/text/iauc";
import type { RankedOutline } from "../../../data/report/outline/rankedMeals";
import { Paged } from "../controls/Group";
import { MealThumbnail } from "./MealPhoto";
import { MealResult } from "./Rating";

/** Some of a report's meals, each with its rank among all of them, on the scale that they all share. */
export function RatedMeals({ ranked, meals }: { ranked: RankedOutline; meals: RankedOutline["meals"] }) {
  return (
    <Paged items={meals}>
      {(meal) => {
        const { rank, foods, type, day, time } = ranked.describe(meal);
        return (
          <article key={meal.id} className="rated-meal">
            <span className="rank">
              {rank && <span className="visually-hidden">{m.meal_rank_label()} </span>}
              {rank}
            </span>
            <div className="row-text">
              <p className="beside-thumbnail">
                <MealThumbnail mealId={meal.id} />
                <span>{foods}</span>
              </p>
              <p className="detail">
                {type}, {day}, {formatTimeOfDay(time)}
              </p>
              <MealResult
                meal={meal}
                scale={ranked.scale}
                unit={ranked.unit}
                detail={iaucText(meal.iaucMgdlMin, ranked.unit)}
              />
            </div>
          </article>
        );
      }}
    </Paged>
  );
}
