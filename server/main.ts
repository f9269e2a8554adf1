#!/usr/bin/env node
import { fileURLToPath } from "node:url";
import { HELP, readSettings } from "./settings";
import { startServer } from "./start";
import { StartError } from "./StartError";

/** The bundle is dist/server/main.js, and the web app dist/web. */
const webDir = fileURLToPath(new URL("../web", import.meta.url));

async function main([argument]: string[]) {
  if (argument === "--help" || argument === "-h") return console.log(HELP);
  if (argument) throw new StartError(`Unknown argument ${argument}. Settings are environment variables: see --help.`);

  const settings = readSettings(process.env);
  const { url, stop } = await startServer(settings, webDir);

  // The listeners stay, because Ctrl-C under npm arrives twice: from the terminal, and passed on by npm.
  const signalled = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  console.log(`Migraine Nutrition Therapy is running at ${url}`);
  if (!settings.deployment) console.log(`This is a trial. Sign-in codes appear here. Data is in ${settings.dataDir}`);
  await signalled;
  await stop();
}

try {
  await main(process.argv.slice(2));
} catch (error) {
  if (!(error instanceof StartError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
