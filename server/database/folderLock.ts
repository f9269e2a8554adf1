import { createHash } from "node:crypto";
import { once } from "node:events";
import { closeSync, constants, openSync } from "node:fs";
import { realpath } from "node:fs/promises";
import { createServer } from "node:net";
import { join } from "node:path";

type Release = () => void;

/** The flag of `open` on macOS and the BSDs that takes an exclusive lock. Node passes it on but has no name for it. */
const O_EXLOCK = 0x20;

function holdFile(path: string): Release {
  const file = openSync(path, constants.O_CREAT | constants.O_RDWR | constants.O_NONBLOCK | O_EXLOCK);
  return () => closeSync(file);
}

async function holdSocketName(name: string): Promise<Release> {
  const server = createServer((socket) => socket.destroy()).listen(name);
  await once(server.unref(), "listening");
  return () => void server.close();
}

/**
 * Returns null if another process holds the folder. The operating system keeps the lock and drops it with the process,
 * so a crash leaves nothing stale, and a server that is only busy or suspended is never taken for dead.
 */
export async function lockFolder(folder: string): Promise<Release | null> {
  const path = await realpath(folder);
  const name = `migraine-nutrition-therapy-${createHash("sha256").update(path).digest("hex")}`;
  try {
    if (process.platform === "linux") return await holdSocketName(`\0${name}`);
    if (process.platform === "win32") return await holdSocketName(`\\\\?\\pipe\\${name}`);
    return holdFile(join(path, "lock"));
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === "EADDRINUSE" || code === "EAGAIN") return null;
    throw error;
  }
}
