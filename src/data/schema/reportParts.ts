import * as z from "zod";
import { calendarDate, count, list } from "./fields";
import { headacheDaySchema, intakeSchema } from "./headache";
import { weekSchema } from "./programme";
import { PROGRAMME_WEEKS } from "./programmeVocabulary";
import { REPORT_DIARY_DAYS } from "./reportLimits";
import { RATINGS } from "./vocabulary";

const MAX_INTAKES = 20_000;

/** Counts of twelve weeks in an earlier diary. */
const measuredBaselineSchema = z.object({
  from: calendarDate,
  to: calendarDate,
  migraineDays: count,
  otherHeadacheDays: count,
});
export type MeasuredBaseline = z.infer<typeof measuredBaselineSchema>;

/** The entries themselves, so that a report counts them as the rest of the app does. */
export const reportDiarySchema = z.object({
  /** Day 1 of the first test. */
  start: calendarDate,
  /** The day of the first report. */
  adviceFrom: calendarDate,
  today: calendarDate,
  days: list(headacheDaySchema, REPORT_DIARY_DAYS),
  intakes: list(intakeSchema, MAX_INTAKES),
  weeks: list(weekSchema, PROGRAMME_WEEKS),
  /** It takes the place of the history's recalled days. */
  measuredBaseline: measuredBaselineSchema.optional(),
});
export type ReportDiary = z.infer<typeof reportDiarySchema>;

const share = z.number().min(0).max(1);

/** Of the days that a sensor covered. */
const sensorSchema = z.object({
  days: count,
  meanMgdl: z.number(),
  shareBelow: share,
  shareInRange: share,
  shareAbove: share,
});

/** An hour of the day, and the 10th, 50th and 90th percentiles of its readings. */
const hourSchema = z.object({ hour: count, lowMgdl: z.number(), medianMgdl: z.number(), highMgdl: z.number() });

export const glucoseSummarySchema = z.object({
  peakMgdl: z.number(),
  /** Null with too few such days: finger pricks around meals say nothing about the rest of the day. */
  sensor: sensorSchema.nullable(),
  profile: list(hourSchema, 24),
});
export type GlucoseSummary = z.infer<typeof glucoseSummarySchema>;

/** What a later test is compared with. */
export const testFiguresSchema = z.object({
  from: calendarDate,
  to: calendarDate,
  counts: z.record(z.enum(RATINGS), count),
  medianIaucMgdlMin: count,
  sensor: sensorSchema.nullable(),
});
export type TestFigures = z.infer<typeof testFiguresSchema>;

/** A stretch below 54 or from 200 mg/dL, at the clock time of the place where it began. */
export const glucoseEpisodeSchema = z.object({
  side: z.enum(["low", "high"]),
  /** A typed reading is taken for a meter's. */
  device: z.enum(["sensor", "meter"]),
  date: calendarDate,
  /** Null where an import kept only the day. */
  time: z.iso.time({ precision: -1 }).nullable(),
  /** Null for that too, and for one reading of a meter. */
  minutes: count.nullable(),
  /** The lowest or highest reading. Null for “Low” and “High”. */
  extremeMgdl: z.number().nullable(),
});
export type GlucoseEpisode = z.infer<typeof glucoseEpisodeSchema>;
