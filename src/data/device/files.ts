import { Capacitor } from "@capacitor/core";
import type { ShareOptions } from "@capacitor/share";

const SHARED_FOLDER = "shared";

/** A file crosses to the native side as text, so a long export goes a piece at a time. */
const PIECE_BYTES = 3 * 1024 * 1024;

export const toDataUrl = (blob: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error("The file could not be read.", { cause: reader.error }));
    reader.readAsDataURL(blob);
  });

const toBase64 = async (piece: Blob) => (await toDataUrl(piece)).replace(/^[^,]*,/, "");

async function openShareSheet(content: ShareOptions) {
  const { Share } = await import("@capacitor/share");
  await Share.share(content).catch((error: Error) => {
    // The plugin reports a closed share sheet as a failure, with this message on both platforms.
    if (error.message !== "Share canceled") throw error;
  });
}

async function shareOnPhone(file: File) {
  const { Directory, Filesystem } = await import("@capacitor/filesystem");
  const place = { directory: Directory.Cache, path: `${SHARED_FOLDER}/${file.name}` };
  const pieceAt = (start: number) => toBase64(file.slice(start, start + PIECE_BYTES));
  const { uri } = await Filesystem.writeFile({ ...place, data: await pieceAt(0), recursive: true });
  for (let start = PIECE_BYTES; start < file.size; start += PIECE_BYTES) {
    await Filesystem.appendFile({ ...place, data: await pieceAt(start) });
  }
  await openShareSheet({ title: file.name, files: [uri] });
}

function download(file: File) {
  const url = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href: url, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(url), 60_000);
}

/** Capacitor's plugins are of no use here: on the web, Share drops the file and still reports success. */
async function shareOnWeb(file: File) {
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  await navigator.share({ title: file.name, files: [file] }).catch((error: Error) => {
    // Browsers refuse some file types, and any share that comes too long after the tap.
    if (error.name !== "AbortError") download(file);
  });
}

export const shareFile = (file: File) => (Capacitor.isNativePlatform() ? shareOnPhone(file) : shareOnWeb(file));

/** A browser without a share sheet copies the text instead, which the patient must then be told. */
export async function shareText(text: string) {
  if (Capacitor.isNativePlatform()) await openShareSheet({ text });
  else if (!navigator.canShare?.({ text })) return navigator.clipboard.writeText(text).then(() => "copied" as const);
  else {
    await navigator.share({ text }).catch((error: Error) => {
      if (error.name !== "AbortError") throw error;
    });
  }
  return "shared" as const;
}

/** Shared files hold health data, and stay in the phone's cache after the share sheet has closed. */
export async function removeSharedFiles() {
  if (!Capacitor.isNativePlatform()) return;
  const { Directory, Filesystem } = await import("@capacitor/filesystem");
  const { files } = await Filesystem.readdir({ directory: Directory.Cache, path: "" });
  if (files.some(({ name }) => name === SHARED_FOLDER)) {
    await Filesystem.rmdir({ directory: Directory.Cache, path: SHARED_FOLDER, recursive: true });
  }
}
