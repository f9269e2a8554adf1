import * as m from "#messages";
import { formatTimeOfDay } from "../../format/dates";
import type { HeadacheDay } from "../../schema/headache";
import { DAY_DETAILS, type DayDetail, type Duration } from "../../schema/headacheVocabulary";
import { hasHeadache, intensityOf, kindOf, type DayKind } from "../rules/days";

export const DAY_KIND_LABELS: Record<DayKind, () => string> = {
  migraine: m.headache_kind_migraine,
  otherHeadache: m.headache_kind_other,
  free: m.headache_kind_free,
  unknown: m.headache_kind_unknown,
};

export const DURATION_LABELS: Record<Duration, () => string> = {
  under4h: m.headache_duration_short,
  "4to12h": m.headache_duration_medium,
  over12h: m.headache_duration_long,
};

export const DETAIL_LABELS: Record<DayDetail, () => string> = {
  aura: m.headache_detail_aura,
  nausea: m.headache_detail_nausea,
  vomiting: m.headache_detail_vomiting,
  light: m.headache_detail_light,
  noise: m.headache_detail_noise,
  lightAndNoise: m.headache_detail_light_and_noise,
  period: m.headache_detail_period,
  dayLost: m.headache_detail_day_lost,
};

export function dayTitle(day: HeadacheDay | null) {
  const kind = kindOf(day);
  const intensity = intensityOf(day);
  if (intensity !== null) return m.headache_day_migraine({ intensity });
  return day && kind === "unknown" ? m.headache_day_no_migraine() : DAY_KIND_LABELS[kind]();
}

function timesOf({ isContinued, startTime, endTime }: HeadacheDay, format: (time: string) => string) {
  const start = isContinued ? m.attack_continued_label() : startTime && m.attack_began_at({ time: format(startTime) });
  return [start, endTime && m.attack_ended_at({ time: format(endTime) })];
}

export function dayDetails(day: HeadacheDay, formatTime = formatTimeOfDay) {
  if (!hasHeadache(day)) return [];
  const details = DAY_DETAILS.filter((detail) => day[detail]).map((detail) => DETAIL_LABELS[detail]());
  const course = [...timesOf(day, formatTime), day.duration && DURATION_LABELS[day.duration]()];
  return [...course.flatMap((part) => part ?? []), ...details];
}
