// From a diary's rows to the app's entries: one for each day, and one for each medicine on it.
import { group } from "d3-array";
import { medicineKey } from "../../medicine/rules/medicineDays";
import type { HeadacheDay, Intake } from "../../schema/headache";
import { MAX_DOSES, type DayDetail } from "../../schema/headacheVocabulary";
import { DAY_MS, HOUR_MS, toInstant } from "../../time/calendar";
import { daysOf, type Course } from "./course";
import { worstOf, type Kind } from "./marks";
import { classOfName, type Taken } from "./medicines";

export interface Episode extends Course {
  /** Undefined for a row that has only medicines. */
  kind?: Kind;
  intensity?: number;
  details: DayDetail[];
  medicines: Taken[];
  note: string;
}

export const MAX_NOTE_LENGTH = 2000;

/** The database refuses a NUL, and half of a pair that a cut has left. */
const storable = (text: string) => text.replace(/\0|\p{Surrogate}/gu, "");

const timeOfDay = (ms: number) => toInstant(ms).slice(11, 16);

const durationOf = (ms: number) => (ms < 4 * HOUR_MS ? "under4h" : ms <= 12 * HOUR_MS ? "4to12h" : "over12h");

/** Symptoms and notes have no date of their own, so like medicines they go on an attack's first day. */
const sharesOf = (episode: Episode) =>
  daysOf(episode).map((day, place, { length }) => ({ ...day, episode, isFirst: place === 0, isAlone: length === 1 }));

type Share = ReturnType<typeof sharesOf>[number];

function timesOf(shares: Share[], dayMs: number): Partial<HeadacheDay> {
  const attacks = shares.map(({ episode }) => episode);
  const startMs = Math.min(...attacks.map(({ startMs }) => startMs));
  const endMs = Math.max(...attacks.map(({ endMs = Infinity }) => endMs));
  const isTimed = ({ episode, isAlone }: Share) =>
    (episode.isStartKnown && episode.isEndKnown) || (isAlone && episode.hasLength);
  const heldMs = shares.reduce((sum, share) => sum + share.heldMs, 0);
  return {
    ...(shares.some(({ isFirst }) => !isFirst) && { isContinued: true }),
    ...(startMs >= dayMs && attacks.every(({ isStartKnown }) => isStartKnown) && { startTime: timeOfDay(startMs) }),
    ...(endMs < dayMs + DAY_MS && attacks.every(({ isEndKnown }) => isEndKnown) && { endTime: timeOfDay(endMs) }),
    ...(shares.every(isTimed) && heldMs > 0 && { duration: durationOf(Math.min(heldMs, endMs - startMs)) }),
  };
}

/** Of several rows for one day, the worst counts. */
function dayOf(date: string, all: Share[]): HeadacheDay {
  const kind = worstOf(all.map(({ episode }) => episode.kind));
  const shares = all.filter(({ episode }) => episode.kind === kind);
  const notes = new Set(all.flatMap(({ episode, isFirst }) => (isFirst && episode.note) || []));
  const day = { date, intensity: null, note: storable([...notes].join("\n").slice(0, MAX_NOTE_LENGTH)) || null };
  if (kind === "noMigraine") return day;
  if (kind === "free") return { ...day, headacheFree: true };

  const details = all.flatMap(({ episode, isFirst }) => (isFirst ? episode.details : []));
  const attack = {
    ...day,
    ...timesOf(shares, Date.parse(date)),
    ...Object.fromEntries(details.map((detail) => [detail, true])),
  };
  if (kind === "otherHeadache") return { ...attack, otherHeadache: true };
  const rated = shares.flatMap(({ episode }) => episode.intensity ?? []);
  return { ...attack, intensity: Math.max(0, ...rated), ...(rated.length === 0 && { isUnrated: true }) };
}

function intakesOf(date: string, shares: Share[]): Intake[] {
  const doses = shares.flatMap(({ episode, isFirst, dayMs }) =>
    (isFirst ? episode.medicines : []).map(({ clockMs, ...taken }) => {
      // An earlier time than the attack's start may be one of the next day.
      const isOnThisDay =
        clockMs !== undefined && clockMs < DAY_MS && episode.startMs >= dayMs && dayMs + clockMs >= episode.startMs;
      return { ...taken, name: storable(taken.name), time: isOnThisDay ? timeOfDay(clockMs) : undefined };
    }),
  );
  return Array.from(group(doses, ({ name }) => medicineKey(name)).values(), (same) => {
    const { name } = same[0]!;
    const doseTimes = [...new Set(same.flatMap(({ time }) => time ?? []))].slice(0, MAX_DOSES);
    const helped = same.findLast((dose) => dose.helped)?.helped ?? null;
    return { date, name, medicineClass: classOfName(name), helped, ...(doseTimes.length > 0 && { doseTimes }) };
  });
}

export function toEntries(episodes: Episode[]) {
  const byDate = [...group(episodes.flatMap(sharesOf), ({ date }) => date)].sort(([a], [b]) => (a < b ? -1 : 1));
  return {
    days: byDate
      .filter(([, shares]) => shares.some(({ episode }) => episode.kind))
      .map(([date, shares]) => dayOf(date, shares)),
    intakes: byDate.flatMap(([date, shares]) => intakesOf(date, shares)),
  };
}
