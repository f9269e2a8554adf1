import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { inProject } from "./serverProcess";

/** As an operator pastes them: into a shell that goes on after a failure, and in which no setting is exported. */
export function runDocumentedCommands(heading: string, cwd: string, settings: Record<string, string> = {}) {
  const page = readFileSync(inProject("docs/deployment.md"), "utf8");
  const [, commands] = new RegExp(`# ${heading}\n[^#]*?\`\`\`sh\n([^\`]+)`).exec(page)!;
  const variables = Object.entries(settings).map(([name, value]) => `${name}='${value}'\n`);
  const env = { PATH: process.env.PATH, HOME: cwd };
  const { status, stdout, stderr } = spawnSync("bash", ["-c", variables.join("") + commands], {
    cwd,
    env,
    encoding: "utf8",
  });
  if (status !== 0) throw new Error(stderr);
  return stdout + stderr;
}
