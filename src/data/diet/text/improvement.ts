import * as m from "#messages";
import { shownName } from "../../food/rules/shownName";
import type { Food } from "../../food/rules/types";
import { asTitle, foodList } from "../../food/text/foods";
import type { Plate } from "../../meals/rules/plate";
import type { MealItem } from "../../schema/diary";
import type { Improvement } from "../rules/improvement";
import { itemMadeOf } from "../rules/recipePlate";
import { changeText } from "./change";

/** What it says, and on what it rests. */
export function improvementText(improvement: Improvement) {
  switch (improvement.kind) {
    case "version":
      return {
        text: improvement.recipe.name(),
        basis: m.forecast_version_basis({ food: shownName(improvement.food) }),
      };
    case "swap":
      return { text: m.forecast_swap({ foods: foodList(improvement.change.eat) }), basis: m.forecast_swap_basis() };
    case "idea":
      return { text: `${changeText(improvement.change)}.`, basis: m.forecast_idea_basis() };
  }
}

function lineOf({ food, grams }: { food: Food; grams: number }): MealItem {
  return { ...itemMadeOf(asTitle(shownName(food)), [[food.id, food.servingG]]), portion: `${Math.ceil(grams)} g` };
}

/** A meal's lines with the improvement made. Null if it names nothing to eat instead. */
export function improvedItems({ lines }: Plate, improvement: Improvement): MealItem[] | null {
  if (improvement.kind === "version") return [itemMadeOf(improvement.recipe.name(), improvement.recipe.ingredients)];
  if (improvement.kind === "swap") return improvement.option.plate.helpings.map(lineOf);
  const {
    eat: [gentler],
    leave,
  } = improvement.change;
  if (!gentler) return null;
  return lines.flatMap(({ item, parts }) =>
    parts.some(({ food }) => leave.includes(food))
      ? parts.map((part) => lineOf(leave.includes(part.food) ? { food: gentler, grams: gentler.servingG } : part))
      : item,
  );
}
