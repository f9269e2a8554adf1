import type { Rating } from "../../schema/vocabulary";

/** In points on A4. The foot is deep enough that nothing is lost on US Letter, which is 50 points shorter. */
export const PAGE = { left: 48, right: 547, top: 60, bottom: 752, bannerY: 42, footerY: 763 };

/** Each section has its name in a column on the left, as on a form, and its body here. */
export const BODY = { left: 120, width: PAGE.right - 120, nameWidth: 68 };

export const COLOURS = {
  ink: "#1f2a36",
  soft: "#505e6d",
  hairline: "#b9c3cd",
  outline: "#8a96a2",
  shade: "#d5dce3",
  accent: "#39597a",
  migraine: "#453770",
  paper: "#ffffff",
  amberTint: "#d0b06a",
};

export const RATING_COLOURS: Record<Rating, string> = { green: "#2c664b", amber: "#7d5a0e", red: "#9a3f36" };

export interface TextStyle {
  size: number;
  lineHeight: number;
  weight: "normal" | "bold";
  colour: string;
  /** For a name in a narrow column: it is set smaller, down to this, before one of its words is broken. */
  minSize?: number;
}

export const TEXT = {
  title: { size: 17, lineHeight: 22, weight: "bold", colour: COLOURS.ink },
  heading: { size: 13, lineHeight: 20, weight: "bold", colour: COLOURS.ink },
  patient: { size: 11, lineHeight: 15, weight: "bold", colour: COLOURS.ink },
  label: { size: 9, minSize: 6.5, lineHeight: 12, weight: "bold", colour: COLOURS.accent },
  strong: { size: 9, lineHeight: 12, weight: "bold", colour: COLOURS.ink },
  body: { size: 9, lineHeight: 12, weight: "normal", colour: COLOURS.ink },
  soft: { size: 9, lineHeight: 12, weight: "normal", colour: COLOURS.soft },
  table: { size: 8.5, lineHeight: 10.5, weight: "normal", colour: COLOURS.ink },
  figure: { size: 8.5, lineHeight: 10.5, weight: "bold", colour: COLOURS.ink },
  column: { size: 7.5, minSize: 5, lineHeight: 9, weight: "bold", colour: COLOURS.accent },
  tiny: { size: 7, lineHeight: 9, weight: "normal", colour: COLOURS.soft },
  onDark: { size: 7, lineHeight: 9, weight: "bold", colour: COLOURS.paper },
  note: { size: 8, lineHeight: 10.5, weight: "normal", colour: COLOURS.soft },
} satisfies Record<string, TextStyle>;
