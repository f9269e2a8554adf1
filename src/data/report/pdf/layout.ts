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
  /** Up to the next cell by default. */
  width?: number;
  maxLines?: number;
  align?: Align;
}

const UNDIVIDED_LINES = 6;
const CELL_GAP = 4;

function sizedToFit(pdf: PdfWriter, texts: string[], style: TextStyle, width: number) {
  if (!style.minSize) return style;
  const widest = Math.max(...texts.flatMap((text) => text.split(" ")).map((word) => pdf.widthOf(word, style)));
  const size = Math.floor((10 * style.size * width) / widest) / 10;
  return size < style.size ? { ...style, size: Math.max(size, style.minSize) } : style;
}

/** Texts side by side, each wrapped within its own width. */
export function row(pdf: PdfWriter, ...cells: Cell[]): Block {
  const columns = cells.map((cell, index) => {
    const nextX = cells[index + 1]?.x;
    const { x = 0, width = (nextX ? nextX - CELL_GAP : BODY.width) - x, maxLines, align = "left" } = cell;
    const texts = [cell.text].flat();
    const style = sizedToFit(pdf, texts, cell.style ?? TEXT.body, width);
    const lines = texts.flatMap((text) => pdf.wrap(text, style, width, maxLines));
    return { lines, style, align, anchor: BODY.left + x + SHARE_BEFORE_ANCHOR[align] * width };
  });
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

/** A rule, the name on the left, and the blocks beside it. A name of two lines stays clear of the next section. */
export function section(pdf: PdfWriter, name: string, blocks: Block[]): Block[] {
  const [first = [], ...others] = blocks;
  const style = sizedToFit(pdf, [name], TEXT.label, BODY.nameWidth);
  const lines = pdf.wrap(name, style, BODY.nameWidth);
  const opening = decorated([space(SECTION_PADDING), ...first], (top) => {
    pdf.rule(top);
    lines.forEach((text, index) => pdf.write(text, style, PAGE.left, top + SECTION_PADDING + index * style.lineHeight));
  });
  const overhang = Math.max(0, lines.length * style.lineHeight - heightOf(blocks.flat()));
  return [opening, ...others, [space(overhang + SECTION_PADDING)]];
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
