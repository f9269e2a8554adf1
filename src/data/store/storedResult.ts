import { formatLocale } from "../format/locale";
import type { Database } from "./database";

// Read once, so that a live query does not run again for an answer that it has stored itself.
const copies = new WeakMap<Database, Map<string, { question: string; answer: unknown }>>();

export async function loadStoredResults(db: Database) {
  copies.set(db, new Map((await db.remembered.toArray()).map((one) => [one.topic, one])));
}

/**
 * The food table takes longer to load than all that Home does besides, so its last answer on each topic is kept until
 * `inputs`, the language or any rule or table change. It must come last in a query: Dexie stops watching what is read after an `import()`.
 */
export async function storedResult<T>(db: Database, topic: string, inputs: unknown, work: () => Promise<T>) {
  if (!copies.has(db)) await loadStoredResults(db);
  const question = JSON.stringify([import.meta.env.VITE_RULES_DIGEST, formatLocale(), inputs]);
  const known = copies.get(db)!.get(topic);
  if (known?.question === question) return known.answer as T;

  const fresh = { topic, question, answer: await work() };
  copies.get(db)!.set(topic, fresh);
  // A live query may not write. If this fails, the answer is worked out again at the next start.
  setTimeout(() => void db.remembered.put(fresh).catch(() => undefined));
  return fresh.answer;
}
