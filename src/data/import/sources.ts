import { quote, shown } from "./refusal";
import type { ReadResult, Source } from "./result";

const MAX_NAME_LENGTH = 100;
const JOINT = ": ";

/** Names the sources of one sheet or packed file after it. */
export const within = (part: string, sources: Source[]): Source[] =>
  sources.map(({ name, result }) => ({ name: [part, name].filter(Boolean).join(JOINT), result }));

function summaryOf(result: ReadResult) {
  const samples = result.status === "read" ? result.samples : [];
  const [first, last] = [samples[0], samples.at(-1)];
  return first && last && { count: samples.length, firstMs: first.atMs, lastMs: last.atMs };
}

/** A sheet of meals beside one of readings has numbers too. It is offered only if no other is known to hold glucose. */
const isKnownGlucose = (result: ReadResult) =>
  result.status === "askGlucoseColumn" ? result.isHeadedAsGlucose : result.status !== "refused";

/**
 * The result of the one source with readings, or of the one picked, or else the question which it is to be. Two sources
 * are never merged: a sensor's series with a meter's, or with its own copy from another app, would give wrong curves.
 */
export function pickSource(all: Source[], picked: string | undefined): ReadResult {
  const named = all.map(({ name, result }) => ({ name: shown(name, MAX_NAME_LENGTH) || "No name", result }));
  const answer = picked === undefined ? undefined : shown(picked, MAX_NAME_LENGTH + 1);
  const exact = named.filter(({ name }) => name === answer);
  const chosen = exact.length > 0 ? exact.slice(0, 1) : named.filter(({ name }) => name.startsWith(answer + JOINT));
  const sources = chosen.length > 0 ? chosen : named;

  const known = sources.filter(({ result }) => isKnownGlucose(result));
  const usable = known.length > 0 ? known : sources.filter(({ result }) => result.status !== "refused");
  const [first = sources[0], second] = usable;
  if (first && !second) return first.result;

  return {
    status: "askSource",
    message: `This file has readings from several sources: ${usable.map(({ name }) => quote(name)).join(", ")}. Which one is it to be?`,
    sources: usable
      .map(({ name, result }) => ({ name, readings: summaryOf(result) }))
      .sort((a, b) => (b.readings?.lastMs ?? 0) - (a.readings?.lastMs ?? 0)),
  };
}
