import { open } from "node:fs/promises";
import { createInterface } from "node:readline";
import { deletionLine, finishRestore, marksIn, storedMarks } from "../accounts/restore";
import type { DatabasePlace } from "../config/settings";
import { reasonOf, StartError } from "../config/StartError";
import { withDatabase } from "./withDatabase";

const printDeletion = (mark: string) => console.log(deletionLine(mark));

export async function listDeletions(place: DatabasePlace) {
  for (const mark of await withDatabase(place, storedMarks)) printDeletion(mark);
}

/** Line by line, since a log can be larger than memory. */
async function readMarks(paths: string[]) {
  const marks = new Set<string>();
  for (const path of paths) {
    try {
      const lines = path === "-" ? createInterface(process.stdin) : (await open(path)).readLines();
      for await (const line of lines) marksIn(line).forEach((mark) => marks.add(mark));
    } catch (error) {
      throw new StartError(`${path} cannot be read, so nothing was changed: ${reasonOf(error)}.`);
    }
  }
  return marks;
}

export async function afterRestore(place: DatabasePlace, paths: string[]) {
  if (paths.length === 0) throw new StartError("Name the output of `deletions`, or the server's logs: see --help.");
  const marks = await readMarks(paths);
  const { accountCount, sessionCount } = await withDatabase(place, (db) => finishRestore(db, marks, printDeletion));
  console.log(
    `Deletions read: ${marks.size}. Accounts deleted again: ${accountCount}. Sessions ended: ${sessionCount}.`,
  );
}
