import * as m from "#messages";
import * as z from "zod";
import { filledText, instant, isStorable, parsePlainly } from "./fields";
import { isValidId } from "./ids";
import { KINDS } from "./kinds";
import { dataSchemas, lineageSchema, type Change } from "./records";

export const envelopeSchema = z.object({
  kind: z.enum(KINDS),
  id: filledText(100),
  updatedAt: instant,
  deleted: z.boolean(),
  data: z.unknown().optional(),
  lineage: lineageSchema.optional(),
});

export const undoneSchema = z.object({ undone: z.literal(true) });

const invalidAt = (path: PropertyKey[]) =>
  path.length > 0 ? m.invalid_record_field({ field: path.join(" ") }) : m.invalid_record_shape();

function describe({ issues: [issue] }: z.ZodError) {
  return issue && issue.message !== m.invalid_value() ? issue.message : invalidAt(issue?.path ?? []);
}

const MAX_UNKNOWN_VALUES = 100;
const MAX_UNKNOWN_CHARACTERS = 4000;

/** Stops at the first value past a limit, so that neither size nor depth can cost time. */
function isSmallAndStorable(fields: object) {
  const values: unknown[] = [fields];
  let characters = 0;
  for (const value of values) {
    if (Array.isArray(value) && value.length > MAX_UNKNOWN_VALUES) return false;
    const keys = typeof value === "object" && value !== null ? Object.keys(value) : [];
    if (values.length - 1 + keys.length > MAX_UNKNOWN_VALUES) return false;
    for (const text of typeof value === "string" ? [value] : Array.isArray(value) ? [] : keys) {
      characters += text.length;
      if (characters > MAX_UNKNOWN_CHARACTERS || !isStorable(text)) return false;
    }
    values.push(...keys.map((key) => (value as Record<string, unknown>)[key]));
  }
  return true;
}

/** Checks one change by itself, so that a bad record holds up no other. */
export function parseChange(input: unknown): { change: Change } | { message: string } {
  const envelope = parsePlainly(envelopeSchema, input);
  if (!envelope.success) return { message: describe(envelope.error) };
  const { kind, id, updatedAt, deleted, data, lineage } = envelope.data;
  // A program that edits a pulled record sends its lineage back under a new stamp. That lineage lacks the edit.
  const isOwnLineage = lineage?.some(({ stampMs }) => stampMs === Date.parse(updatedAt));
  const holding = (data: object | null) => ({
    change: { kind, id, updatedAt, deleted, data, ...(isOwnLineage && { lineage }) } as Change,
  });
  if (deleted) return holding(undoneSchema.safeParse(data).data ?? null);

  const parsed = parsePlainly(dataSchemas[kind], data);
  if (!parsed.success) return { message: describe(parsed.error) };
  if (!isValidId(kind, id, parsed.data)) return { message: invalidAt(["id"]) };

  // Fields of a later release are kept as they are, for the phones that know them.
  const sent = data as Record<string, unknown>;
  const unknownKeys = Object.keys(sent).filter((key) => !Object.hasOwn(parsed.data, key));
  if (unknownKeys.length === 0) return holding(parsed.data);
  const unknown = Object.fromEntries(unknownKeys.slice(0, MAX_UNKNOWN_VALUES + 1).map((key) => [key, sent[key]]));
  if (!isSmallAndStorable(unknown)) return { message: m.invalid_record_size() };
  return holding({ ...unknown, ...parsed.data });
}
