import { MAX_MGDL, MIN_MGDL } from "../schema/units";
import type { Entry } from "./entries";
import type { Layout } from "./layouts";

export type Side = "low" | "high";

export type Scale = Pick<Layout, "wordsAreOffScale" | "hasErrorCodes">;

/** Sensors measure from between 40 and 70 mg/dL to between 200 and 500. */
const MID_SCALE_MGDL = 160;
const NEAR_BOTTOM_MGDL = 55;
const NEAR_TOP_MGDL = 350;
const NO_VALUE = /^(#|err|(n\/?an?|null|none)$)/i;

/**
 * Returns a function that tells on which side of the scale a skipped value lies, if on any.
 * A sensor's Low and High are known in any language by the readings next to them: glucose passes
 * through the end of the scale before it leaves it.
 */
export function offScaleSides(
  entries: Entry[],
  mgdlOf: (entry: Entry | undefined) => number | undefined,
  { wordsAreOffScale, hasErrorCodes }: Scale,
) {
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

  return (entry: Entry): Side | undefined => {
    const { valueText } = entry;
    const valueMgdl = mgdlOf(entry);
    // Apps write 0 or -1 for "no reading".
    const highestCodeMgdl = hasErrorCodes ? MIN_MGDL : 0;
    if (valueMgdl !== undefined) return valueMgdl > highestCodeMgdl ? sideOf(valueMgdl, MIN_MGDL, MAX_MGDL) : undefined;
    if (/^(low?$|[<≤])/i.test(valueText)) return "low";
    if (/^(hi(gh)?$|[>≥])/i.test(valueText)) return "high";
    const { sumMgdl = 0, count = 0 } = neighbours.get(valueText) ?? {};
    if (count === 0) return undefined;
    const mean = sumMgdl / count;
    return wordsAreOffScale
      ? sideOf(mean, MID_SCALE_MGDL, MID_SCALE_MGDL)
      : sideOf(mean, NEAR_BOTTOM_MGDL, NEAR_TOP_MGDL);
  };
}

function sideOf(valueMgdl: number, lowBelow: number, highFrom: number) {
  if (valueMgdl < lowBelow) return "low";
  return valueMgdl >= highFrom ? "high" : undefined;
}
