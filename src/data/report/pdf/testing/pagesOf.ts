import { getDocumentProxy } from "unpdf";

/** Each page's text on one line, and where each piece of it stands. */
export async function pagesOf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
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
  return pages;
}

/** What is printed over something else, or where A4 or Letter, centred or not, would cut it off. */
export function misplacedOn({ pieces }) {
  const isOutside = (one) => one.left < 36 || one.right > 559 || one.top < 43 || one.bottom > 774;
  const collides = (a, b) =>
    a !== b && a.left < b.right - 1 && b.left < a.right - 1 && a.top < b.bottom && b.top < a.bottom;
  return pieces.filter((one) => isOutside(one) || pieces.some((other) => collides(one, other)));
}
