import * as m from "#messages";
import { decorated, heightOf, section, type Block, type Line } from "./layout";
import { BODY, TEXT } from "./style";
import type { PdfWriter } from "./writer";

/** A section of page 1 that can do with fewer of its items, or with none. */
export interface Part {
  name: string;
  head?: Block[];
  items: Block[];
  foot?: Block[];
  /** Its items are in time order, so the last ones stay. */
  keepsLatest?: boolean;
}

/** Cut this part, as far as it takes but to no fewer items than this. */
export type Cut = [part: Part, downTo: number];

/**
 * Makes the cuts in their order until the parts fit into `height`. A part that was cut is given whole in `continued`,
 * which must be drawn first, since page 1 names the pages that it lands on.
 */
export function fit(pdf: PdfWriter, parts: Part[], cuts: Cut[], height: number) {
  const shown = new Map(parts.map((part) => [part, part.items.length]));
  const pages = new Map<Part, number>();

  function pointerTo(part: Part, count: number): Line {
    const pointer = count === 0 ? m.pdf_see_page : part.keepsLatest ? m.pdf_earlier_on_page : m.pdf_rest_on_page;
    const draw = (top: number) => pdf.write(pointer({ page: pages.get(part)! }), TEXT.soft, BODY.left, top);
    return { height: TEXT.soft.lineHeight, draw };
  }

  function blocksOf(part: Part, count = shown.get(part)!) {
    const { name, head = [], items, foot = [], keepsLatest } = part;
    if (count === items.length) return count === 0 ? [] : section(pdf, name, [...head, ...items, ...foot]);
    const pointer = [pointerTo(part, count)];
    const kept = keepsLatest ? items.slice(-count) : items.slice(0, count);
    return section(pdf, name, count === 0 ? [pointer] : [...head, ...kept, pointer, ...foot]);
  }

  const heights = new Map(parts.map((part) => [part, heightOf(blocksOf(part).flat())]));
  const isTooLong = () => [...heights.values()].reduce((sum, one) => sum + one) > height;
  for (const [part, downTo] of cuts) {
    while (shown.get(part)! > downTo && isTooLong()) {
      shown.set(part, shown.get(part)! - 1);
      heights.set(part, heightOf(blocksOf(part).flat()));
    }
  }

  const continued = parts
    .filter((part) => shown.get(part)! < part.items.length)
    .flatMap((part) => {
      const [opening = [], ...others] = blocksOf(part, part.items.length);
      const whole = [decorated(opening, () => pages.set(part, pdf.page)), ...others];
      // A table or a calendar stays on one page with its heads and its key.
      return part.head ? [whole.flat()] : whole;
    });
  return { fitted: parts.flatMap((part) => blocksOf(part)), continued };
}
