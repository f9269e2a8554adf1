import { defineConfig } from "vitest/config";
import { messages } from "./scripts/catalogue.ts";

export default defineConfig({
  plugins: [messages()],
  test: { include: ["{src,server,scripts}/**/*.test.ts"], testTimeout: 60_000, hookTimeout: 60_000 },
});
