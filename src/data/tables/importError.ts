import * as m from "#messages";
import type { Failure } from "./result";

/** Ends the reading of a file. The message is for the patient: the cause, then what to do. */
export class ImportError extends Error {
  readonly code: Failure["code"];

  constructor(message: string, options?: ErrorOptions & Pick<Failure, "code">) {
    super(message, options);
    this.code = options?.code;
  }
}

export const noReadings = () => new ImportError(m.import_error_no_readings(), { code: "noReadings" });

/** For a `catch`: turns an import error into a result, and lets every other error pass. */
export function toFailure(error: unknown): Failure {
  if (error instanceof ImportError) return { status: "failed", code: error.code, message: error.message };
  throw error;
}

const MAX_SHOWN_LENGTH = 40;

/** A cell as the patient is shown it: on one short line, without characters that steer a terminal or the text's direction. */
export function shown(cell: string, maxLength = MAX_SHOWN_LENGTH) {
  const text = cell.replace(/[\s\p{Cc}\p{Cf}]+/gu, " ").trim();
  return text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
}

export const quote = (cell: string) => m.import_quoted({ text: shown(cell) });
