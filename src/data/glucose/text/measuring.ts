import { formatGlucoseWithUnit } from "../../format/numbers";
import type { OffScale } from "../../schema/measuring";
import type { Unit } from "../../schema/units";

/** As meters show them, in any language. */
export const OFF_SCALE_LABELS: Record<OffScale["side"], string> = { high: "HI", low: "LO" };

export const meterDisplay = (result: Pick<OffScale, "side"> | { valueMgdl: number }, unit: Unit) =>
  "side" in result ? OFF_SCALE_LABELS[result.side] : formatGlucoseWithUnit(result.valueMgdl, unit);
