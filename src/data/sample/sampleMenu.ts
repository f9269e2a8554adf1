import { getLocale } from "#language";
import { typedIn } from "../food/rules/foodName";
import type { MealItem } from "../schema/diary";
import type { MealType } from "../schema/vocabulary";

/** The rise at its peak, and the lines as the patient typed them, each with any portion after a bar. */
type SampleMeal = [peakRiseMgdl: number, ...lines: string[]];

export interface Eaten {
  time: string;
  type: MealType;
  dish: SampleMeal;
  /** It raises her glucose, and is not in the diary. */
  isForgotten?: boolean;
}

const BREAKFASTS: SampleMeal[] = [
  [76, "Cornflakes|big bowl", "Orange juice|1 glass"],
  [20, "Scrambled eggs|2", "Coffee"],
  [42, "porrige with blueberries"],
  [74, "White toast with jam|2 slices", "coffee w/ milk"],
  [22, "Greek yogurt|150g", "Blueberries|handful"],
];

const LUNCHES: SampleMeal[] = [
  [24, "Lentil soup"],
  [70, "White rice", "veg curry (canteen)"],
  [52, "cheese sandwich", "Walkers crisps|1 bag"],
  [18, "Chicken salad"],
  [46, "Baked potato", "tuna mayo|half a tin"],
  [38, "Falafel wrap"],
];

const DINNERS: SampleMeal[] = [
  [20, "Salmon", "Broccoli"],
  [50, "spag bol"],
  [62, "Pizza|3 slices", "Red wine|1 glass"],
  [36, "Bean chilli"],
  [68, "White rice", "Stir-fried tofu"],
  [42, "Roast chicken", "Potatoes", "gravy"],
  [40, "Nan’s hotchpotch"],
];

/** Each comes on every so many days, from the day of the second number on. */
const HABITS: [every: number, from: number, eaten: Eaten][] = [
  [2, 0, { time: "10:15", type: "snack", dish: [0, "Black coffee"] }],
  [3, 1, { time: "15:45", type: "snack", dish: [55, "Coke|1 can"] }],
  [4, 2, { time: "16:10", type: "snack", dish: [48, "caramel latte", "Hobnobs|2"] }],
  [6, 3, { time: "13:50", type: "snack", dish: [15, "Apple"] }],
  [7, 5, { time: "18:10", type: "snack", dish: [45, "Toast"], isForgotten: true }],
  [3, 0, { time: "22:10", type: "snack", dish: [35, "chocolate|a few squares"] }],
];

const IN_GERMAN: Record<string, string> = {
  "Cornflakes|big bowl": "Cornflakes|große Schüssel",
  "Orange juice|1 glass": "O-Saft|1 Glas",
  "Scrambled eggs|2": "Rührei|2",
  Coffee: "Kaffee",
  "porrige with blueberries": "porrige mit Blaubeeren",
  "White toast with jam|2 slices": "Toast mit Marmelade|2 Scheiben",
  "coffee w/ milk": "kaffee m. milch",
  "Greek yogurt|150g": "Griechischer Joghurt|150g",
  "Blueberries|handful": "Heidelbeeren|Handvoll",
  "Lentil soup": "Linsensuppe",
  "White rice": "Reis",
  "veg curry (canteen)": "Gemüsecurry (Kantine)",
  "cheese sandwich": "Käsebrot",
  "Walkers crisps|1 bag": "Chips|kleine Tüte",
  "Chicken salad": "Salat mit Hähnchen",
  "Baked potato": "Ofenkartoffel",
  "tuna mayo|half a tin": "Kräuterquark|3 EL",
  "Falafel wrap": "Falafel-Wrap",
  Salmon: "Lachs",
  Broccoli: "Brokkoli",
  "spag bol": "Spaghetti Bolo",
  "Pizza|3 slices": "Pizza|3 Stück",
  "Red wine|1 glass": "Rotwein|1 Glas",
  "Bean chilli": "Chili sin Carne",
  "Stir-fried tofu": "Tofupfanne",
  "Roast chicken": "Brathähnchen",
  Potatoes: "Salzkartoffeln",
  gravy: "Bratensoße",
  "Nan’s hotchpotch": "Omas Kuddelmuddel",
  "Black coffee": "Kaffee schwarz",
  "Coke|1 can": "Cola|1 Dose",
  "caramel latte": "Karamell-Latte",
  "Hobnobs|2": "Haferkekse|2",
  Apple: "Apfel",
  "chocolate|a few squares": "Schokolade|ein paar Stückchen",
};

/** She keeps her diary in the app's language. */
export function typedItem(line: string): MealItem {
  const [name = "", portion = null] = ((getLocale() === "de" && IN_GERMAN[line]) || line).split("|");
  return { name, portion, ...typedIn(getLocale()) };
}

/** One day of an invented patient, who types as people do, snacks, skips a breakfast and forgets things. */
export function eatenOn(day: number): Eaten[] {
  const isWeekend = day % 7 >= 5;
  const meals: Eaten[] = [
    { time: isWeekend ? "08:50" : "07:30", type: "breakfast", dish: BREAKFASTS[day % BREAKFASTS.length]! },
    { time: "12:40", type: "lunch", dish: LUNCHES[day % LUNCHES.length]! },
    { time: "19:00", type: "dinner", dish: DINNERS[day % DINNERS.length]! },
  ];
  const habits = HABITS.flatMap(([every, from, eaten]) => (day % every === from ? eaten : []));
  return [...meals.filter(({ type }) => type !== "breakfast" || day % 9 !== 6), ...habits].sort((a, b) =>
    a.time.localeCompare(b.time),
  );
}
