import { legacyHookDecode } from "@exodus/bytes/encoding-browser.js";
import { appleHealthReader, isAppleHealth } from "./appleHealth";
import { contentsOf, nameOf } from "./archive";
import { toFailure } from "./importError";
import { refuseOversize } from "./limits";
import { refuseOtherFormats } from "./otherFormats";
import { readTable, readText } from "./readTable";
import type { OnProgress, ReadOptions, ReadResult, Source } from "./result";
import { orFailure, pickSource, within } from "./sources";
import { sheetsOf } from "./workbook";

/** A sheet, a packed file or a whole file, ready to be read with any answers. */
interface Part {
  name: string;
  read(options: ReadOptions, onProgress: OnProgress): Source[];
}

const START_BYTES = 8192;
/** The shares of the time that it takes to open a file, before its rows are read. */
const OPENING_SHARES = { text: 0.1, unpacking: 0.2, workbook: 0.8 };

/** As a browser's FileReader does it: by the byte-order mark, else as UTF-8. */
const decode = (bytes: Uint8Array) => legacyHookDecode(bytes, "utf-8");

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

function textPart(name: string, bytes: Uint8Array): Part {
  const text = decode(bytes);
  return { name, read: (options, onProgress) => readText(text, options, onProgress) };
}

async function openAppleHealth(
  size: number,
  streamTo: (sink: WritableStream<Uint8Array>) => Promise<unknown>,
  onProgress: OnProgress,
): Promise<Part[]> {
  const reader = appleHealthReader();
  const decoder = new TextDecoder();
  let bytesRead = 0;
  await streamTo(
    new WritableStream({
      write(chunk) {
        reader.push(decoder.decode(chunk, { stream: true }));
        onProgress((bytesRead += chunk.length) / size);
      },
    }),
  );
  return [{ name: "", read: reader.finish() }];
}

async function openArchive(archive: Blob, onProgress: OnProgress): Promise<Part[]> {
  const contents = await contentsOf(archive);
  if (contents.kind === "appleHealth")
    return openAppleHealth(contents.file.size, (sink) => contents.file.streamTo(sink), onProgress);

  if (contents.kind === "tables") {
    const parts = await Promise.all(contents.files.map(async (file) => textPart(nameOf(file), await file.bytes())));
    onProgress(OPENING_SHARES.unpacking);
    return parts;
  }
  const sheets = await sheetsOf(contents.files, (fraction) => onProgress(fraction * OPENING_SHARES.workbook));
  return sheets.map(({ name, rows }) => ({ name, read: (options, onRead) => readTable(rows, options, onRead) }));
}

/** A file's name says little: Sibionics calls a workbook .xls, and phones drop or change endings. */
async function open(file: Blob, onProgress: OnProgress): Promise<Part[]> {
  const start = decode(await bytesOf(file.slice(0, START_BYTES)));
  if (start.startsWith("PK\x03\x04") || start.startsWith("PK\x05\x06")) return openArchive(file, onProgress);
  if (isAppleHealth(start)) {
    refuseOversize(file.size, "appleHealth");
    return openAppleHealth(file.size, (sink) => file.stream().pipeTo(sink), onProgress);
  }
  refuseOtherFormats(start);
  refuseOversize(file.size, "table");
  const part = textPart("", await bytesOf(file));
  onProgress(OPENING_SHARES.text);
  return [part];
}

const sourcesOf = (part: Part, options: ReadOptions, onProgress: OnProgress) =>
  within(
    part.name,
    orFailure(() => part.read(options, onProgress)),
  );

/**
 * Returns a function that turns a glucose file into readings, a question for the patient, or the reason why it can't.
 * The file is opened once, however often it is then read with other answers.
 */
export function glucoseFileReader(file: Blob) {
  let opened: Promise<Part[]> | undefined;
  return async (options: ReadOptions, onProgress?: OnProgress): Promise<ReadResult> => {
    let openedShare = 0;
    try {
      const parts = await (opened ??= open(file, (fraction) => onProgress?.((openedShare = fraction))));
      const sources = parts.flatMap((part, index) =>
        sourcesOf(part, options, (fraction) =>
          onProgress?.(openedShare + ((1 - openedShare) * (index + fraction)) / parts.length),
        ),
      );
      return pickSource(sources, options.source);
    } catch (error) {
      return toFailure(error);
    } finally {
      onProgress?.(1);
    }
  };
}
