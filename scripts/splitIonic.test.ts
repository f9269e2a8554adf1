import { mkdtempSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { build } from "vite";
import { expect, onTestFinished, test } from "vitest";
import config from "../vite.config";
import { splitIonic } from "./splitIonic";

/** Builds an app whose second screen imports these components, and resolves to the code of its first. */
async function firstLoadWith(components) {
  const root = mkdtempSync(join(tmpdir(), "split-"));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const using = (names) => `import { ${names} } from "@ionic/react"; console.log(${names});`;
  symlinkSync(resolve("node_modules"), join(root, "node_modules"));
  writeFileSync(join(root, "first.tsx"), `${using("IonButton")} import("./second");`);
  writeFileSync(join(root, "second.tsx"), using(components));
  const { treeshake } = config({ mode: "production" }).build.rolldownOptions;
  const options = { write: false, rolldownOptions: { input: join(root, "first.tsx"), treeshake } };
  const { output } = await build({
    root,
    configFile: false,
    logLevel: "silent",
    plugins: [splitIonic],
    build: options,
  });
  return output.find(({ isEntry }) => isEntry).code;
}

const tagsIn = (code) => code.match(/(?<=["`])ion-[a-z-]+(?=["`],)/g);

test("a field that only a later screen shows stays out of the first load", async () => {
  const tags = tagsIn(await firstLoadWith("IonTextarea"));
  expect(tags).toContain("ion-button");
  expect(tags).not.toContain("ion-textarea");
});

test("the build fails if an import takes such a field into the first load", async () => {
  await expect(firstLoadWith("IonTextarea, IonButton")).rejects.toThrow("IonTextarea would join the first load");
});
