import { isInFuture, startOfDate } from "../../time/calendar";
import type { ReadFile } from "./result";

export type Period = "test" | "all";

export interface Wanted {
  period: Period;
  testStart: string;
  nowMs: number;
  zone: string;
}

/**
 * The part of a file to import. A sensor's export may hold years, so by default that is the time since the test began.
 * A file that ends before it is taken whole, since it can only have been picked on purpose. No reading can lie in the
 * future: its date or zone is wrong, so it is never taken.
 */
export function takePeriod(file: ReadFile, { period, testStart, nowMs, zone }: Wanted) {
  const { samples, offScale } = file;
  const past = samples.filter(({ atMs }) => !isInFuture(atMs, nowMs));
  const startMs = startOfDate(testStart, zone);
  const duringTest = past.filter(({ atMs }) => atMs >= startMs);
  const hasChoice = duringTest.length > 0 && duringTest.length < past.length;
  const isCut = hasChoice && period === "test";
  return {
    ...file,
    samples: isCut ? duringTest : past,
    offScale: offScale.filter(({ atMs }) => !isInFuture(atMs, nowMs) && (!isCut || atMs >= startMs)),
    futureSamples: samples.slice(past.length),
    endsBeforeTest: past.length > 0 && duringTest.length === 0,
    choice: hasChoice
      ? { period, testStart, testCount: duringTest.length, allCount: past.length, firstMs: past[0]!.atMs }
      : null,
  };
}

export type TakenFile = ReturnType<typeof takePeriod>;
