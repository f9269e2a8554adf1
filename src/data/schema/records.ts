import * as z from "zod";
import { importSchema, mealSchema, migraineDaySchema, readingSchema } from "./diary";
import { calendarDate, filledText, instant } from "./fields";
import { historyDraftSchema, historySchema } from "./history";
import { isValidId } from "./ids";
import { KINDS, type Kind } from "./protocol";
import { reportSchema } from "./report";
import { UNITS } from "./units";

const dataSchemas = {
  consent: z.object({ consentAt: instant, wordingVersion: z.int().min(1) }),
  /** `earlier` holds the starts of earlier tests, oldest first. */
  testStart: z.object({ date: calendarDate, earlier: z.array(calendarDate).max(1000) }),
  unit: z.object({ unit: z.enum(UNITS) }),
  history: historySchema,
  historyDraft: historyDraftSchema,
  meal: mealSchema,
  migraineDay: migraineDaySchema,
  report: reportSchema,
  recommendation: z.object({ tried: z.boolean(), dismissed: z.boolean() }),
  import: importSchema,
  reading: readingSchema,
} satisfies Record<Kind, z.ZodType>;

export type DataOf<K extends Kind> = z.infer<(typeof dataSchemas)[K]>;

/** A tombstone keeps nothing of its record, except that an undone import left it. */
export type TombstoneData = { undone: true } | null;

type LiveRecord<K extends Kind> = { id: string; updatedAt: string; deleted: false; data: DataOf<K> };
type Tombstone = { id: string; updatedAt: string; deleted: true; data: TombstoneData };
export type StoredRecord<K extends Kind = Kind> = LiveRecord<K> | Tombstone;
export type Change = { kind: Kind } & StoredRecord;

const envelopeSchema = z.object({
  kind: z.enum(KINDS),
  id: filledText(100),
  updatedAt: instant,
  deleted: z.boolean(),
  data: z.unknown().optional(),
});

const undoneSchema = z.object({ undone: z.literal(true) });

function describe({ issues: [issue] }: z.ZodError) {
  return issue?.path.length ? `${issue.path.join(".")}: ${issue.message}` : (issue?.message ?? "Invalid record.");
}

/** Checks one change by itself, so that a bad record holds up no other. */
export function parseChange(input: unknown): { change: Change } | { message: string } {
  const envelope = envelopeSchema.safeParse(input);
  if (!envelope.success) return { message: describe(envelope.error) };
  const { kind, id, updatedAt, deleted, data } = envelope.data;
  if (deleted) return { change: { kind, id, updatedAt, deleted, data: undoneSchema.safeParse(data).data ?? null } };

  const parsed = dataSchemas[kind].safeParse(data);
  if (!parsed.success) return { message: describe(parsed.error) };
  if (!isValidId(kind, id, parsed.data)) return { message: `id: This is not the id of this ${kind}.` };
  return { change: { kind, id, updatedAt, deleted, data: parsed.data } };
}
