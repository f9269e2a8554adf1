import { baseLocale, type Locale } from "#language";
import { readdir, readFile } from "node:fs/promises";
import { parse } from "yaml";
import { lessonHeadSchema, type Lesson } from "../../src/data/schema/lesson";

/** The build copies this folder beside the bundle, so that the path holds there too. */
const TEXTS = new URL("texts/", import.meta.url);

/** `07-medicine-days.md` is lesson 7. Its id, under which patients' progress is stored, is `medicine-days`. */
const FILE_NAME = /^(\d+)-([a-z-]+)\.md$/;
const HEAD_AND_BODY = /^---\r?\n(.*?)\r?\n---\r?\n(.*)$/s;

export function parseLesson(fileName: string, content: string): Lesson {
  const [, order, id] = FILE_NAME.exec(fileName) ?? [];
  const [, head, body] = HEAD_AND_BODY.exec(content) ?? [];
  try {
    if (!id || !head || !body) throw new Error("Expected a name such as 01-title.md, a YAML head and a text.");
    return { id, order: Number(order), ...lessonHeadSchema.parse(parse(head)), bodyMarkdown: body.trim() };
  } catch (cause) {
    throw new Error(`The lesson ${fileName} cannot be read.`, { cause });
  }
}

export async function readLessons(language: Locale = baseLocale) {
  const folder = language === baseLocale ? TEXTS : new URL(`${language}/`, TEXTS);
  const fileNames = (await readdir(folder)).filter((name) => name.endsWith(".md")).sort();
  return Promise.all(fileNames.map(async (name) => parseLesson(name, await readFile(new URL(name, folder), "utf8"))));
}
