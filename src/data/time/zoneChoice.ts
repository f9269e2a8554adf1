import { dateOf, HOUR_MS, instantOfWallClock, isInFuture, offsetIn } from "./calendar";

/** Where the patient is known to have been at some instant. */
export interface Place {
  atMs: number;
  zone: string;
}

const agreeAt = (atMs: number, a: string, b: string) => offsetIn(a)(atMs) === offsetIn(b)(atMs);

/**
 * The clocks that a time on `date` may have been read from: the `known` ones, those of that day's places, and those just
 * before and after it. Of zones that show the same time, the first stands for all. `places` are in time order.
 */
export function zonesOn(date: string, places: readonly Place[], known: readonly string[]) {
  const dayOf = ({ atMs, zone }: Place) => dateOf(atMs, zone);
  const near = [
    ...places.filter((place) => dayOf(place) === date),
    places.findLast((place) => dayOf(place) < date),
    places.find((place) => dayOf(place) > date),
  ];
  const zones = [...known, ...near.flatMap((place) => place?.zone ?? [])];
  const noonMs = Date.parse(date) + 12 * HOUR_MS;
  return zones.filter((zone, index) => zones.findIndex((other) => agreeAt(noonMs, zone, other)) === index);
}

/** Further than this from a place, the patient may have travelled. */
const STILL_THERE_MS = 6 * HOUR_MS;

/** One zone must fit better than the next by this much. */
const CLEAR_LEAD_MS = 3 * HOUR_MS;

/** Which of `zones` the patient was in when its clock showed `2027-01-05T08:30`. Null if her entries do not tell. */
export function likelyZone(clock: string, zones: readonly string[], places: readonly Place[], nowMs: number) {
  const [best, next] = zones
    .map((zone) => ({ zone, atMs: instantOfWallClock(clock, zone) }))
    .filter(({ atMs }) => !isInFuture(atMs, nowMs))
    .map(({ zone, atMs }) => {
      const neighbours = [places.findLast((place) => place.atMs <= atMs), places.find((place) => place.atMs > atMs)];
      const gapsMs = neighbours.flatMap((place) =>
        place && agreeAt(atMs, zone, place.zone) ? Math.abs(place.atMs - atMs) : [],
      );
      return { zone, gapMs: gapsMs.length === neighbours.length ? 0 : Math.min(...gapsMs) };
    })
    .sort((a, b) => a.gapMs - b.gapMs);
  // A time that has come nowhere is refused as such, in any zone.
  if (!best || !next) return best?.zone ?? zones[0]!;
  return best.gapMs <= STILL_THERE_MS && next.gapMs - best.gapMs >= CLEAR_LEAD_MS ? best.zone : null;
}
