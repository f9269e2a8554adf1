import { BODY, PAGE, TEXT, type TextStyle } from "./style";
import { SHARE_BEFORE_ANCHOR, type Align, type PdfWriter } from "./writer";

/** The least that a page break never divides. It is measured before it is drawn, which lets page 1 be fitted. */
export interface Line {
  height: number;
  draw(top: number): void;
}

/** Lines that stay on one page if a page can hold them. */
export type Block = Line[];

export const heightOf = (lines: readonly Line[]) => lines.reduce((sum, line) => sum + line.height, 0);

export const space = (height: number): Line => ({ height, draw() {} });

export interface Cell {
  /** Each of several texts begins a line. */
  text: string | string[];
  style?: TextStyle;
  /** From the left of the section's body. */
  x?: number;
  width?: number;
  maxLines?: number;
  align?: Align;
}

const UNDIVIDED_LINES = 6;

/** Texts side by side, each wrapped within its own width. */
export function row(pdf: PdfWriter, ...cells: Cell[]): Block {
  const columns = cells.map(({ text, style = TEXT.body, x = 0, width = BODY.width - x, maxLines, align = "left" }) => ({
    lines: [text].flat().flatMap((part) => pdf.wrap(part, style, width, maxLines)),
    style,
    align,
    anchor: BODY.left + x + SHARE_BEFORE_ANCHOR[align] * width,
  }));
  const count = Math.max(...columns.map(({ lines }) => lines.length));
  const lineHeight = Math.max(...columns.map(({ style }) => style.lineHeight));
  // Cell by cell, which is the order in which a screen reader or a search then finds the text.
  return Array.from({ length: Math.ceil(count / UNDIVIDED_LINES) }, (_, index) => {
    const first = index * UNDIVIDED_LINES;
    return {
      height: lineHeight * Math.min(UNDIVIDED_LINES, count - first),
      draw(top) {
        for (const { lines, style, anchor, align } of columns) {
          lines.slice(first, first + UNDIVIDED_LINES).forEach((line, at) => {
            if (line) pdf.write(line, style, anchor, top + at * lineHeight, align);
          });
        }
      },
    };
  });
}

export const paragraph = (pdf: PdfWriter, text: string, style: TextStyle = TEXT.body) => row(pdf, { text, style });

/** Where the column of section names begins, from the left of the body. */
export const MARGIN_X = PAGE.left - BODY.left;

/** Across the column of section names too. */
export const wideParagraph = (pdf: PdfWriter, text: string, style: TextStyle, maxLines?: number) =>
  row(pdf, { text, style, maxLines, x: MARGIN_X });

/** Draws something more at the top of a block's first line. */
export const decorated = (block: Block, decorate: (top: number) => void): Block =>
  block.map((line, index) => (index > 0 ? line : { ...line, draw: (top) => (decorate(top), line.draw(top)) }));

const SECTION_PADDING = 5;

/** A rule, the name on the left, and the blocks beside it. */
export function section(pdf: PdfWriter, name: string, [first = [], ...others]: Block[]): Block[] {
  const opening = decorated([space(SECTION_PADDING), ...first], (top) => {
    pdf.rule(top);
    pdf.wrap(name, TEXT.label, BODY.nameWidth).forEach((text, index) => {
      pdf.write(text, TEXT.label, PAGE.left, top + SECTION_PADDING + index * TEXT.label.lineHeight);
    });
  });
  return [opening, ...others, [space(SECTION_PADDING)]];
}

/** Draws from `top` on, and returns where it ended. Each page that it adds begins with `header`. */
export function flow(pdf: PdfWriter, blocks: readonly Block[], top: number, header: Block = []) {
  let y = top;
  function makeRoom(height: number) {
    if (y + height <= PAGE.bottom || height > PAGE.bottom - PAGE.top - heightOf(header)) return;
    pdf.doc.addPage();
    y = flow(pdf, [header], PAGE.top);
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
