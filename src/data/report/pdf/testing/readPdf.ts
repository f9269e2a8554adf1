import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { getDocumentProxy } from "unpdf";
import { foodsOf } from "../../../testing/diaries";
import { reportOutline } from "../../outline/outline";
import { reportPdf } from "../reportPdf";

const roboto = (cut) =>
  readFileSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/roboto/${cut}/Roboto_${cut}.ttf`), "base64");

const FONTS = { normal: roboto("400Regular"), bold: roboto("700Bold") };

/** No more of a JPEG than jsPDF reads: its start, a JFIF header and a frame of one pixel. */
const JPEG = Buffer.from("ffd8ffe000104a46494600010100000100010000ffc0000b080001000101011100ffd9", "hex");

/**
 * Writes the real PDF and reads it back: each page's text on one line, and where each piece of it stands. Node has no
 * canvas, so what a device would draw is given square letters and listed in `drawn`.
 */
export async function readPdf(report, today = report.history) {
  const drawn = [];
  const renderer = {
    widthOf: (text, { size }) => [...text].length * size,
    pictureOf: (text) => (drawn.push(text), `data:image/jpeg;base64,${JPEG.toString("base64")}`),
  };
  const pdf = await getDocumentProxy(new Uint8Array(reportPdf(reportOutline(report, foodsOf(today)), FONTS, renderer)));
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const pieces = (await page.getTextContent()).items
      .filter(({ str }) => str.trim())
      .map(({ str, width, height, transform: [, , , , left, y] }) => {
        const bottom = page.view[3] - y;
        return { text: str, left, right: left + width, top: bottom - 0.75 * height, bottom };
      });
    pages.push({ text: pieces.map(({ text }) => text).join(" "), pieces });
  }
  return { pages, drawn, summary: pages[0].text, text: pages.map(({ text }) => text).join(" ") };
}
