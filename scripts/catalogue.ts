import { createHash } from "node:crypto";
import { existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join, relative } from "node:path";
import type { Plugin } from "vite";

const MESSAGES = join(import.meta.dirname, "../messages");
const COMPILED = join(MESSAGES, "compiled");

/** Each language's messages by their keys. */
export type Catalogue = Record<string, Record<string, string>>;

export function readCatalogue(): Catalogue {
  const languages = readdirSync(MESSAGES).filter((name) => /^[a-z]{2}$/.test(name));
  return Object.fromEntries(languages.map((language) => [language, readLanguage(join(MESSAGES, language))]));
}

function readLanguage(folder: string) {
  const messages: Record<string, string> = {};
  for (const file of readdirSync(folder)) {
    const own = JSON.parse(readFileSync(join(folder, file), "utf8")) as Record<string, string>;
    const repeated = Object.keys(own).find((key) => key in messages);
    if (repeated) throw new Error(`${join(folder, file)} repeats the key ${repeated}.`);
    Object.assign(messages, own);
  }
  return messages;
}

/** A bundler can split only a module for each message between its files. Node would take seconds to import so many. */
const STRUCTURES = { node: "locale-modules", web: "message-modules" } as const;

/** Has Paraglide turn each message into a typed function, unless that is done. Resolves to the folder that holds them. */
export async function compileCatalogue(target: keyof typeof STRUCTURES, catalogue = readCatalogue()) {
  const outdir = join(COMPILED, target);
  const digestFile = join(outdir, "digest");
  const digest = createHash("sha256").update(JSON.stringify(catalogue)).digest("hex");
  if (existsSync(digestFile) && readFileSync(digestFile, "utf8") === digest) return outdir;

  const scratch = mkdtempSync(join(tmpdir(), "messages-"));
  const project = join(scratch, "project.inlang");
  const settings = {
    baseLocale: "en",
    locales: Object.keys(catalogue),
    // The plugin's documented address is on a CDN.
    modules: [relative(scratch, createRequire(import.meta.url).resolve("@inlang/plugin-icu1"))],
    "plugin.inlang.icu-messageformat-1": { pathPattern: "./{locale}.json" },
  };
  mkdirSync(project);
  writeFileSync(join(project, "settings.json"), JSON.stringify(settings));
  for (const [language, messages] of Object.entries(catalogue)) {
    writeFileSync(join(scratch, `${language}.json`), JSON.stringify(messages));
  }
  const { compile } = await import("@inlang/paraglide-js");
  await compile({
    project,
    outdir,
    outputStructure: STRUCTURES[target],
    strategy: ["globalVariable", "baseLocale"],
    emitTsDeclarations: target === "node",
    // Another process may be importing the files that are there.
    cleanOutdir: target === "web",
  }).finally(() => rmSync(scratch, { recursive: true }));
  writeFileSync(digestFile, digest);
  return outdir;
}

/** Gives a build the messages one by one, so that each goes with the screen that shows it. */
export const messages = (catalogue = readCatalogue): Plugin => ({
  name: "messages",
  async config(_config, { command }) {
    const folder = await compileCatalogue(command === "build" ? "web" : "node", catalogue());
    const alias = { "#messages": join(folder, "messages.js"), "#language": join(folder, "runtime.js") };
    return { resolve: { alias } };
  },
  async watchChange(file) {
    if (file.endsWith(".json")) await compileCatalogue("node", catalogue());
  },
  configureServer: ({ watcher }) => void watcher.add(MESSAGES),
});
