/** Builds the app for the server at VITE_API_ORIGIN and copies it into android/ and ios/. It needs no SDK. */
import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";
import { build } from "vite";
import { readApiOrigin } from "./apiOrigin";

const setting = readApiOrigin(process.env.VITE_API_ORIGIN);
if ("message" in setting) {
  console.error(setting.message);
  process.exit(1);
}

process.env.VITE_API_ORIGIN = setting.origin;
await build({ mode: "phone", logLevel: "warn" });

const capacitor = fileURLToPath(import.meta.resolve("@capacitor/cli/bin/capacitor"));
process.exitCode = spawnSync(process.execPath, [capacitor, "sync"], { stdio: "inherit" }).status ?? 1;
