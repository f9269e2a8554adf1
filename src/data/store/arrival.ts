import type { Table } from "dexie";

/*
 * A new phone gets its meals and imported readings last, newest first. Until it has them all, one key says before when
 * it lacks them. That is in the key so that a live query runs again only while its own period is incomplete.
 */

const PREFIX = "lacksBefore/";

type State = Table<string, string>;

const lackFrom = (state: State, from: string) => state.where(":id").between(PREFIX + from, `${PREFIX}\uffff`);

export const lacksBefore = async (state: State, from = "") =>
  (await lackFrom(state, from).primaryKeys())[0]?.slice(PREFIX.length);

export async function setLacksBefore(state: State, id: string | undefined) {
  const current = await lacksBefore(state);
  if (current === id) return;
  if (current) await state.delete(PREFIX + current);
  if (id) await state.put("yes", PREFIX + id);
}

export class StillArriving extends Error {}

/** Nothing may be concluded from a period that is incomplete, so reading one fails. */
export async function requireArrivedSince(state: State, from: string) {
  if (await lacksBefore(state, from)) throw new StillArriving();
}
