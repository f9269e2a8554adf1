import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { normalizePath, type Plugin } from "vite";

const SOURCE = join(import.meta.dirname, "../src");
const TABLES = ["routes", "Sheets", "SignedIn", "Tabs", "pages/LogMeal/Advised"].map((name) =>
  normalizePath(join(SOURCE, `${name}.tsx`)),
);
/** A lesson stays apart, for the size of its Markdown reader. */
const PAGE_IMPORT = /(?<=import\(")\.\/(?!pages\/Lessons\/LessonPage")[^"]+/g;
/** What needs the advice or the recipes, or is seldom opened. An entry made just after the start does not wait for these. */
const LATER = /\/(Diet|Report|Week|History|Import|ReadBack)\/|Upcoming|Consent|NotSuitable|MealForecast|PlannedDishes/;

const fileOf = (page: string) => (LATER.test(page) ? "virtual:laterScreens" : "virtual:dailyScreens");

/**
 * Makes two files of the screens that follow the first load. With a file for each, and for each part that some of them
 * share, there would be a hundred, and requesting them would double the time of the first tap.
 */
export const joinScreens: Plugin = {
  name: "join-screens",
  apply: "build",
  enforce: "pre",
  transform: {
    filter: { id: TABLES },
    handler: (code) => ({ code: code.replaceAll(PAGE_IMPORT, fileOf), map: null }),
  },
  resolveId: { filter: { id: /^virtual:\w+Screens$/ }, handler: (file) => `\0${file}` },
  load: {
    filter: { id: /^\0virtual:\w+Screens$/ },
    handler: (id) =>
      TABLES.flatMap((table) =>
        (readFileSync(table, "utf8").match(PAGE_IMPORT) ?? [])
          .filter((page) => id.endsWith(fileOf(page)))
          .map((page) => `export * from ${JSON.stringify(join(dirname(table), page))};`),
      ).join("\n"),
  },
};
