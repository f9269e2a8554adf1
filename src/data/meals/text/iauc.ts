import * as m from "#messages";
import { formatFixed } from "../../format/numbers";
import { fromMgdl, UNIT_LABELS, type Unit } from "../../schema/units";

export const iaucUnit = (unit: Unit) => `${UNIT_LABELS[unit]}·min`;

/** In mmol/L·min it takes two decimals to keep 1999 and 2000 mg/dL·min, which differ in rating, apart. */
export const formatIauc = (iaucMgdlMin: number, unit: Unit) =>
  formatFixed(fromMgdl(iaucMgdlMin, unit), unit === "mmol" ? 2 : 0);

export const iaucText = (iaucMgdlMin: number, unit: Unit) =>
  m.rating_iauc({ value: formatIauc(iaucMgdlMin, unit), unit: iaucUnit(unit) });
