import * as m from "#messages";
import { useWatch } from "react-hook-form";
import type { MealFields } from "../../data/meals/rules/mealForm";
import { itemsOf } from "../../data/plan/dishes";
import { useThisWeek } from "../../data/plan/plan";
import { dishName } from "../../data/plan/text/dishes";
import type { Meal } from "../../data/schema/diary";
import { Group, Row } from "../parts/controls/Group";
import { DishPicture } from "../parts/diet/DishPicture";

/** What this week's plan has for the form's day and time of day. */
export function PlannedDishes({
  date,
  onPick,
}: {
  date: string;
  onPick: (dish: Pick<Meal, "type" | "items">) => void;
}) {
  const type = useWatch<MealFields, "type">({ name: "type" });
  const options = useThisWeek()?.servings.flatMap(
    (one) => (one.date === date && one.slot === type && one.option) || [],
  );
  if (!options?.length) return null;
  return (
    <Group title={m.plan_from_plan()}>
      {options.map((option, index) => (
        <Row
          key={index}
          picture={<DishPicture recipe={option.recipe} isSnack={type === "snack"} />}
          onClick={() => onPick({ type, items: itemsOf(option) })}
        >
          {dishName(option)}
        </Row>
      ))}
    </Group>
  );
}
