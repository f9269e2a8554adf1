import type { TextStyle } from "./pdf/style";
import { baselineIn, type TextRenderer } from "./pdf/textRenderer";

/** 360 dots an inch. */
const PIXELS_PER_POINT = 5;

/** The browser picks the fonts, joins the letters and orders them, none of which jsPDF does. */
export function deviceTextRenderer(): TextRenderer {
  const canvas = document.createElement("canvas");
  const context = canvas.getContext("2d", { willReadFrequently: true })!;

  function contextFor({ weight, size }: TextStyle) {
    const font = `${weight} ${size * PIXELS_PER_POINT}px sans-serif`;
    context.font = font;
    return context;
  }

  return {
    widthOf: (text, style) => contextFor(style).measureText(text).width / PIXELS_PER_POINT,
    pictureOf(text, style) {
      canvas.width = Math.ceil(contextFor(style).measureText(text).width) || 1;
      canvas.height = style.lineHeight * PIXELS_PER_POINT;
      context.fillStyle = "white";
      context.fillRect(0, 0, canvas.width, canvas.height);
      contextFor(style).fillStyle = style.colour;
      context.fillText(text, 0, baselineIn(style) * PIXELS_PER_POINT);
      // jsPDF embeds a JPEG as it is, but decodes a PNG and packs it again.
      return canvas.toDataURL("image/jpeg", 0.85);
    },
  };
}
