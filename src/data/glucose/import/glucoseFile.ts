import { toFailure } from "../../tables/importError";
import { openFile, type Stream } from "../../tables/openFile";
import type { OnProgress } from "../../tables/result";
import { appleHealthReader } from "./appleHealth";
import { readTable } from "./readTable";
import type { ReadOptions, ReadResult, Source } from "./result";
import { orFailure, pickSource, within } from "./sources";
import { GLUCOSE } from "./words";

/** A sheet, a packed file or a whole file, ready to be read with any answers. */
interface Part {
  name: string;
  read(options: ReadOptions, onProgress: OnProgress): Source[];
}

/** No time, value or header is longer. */
const MAX_CELL_LENGTH = 200;

async function openAppleHealth(file: Stream, onProgress: OnProgress): Promise<Part[]> {
  const reader = appleHealthReader();
  const decoder = new TextDecoder();
  let bytesRead = 0;
  await file.streamTo(
    new WritableStream({
      write(chunk) {
        reader.push(decoder.decode(chunk, { stream: true }));
        onProgress((bytesRead += chunk.length) / file.size);
      },
    }),
  );
  return [{ name: "", read: reader.finish() }];
}

async function open(file: Blob, onProgress: OnProgress): Promise<Part[]> {
  const opened = await openFile(file, { fileName: GLUCOSE, maxCellLength: MAX_CELL_LENGTH }, onProgress);
  if (opened.kind === "appleHealth") return openAppleHealth(opened.file, onProgress);
  return opened.tables.map((table) => ({
    name: table.name,
    read: (options, onRead) => readTable(table.rows(), options, onRead),
  }));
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
