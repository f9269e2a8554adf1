import { expect, test } from "vitest";
import { fitModel } from "./model";

/** A plate of one food that the table does not know, with so many grams of net carbohydrate. */
const plate = (name, netCarbG) => ({ netCarbG, kcal: 400, lines: [{ item: { name }, parts: [], netCarbG }] });
const eaten = (food, iaucMgdlMin, day = 0) => ({ eatenAt: `${1000 + day}`, plate: food, iaucMgdlMin });
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

const [RICE, PASTA] = [plate("rice", 60), plate("pasta", 60)];
const LOAD = Math.log(7);
const PRIOR_MEAN = 16.5 + 15 * LOAD;
const OWN_VARIANCE = 4 ** 2 + (3 ** 2 + 6.5 ** 2) * LOAD ** 2;

test("without a rated meal, the forecast is the population's for that much carbohydrate", () => {
  const { forecast } = fitModel([]).predict(RICE);
  const sd = Math.sqrt(OWN_VARIANCE + 17 ** 2);
  expect(forecast).toMatchObject({
    typical: Math.round(PRIOR_MEAN ** 2),
    low: Math.round((PRIOR_MEAN - 1.2816 * sd) ** 2),
    high: Math.round((PRIOR_MEAN + 1.2816 * sd) ** 2),
  });
  expect(forecast.chanceSmall).toBeCloseTo(0.483, 2);
  expect(forecast.chanceLarge).toBeCloseTo(0.217, 2);
});

test("repeats of one meal give the closed form for a normal mean", () => {
  const roots = [70, 80, 62];
  const { mean, variance } = fitModel(roots.map((root) => eaten(RICE, root ** 2))).predict(RICE);
  const residuals = roots.map((root) => root - PRIOR_MEAN);
  const total = residuals.reduce((a, b) => a + b);
  const weight = OWN_VARIANCE / (17 ** 2 + 3 * OWN_VARIANCE);
  const surprise = (residuals.reduce((sum, one) => sum + one ** 2, 0) - weight * total ** 2) / 17 ** 2;
  expect(mean).toBeCloseTo(PRIOR_MEAN + weight * total, 8);
  expect(variance).toBeCloseTo(((8 + surprise) / 11) * 17 ** 2 * (1 + weight), 8);
});

test("steep rice raises the forecast for rice most, and for other starch a little", () => {
  const model = fitModel(times(4, () => eaten(RICE, 7000)));
  const [rice, pasta] = [model.predict(RICE), model.predict(PASTA)];
  expect(pasta.mean).toBeGreaterThan(PRIOR_MEAN);
  expect(model.chanceOfLess(pasta, rice)).toBeGreaterThan(0.75);
  expect(model.chanceOfLess(pasta, rice) + model.chanceOfLess(rice, pasta)).toBeCloseTo(1);
  expect(model.chanceOfLess(rice, rice)).toBeCloseTo(0.5);
});

test("a patient whose meals repeat exactly gets a narrower range than one whose do not", () => {
  const widthAfter = (iaucOf) => fitModel(times(12, (day) => eaten(RICE, iaucOf(day)))).predict(RICE).variance;
  expect(widthAfter(() => 2500)).toBeLessThan(widthAfter((day) => (day % 2 ? 400 : 6400)) / 3);
});

test("only the latest 200 meals count", () => {
  const recent = times(200, (day) => eaten(RICE, 900, day + 100));
  const old = times(100, (day) => eaten(RICE, 9000, day));
  expect(fitModel([...recent, ...old]).predict(RICE).forecast).toEqual(fitModel(recent).predict(RICE).forecast);
});

test("a meal without carbohydrate has a finite range that starts at zero", () => {
  expect(fitModel([eaten(plate("egg", 0), 0)]).predict(plate("ham", 0)).forecast).toMatchObject({
    low: 0,
    typical: Math.round((16.5 * (1 - 4 ** 2 / (4 ** 2 + 17 ** 2))) ** 2),
  });
});
