import { getLocale } from "#language";
import * as m from "#messages";
import { jsPDF } from "jspdf";
import { memoize } from "../../memoize";
import { COLOURS, PAGE, type TextStyle } from "./style";
import { baselineIn, breakLines, runsOf, type Run, type TextRenderer } from "./textRenderer";

/** TrueType files in base64. jsPDF's built-in fonts would corrupt anything beyond Latin-1. */
export type Fonts = Record<TextStyle["weight"], string>;

export type Align = "left" | "center" | "right";

const FONT_NAME = "Roboto";

export const SHARE_BEFORE_ANCHOR: Record<Align, number> = { left: 0, center: 0.5, right: 1 };

/** All text goes through this, because jsPDF silently drops what the font cannot show. */
export class PdfWriter {
  // Compression would take a fifth of the time, to save about 200 kB.
  readonly doc = new jsPDF({ unit: "pt", format: "a4", putOnlyUsedFonts: true, floatPrecision: 2 });
  private readonly glyphs: { characterToGlyph(code: number): number };
  private style?: TextStyle;

  constructor(
    fonts: Fonts,
    private readonly renderer: TextRenderer,
  ) {
    for (const [weight, file] of Object.entries(fonts)) {
      this.doc.addFileToVFS(weight, file).addFont(weight, FONT_NAME, weight);
    }
    this.glyphs = this.doc.setFont(FONT_NAME).getFont().metadata as PdfWriter["glyphs"];
  }

  private readonly has = (text: string) =>
    (text.match(/[^ -~]/gu) ?? []).every((character) => this.glyphs.characterToGlyph(character.codePointAt(0)!) !== 0);

  /**
   * One line without invisible characters, except the joiners that shape a script which the device draws. Accents are
   * composed, since jsPDF cannot place a separate one.
   */
  private readonly printable = memoize((text: string) =>
    text
      .replace(/(?<=(.?))\p{Default_Ignorable_Code_Point}/gu, (invisible, before: string) =>
        /\p{Join_Control}|\p{Variation_Selector}/u.test(invisible) && !this.has(before) ? invisible : "",
      )
      .replace(/[\s\p{Cc}]+/gu, " ")
      .trim()
      .normalize("NFC"),
  );

  private use(style: TextStyle) {
    if (style !== this.style)
      this.doc.setFont(FONT_NAME, style.weight).setFontSize(style.size).setTextColor(style.colour);
    this.style = style;
    return this.doc;
  }

  private widthOfRun({ text, isDrawn }: Run, style: TextStyle) {
    return isDrawn ? this.renderer.widthOf(text, style) : this.use(style).getTextWidth(text);
  }

  widthOf(line: string, style: TextStyle) {
    return runsOf(line, this.has).reduce((sum, run) => sum + this.widthOfRun(run, style), 0);
  }

  private readonly linesOf = memoize((_key: string, text: string, style: TextStyle, width: number) =>
    this.has(text)
      ? (this.use(style).splitTextToSize(text, width) as string[])
      : breakLines(text, (line) => this.widthOf(line, style) <= width),
  );

  /** A word that is wider than the line is broken. Text beyond `maxLines` gives way to an ellipsis. */
  wrap(text: string, style: TextStyle, width: number, maxLines = Infinity): string[] {
    const printable = this.printable(text);
    const lines = this.linesOf(`${style.weight} ${style.size} ${width} ${printable}`, printable, style, width);
    if (lines.length <= maxLines) return lines;
    const [last] = this.wrap(lines[maxLines - 1]!, style, width - style.size);
    return [...lines.slice(0, maxLines - 1), `${last}…`];
  }

  /** Writes one line, whose box begins at `top`. */
  write(text: string, style: TextStyle, x: number, top: number, align: Align = "left") {
    const line = this.printable(text);
    let left = align === "left" ? x : x - SHARE_BEFORE_ANCHOR[align] * this.widthOf(line, style);
    runsOf(line, this.has).forEach((run, index, runs) => {
      if (run.isDrawn) this.draw(run, style, left, top);
      else this.use(style).text(run.text, left, top + baselineIn(style));
      if (index < runs.length - 1) left += this.widthOfRun(run, style);
    });
  }

  private readonly pictureOf = memoize((_key: string, text: string, style: TextStyle) =>
    this.renderer.pictureOf(text, style),
  );

  private draw(run: Run, style: TextStyle, left: number, top: number) {
    const key = JSON.stringify([run.text, style]);
    this.doc.addImage(
      this.pictureOf(key, run.text, style),
      "JPEG",
      left,
      top,
      this.widthOfRun(run, style),
      style.lineHeight,
      key,
    );
  }

  describe(title: string) {
    this.doc.setProperties({ title, creator: m.app_name() }).setLanguage(getLocale());
  }

  rule(y: number, colour = COLOURS.hairline, thickness = 0.5) {
    this.doc.setDrawColor(colour).setLineWidth(thickness).line(PAGE.left, y, PAGE.right, y);
  }

  get page() {
    return this.doc.getCurrentPageInfo().pageNumber;
  }
}
