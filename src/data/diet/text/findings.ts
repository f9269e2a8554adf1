import * as m from "#messages";
import { shownName } from "../../food/rules/shownName";
import { listedWithOr } from "../../format/lists";
import { countRatings } from "../../meals/rules/ratingCounts";
import type { Learnt } from "../rules/dishes";
import { LONG_GAP_HOURS, type Finding } from "../rules/findings";

const steepAmong = ({ meals }: { meals: Learnt["rated"] }) => ({
  count: meals.length - countRatings(meals).green,
  total: meals.length,
});

const gentleAmong = ({ meals }: { meals: Learnt["rated"] }) => ({
  count: countRatings(meals).green,
  total: meals.length,
});

const daysAmong = ({ days, dayCount }: { days: unknown[]; dayCount: number }) => ({
  count: days.length,
  days: dayCount,
  hours: LONG_GAP_HOURS,
});

/** A finding with the patient's own numbers, and the one thing to do about it. */
export function findingText(finding: Finding): { found: string; action: string } {
  switch (finding.code) {
    case "sweetDrinks":
      return {
        found: m.finding_sweet_drinks({ count: finding.count, days: finding.daily.length }),
        action: m.finding_sweet_drinks_action(),
      };
    case "sweetSnacks":
      return {
        found: m.finding_sweet_snacks({ count: finding.count, days: finding.daily.length }),
        action: m.finding_sweet_snacks_action(),
      };
    case "longGaps":
      return { found: m.finding_long_gaps(daysAmong(finding)), action: m.finding_long_gaps_action() };
    case "regular":
      return { found: m.finding_regular(daysAmong(finding)), action: m.finding_regular_action() };
    case "starch": {
      const { food, gentler, meals, largeCount } = finding;
      return {
        found: m.finding_starch({ food: shownName(food), count: countRatings(meals).red, total: largeCount }),
        action:
          gentler.length > 0
            ? m.finding_starch_action_or_gentler({ gentler: listedWithOr(gentler.map(shownName)) })
            : m.finding_starch_action(),
      };
    }
    case "steepBreakfasts":
      return { found: m.finding_breakfasts(steepAmong(finding)), action: m.finding_breakfasts_action() };
    case "rises":
      return { found: m.finding_rises(steepAmong(finding)), action: m.finding_rises_action() };
    case "gentle":
      return { found: m.finding_gentle(gentleAmong(finding)), action: m.finding_gentle_action() };
    case "gentleMealtime":
      return {
        found: m.finding_gentle_mealtime({ ...gentleAmong(finding), type: finding.type }),
        action: m.finding_gentle_mealtime_action(),
      };
  }
}
