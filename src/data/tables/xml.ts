import { decode, Parser } from "saxen";
import { damaged, type PackedFile } from "./archive";

/** The parser holds an unfinished tag or text, and the tags around it. No workbook comes near either limit. */
const MAX_BYTES_BETWEEN_TAGS = 1024 * 1024;
const MAX_DEPTH = 100;

type Attributes = Record<string, string | undefined>;

/** Tags are named without their prefix. `path` ends with the tag that has opened or holds the text. */
interface XmlHandlers {
  open?(tag: string, attributes: () => Attributes, path: string[]): void;
  text?(text: string, path: string[]): void;
  close?(tag: string): void;
}

/** Parses a packed XML file as it is unpacked, and keeps nothing of it. */
export async function readXml(file: PackedFile, handlers: XmlHandlers, onChunk?: (bytes: number) => void) {
  const parser = new Parser();
  const path: string[] = [];
  let bytesSinceTag = 0;
  parser.on("openTag", (name, attributes) => {
    const tag = name.slice(name.indexOf(":") + 1);
    if (path.push(tag) > MAX_DEPTH) throw new Error("The tags are nested too deeply.");
    bytesSinceTag = 0;
    handlers.open?.(tag, attributes, path);
  });
  parser.on("closeTag", () => {
    const tag = path.pop() ?? "";
    handlers.close?.(tag);
  });
  parser.on("text", (text) => handlers.text?.(decode(text), path));
  parser.on("cdata", (text) => handlers.text?.(text, path));

  const decoder = new TextDecoder();
  await file.streamTo(
    new WritableStream({
      write(chunk) {
        if (bytesSinceTag > MAX_BYTES_BETWEEN_TAGS) throw new Error("A tag or text is too long.");
        bytesSinceTag += chunk.length;
        parser.write(decoder.decode(chunk, { stream: true }));
        onChunk?.(chunk.length);
      },
    }),
  );
  try {
    parser.end();
  } catch (error) {
    damaged(error);
  }
}
