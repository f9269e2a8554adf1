export const UNITS = ["mgdl", "mmol"] as const;
export type Unit = (typeof UNITS)[number];

export const UNIT_LABELS: Record<Unit, string> = { mgdl: "mg/dL", mmol: "mmol/L" };

export const MIN_MGDL = 20;
export const MAX_MGDL = 600;
const MGDL_PER_MMOL = 18.016;

/** The limits in mmol/L are rounded inwards, so that both are accepted when typed. */
export const TYPED_RANGES: Record<Unit, [lowest: number, highest: number]> = {
  mgdl: [MIN_MGDL, MAX_MGDL],
  mmol: [1.2, 33.3],
};

export const toMgdl = (value: number, unit: Unit) => (unit === "mmol" ? value * MGDL_PER_MMOL : value);

export const fromMgdl = (valueMgdl: number, unit: Unit) => (unit === "mmol" ? valueMgdl / MGDL_PER_MMOL : valueMgdl);

export const isInRange = (valueMgdl: number) => valueMgdl >= MIN_MGDL && valueMgdl <= MAX_MGDL;

/** Two values that agree to 0.1 mg/dL are the same value. */
export const toTenthsMgdl = (valueMgdl: number) => Math.round(valueMgdl * 10);
