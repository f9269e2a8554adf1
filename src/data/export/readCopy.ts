import * as m from "#messages";
import * as z from "zod";
import { ENTRY_NAMES } from "../account/text/entryNames";
import { parseChange } from "../schema/changes";
import { instant } from "../schema/fields";
import { KINDS, rulesOf } from "../schema/kinds";
import { NotAllowed } from "../schema/notAllowed";
import { MAX_PHOTO_BYTES } from "../schema/photo";
import { LOWEST_STAMP } from "../schema/protocol";
import type { Change, Kind } from "../schema/records";
import { EXPORT_FORMAT, EXPORT_VERSION } from "./everything";
import { JsonLists } from "./jsonLists";

/** About 400 readings. Larger pieces outlive the quick collections of garbage, and pile up. */
const PIECE_BYTES = 64 * 1024;

const KIND_BY_KEY = new Map(KINDS.map((kind) => [rulesOf(kind).exportKey, kind]));

const headingSchema = z.looseObject({
  format: z.literal(EXPORT_FORMAT),
  version: z.int(),
  exportedAt: instant,
  email: z.string().nullable(),
});

/** "/9j/" is how every JPEG begins. */
const JPEG_URL_START = "data:image/jpeg;base64,/9j/";

const photoSchema = z.object({
  id: z.uuid(),
  dataUrl: z
    .string()
    .max(JPEG_URL_START.length + ((MAX_PHOTO_BYTES - 3) / 3) * 4)
    .regex(new RegExp(`^${JPEG_URL_START}[A-Za-z0-9+/]*={0,2}$`))
    .refine((url) => (url.length - JPEG_URL_START.length) % 4 === 0),
});

export type CopiedRecord = Extract<Change, { deleted: false }>;

export interface Piece {
  records: CopiedRecord[];
  photos: z.infer<typeof photoSchema>[];
  /** How much of the file has been read. */
  fraction: number;
}

/** The file has no stamps. The lowest loses to whatever any phone has written or deleted, even one that is offline. */
function toRecord(kind: Kind, entry: unknown) {
  const { id, ...data } = (kind === "unit" ? { unit: entry } : { ...(entry as object) }) as { id?: unknown };
  const parsed = parseChange({
    kind,
    id: rulesOf(kind).isSingle ? kind : id,
    updatedAt: LOWEST_STAMP,
    deleted: false,
    data,
  });
  return "change" in parsed ? (parsed.change as CopiedRecord) : null;
}

/**
 * Reads a JSON export of any release in pieces, as years of readings and photos do not fit into a phone's memory. It
 * checks every entry as the server would, and fails with a message for the patient. Only the end shows that all is well.
 */
export async function readCopy(file: Blob, onPiece: (piece: Piece) => Promise<unknown>) {
  const [records, photos]: [Piece["records"], Piece["photos"]] = [[], []];
  let hasUnknownEntries = false;
  /** It waits for the heading, as a file of another program or a later release fails in any number of ways. */
  let damage: string | undefined;

  function take(key: string, entry: unknown) {
    const kind = KIND_BY_KEY.get(key);
    if (kind) {
      const record = toRecord(kind, entry);
      if (record) records.push(record);
      else damage ??= m.read_back_damaged_entry({ entry: ENTRY_NAMES[kind]() });
    } else if (key === "photos") {
      const photo = photoSchema.safeParse(entry).data;
      if (photo) photos.push(photo);
      else damage ??= m.read_back_damaged_photo();
    } else if (key !== "supportMessages") hasUnknownEntries = true;
  }
  const handOver = (fraction: number) => onPiece({ records: records.splice(0), photos: photos.splice(0), fraction });

  const lists = new JsonLists(take);
  function understood<T>(read: () => T) {
    try {
      return read();
    } catch {
      throw new NotAllowed(
        lists.outline.includes(`"${EXPORT_FORMAT}"`) ? m.read_back_damaged() : m.read_back_not_a_copy(),
      );
    }
  }

  const decoder = new TextDecoder();
  for (let start = 0; start < file.size; start += PIECE_BYTES) {
    const bytes = await file.slice(start, start + PIECE_BYTES).arrayBuffer();
    understood(() => lists.write(decoder.decode(bytes, { stream: true })));
    await handOver(start / file.size);
  }

  const outline = understood(() => headingSchema.parse(JSON.parse(lists.outline)));
  if (outline.version > EXPORT_VERSION) throw new NotAllowed(m.read_back_too_new());
  for (const [key, value] of Object.entries(outline)) {
    if (!(key in headingSchema.shape) && value !== null && !Array.isArray(value)) take(key, value);
  }
  if (damage) throw new NotAllowed(damage);
  await handOver(1);
  return { exportedAt: outline.exportedAt, email: outline.email, hasUnknownEntries };
}
