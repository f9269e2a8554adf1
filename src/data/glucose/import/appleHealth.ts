import * as m from "#messages";
import { memoize } from "../../memoize";
import { isInRange, toMgdl, type Unit } from "../../schema/units";
import type { Sample } from "../../schema/vocabulary";
import { ImportError, quote, shown } from "../../tables/importError";
import { refuseTooManyRows, refuseTooManySources } from "../../tables/limits";
import type { SkippedRow } from "../../tables/result";
import { timestampParser } from "../../tables/timestamps";
import { unreadableTime, type Entry } from "./entries";
import type { Source } from "./result";
import { instantFinder, toSamples, withoutDuplicates } from "./samples";
import { parseValue, unitIn } from "./values";

// No XML parser reads these files: several versions of iOS write a broken DTD, repeated attributes or control characters.
const GLUCOSE_RECORD =
  /<Record(?=[^>]{0,2000}?\stype="HKQuantityTypeIdentifierBloodGlucose")(?:\s+[^\s="<>]+="[^"]*"){1,50}/g;
const ATTRIBUTE = /\s(sourceName|unit|startDate|value)="([^"]*)"/g;
const ENTITIES: Record<string, string> = { amp: "&", lt: "<", gt: ">", quot: '"', apos: "'" };
const RECORD_START = "<Record";
const END = "</HealthData>";
const MAX_TAG_LENGTH = 10_000;

interface Series {
  unit: Unit;
  samples: Sample[];
  /** Records whose value is no reading. */
  unusable: Entry[];
  skipped: SkippedRow[];
}

/** Calls back with each glucose record's start tag, and keeps nothing else of the text. */
function recordScanner(onRecord: (tag: string, line: number) => void) {
  let rest = "";
  let line = 1;
  let hasEnded = false;

  function scan(text: string) {
    let lineEnd = text.indexOf("\n");
    const countLinesTo = (end: number) => {
      for (; lineEnd >= 0 && lineEnd < end; lineEnd = text.indexOf("\n", lineEnd + 1)) line += 1;
    };
    for (const match of text.matchAll(GLUCOSE_RECORD)) {
      countLinesTo(match.index);
      onRecord(match[0], line);
    }
    countLinesTo(text.length);
  }

  return {
    push(chunk: string) {
      const text = rest + chunk;
      const tail = Math.max(0, text.length - MAX_TAG_LENGTH);
      hasEnded ||= text.includes(END, tail);
      // The last record may go on in the next chunk.
      const lastStart = text.slice(tail).lastIndexOf(RECORD_START);
      const cut = tail + Math.max(0, lastStart);
      scan(text.slice(0, cut));
      rest = text.slice(cut);
    },
    finish() {
      scan(rest);
      if (!hasEnded) throw new ImportError(m.import_error_apple_incomplete());
    },
  };
}

/** Takes the text of `export.xml` in chunks. `finish` returns a function that gives each app's readings. */
export function appleHealthReader() {
  const sources = new Map<string, Series>();
  const parseTime = timestampParser();
  const unitNamed = memoize((text: string) => unitIn(text) ?? null);
  const instantsOf = instantFinder({ zone: "UTC", dateOrder: "ymd", clock: "local" });
  let count = 0;

  const scanner = recordScanner((tag, line) => {
    refuseTooManyRows((count += 1));
    const attributes: Record<string, string> = {};
    for (const [, name = "", text = ""] of tag.matchAll(ATTRIBUTE)) attributes[name] ??= text;
    const { sourceName = "", unit: unitText = "", startDate: timeText = "", value: valueText = "" } = attributes;
    const unit = unitNamed(unitText);
    const series = sources.get(sourceName) ?? { unit: unit ?? "mgdl", samples: [], unusable: [], skipped: [] };
    refuseTooManySources(sources.set(sourceName, series).size);

    const time = parseTime(timeText);
    if (time?.offsetMin === undefined || !time.date.isCertain || Number.isNaN(time.date.ymd))
      series.skipped.push({ line, reason: unreadableTime(timeText) });
    else if (!unit) series.skipped.push({ line, reason: m.import_row_unknown_unit({ cell: quote(unitText) }) });
    else {
      const amount = parseValue(valueText)?.amount;
      const entry = {
        line,
        timeText,
        date: time.date,
        clockMs: time.clockMs,
        offsetMin: time.offsetMin,
        valueText,
        amount,
        unit,
      };
      const valueMgdl = toMgdl(amount ?? NaN, unit);
      if (isInRange(valueMgdl)) series.samples.push({ atMs: instantsOf(entry)[0] ?? NaN, valueMgdl });
      else series.unusable.push(entry);
    }
  });

  function finish() {
    scanner.finish();
    if (count === 0) throw new ImportError(m.import_error_apple_no_readings());
    return () => [...sources].map(([name, series]) => toSource(name, series));
  }
  return { push: (chunk: string) => scanner.push(chunk), finish };
}

function toSource(escapedName: string, series: Series): Source {
  const name = escapedName.replace(/&(\w+);/g, (entity, word: string) => ENTITIES[word] ?? entity);
  const { unit } = series;
  const samples = withoutDuplicates(series.samples);
  const unusable = toSamples(series.unusable, { zone: "UTC", dateOrder: "ymd", clock: "local", unit });
  const skipped = series.skipped.concat(unusable.skipped).sort((a, b) => a.line - b.line);
  if (samples.length === 0) {
    const message = m.import_error_apple_no_usable_rows(skipped[0]!);
    return { name, result: { status: "failed", message } };
  }
  return {
    name,
    result: {
      status: "read",
      layoutName: m.import_layout_apple_health({ app: shown(name) }),
      unit,
      usesZone: false,
      samples,
      duplicates: series.samples.length - samples.length,
      skipped,
      otherRows: 0,
      offScale: unusable.offScale,
    },
  };
}
