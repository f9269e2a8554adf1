import { listed } from "../../format/lists";
import { plural } from "../../format/words";
import type { Week } from "../../schema/programme";
import { IMPRESSIONS, PROGRAMME_WEEKS, type Impression, type Keeping } from "../../schema/programmeVocabulary";
import { WEEKS_IN_A_REVIEW } from "../rules/weeks";

/** One thought for each week. None names a food or promises a result. */
const WEEK_THOUGHTS = [
  "Start small. One change that fits your days is enough.",
  "A change is easier to keep when it is tied to a meal that you have every day.",
  "If a change felt like a chore, a smaller one may suit you better.",
  "When this week is over, you can look back on your first four.",
  "Keep what has become easy, and add one thing.",
  "Weekends and days out are often the hardest. It helps to plan for one.",
  "You are past halfway. A bad week does not undo the others.",
  "When this week is over, you can compare two stretches of four weeks.",
  "The last four weeks are for settling in. Choose what you could keep for good.",
  "This is a good time to book a visit to your doctor, for after week 12.",
  "Your good days count too. With them answered, your numbers can be compared.",
  "This is the last week. Afterwards you look back on all twelve.",
];

export const weekTitle = (week: number) =>
  week <= PROGRAMME_WEEKS ? `Week ${week} of ${PROGRAMME_WEEKS}` : "Your twelve weeks are done";

export const weekThought = (week: number) => WEEK_THOUGHTS[week - 1];

export const reviewedWeeks = (last: number) => `weeks ${last - WEEKS_IN_A_REVIEW + 1} to ${last}`;

export const KEEPING_LABELS: Record<Keeping, string> = {
  most: "On most days",
  some: "On some days",
  none: "Not this time",
};

/** Stands for a picked change that may no longer be named. */
export const WITHDRAWN_CHANGE = {
  excluded: "A change that no longer suits the allergies or diet",
  unclear: "A change about a food that the app does not know",
};

export const WHY_PICK_ANOTHER = {
  excluded: "The change that you picked no longer suits your allergies or diet.",
  unclear: "The change that you picked is about a food that the app does not know.",
  dismissed: "You have dismissed the change that you picked.",
};

export const IMPRESSION_QUESTION = "Since the start of the twelve weeks, my overall status is:";

export const IMPRESSION_LABELS: Record<Impression, string> = {
  veryMuchImproved: "Very much improved",
  muchImproved: "Much improved",
  minimallyImproved: "Minimally improved",
  noChange: "No change",
  minimallyWorse: "Minimally worse",
  muchWorse: "Much worse",
  veryMuchWorse: "Very much worse",
};

export const impressionScore = (impression: Impression) =>
  `${IMPRESSION_LABELS[impression]} (PGIC ${IMPRESSIONS.indexOf(impression) + 1} of ${IMPRESSIONS.length}, where 1 is best)`;

const KEPT = { most: "kept on most days", some: "kept on some days", none: "not kept", open: "no check-in" };

/** Such as "Weeks 1 and 2: kept on most days. Week 3: no check-in." */
export function howItWent(weeks: readonly Week[]) {
  const answerOf = ({ kept }: Week) => kept ?? "open";
  return [...new Set(weeks.map(answerOf))]
    .map((answer) => {
      const numbers = weeks.filter((week) => answerOf(week) === answer).map(({ number }) => String(number));
      return `${plural(numbers.length, "Week")} ${listed(numbers)}: ${KEPT[answer]}.`;
    })
    .join(" ");
}
