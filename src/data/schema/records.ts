import * as z from "zod";
import { importSchema, loggedMealSchema, readingSchema } from "./diary";
import { calendarDate, filledText, instant, list, text } from "./fields";
import { foodCorrectionSchema } from "./foodCorrection";
import { acknowledgementSchema, diaryImportSchema, headacheDaySchema, intakeSchema } from "./headache";
import { historyDraftSchema, historySchema } from "./history";
import { measuringSchema, offScaleSchema } from "./measuring";
import { planChoiceSchema, planSchema, shoppingSchema } from "./plan";
import { programmeSchema, weekSchema } from "./programme";
import { reminderChoicesSchema } from "./reminders";
import { reportSchema } from "./report";
import { UNITS } from "./units";

/** What each kind of record holds. The rest of a kind is in `kinds.ts`, which the app can load without zod. */
export const dataSchemas = {
  consent: z.object({ consentAt: instant, wordingVersion: z.int().min(1) }),
  /** `earlier` holds the starts of earlier tests, oldest first, and `restarts` when a start was set. */
  testStart: z.object({
    date: calendarDate,
    earlier: list(calendarDate, 1000),
    restarts: list(z.object({ date: calendarDate, at: instant }), 1000).optional(),
  }),
  unit: z.object({ unit: z.enum(UNITS) }),
  measuring: measuringSchema,
  history: historySchema,
  historyDraft: historyDraftSchema,
  meal: loggedMealSchema,
  foodCorrection: foodCorrectionSchema,
  migraineDay: headacheDaySchema,
  intake: intakeSchema,
  diaryImport: diaryImportSchema,
  acknowledgement: acknowledgementSchema,
  programme: programmeSchema,
  week: weekSchema,
  report: reportSchema,
  recommendation: z.object({ tried: z.boolean(), dismissed: z.boolean() }),
  plan: planSchema,
  planChoice: planChoiceSchema,
  shopping: shoppingSchema,
  /** The time of the newest reply that the patient has seen. */
  supportRead: z.object({ upTo: instant }),
  /** Under the lesson's id. */
  lessonProgress: z.object({ completedAt: instant }),
  reminders: reminderChoicesSchema,
  offScale: offScaleSchema,
  import: importSchema,
  reading: readingSchema,
};

export type Kind = keyof typeof dataSchemas;
export type DataOf<K extends Kind> = z.infer<(typeof dataSchemas)[K]>;

const MAX_PARTS = 1000;
const partKey = filledText(400);

const editSchema = z.object({
  /** The phone that made it. Empty for a record that was written whole. */
  by: text(20),
  /** Rises with each of that phone's edits of the record, whatever its clock does. */
  stampMs: z.int(),
  /** What that phone's clock showed. */
  atMs: z.int(),
  /** The parts of the record that still hold what this edit wrote. */
  parts: list(partKey, MAX_PARTS),
  /** Pairs of a renamed element's key and the id that it kept. */
  renamed: list(z.tuple([partKey, filledText(20)]), MAX_PARTS).optional(),
});
export type Edit = z.infer<typeof editSchema>;

/** The edits that a record's parts stem from, and each phone's last. A version has seen all of a phone's up to that. */
export const lineageSchema = list(editSchema, 400);

/** A tombstone keeps nothing of its record, except that an undone import left it. */
type TombstoneData = { undone: true } | null;

export type Content<K extends Kind> = { deleted: false; data: DataOf<K> } | { deleted: true; data: TombstoneData };

export type StoredRecord<K extends Kind = Kind> = { id: string; updatedAt: string; lineage?: Edit[] } & Content<K>;
export type Change = { kind: Kind } & StoredRecord;
