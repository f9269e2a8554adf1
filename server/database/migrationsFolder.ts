import { fileURLToPath } from "node:url";

/** This file stays beside the folder, so that the path holds in the source and in the bundle alike. */
export const migrationsFolder = fileURLToPath(new URL("migrations", import.meta.url));
