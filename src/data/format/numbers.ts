import * as m from "#messages";
import { memoize } from "../memoize";
import { fromMgdl, TYPED_RANGES, UNIT_LABELS, type Unit } from "../schema/units";
import { formatter } from "./locale";

const numbers = formatter((locale) => new Intl.NumberFormat(locale));
const percentages = formatter((locale) => new Intl.NumberFormat(locale, { style: "percent" }));
const withDigits = memoize((digits: number) =>
  formatter(
    (locale) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
        useGrouping: false,
      }),
  ),
);

export const formatNumber = (value: number) => numbers().format(value);

/** A measurement, with so many decimals. */
export const formatFixed = (value: number, digits: number) => withDigits(digits)().format(value);

export const formatPercent = (share: number) => percentages().format(share);

export const formatGlucose = (valueMgdl: number, unit: Unit) =>
  formatFixed(fromMgdl(valueMgdl, unit), unit === "mmol" ? 1 : 0);

export const formatGlucoseWithUnit = (valueMgdl: number, unit: Unit) =>
  `${formatGlucose(valueMgdl, unit)} ${UNIT_LABELS[unit]}`;

/** Such as "20 to 600 mg/dL". */
export function formatGlucoseRange(unit: Unit) {
  const [lowest, highest] = TYPED_RANGES[unit];
  return m.glucose_accepted_range({
    lowest: formatNumber(lowest),
    highest: formatNumber(highest),
    unit: UNIT_LABELS[unit],
  });
}
