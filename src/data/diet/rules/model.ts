import { carbByFood, type Carbs } from "../../meals/rules/plate";
import { AMBER_FROM_MGDL_MIN, RED_FROM_MGDL_MIN } from "../../meals/rules/rating";

// A Gaussian process on the square root of the iAUC, where the noise is about as large for any size of meal.
// All of these are in √(mg/dL·min). docs/method.md derives the rest.
const PRIOR = { intercept: 16.5, slope: 15 };
const SD = { level: 4, slope: 3, food: 6.5, noise: 17 };

/** The population's spread weighs as much as this many of the patient's own meals. */
const PRIOR_WEIGHT_MEALS = 8;
export const MEALS_LEARNT_FROM = 200;

const CARB_SCALE_G = 10;
const Z_OF_80_PERCENT = 1.2816;

interface Features {
  load: number;
  weights: Map<string, number>;
}

function featuresOf(plate: Carbs): Features {
  const load = Math.log1p(plate.netCarbG / CARB_SCALE_G);
  const weights = carbByFood(plate);
  for (const [food, carbG] of weights) weights.set(food, load * Math.sqrt(carbG / plate.netCarbG));
  return { load, weights };
}

const priorMean = ({ load }: Features) => PRIOR.intercept + PRIOR.slope * load;

function covariance(a: Features, b: Features) {
  let common = 0;
  for (const [food, weight] of a.weights) common += weight * (b.weights.get(food) ?? 0);
  return SD.level ** 2 + SD.slope ** 2 * a.load * b.load + SD.food ** 2 * common;
}

function dot(a: readonly number[], b: readonly number[]) {
  let total = 0;
  for (let index = 0; index < a.length; index++) total += a[index]! * b[index]!;
  return total;
}

/** The normal distribution, to seven decimals (Abramowitz and Stegun, formula 26.2.17). */
function chanceBelow(z: number) {
  const t = 1 / (1 + 0.2316419 * Math.abs(z));
  const series = t * (0.31938153 + t * (-0.356563782 + t * (1.781477937 + t * (-1.821255978 + t * 1.330274429))));
  const tail = (Math.exp(-(z * z) / 2) / Math.sqrt(2 * Math.PI)) * series;
  return z < 0 ? tail : 1 - tail;
}

/** In mg/dL·min. Eight rises in ten lie from `low` to `high`. */
export interface Forecast {
  typical: number;
  low: number;
  high: number;
  chanceSmall: number;
  chanceLarge: number;
}

/** What to expect the next time that a meal is eaten. */
export interface Prediction {
  forecast: Forecast;
  mean: number;
  variance: number;
  features: Features;
  /** Its covariance with the rated meals, solved against their Cholesky factor. */
  explained: number[];
}

export interface Observation {
  eatenAt: string;
  plate: Carbs;
  iaucMgdlMin: number;
}

function forecastOf(mean: number, sd: number): Forecast {
  const iaucAt = (z: number) => Math.round(Math.max(0, mean + z * sd) ** 2);
  const chance = (z: number) => Math.round(1000 * chanceBelow(z)) / 1000;
  return {
    typical: iaucAt(0),
    low: iaucAt(-Z_OF_80_PERCENT),
    high: iaucAt(Z_OF_80_PERCENT),
    chanceSmall: chance((Math.sqrt(AMBER_FROM_MGDL_MIN) - mean) / sd),
    chanceLarge: chance((mean - Math.sqrt(RED_FROM_MGDL_MIN)) / sd),
  };
}

/** Learns from a patient's latest rated meals. With none, it gives the population's figures. */
export function fitModel(observations: readonly Observation[]) {
  const latest = [...observations].sort((a, b) => (a.eatenAt < b.eatenAt ? -1 : 1)).slice(-MEALS_LEARNT_FROM);
  const seen = latest.map(({ plate }) => featuresOf(plate));

  // The Cholesky factor of the meals' covariance grows a row at a time, by the same solve that a prediction needs.
  const factor: number[][] = [];
  function solve(valueAt: (index: number) => number) {
    const solved: number[] = [];
    factor.forEach((row, index) => solved.push((valueAt(index) - dot(solved, row)) / row[index]!));
    return solved;
  }
  function explain(features: Features) {
    const explained = solve((index) => covariance(features, seen[index]!));
    return { explained, left: covariance(features, features) + SD.noise ** 2 - dot(explained, explained) };
  }
  for (const features of seen) {
    const { explained, left } = explain(features);
    factor.push([...explained, Math.sqrt(left)]);
  }
  const residuals = solve((index) => Math.sqrt(latest[index]!.iaucMgdlMin) - priorMean(seen[index]!));
  const spread = (PRIOR_WEIGHT_MEALS + dot(residuals, residuals)) / (PRIOR_WEIGHT_MEALS + seen.length);

  return {
    predict(plate: Carbs): Prediction {
      const features = featuresOf(plate);
      const { explained, left } = explain(features);
      const [mean, variance] = [priorMean(features) + dot(explained, residuals), spread * left];
      return { forecast: forecastOf(mean, Math.sqrt(variance)), mean, variance, features, explained };
    },

    /** The chance that `a` rises less than `b`, when each is eaten once more. */
    chanceOfLess(a: Prediction, b: Prediction) {
      const shared = spread * (covariance(a.features, b.features) - dot(a.explained, b.explained));
      return chanceBelow((b.mean - a.mean) / Math.sqrt(a.variance + b.variance - 2 * shared));
    },
  };
}
