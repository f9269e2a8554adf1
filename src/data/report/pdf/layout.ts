import type { Pen } from "./pen";
import { BODY, PAGE, TEXT, type TextStyle } from "./style";

/** The least that a page break never divides. It is measured before it is drawn, which lets page 1 be fitted. */
export interface Line {
  height: number;
  draw(top: number): void;
}

/** Lines that stay on one page if a page can hold them. */
export type Block = Line[];

export const heightOf = (lines: readonly Line[]) => lines.reduce((sum, line) => sum + line.height, 0);

export const space = (height: number): Line => ({ height, draw() {} });

interface Cell {
  text: string;
  style?: TextStyle;
  /** From the left of the section's body. */
  x?: number;
  width?: number;
  maxLines?: number;
}

/** Texts side by side, each wrapped within its own width. */
export function row(pen: Pen, ...cells: Cell[]): Block {
  const columns = cells.map(({ text, style = TEXT.body, x = 0, width = BODY.width - x, maxLines }) => ({
    lines: pen.wrap(text, style, width, maxLines),
    style,
    left: BODY.left + x,
  }));
  return Array.from({ length: Math.max(...columns.map(({ lines }) => lines.length)) }, (_, index) => ({
    height: Math.max(...columns.map(({ style }) => style.lineHeight)),
    draw(top) {
      for (const { lines, style, left } of columns) if (lines[index]) pen.write(lines[index], style, left, top);
    },
  }));
}

export const paragraph = (pen: Pen, text: string, style: TextStyle = TEXT.body) => row(pen, { text, style });

/** Across the column of section names too. */
export const wideParagraph = (pen: Pen, text: string, style: TextStyle, maxLines?: number) =>
  row(pen, { text, style, maxLines, x: PAGE.left - BODY.left });

/** Draws something more at the top of a block's first line. */
export const decorated = (block: Block, decorate: (top: number) => void): Block =>
  block.map((line, index) => (index > 0 ? line : { ...line, draw: (top) => (decorate(top), line.draw(top)) }));

const SECTION_PADDING = 6;

/** A rule, the name on the left, and the blocks beside it. */
export function section(pen: Pen, name: string, [first = [], ...others]: Block[]): Block[] {
  const opening = decorated([space(SECTION_PADDING), ...first], (top) => {
    pen.rule(top);
    pen.wrap(name, TEXT.label, BODY.left - PAGE.left - 8).forEach((text, index) => {
      pen.write(text, TEXT.label, PAGE.left, top + SECTION_PADDING + index * TEXT.label.lineHeight);
    });
  });
  return [opening, ...others, [space(SECTION_PADDING)]];
}

/** Draws from `top` on, adding pages as needed, and returns where it ended. */
export function flow(pen: Pen, blocks: readonly Block[], top: number) {
  let y = top;
  function makeRoom(height: number) {
    if (y + height <= PAGE.bottom || height > PAGE.bottom - PAGE.top) return;
    pen.doc.addPage();
    y = PAGE.top;
  }
  for (const block of blocks) {
    makeRoom(heightOf(block));
    for (const line of block) {
      makeRoom(line.height);
      line.draw(y);
      y += line.height;
    }
  }
  return y;
}
