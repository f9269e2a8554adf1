import type { Restrictions } from "../food/foodFilter";
import type { RatedMeal, Report } from "../schema/report";
import type { Rating } from "../schema/vocabulary";
import * as text from "../text/advice";
import { foodNames, RATING_LABELS } from "../text/meals";
import { capitalised } from "../text/words";
import { highlightsOf } from "../therapy/highlights";
import { restrictTips } from "../therapy/tips";

export interface AdviceItem {
  id: string;
  title: string;
  /** The rise that the item is about, if it is about one. */
  rating?: Rating;
  evidence: string;
  note?: string;
  /** The rated meals behind it. */
  meals: RatedMeal[];
}

interface AdviceList {
  heading: string;
  note?: string;
  items: AdviceItem[];
}

export interface AdviceOutline {
  heading: string;
  /** The main advice: at most four points, and at least one. */
  summary: { label: string; text: string }[];
  caveat: string;
  /** Says so if some of the stored advice must not be given today. */
  withheld: string | null;
  lists: AdviceList[];
}

const POINTS_IN_SUMMARY = 4;
const ITEMS_IN_A_POINT = 3;

const mealItem = (meal: RatedMeal): AdviceItem => ({
  id: meal.id,
  title: capitalised(foodNames(meal.items)),
  rating: meal.rating,
  evidence: RATING_LABELS[meal.rating],
  meals: [meal],
});

/** A report's advice, less whatever is against the patient's allergies or diet as they are today. */
export function adviceOutline(report: Report, today: Restrictions): AdviceOutline {
  const tips = restrictTips(report.tips, today);
  const mealsOf = (ids: string[]) => report.meals.filter(({ id }) => ids.includes(id));
  const lacks = (kind: string) => !tips.some((tip) => tip.kind === kind);
  const foodCount = (list: typeof tips) => list.flatMap((tip) => tip.foods).length;
  const { gentlest, steepest, toRepeat } = highlightsOf(report.meals, today);

  const lists: AdviceList[] = [
    ...(["prefer", "limit", "pattern"] as const).map((kind) => ({
      heading: text.TIP_HEADINGS[kind],
      items: tips
        .filter((tip) => tip.kind === kind)
        .map((tip) => ({
          id: tip.id,
          title: text.tipTitle(tip),
          rating: kind === "prefer" ? ("green" as const) : ("red" as const),
          evidence: `${text.STRENGTH_LABELS[tip.strength]}. ${text.tipEvidence(tip)}`,
          note: text.tipNotes(tip).join(" "),
          meals: mealsOf(tip.mealIds),
        })),
    })),
    { heading: text.HIGHLIGHT_HEADINGS.gentlest, items: lacks("prefer") ? gentlest.map(mealItem) : [] },
    { heading: text.HIGHLIGHT_HEADINGS.steepest, items: lacks("limit") ? steepest.map(mealItem) : [] },
    {
      heading: text.HIGHLIGHT_HEADINGS.toRepeat,
      note: text.REPEAT_ADVICE,
      items: lacks("prefer") || lacks("limit") ? toRepeat.map(mealItem) : [],
    },
    {
      heading: text.MIXED_HEADING,
      items: report.mixed.map((mixed) => ({
        id: mixed.foods.join(),
        title: text.foodsTitle(mixed.foods),
        evidence: text.mixedEvidence(mixed),
        meals: mealsOf(mixed.mealIds),
      })),
    },
  ].filter(({ items }) => items.length > 0);

  return {
    heading: "Food advice",
    summary: lists.slice(0, POINTS_IN_SUMMARY).map(({ heading, items }) => ({
      label: heading,
      text: items
        .slice(0, ITEMS_IN_A_POINT)
        .map(({ title }) => title)
        .join("; "),
    })),
    caveat: lacks("prefer") && lacks("limit") ? text.NO_FOOD_TIPS : text.EVIDENCE_CAVEAT,
    withheld: foodCount(tips) < foodCount(report.tips) ? text.WITHHELD : null,
    lists,
  };
}
