import { open } from "node:fs/promises";
import { deletionLine, finishRestore, marksIn, storedMarks } from "../accounts/restore";
import type { Settings } from "../config/settings";
import { reasonOf, StartError } from "../config/StartError";
import type { Database } from "../database/database";
import { openDatabase } from "../database/open";

async function withDatabase<Result>(settings: Settings, work: (db: Database) => Promise<Result>) {
  const { db, close } = await openDatabase(settings);
  return work(db).finally(close);
}

const printDeletion = (mark: string) => console.log(deletionLine(mark));

export async function listDeletions(settings: Settings) {
  for (const mark of await withDatabase(settings, storedMarks)) printDeletion(mark);
}

/** Line by line, since a log can be larger than memory. */
async function readMarks(paths: string[]) {
  const marks = new Set<string>();
  for (const path of paths) {
    try {
      for await (const line of (await open(path)).readLines()) marksIn(line).forEach((mark) => marks.add(mark));
    } catch (error) {
      throw new StartError(`${path} cannot be read, so nothing was changed: ${reasonOf(error)}.`);
    }
  }
  return marks;
}

export async function afterRestore(settings: Settings, paths: string[]) {
  if (paths.length === 0) throw new StartError("Name the output of `deletions`, or the server's logs: see --help.");
  const marks = await readMarks(paths);
  const { accountCount, sessionCount } = await withDatabase(settings, (db) => finishRestore(db, marks, printDeletion));
  console.log(
    `Deletions read: ${marks.size}. Accounts deleted again: ${accountCount}. Sessions ended: ${sessionCount}.`,
  );
}
