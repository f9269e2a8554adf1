// What one cell says about a headache.
import { memoize } from "../../memoize";
import type { Meaning } from "./result";
import { FREE, HEADACHE, MIGRAINE, NEGATION, NO, OTHER_HEADACHE, plain, STRENGTH, SYMPTOMS, YES } from "./words";

/** "noMigraine" leaves other headaches open. */
export type Kind = Exclude<Meaning, "nothing"> | "noMigraine";

/** The worst first. */
const KINDS: Kind[] = ["migraine", "otherHeadache", "free", "noMigraine"];

export const worstOf = (kinds: (Kind | undefined)[]) => KINDS.find((kind) => kinds.includes(kind));

/** A list's items, each without what it denies: "migraine without aura" gives "migraine". */
export const statementsIn = (cell: string) =>
  plain(cell.slice(0, 500))
    .split(/[,;+]/)
    .map((item) => {
      const at = item.search(NEGATION);
      return at < 0
        ? { stated: item.trim(), denied: "" }
        : { stated: item.slice(0, at).trim(), denied: item.slice(at) };
    });

export const kindIn = memoize((cell: string) =>
  worstOf(
    statementsIn(cell).map(({ stated, denied }) => {
      if (/migraine[ -]?free|migr.{1,2}nefrei/.test(stated)) return "noMigraine";
      if (FREE.test(stated)) return "free";
      const isOther = OTHER_HEADACHE.test(stated) || HEADACHE.test(stated);
      if (/migr|emicr/.test(stated) || SYMPTOMS.aura.test(stated) || (!isOther && MIGRAINE.test(stated)))
        return "migraine";
      if (isOther) return "otherHeadache";
      return HEADACHE.test(denied) || /pain|schmerz/.test(denied)
        ? "free"
        : MIGRAINE.test(denied)
          ? "noMigraine"
          : undefined;
    }),
  ),
);

/** A tick, a yes or no, or a strength such as "7", "6-7", "3/5" or "severe". */
export const readMark = memoize((cell: string): { isYes: boolean; level?: number; outOf?: number } | null => {
  const text = plain(cell.slice(0, 100));
  const [, lower, upper, outOf] =
    /^(?:(?:yes|ja)\W+)?(\d{1,3}(?:[.,]\d+)?)(?: ?(?:[-–]|bis|to) ?(\d\d?))?(?: ?(?:\/|of|out of|von) ?(\d+))?(?![\d:./-])/.exec(
      text,
    ) ?? [];
  if (lower !== undefined) {
    const level = Number((upper ?? lower).replace(",", "."));
    return { isYes: level > 0, level, outOf: outOf === undefined ? undefined : Number(outOf) };
  }
  if (YES.test(text) || STRENGTH.test(text)) return { isYes: true };
  return NO.test(text) ? { isYes: false } : null;
});
