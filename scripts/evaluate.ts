import { isLocale, locales } from "#language";
import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";
import * as z from "zod";
import { mealItemSchema, mealSchema } from "../src/data/schema/diary";
import { DIET_TYPES, type Sample } from "../src/data/schema/vocabulary";
import { instantOfWallClock, MINUTE_MS, toInstant } from "../src/data/time/calendar";
import { evaluateDiary } from "./evaluateDiary";
import { ANSWER_OPTIONS, ANSWER_USAGE, existingFile, readGlucoseFile } from "./glucoseFile";
import { HEADACHE_OPTIONS, HEADACHE_USAGE, readHeadacheFile } from "./headacheFile";

const USAGE = `Usage: npm run -s evaluate -- GLUCOSE_FILE [--meals MEALS.json] [--zone IANA_ZONE]
         ${ANSWER_USAGE} [--diet TYPE] [--allergy NAME]... [--language de]
   or: ${HEADACHE_USAGE}`;

const mealsSchema = z.array(
  mealSchema.extend({
    eatenAt: z.union([z.iso.datetime({ local: true, offset: true }), z.iso.datetime({ offset: true, precision: -1 })], {
      error: "Write a time such as 2026-03-13T08:00:00.",
    }),
    items: z.array(mealItemSchema.extend({ portion: mealItemSchema.shape.portion.default(null) })),
  }),
);

function checkedZone(zone: string) {
  try {
    return new Intl.DateTimeFormat("en", { timeZone: zone }).resolvedOptions().timeZone;
  } catch {
    throw new Error(`"${zone}" is not a time zone. Use a name such as Europe/Berlin.`);
  }
}

const readText = (path: string) => legacyHookDecode(readFileSync(existingFile(path)), "utf-8");

function readMeals(path: string) {
  try {
    return mealsSchema.parse(JSON.parse(readText(path)));
  } catch (error) {
    if (!(error instanceof SyntaxError || error instanceof z.ZodError)) throw error;
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    throw new Error(`${path} is not a JSON list of meals.\n${cause}`, { cause: error });
  }
}

function instantOf(time: string, zone: string) {
  if (/(Z|[+-]\d\d:\d\d)$/.test(time)) return Date.parse(time);
  return instantOfWallClock(time, zone) + (Date.parse(`${time}Z`) % MINUTE_MS);
}

function evaluateMeals(
  path: string,
  samples: Sample[],
  zone: string,
  { allergy, diet, language }: { allergy: string[]; diet: string; language: string },
) {
  const dietType = DIET_TYPES.find((type) => type === diet.toLowerCase());
  if (!dietType) throw new Error(`--diet is one of ${DIET_TYPES.join(", ")}.`);
  if (!isLocale(language)) throw new Error(`--language is one of ${locales.join(", ")}.`);
  const meals = readMeals(path).map((meal, index) => ({
    ...meal,
    id: String(index),
    items: meal.items.map((item) => ({ language, ...item })),
    eatenAt: toInstant(instantOf(meal.eatenAt, zone)),
  }));
  return evaluateDiary(meals, samples, zone, { allergies: allergy, dietType });
}

async function evaluate() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      meals: { type: "string" },
      zone: { type: "string", default: "UTC" },
      ...ANSWER_OPTIONS,
      ...HEADACHE_OPTIONS,
      diet: { type: "string", default: "omnivore" },
      language: { type: "string", default: "en" },
      allergy: { type: "string", multiple: true, default: [] },
      help: { type: "boolean", short: "h" },
    },
  });
  if (values.help) return USAGE;
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) throw new Error(USAGE);
  const zone = checkedZone(values.zone);
  if (values.headaches) return JSON.stringify(await readHeadacheFile(path, zone, values), null, 2);
  const { samples, duplicates, skipped } = await readGlucoseFile(path, zone, values);
  const readings = {
    count: samples.length,
    first: toInstant(samples[0]!.atMs),
    last: toInstant(samples.at(-1)!.atMs),
    sumMgdl: Number(samples.reduce((sum, { valueMgdl }) => sum + valueMgdl, 0).toFixed(1)),
  };
  const ratings = values.meals === undefined ? {} : evaluateMeals(values.meals, samples, zone, values);
  return JSON.stringify({ readings, duplicates, skipped: skipped.length, ...ratings }, null, 2);
}

try {
  console.log(await evaluate());
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
