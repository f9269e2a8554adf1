import type { OffScaleDays } from "../schema/diary";
import type { Sample } from "../schema/vocabulary";
import { dateOf, isInFuture } from "../time/calendar";

export const LOW_BELOW_MGDL = 54;
export const HIGH_FROM_MGDL = 200;

/** Values count to 0.1 mg/dL. That puts 11.1 mmol/L, which is 199.98 mg/dL and the same clinical limit, at 200. */
export const USUAL_RANGE = { fromMgdl: LOW_BELOW_MGDL - 0.05, belowMgdl: HIGH_FROM_MGDL - 0.05 };

/** The days from `from` until now that had a reading, or a sensor's Low or High, which the doctor should hear of. */
export function unusualDays(
  samples: readonly (Sample & { zone?: string })[],
  offScale: readonly OffScaleDays[],
  from: string,
  zone: string,
  nowMs: number,
): OffScaleDays {
  function daysOf(side: keyof OffScaleDays, isUnusual: (valueMgdl: number) => boolean) {
    const measured = samples
      .filter(({ atMs, valueMgdl }) => isUnusual(valueMgdl) && !isInFuture(atMs, nowMs))
      .map((sample) => dateOf(sample.atMs, sample.zone ?? zone));
    const dates = new Set([...measured, ...offScale.flatMap((days) => days[side])]);
    return [...dates].filter((date) => date >= from && date <= dateOf(nowMs, zone)).sort();
  }
  return {
    low: daysOf("low", (valueMgdl) => valueMgdl < USUAL_RANGE.fromMgdl),
    high: daysOf("high", (valueMgdl) => valueMgdl >= USUAL_RANGE.belowMgdl),
  };
}
