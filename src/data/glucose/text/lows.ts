import { RECHECK_MIN, type LowState } from "../rules/recentLow";

interface LowAdvice {
  title: string;
  /** Each case has a few short steps, as the reader may be shaky and confused. */
  cases: { when: string; steps: string[] }[];
  emergency?: string;
}

const IF_SYMPTOMS = "If you feel shaky, sweaty or unwell";

const SUGAR = "Have 15 g of sugar now: a heaped tablespoon, or a small glass of a sugary drink.";

const RECHECK = `Measure again in ${RECHECK_MIN} minutes. Still low? Have sugar again.`;

const EMERGENCY =
  "Call the emergency number if you are confused, or if sugar does not help. Give nothing by mouth to someone who is drowsy.";

export const LOW_ADVICE: Record<LowState, LowAdvice> = {
  veryLow: {
    title: "Your glucose is very low",
    cases: [
      { when: IF_SYMPTOMS, steps: [SUGAR, RECHECK] },
      { when: "If you feel fine", steps: ["Wash and dry your hands, and measure again now."] },
    ],
    emergency: EMERGENCY,
  },
  stillLow: {
    title: "Your glucose is still low",
    cases: [{ when: "Even if you feel fine", steps: [SUGAR, "Do not drive.", RECHECK, "Call your doctor today."] }],
    emergency: EMERGENCY,
  },
  low: {
    title: "Your glucose is a little low",
    cases: [{ when: IF_SYMPTOMS, steps: [SUGAR, RECHECK] }],
    emergency: EMERGENCY,
  },
  recovered: {
    title: "Your glucose is no longer low",
    cases: [{ when: "If you felt unwell, or two readings were low", steps: ["Call your doctor today."] }],
  },
};
