import type { Database } from "./database";
import { entryById } from "./queries";
import { save } from "./write";

export const acknowledgedFacts = async (db: Database, topic: string) =>
  (await entryById(db, "acknowledgement", topic))?.facts ?? [];

/** Notes what the patient has seen of each topic. Resolves to a function that takes it back. */
export function acknowledge(db: Database, seen: { topic: string; facts: string[] }[]) {
  const write = (all: typeof seen) =>
    db.atomically(async () => {
      for (const { topic, facts } of all) await save(db, "acknowledgement", topic, { facts });
    });
  return db.atomically(async () => {
    const before = await Promise.all(
      seen.map(async ({ topic }) => ({ topic, facts: await acknowledgedFacts(db, topic) })),
    );
    await write(seen);
    return () => write(before);
  });
}
