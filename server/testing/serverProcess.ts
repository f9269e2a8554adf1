import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { build } from "vite";

export const inProject = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

function watch(child: ChildProcess) {
  let output = "";
  for (const stream of [child.stdout!, child.stderr!]) {
    stream.on("data", (chunk) => {
      output += chunk;
      child.emit("output");
    });
  }
  const exited = once(child, "close").then(([code]) => ({ code, output }));

  async function printed(pattern: RegExp) {
    while (!pattern.test(output)) {
      const ended = await Promise.race([once(child, "output").then(() => false), exited]);
      if (ended && !pattern.test(output)) throw new Error(`The server ended without printing ${pattern}:\n${output}`);
    }
    return pattern.exec(output)![1]!;
  }

  const stop = (signal: NodeJS.Signals = "SIGTERM") => {
    child.kill(signal);
    return exited;
  };
  return { pid: child.pid!, exited, printed, stop };
}

export function startFromSource(scriptUrl: string, settings: Record<string, string>, ...args: string[]) {
  const options = { env: { PORT: "0", ...settings }, cwd: inProject("") };
  return watch(spawn(process.execPath, ["--import", "tsx", fileURLToPath(scriptUrl), ...args], options));
}

/** Bundles the server into a throw-away package, and runs that bundle as real processes. */
export async function buildServer() {
  const folder = await mkdtemp(join(tmpdir(), "server-"));
  await writeFile(join(folder, "package.json"), '{ "type": "module" }');
  await symlink(inProject("node_modules"), join(folder, "node_modules"), "junction");
  // The documented commands name dist/server/main.js.
  await symlink(folder, join(folder, "dist"), "junction");
  const outDir = join(folder, "server");
  await build({ configFile: inProject("server/vite.config.ts"), logLevel: "error", build: { outDir } });

  const processes: ReturnType<typeof watch>[] = [];

  /** `wrapper` is a command that ends by becoming the server. */
  function launch(settings: Record<string, string>, args: string[], wrapper: string[] = []) {
    const env = { PORT: "0", DATA_DIR: join(folder, "data"), ...settings };
    const [command, ...rest] = [...wrapper, process.execPath, join(outDir, "main.js"), ...args];
    const running = watch(spawn(command, rest, { env, cwd: folder }));
    processes.push(running);
    return running;
  }

  const run = (settings: Record<string, string>, ...args: string[]) => launch(settings, args);

  async function start(settings: Record<string, string> = {}, wrapper: string[] = []) {
    const running = launch(settings, [], wrapper);
    const url = await running.printed(/running at (\S+)\n/);
    return { ...running, url, codeFor: (email: string) => running.printed(new RegExp(`[^]*${email}: ([\\d-]+)\n`)) };
  }

  const killAll = () => Promise.all(processes.splice(0).map((running) => running.stop("SIGKILL")));
  return { folder, run, start, killAll, remove: () => killAll().then(() => rm(folder, { recursive: true })) };
}
