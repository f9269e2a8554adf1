import * as m from "#messages";
import { bisector, group, sum } from "d3-array";
import type { Sample } from "../../schema/vocabulary";
import { quote } from "../../tables/importError";
import type { ReadFile, ReadResult, Source } from "./result";
import { withoutDuplicates } from "./samples";
import { PERSON } from "./words";

const byTime = bisector(({ atMs }: Sample) => atMs);

/** Whether no other part has a reading of its own within this one's time. */
function standsAlone({ samples }: ReadFile, all: Sample[]) {
  const [first, last] = [samples[0], samples.at(-1)];
  return !first || !last || byTime.right(all, last.atMs) - byTime.left(all, first.atMs) === samples.length;
}

/** Tables with the same columns that follow each other in time, as one series. What stops one of them stops all. */
export function joinParts(parts: Source[]): ReadResult | undefined {
  const filled = parts.filter(({ result }) => result.status !== "failed" || result.code !== "noReadings");
  if (filled.some(({ columnNames }) => !columnNames || columnNames !== filled[0]?.columnNames)) return undefined;
  const stopped = filled.find(({ result }) => result.status !== "read");
  if (stopped) return stopped.result;

  const files = filled.flatMap(({ name, result }) => (result.status === "read" ? [{ name, file: result }] : []));
  const samples = withoutDuplicates(files.flatMap(({ file }) => file.samples));
  if (!files[0] || !files.every(({ file }) => standsAlone(file, samples))) return undefined;
  return {
    ...files[0].file,
    usesZone: files.some(({ file }) => file.usesZone),
    samples,
    duplicates: sum(files, ({ file }) => file.duplicates + file.samples.length) - samples.length,
    skipped: files.flatMap(({ name, file }) =>
      file.skipped.map(({ line, reason }) => ({
        line,
        reason: `${reason} ${m.import_row_is_in_part({ part: quote(name) })}`,
      })),
    ),
    otherRows: sum(files, ({ file }) => file.otherRows),
    offScale: files.flatMap(({ file }) => file.offScale).sort((a, b) => a.atMs - b.atMs),
  };
}

/** Some apps cut a long series into cgm_data_1.csv, cgm_data_2.csv and so on. */
export function withNumberedPartsJoined(sources: Source[]): Source[] {
  const stemOf = ({ name }: Source) => (PERSON.test(name) ? name : name.replace(/\d+/g, ""));
  return [...group(sources, stemOf).values()].flatMap((parts) => {
    const result = parts.length > 1 ? joinParts(parts) : undefined;
    return result
      ? [{ ...parts.find(({ columnNames }) => columnNames), name: parts.map(({ name }) => name).join(" + "), result }]
      : parts;
  });
}
