import * as m from "#messages";
import { formatFixed } from "../../format/numbers";
import { fromMgdl, UNIT_LABELS, type Unit } from "../../schema/units";
import type { Rating } from "../../schema/vocabulary";
import { AMBER_FROM_MGDL_MIN, RED_FROM_MGDL_MIN } from "../rules/rating";

export const iaucUnit = (unit: Unit) => `${UNIT_LABELS[unit]}·min`;

/** In mmol/L·min it takes two decimals to keep 1999 and 2000 mg/dL·min, which differ in rating, apart. */
export const formatIauc = (iaucMgdlMin: number, unit: Unit) =>
  formatFixed(fromMgdl(iaucMgdlMin, unit), unit === "mmol" ? 2 : 0);

export function ratingLimits(unit: Unit): Record<Rating, string> {
  const amber = formatIauc(AMBER_FROM_MGDL_MIN, unit);
  const red = formatIauc(RED_FROM_MGDL_MIN, unit);
  return { green: `below ${amber}`, amber: `${amber} to below ${red}`, red: `${red} or more` };
}

export const IAUC_EXPLAINED =
  "The iAUC is the area between the glucose curve and its level before the meal, over two hours. " +
  "The limits between the ratings are this app's own and are not clinically validated.";

export const iaucText = (iaucMgdlMin: number, unit: Unit) =>
  m.rating_iauc({ value: formatIauc(iaucMgdlMin, unit), unit: iaucUnit(unit) });
