/** Ends the reading of a file. The message is for the patient: the cause, then what to do. */
export class ImportError extends Error {}

/** For a `catch`: turns an import error into a result, and lets every other error pass. */
export function toFailure(error: unknown) {
  if (error instanceof ImportError) return { status: "failed", message: error.message } as const;
  throw error;
}

const MAX_SHOWN_LENGTH = 40;

/** A cell as the patient is shown it: on one short line, without characters that steer a terminal or the text's direction. */
export function shown(cell: string, maxLength = MAX_SHOWN_LENGTH) {
  const text = cell.replace(/[\s\p{Cc}\p{Cf}]+/gu, " ").trim();
  return text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
}

export const quote = (cell: string) => `“${shown(cell)}”`;

export const EXPORT_AGAIN = "Export the file again and import it without opening it in another program.";
