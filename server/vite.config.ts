import { cp } from "node:fs/promises";
import { join } from "node:path";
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
    // Every chunk lies beside the migrations, which are found relative to the code.
    rolldownOptions: { output: { chunkFileNames: "[name].js" } },
  },
  plugins: [
    {
      name: "copy-migrations",
      async writeBundle({ dir }) {
        if (dir) await cp(join(root, "migrations"), join(dir, "migrations"), { recursive: true });
      },
    },
  ],
});
