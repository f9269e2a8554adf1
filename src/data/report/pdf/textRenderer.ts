import type { TextStyle } from "./style";

/** Text in the device's own fonts, for the scripts that the PDF's typeface lacks. Lengths are in points. */
export interface TextRenderer {
  widthOf(text: string, style: TextStyle): number;
  /** A JPEG of the text on white, as a data URL. It is as wide as the text and one line high. */
  pictureOf(text: string, style: TextStyle): string;
}

/** From the top of a line to where its letters stand. */
export const baselineIn = ({ lineHeight, size }: TextStyle) => lineHeight / 2 + 0.35 * size;

/** A stretch of a line that is either set in the typeface or drawn by the device. */
export interface Run {
  text: string;
  isDrawn: boolean;
}

const graphemes = (text: string) => Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);

/** Spaces, digits and signs between drawn characters are drawn with them, which keeps right-to-left words in order. */
export function runsOf(line: string, isInTypeface: (text: string) => boolean): Run[] {
  if (isInTypeface(line)) return [{ text: line, isDrawn: false }];
  const runs: Run[] = [];
  for (const text of graphemes(line)) {
    const run = { text, isDrawn: !isInTypeface(text) };
    if (run.isDrawn && runs.length > 1 && !runs.at(-1)!.isDrawn && !/\p{L}/u.test(runs.at(-1)!.text)) {
      run.text = runs.pop()!.text + text;
    }
    if (runs.at(-1)?.isDrawn === run.isDrawn) runs.at(-1)!.text += run.text;
    else runs.push(run);
  }
  return runs;
}

/** Breaks at spaces, and within a word only if it is wider than the line, as a sentence in Chinese can be. */
export function breakLines(text: string, fits: (line: string) => boolean) {
  const lines = [""];
  const pieces = text.split(/(?= )/).flatMap((word) => (fits(word) ? word : graphemes(word)));
  for (const piece of pieces) {
    if (lines.at(-1) === "" || fits(lines.at(-1) + piece)) lines[lines.length - 1] += piece;
    else lines.push(piece.trimStart());
  }
  return lines;
}
