import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "postgresql",
  schema: "server/database/tables.ts",
  out: "server/database/migrations",
});
