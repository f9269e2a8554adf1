// Up to 0.2.0, marks and picked changes named foods as they were typed. This reads them as foods of the table.
import { foodKey } from "../../food/rules/foodName";
import type { FoodContext } from "../../food/rules/types";
import { culpritsOf, isNoMeal, plateOf } from "../../meals/rules/plate";
import type { MealItem } from "../../schema/diary";
import type { PickedChange } from "../../schema/programme";
import { MEAL_TYPES } from "../../schema/vocabulary";
import type { Change } from "./change";
import { foodsIn } from "./dishes";
import { digestOf, foodMarkId, mealMarkId, type StoredMarks } from "./marks";

const plateOfNames = (names: readonly string[], foods: FoodContext) =>
  plateOf(
    names.map((name) => ({ name, portion: null })),
    foods,
  );

const digestOfNames = (items: readonly MealItem[]) =>
  digestOf(JSON.stringify([...new Set(items.map(({ name }) => foodKey(name)))].sort()));

/** A meal's mark was a digest of its names, which can only be recognised: among the meals that it was advice on. */
function dishMarkIds(meals: readonly { items: MealItem[] }[], foods: FoodContext) {
  return new Map<string, readonly string[]>(
    meals.flatMap(({ items }): [string, string[]][] => {
      const plate = plateOf(items, foods);
      const eaten = items.filter((item) => plateOf([item], foods).helpings.length > 0);
      const substantial = items.filter((item) => !isNoMeal([item], foods));
      const swapIds = culpritsOf(plate).map((food) => foodMarkId("swap", food));
      return [
        [`meal:${digestOfNames(eaten)}`, [mealMarkId(foodsIn({ plate }))]],
        [`swap:${digestOfNames(substantial)}`, swapIds.slice(0, 1)],
      ];
    }),
  );
}

/** The stored marks, after today's form of those that have an earlier one. */
export function withTypedMarks(stored: StoredMarks, meals: readonly { items: MealItem[] }[], foods: FoodContext) {
  const ofDishes = stored.some(({ id }) => /^(meal|swap):/.test(id)) ? dishMarkIds(meals, foods) : undefined;
  const converted = stored.flatMap((mark) => {
    const [, kind, name] = /^(prefer|limit|idea):(.+)$/s.exec(mark.id) ?? [];
    const named = kind && name ? foodsIn({ plate: plateOfNames([name], foods) }) : [];
    const ids = ofDishes?.get(mark.id) ?? named.map((food) => foodMarkId(kind!, food));
    return ids.map((id) => ({ ...mark, id }));
  });
  return [...converted, ...stored];
}

/** How each kind was worded. What it says to eat is stored beside it, and the rest stands only here. */
const SENTENCES: [Change["kind"], RegExp][] = [
  ["pattern", /^Try a different breakfast$/],
  ["idea", /^Have a smaller portion of (?<leave>.+?)(, or try .+)?$/s],
  ["portion", /^Keep the portion of (?<leave>.+) small$/s],
  ["limit", /^Have (?<leave>.+) less often$/s],
  ["prefer", /^Have a meal with /],
  ["swap", /^Have .+ instead of (?<leave>.+)$/s],
  ["meal", /^Have .+ (for|as a) (?<type>\w+)$/s],
  ["starter", /^Try /],
];

/** Null if the app is not sure of all that it says to eat, or of anything that it says to leave. */
export function readTypedChange({ sentence, foods: names }: PickedChange, foods: FoodContext): Change | null {
  const [kind, pattern] = SENTENCES.find(([, one]) => one.test(sentence)) ?? [];
  if (!kind || !pattern) return null;
  const { leave: left, type } = pattern.exec(sentence)!.groups ?? {};
  const [toEat, toLeave] = [plateOfNames(names, foods), plateOfNames(left ? [left] : [], foods)];
  const eat = [...new Set(names.flatMap((name) => foodsIn({ plate: plateOfNames([name], foods) })))];
  const leave = [...new Set([...culpritsOf(toLeave), ...foodsIn({ plate: toLeave })])];
  if ((names.length > 0 && !(toEat.isKnown && eat.length > 0)) || (left && leave.length === 0)) return null;
  return { kind, eat, leave, type: MEAL_TYPES.find((one) => one === type) };
}
