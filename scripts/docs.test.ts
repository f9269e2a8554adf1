import { existsSync, readdirSync, readFileSync } from "node:fs";
import { expect, test } from "vitest";

const ROOT = new URL("../", import.meta.url);
const MANUAL = readdirSync(new URL("docs", ROOT)).filter((name) => name.endsWith(".md"));
const PAGES = ["README.md", "LOOK.md", "CHANGELOG.md", ...MANUAL.map((name) => `docs/${name}`)];

const RELATIVE_LINK = /(?<=\]\(|src=")(?!\w+:)[^)"\s]+/g;
const SOURCE_PATH = /(?<![\w./-])(?:src|server|scripts|e2e|bench|public|android|ios)\/(?:[\w./-]*[\w/])?/g;

const withoutBlocks = (url) => readFileSync(url, "utf8").replace(/^```[^]*?^```/gm, "");

/** As GitHub makes them of the headings. */
const anchorsOf = (url) =>
  (withoutBlocks(url).match(/(?<=^#+ ).+/gm) ?? []).map((heading) =>
    `#${heading.replace(/[^\w -]/g, "").replaceAll(" ", "-")}`.toLowerCase(),
  );

const exists = (url) => existsSync(url) && (!url.hash || anchorsOf(url).includes(url.hash));

test.each(PAGES)("the links and anchors in %s lead somewhere", (page) => {
  const url = new URL(page, ROOT);
  const links = withoutBlocks(url).replace(/`.*?`/g, "").match(RELATIVE_LINK) ?? [];
  expect(links.filter((link) => !exists(new URL(link, url)))).toEqual([]);
});

test.each(PAGES)("the source paths in %s exist", (page) => {
  const paths = readFileSync(new URL(page, ROOT), "utf8").match(SOURCE_PATH) ?? [];
  expect(paths.filter((path) => !exists(new URL(path, ROOT)))).toEqual([]);
});
