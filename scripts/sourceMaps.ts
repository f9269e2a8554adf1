import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { basename, dirname, join } from "node:path";
import type { Plugin } from "vite";

/** Puts the source maps of `dist/web` into `dist/sourcemaps/web`, from where they are neither served nor sent to phones. */
export const sourceMapsAside: Plugin = {
  name: "source-maps-aside",
  config: () => ({ build: { sourcemap: "hidden" } }),
  generateBundle: {
    order: "post",
    handler({ dir }, bundle) {
      const folder = join(dirname(dir!), "sourcemaps", basename(dir!));
      rmSync(folder, { recursive: true, force: true });
      for (const [name, file] of Object.entries(bundle)) {
        if (file.type !== "asset" || !name.endsWith(".map")) continue;
        mkdirSync(dirname(join(folder, name)), { recursive: true });
        writeFileSync(join(folder, name), file.source);
        delete bundle[name];
      }
    },
  },
};
