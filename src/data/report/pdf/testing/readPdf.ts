import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { foodsOf } from "../../../testing/diaries";
import { reportOutline } from "../../outline/outline";
import { reportPdf } from "../reportPdf";
import { pagesOf } from "./pagesOf";

const roboto = (cut) =>
  readFileSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/roboto/${cut}/Roboto_${cut}.ttf`), "base64");

export const FONTS = { normal: roboto("400Regular"), bold: roboto("700Bold") };

/** No more of a JPEG than jsPDF reads: its start, a JFIF header and a frame of one pixel. */
const JPEG = Buffer.from("ffd8ffe000104a46494600010100000100010000ffc0000b080001000101011100ffd9", "hex");

/**
 * Writes the real PDF and reads it back. Node has no canvas, so what a device would draw is given square letters and
 * listed in `drawn`.
 */
export async function readPdf(report, today = report.history) {
  const drawn = [];
  const renderer = {
    widthOf: (text, { size }) => [...text].length * size,
    pictureOf: (text) => (drawn.push(text), `data:image/jpeg;base64,${JPEG.toString("base64")}`),
  };
  const pages = await pagesOf(reportPdf(reportOutline(report, foodsOf(today)), FONTS, renderer));
  return { pages, drawn, summary: pages[0].text, text: pages.map(({ text }) => text).join(" ") };
}
