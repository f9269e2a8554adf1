import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { getDocumentProxy } from "unpdf";
import { foodsOf } from "../../../therapy/testing/diaries";
import { reportOutline } from "../../outline";
import { reportPdf } from "../reportPdf";

const roboto = (cut) =>
  readFileSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/roboto/${cut}/Roboto_${cut}.ttf`), "base64");

const FONTS = { normal: roboto("400Regular"), bold: roboto("700Bold") };

/** Writes the real PDF and reads it back: each page's text on one line, and where each piece of it stands. */
export async function readPdf(report, today = report.history) {
  const pdf = await getDocumentProxy(new Uint8Array(reportPdf(reportOutline(report, today, foodsOf(today)), FONTS)));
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
  return { pages, summary: pages[0].text, text: pages.map(({ text }) => text).join(" ") };
}
