import { serveFile } from "../device/fileWorker";
import { diaryFileReader } from "./import/diaryFile";

serveFile(diaryFileReader);
