import type { Table } from "./tables";
import { parseWhen } from "./times";

const DETAILS = ["pain (0-10)", "", "", "symptoms", "symptoms", "symptoms", ""];
const MEDICINES = ["helpful", "somewhat helpful", "unhelpful", "unsure"].map((relief) => `${relief} medication`);
const REST = [...DETAILS, ...MEDICINES, "", "", "", "", "notes"];

/** The columns that are read, by how many the export has. The place of an attack is not among them. */
const HEADERS = [
  ["#", "started", "lasted", ...REST],
  ["#", "started", "lasted", "", "", "", "type", "", ...REST],
];

/** The app translates its header, so its columns go by their places. Any other table is left as it is. */
export function asMigraineBuddy(table: Table): Table | undefined {
  const { header, rows } = table;
  const known = HEADERS.find(({ length }) => length === header.findLastIndex(Boolean) + 1);
  const fits = header[0] === "#" && rows.some(({ cells }) => parseWhen(cells[1] ?? "")?.start.clockMs !== undefined);
  const hasMovedColumns = header.includes("Notes") && header.findLast(Boolean) !== "Notes";
  return known && fits && !hasMovedColumns ? { ...table, header: known } : undefined;
}
