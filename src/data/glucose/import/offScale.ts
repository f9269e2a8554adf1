import type { OffScaleMark } from "../../schema/vocabulary";
import type { Entry } from "./entries";
import { HIGH, LOW, NO_VALUE } from "./words";

/** Sensors measure from between 40 and 70 mg/dL to between 200 and 500. */
const NEAR_BOTTOM_MGDL = 70;
const NEAR_TOP_MGDL = 300;

/**
 * Returns a function that tells on which side of the scale a value without a number lies, if on any.
 * A sensor's Low and High are known in any language by the readings next to them: glucose passes
 * through the end of the scale before it leaves it.
 */
export function offScaleSides(entries: Entry[], mgdlOf: (entry: Entry | undefined) => number | undefined) {
  const neighbours = new Map<string, { sumMgdl: number; count: number }>();
  entries.forEach(({ valueText, amount }, index) => {
    if (amount !== undefined || !/[\p{L}\uFFFD]/u.test(valueText) || NO_VALUE.test(valueText)) return;
    const { sumMgdl = 0, count = 0 } = neighbours.get(valueText) ?? {};
    const [before = 0, after = 0] = [mgdlOf(entries[index - 1]), mgdlOf(entries[index + 1])];
    neighbours.set(valueText, {
      sumMgdl: sumMgdl + before + after,
      count: count + [before, after].filter(Boolean).length,
    });
  });

  return ({ valueText }: Entry): OffScaleMark["side"] | undefined => {
    if (LOW.test(valueText)) return "low";
    if (HIGH.test(valueText)) return "high";
    const { sumMgdl = 0, count = 0 } = neighbours.get(valueText) ?? {};
    if (count === 0) return undefined;
    if (sumMgdl / count < NEAR_BOTTOM_MGDL) return "low";
    return sumMgdl / count >= NEAR_TOP_MGDL ? "high" : undefined;
  };
}
