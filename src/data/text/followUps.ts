import type { OffScaleDays } from "../schema/diary";
import { formatGlucoseWithUnit, type Unit } from "../schema/units";
import type { FollowUp } from "../therapy/followUps";
import { HIGH_FROM_MGDL, LOW_BELOW_MGDL } from "../therapy/unusualGlucose";
import { dayAndMonth } from "./dates";
import { listed } from "./words";

const DAYS_NAMED = 5;

function someDays(dates: string[]) {
  const named = dates.slice(-DAYS_NAMED).map(dayAndMonth);
  return dates.length > DAYS_NAMED ? `${dates.length} days, most recently ${listed(named)}` : listed(named);
}

function unusualGlucose({ low, high }: OffScaleDays, unit: Unit) {
  const limit = (valueMgdl: number) => formatGlucoseWithUnit(valueMgdl, unit);
  return [
    low.length > 0 && `Glucose read below ${limit(LOW_BELOW_MGDL)}, or “Low”, on ${someDays(low)}.`,
    high.length > 0 && `Glucose read ${limit(HIGH_FROM_MGDL)} or more, or “High”, on ${someDays(high)}.`,
    "Sensors and meters can err, so this is unconfirmed.",
  ]
    .filter((sentence) => sentence !== false)
    .join(" ");
}

export function followUpText(followUp: FollowUp, unit: Unit) {
  switch (followUp.code) {
    case "noDiagnosis":
      return "No doctor has confirmed the migraine diagnosis.";
    case "frequentMigraine":
      return `Migraine on ${followUp.daysPerMonth} days a month, as recalled, is frequent enough to need a doctor's review.`;
    case "unusualGlucose":
      return unusualGlucose(followUp.days, unit);
  }
}
