import * as m from "#messages";
import { quote, shown, toFailure } from "../../tables/importError";
import { ALL_PARTS } from "../../tables/result";
import { joinParts, withNumberedPartsJoined } from "./parts";
import type { ReadResult, Source } from "./result";

const MAX_NAME_LENGTH = 100;
const JOINT = ": ";

/** Names the sources of one sheet or packed file after it. */
export const within = (part: string, sources: Source[]): Source[] =>
  sources.map((source) => ({ ...source, name: [part, source.name].filter(Boolean).join(JOINT) }));

/** One table that is refused does not end the reading of the others. */
export function orFailure(read: () => Source[]): Source[] {
  try {
    return read();
  } catch (error) {
    return [{ name: "", result: toFailure(error) }];
  }
}

function summaryOf(result: ReadResult) {
  const samples = result.status === "read" ? result.samples : [];
  const [first, last] = [samples[0], samples.at(-1)];
  return first && last && { count: samples.length, firstMs: first.atMs, lastMs: last.atMs };
}

/** A sheet of meals beside one of readings has numbers too. It is offered only if no other is known to hold glucose. */
export const isKnownGlucose = (result: ReadResult) =>
  result.status === "askGlucoseColumn" ? result.isHeadedAsGlucose : result.status !== "failed";

const withShownName = (source: Source) => ({
  ...source,
  name: shown(source.name, MAX_NAME_LENGTH) || m.import_unnamed_source(),
});

/**
 * The result of the one source with readings, or of the one picked, or else the question which it is to be. Sources for
 * the same time are never merged: a sensor's series with a meter's, or with its own copy, would give wrong curves.
 */
export function pickSource(all: Source[], picked: string | undefined): ReadResult {
  const answer = picked === undefined ? undefined : shown(picked, MAX_NAME_LENGTH + 1);
  const joined = withNumberedPartsJoined(all).map(withShownName);
  const exact = [...joined, ...all.map(withShownName)].find(({ name }) => name === answer);
  if (exact) return exact.result;
  const chosen = joined.filter(({ name }) => name.startsWith(answer + JOINT));
  const sources = chosen.length > 0 ? chosen : joined;

  const known = sources.filter(({ result, mayBeGlucose }) => mayBeGlucose || isKnownGlucose(result));
  const usable = known.length > 0 ? known : sources.filter(({ result }) => result.status !== "failed");
  const [first = sources[0], second] = usable;
  if (first && !second) return first.result;

  const whole = joinParts(usable);
  const countOf = (result: ReadResult) => summaryOf(result)?.count ?? NaN;
  const together = whole && usable.every(({ result }) => countOf(result) !== countOf(whole)) && whole;
  if (together && answer === ALL_PARTS) return together;
  return {
    status: "askSource",
    message: m.import_ask_source({ sources: usable.map(({ name }) => quote(name)).join(", ") }),
    sources: (together ? [{ name: ALL_PARTS, result: together }, ...usable] : usable)
      .map(({ name, result }) => ({ name, readings: summaryOf(result) }))
      .sort((a, b) => (b.readings?.lastMs ?? 0) - (a.readings?.lastMs ?? 0)),
  };
}
