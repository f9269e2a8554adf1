import { liveQuery, type Subscription } from "dexie";
import { useEffect, useState } from "react";
import type { Database } from "./database";
import { runQuery, session } from "./session";

interface Outcome<T> {
  value?: T;
  error?: Error;
}

interface Watched<T> {
  outcome?: Outcome<T>;
  watchers: Set<(outcome: Outcome<T>) => void>;
  subscription: Subscription;
}

/**
 * Makes a hook like `useQuery` whose callers share one run for the same arguments, which must be plain data. A screen
 * that opens while another follows the query is drawn whole at once, with no frame in which it waits.
 */
export function sharedQuery<Args extends unknown[], T>(query: (db: Database, ...args: Args) => Promise<T>) {
  const running = new Map<string, Watched<T>>();

  function watch(key: string, watcher: (outcome: Outcome<T>) => void) {
    if (!running.has(key)) {
      const [, ...args] = JSON.parse(key) as [unknown, ...Args];
      const tell = (outcome: Outcome<T>) => {
        started.outcome = outcome;
        for (const each of started.watchers) each(outcome);
      };
      const subscription = liveQuery(async () => runQuery((db) => query(db, ...(args as Args)))).subscribe({
        next: (value) => tell({ value }),
        error: (error: Error) => tell({ error }),
      });
      const started: Watched<T> = { watchers: new Set(), subscription };
      running.set(key, started);
    }
    const { outcome, watchers, subscription } = running.get(key)!;
    watchers.add(watcher);
    if (outcome) watcher(outcome);
    return () => {
      watchers.delete(watcher);
      if (watchers.size > 0) return;
      subscription.unsubscribe();
      running.delete(key);
    };
  }

  return function useSharedQuery(...args: Args) {
    const key = JSON.stringify([session.get()?.email, ...args]);
    const [outcome, setOutcome] = useState(running.get(key)?.outcome);
    useEffect(() => watch(key, setOutcome), [key]);
    if (outcome?.error) throw outcome.error;
    return outcome?.value;
  };
}
