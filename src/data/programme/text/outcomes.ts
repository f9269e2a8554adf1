import * as m from "#messages";
import { group } from "d3-array";
import { listed } from "../../format/lists";
import type { Week } from "../../schema/programme";
import { IMPRESSIONS, type Impression } from "../../schema/programmeVocabulary";

export const impressionLabels = (): Record<Impression, string> => ({
  veryMuchImproved: m.week_impression_very_much_improved(),
  muchImproved: m.week_impression_much_improved(),
  minimallyImproved: m.week_impression_minimally_improved(),
  noChange: m.week_impression_no_change(),
  minimallyWorse: m.week_impression_minimally_worse(),
  muchWorse: m.week_impression_much_worse(),
  veryMuchWorse: m.week_impression_very_much_worse(),
});

export const impressionScore = (impression: Impression) =>
  m.week_impression_score({
    impression: impressionLabels()[impression],
    score: IMPRESSIONS.indexOf(impression) + 1,
    worst: IMPRESSIONS.length,
  });

/** Such as "Weeks 1 and 2: kept on most days. Week 3: no check-in." */
export function howItWent(weeks: readonly Week[]) {
  const byAnswer = group(weeks, ({ kept }) => kept ?? "open");
  return Array.from(byAnswer, ([kept, own]) =>
    m.week_how_it_went({ kept, count: own.length, weekNumbers: listed(own.map(({ number }) => String(number))) }),
  ).join(" ");
}
