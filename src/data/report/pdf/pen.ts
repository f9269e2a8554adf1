import { jsPDF } from "jspdf";
import { COLOURS, PAGE, type TextStyle } from "./style";

/** TrueType files in base64. jsPDF's built-in fonts would corrupt anything beyond Latin-1. */
export type Fonts = Record<TextStyle["weight"], string>;

export const FONT_NAME = "Roboto";

export const MISSING_GLYPH_MARK = "\ufffd";

/** All text goes through a pen, because jsPDF silently drops what the font cannot show. */
export class Pen {
  readonly doc = new jsPDF({ unit: "pt", format: "a4", compress: true, putOnlyUsedFonts: true, floatPrecision: 2 });
  hasMarkedGlyph = false;
  private readonly glyphs: { characterToGlyph(code: number): number };

  constructor(fonts: Fonts) {
    for (const [weight, file] of Object.entries(fonts)) {
      this.doc.addFileToVFS(weight, file).addFont(weight, FONT_NAME, weight);
    }
    this.glyphs = this.doc.setFont(FONT_NAME).getFont().metadata as Pen["glyphs"];
  }

  /** One line of characters that the font has. Accents are composed, since jsPDF cannot place a separate one. */
  printable(text: string) {
    return text
      .replace(/\p{Default_Ignorable_Code_Point}/gu, "")
      .replace(/[\s\p{Cc}]+/gu, " ")
      .trim()
      .normalize("NFC")
      .replace(/[^ -~]/gu, (character) => (this.has(character) ? character : this.standInFor(character)));
  }

  private has(text: string) {
    return [...text].every((character) => this.glyphs.characterToGlyph(character.codePointAt(0)!) !== 0);
  }

  /** Full-width letters and the like have a plain form. Anything else is marked. */
  private standInFor(character: string) {
    const plain = character.normalize("NFKC");
    if (this.has(plain)) return plain;
    this.hasMarkedGlyph = true;
    return MISSING_GLYPH_MARK;
  }

  private use({ size, weight }: TextStyle) {
    return this.doc.setFont(FONT_NAME, weight).setFontSize(size);
  }

  /** A word that is wider than the line is broken. Text beyond `maxLines` gives way to an ellipsis. */
  wrap(text: string, style: TextStyle, width: number, maxLines = Infinity): string[] {
    const lines = this.use(style).splitTextToSize(this.printable(text), width) as string[];
    if (lines.length <= maxLines) return lines;
    const [last] = this.wrap(lines[maxLines - 1]!, style, width - style.size);
    return [...lines.slice(0, maxLines - 1), `${last}…`];
  }

  /** Writes one line, whose box begins at `top`. */
  write(text: string, style: TextStyle, x: number, top: number, align: "left" | "center" | "right" = "left") {
    const baselineY = top + style.lineHeight / 2 + 0.35 * style.size;
    this.use(style).setTextColor(style.colour).text(this.printable(text), x, baselineY, { align });
  }

  rule(y: number, colour = COLOURS.hairline, thickness = 0.5) {
    this.doc.setDrawColor(colour).setLineWidth(thickness).line(PAGE.left, y, PAGE.right, y);
  }

  get page() {
    return this.doc.getCurrentPageInfo().pageNumber;
  }
}
