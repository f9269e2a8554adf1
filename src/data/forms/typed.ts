import * as z from "zod";

// What people type, turned into what the record schemas take. The limits themselves are in those schemas.

/** `5,6` and `5.6` alike, with or without the field's own unit after it. NaN for anything else. */
export function typedNumber(typed: string, unitLabel = "") {
  const plain = typed.normalize("NFKC").toLowerCase().trim().replace(/[,٫]/, ".");
  const [, digits, unit = ""] = /^(\d+\.?\d*|\.\d+)\s*(\S*)$/.exec(plain) ?? [];
  return unitLabel.toLowerCase().startsWith(unit) ? Number(digits) : NaN;
}

export function refuse(context: z.RefinementCtx, message: string, ...path: PropertyKey[]) {
  context.addIssue({ code: "custom", message, path });
  return z.NEVER;
}

export const trimmedOrNull = z.string().transform((typed) => typed.trim() || null);

/** The entries of a typed list. A comma between digits is a decimal mark, as in "2,5 mg". */
export const splitList = (typed: string) =>
  typed
    .split(/[;\n，、]|,(?!\d)|(?<!\d),/)
    .map((entry) => entry.trim())
    .filter((entry) => entry !== "");
