import { isDated } from "./columns";
import { refuseOtherFormats } from "./otherFormats";
import { firstRows, splitRows } from "./rows";

const DELIMITERS = ["\t", ";", ",", "|"];
const START_CHARACTERS = 30_000;
const START_ROWS = 100;

/** Titles and decimal commas mislead a count of separators. The right one is that which sets the dates free. */
function splitText(text: string) {
  const start = text.slice(0, START_CHARACTERS);
  const scores = DELIMITERS.map((delimiter) => {
    const rows = start.includes(delimiter) ? firstRows(splitRows(start, delimiter), START_ROWS) : [];
    return rows.filter(isDated).length + rows.filter(({ width }) => width > 1).length / 1000;
  });
  return splitRows(text, DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ",");
}

export function rowsOfText(text: string) {
  refuseOtherFormats(text);
  return splitText(text.replace(/^\uFEFF+/, ""));
}
