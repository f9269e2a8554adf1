import * as m from "#messages";
import { BlobReader, Uint8ArrayWriter, ZipReader, type FileEntry } from "@zip.js/zip.js/lib/zip-core-native.js";
import { ImportError } from "./importError";
import { refuseOversize, refuseTooManySources } from "./limits";

/** Samsung Health's export has a small file for each hour of heartbeats. */
const MAX_ENTRIES = 200_000;

export interface PackedFile {
  path: string;
  /** As the archive's directory states it. Unpacking stops with an error if there is more. */
  size: number;
  bytes(): Promise<Uint8Array>;
  streamTo(sink: WritableStream<Uint8Array>): Promise<unknown>;
}

export type Contents = { kind: "workbook" | "tables"; files: PackedFile[] } | { kind: "appleHealth"; file: PackedFile };

export function damaged(cause: unknown): never {
  if (cause instanceof ImportError) throw cause;
  throw new ImportError(m.import_error_zip_damaged(), { cause });
}

const toPackedFile = (entry: FileEntry): PackedFile => ({
  path: entry.filename,
  size: entry.uncompressedSize,
  bytes: () => entry.getData(new Uint8ArrayWriter()).catch(damaged),
  streamTo: (sink) => entry.getData(sink).catch(damaged),
});

async function filesIn(archive: Blob) {
  // The reader runs in a worker already, and the content security policy forbids the library's own.
  const reader = new ZipReader(new BlobReader(archive), { useWebWorkers: false, checkCrc32: true });
  const files: PackedFile[] = [];
  let count = 0;
  for await (const entry of reader.getEntriesGenerator()) {
    if ((count += 1) > MAX_ENTRIES) throw new ImportError(m.import_error_zip_too_many_files());
    if (entry.encrypted) throw new ImportError(m.import_error_zip_password());
    if (!entry.directory && !entry.filename.startsWith("__MACOSX/")) files.push(toPackedFile(entry));
  }
  return files;
}

export const nameOf = ({ path }: PackedFile) => path.slice(path.lastIndexOf("/") + 1);

function withinLimit(files: PackedFile[]) {
  refuseOversize(
    files.reduce((sum, { size }) => sum + size, 0),
    "table",
  );
  return files;
}

/** What a ZIP file holds, told from its directory alone: nothing is unpacked before the limits are checked. */
export async function contentsOf(archive: Blob, wantedName: RegExp): Promise<Contents> {
  const files = await filesIn(archive).catch(damaged);
  const matching = (pattern: RegExp) => files.filter(({ path }) => pattern.test(path));

  if (matching(/^xl\/workbook\.xml$/).length > 0)
    return { kind: "workbook", files: withinLimit(matching(/\.(xml|rels)$/)) };
  if (matching(/^(\[Content_Types\]\.xml|mimetype)$|\.iwa$/).length > 0)
    throw new ImportError(m.import_error_other_document());

  // Apple translates the name of export.xml. The clinical document beside it has the same name with "cda".
  const [xml] = matching(/(?<!cda)\.xml$/i).sort((a, b) => b.size - a.size);
  const tables = matching(/\.(csv|tsv|txt)$/i);
  if (xml && (tables.length === 0 || xml.path.includes("apple_health"))) {
    refuseOversize(xml.size, "appleHealth");
    return { kind: "appleHealth", file: xml };
  }

  const named = tables.filter((file) => wantedName.test(nameOf(file)));
  const chosen = named.length > 0 ? named : tables;
  if (chosen.length === 0) throw new ImportError(m.import_error_zip_without_table());
  refuseTooManySources(chosen.length);
  return { kind: "tables", files: withinLimit(chosen) };
}
