import * as m from "#messages";
import { JSONParser } from "@streamparser/json";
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

/** About 3,000 readings. Between two pieces the browser gets to paint and to answer taps. */
const PIECE_BYTES = 512 * 1024;

const KIND_BY_KEY = new Map(KINDS.map((kind) => [rulesOf(kind).exportKey, kind]));
const SINGLE_KEYS = KINDS.map(rulesOf).flatMap(({ isSingle, exportKey }) => (isSingle ? exportKey : []));

const headingSchema = z.object({
  format: z.string(),
  version: z.int(),
  exportedAt: instant,
  email: z.string().nullable(),
});
const HEADING_KEYS = Object.keys(headingSchema.shape);

/** "/9j/" is how every JPEG begins. */
const photoSchema = z.object({
  id: z.uuid(),
  dataUrl: z.templateLiteral(["data:image/jpeg;base64,/9j/", z.string()]).refine(
    (url) =>
      z
        .base64()
        .max((MAX_PHOTO_BYTES / 3) * 4)
        .safeParse(url.slice(url.indexOf(",") + 1)).success,
  ),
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
  const heading: Record<string, unknown> = {};
  let piece: Omit<Piece, "fraction"> = { records: [], photos: [] };
  let hasUnknownEntries = false;

  /** What the heading says is the better reason, as a file of another kind or release fails in any number of ways. */
  function refusal(otherwise: string) {
    if (heading.format !== EXPORT_FORMAT) return new NotAllowed(m.read_back_not_a_copy());
    return new NotAllowed(Number(heading.version) > EXPORT_VERSION ? m.read_back_too_new() : otherwise);
  }

  function take(key: string, entry: unknown) {
    const kind = KIND_BY_KEY.get(key);
    if (kind) {
      const record = toRecord(kind, entry);
      if (!record) throw refusal(m.read_back_damaged_entry({ entry: ENTRY_NAMES[kind]() }));
      piece.records.push(record);
    } else if (key === "photos") {
      const photo = photoSchema.safeParse(entry).data;
      if (!photo) throw refusal(m.read_back_damaged_photo());
      piece.photos.push(photo);
    } else if (key !== "supportMessages") hasUnknownEntries = true;
  }

  const paths = [...HEADING_KEYS, ...SINGLE_KEYS, "*.*"].map((path) => `$.${path}`);
  const parser = new JSONParser({ paths, keepStack: false, stringBufferSize: 64 * 1024 });
  parser.onValue = ({ key, value, stack }) => {
    const isInList = stack.length > 1;
    const name = String(isInList ? stack[1]!.key : key);
    if (HEADING_KEYS.includes(name)) heading[name] = value;
    else if (isInList ? !SINGLE_KEYS.includes(name) : value !== null) take(name, value);
  };
  parser.onError = (error) => {
    throw error instanceof NotAllowed ? error : refusal(m.read_back_damaged());
  };

  for (let start = 0; start < file.size; start += PIECE_BYTES) {
    parser.write(new Uint8Array(await file.slice(start, start + PIECE_BYTES).arrayBuffer()));
    await onPiece({ ...piece, fraction: Math.min(1, (start + PIECE_BYTES) / file.size) });
    piece = { records: [], photos: [] };
  }
  const { data } = headingSchema.safeParse(heading);
  if (!parser.isEnded || data?.format !== EXPORT_FORMAT || data.version > EXPORT_VERSION)
    throw refusal(m.read_back_damaged());
  return { exportedAt: data.exportedAt, email: data.email, hasUnknownEntries };
}
