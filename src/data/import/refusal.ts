/** Ends the reading of a file. The message is for the patient: the cause, then what to do. */
export class Refusal extends Error {}

const MAX_QUOTED_LENGTH = 40;

/** A cell as a message shows it. */
export function quote(cell: string) {
  const text = cell.trim().replace(/\s+/g, " ");
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

export const EXPORT_AGAIN = "Export the file again and import it without opening it in another program.";
