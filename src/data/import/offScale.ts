import { MAX_MGDL, MIN_MGDL } from "../therapy/units";

export type Side = "low" | "high";

/** One row's value: its text, and its number if it is one. */
interface Value {
  valueText: string;
  valueMgdl: number | undefined;
}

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
export function offScaleSides(inFileOrder: Value[], wordsAreOffScale = false) {
  const neighbours = new Map<string, number[]>();
  inFileOrder.forEach(({ valueText, valueMgdl }, index) => {
    if (valueMgdl !== undefined || !/[\p{L}\uFFFD]/u.test(valueText) || NO_VALUE.test(valueText)) return;
    const values = neighbours.get(valueText) ?? [];
    for (const next of [inFileOrder[index - 1], inFileOrder[index + 1]])
      if (next?.valueMgdl) values.push(next.valueMgdl);
    neighbours.set(valueText, values);
  });
  const means = new Map(
    [...neighbours].map(([word, values]) => [word, values.reduce((a, b) => a + b, 0) / values.length]),
  );

  return ({ valueText, valueMgdl }: Value): Side | undefined => {
    // Apps write 0 or -1 for "no reading".
    if (valueMgdl !== undefined) return valueMgdl > 0 ? sideOf(valueMgdl, MIN_MGDL, MAX_MGDL) : undefined;
    if (/^(low?$|[<≤])/i.test(valueText)) return "low";
    if (/^(hi(gh)?$|[>≥])/i.test(valueText)) return "high";
    const mean = means.get(valueText) ?? NaN;
    return wordsAreOffScale
      ? sideOf(mean, MID_SCALE_MGDL, MID_SCALE_MGDL)
      : sideOf(mean, NEAR_BOTTOM_MGDL, NEAR_TOP_MGDL);
  };
}

function sideOf(valueMgdl: number, lowBelow: number, highFrom: number) {
  if (valueMgdl < lowBelow) return "low";
  return valueMgdl >= highFrom ? "high" : undefined;
}
