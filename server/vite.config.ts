import { cp } from "node:fs/promises";
import { basename, join } from "node:path";
import { fileURLToPath } from "node:url";
import { defineConfig } from "vite";

const root = fileURLToPath(new URL(".", import.meta.url));

export default defineConfig({
  root,
  publicDir: false,
  build: {
    ssr: "main.ts",
    target: "node20",
    outDir: "../dist/server",
    emptyOutDir: true,
    // Every chunk lies beside the migrations and the lessons' texts, which are found relative to the code.
    rolldownOptions: { output: { chunkFileNames: "[name].js" } },
  },
  plugins: [
    {
      name: "copy-folders",
      async writeBundle({ dir }) {
        for (const folder of ["database/migrations", "lessons/texts"]) {
          if (dir) await cp(join(root, folder), join(dir, basename(folder)), { recursive: true });
        }
      },
    },
  ],
});
