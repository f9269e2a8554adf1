import { readFileSync } from "node:fs";
import { join } from "node:path";
import { normalizePath, type Plugin } from "vite";

const SOURCE = join(import.meta.dirname, "../src");
const TABLES = ["routes", "Sheets", "SignedIn", "Tabs"].map((name) => normalizePath(join(SOURCE, `${name}.tsx`)));
/** A lesson stays apart, for the size of its Markdown reader. */
const PAGE_IMPORT = /(?<=import\(")\.\/pages\/(?!Lessons\/LessonPage")[^"]+/g;
const SCREENS = "virtual:screens";

/**
 * Makes one file of the screens that follow the first load. With a file for each, and for each part that some of them
 * share, there would be a hundred, and requesting them would double the time of the first tap.
 */
export const joinScreens: Plugin = {
  name: "join-screens",
  apply: "build",
  enforce: "pre",
  transform: {
    filter: { id: TABLES },
    handler: (code) => ({ code: code.replaceAll(PAGE_IMPORT, SCREENS), map: null }),
  },
  resolveId: { filter: { id: new RegExp(`^${SCREENS}$`) }, handler: () => "\0screens" },
  load: {
    filter: { id: /^\0screens$/ },
    handler: () =>
      TABLES.flatMap((table) => readFileSync(table, "utf8").match(PAGE_IMPORT) ?? [])
        .map((page) => `export * from ${JSON.stringify(join(SOURCE, page))};`)
        .join("\n"),
  },
};
