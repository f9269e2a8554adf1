import { expect, test } from "vitest";
import { COMMON_ALLERGENS } from "../../food/rules/allergens";
import { maySuggest } from "../../food/rules/safety";
import { foodById } from "../../food/table/foods";
import { contextOf } from "../../testing/foodContexts";
import { PLACES } from "./eatingOut";
import { EATERS } from "./testing/eaters";
import { otherFoodsIn } from "./testing/wording";

const lines = PLACES.flatMap(({ orders, changes }) => [
  ...orders.map(({ text, foods }) => ({ text: text(), eat: foods, less: [] })),
  ...changes.map(({ text, eat, less }) => ({ text: text(), eat, less })),
]);

const placesWithFewer = (least, context) =>
  PLACES.filter(
    ({ orders }) => orders.filter(({ foods }) => foods.every((id) => maySuggest(foodById(id), context))).length < least,
  ).map(({ id }) => id);

test("every id is a food of the table, and none to eat is excluded for everyone", () => {
  const isUnfit = (food) =>
    !maySuggest(food, contextOf()) || ["poor", "varied"].some((one) => food.traits.includes(one));
  expect(lines.flatMap(({ eat, less }) => [...eat, ...less]).filter((id) => !foodById(id))).toEqual([]);
  expect(lines.flatMap(({ eat }) => eat).filter((id) => isUnfit(foodById(id)))).toEqual([]);
});

test("a line names no food that the filter does not see", () => {
  const others = ({ text, eat, less }) => otherFoodsIn(text, [...eat, ...less], "salt sauce bar");
  expect(lines.flatMap((line) => others(line).map((food) => `${line.text}: ${food}`))).toEqual([]);
});

test.each(EATERS)("%s can order something at every place", (_, context) => {
  expect(placesWithFewer(1, context)).toEqual([]);
});

test.each(COMMON_ALLERGENS)("an allergy to %s leaves something wherever not every dish may hold it", (allergen) => {
  const isInSpices = ["Celery", "Mustard", "Sulphites"].includes(allergen);
  expect(placesWithFewer(1, contextOf({ allergies: [allergen] }))).toEqual(isInSpices ? ["indian"] : []);
});
