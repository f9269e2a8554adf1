import { readExport } from "../import/readExport";
import type { ReadOptions, ReadResult } from "../import/result";

export type WorkerReply = { progress: number } | { result: ReadResult };

declare const FileReaderSync: new () => { readAsText: (file: Blob) => string };

const reply = (message: WorkerReply) => postMessage(message);

onmessage = ({ data: { file, options } }: MessageEvent<{ file: Blob; options: ReadOptions }>) => {
  const text = new FileReaderSync().readAsText(file);
  reply({ result: readExport(text, options, (progress) => reply({ progress })) });
};
