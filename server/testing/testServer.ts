import { fileURLToPath } from "node:url";
import type { CodeSender } from "../accounts/codes";
import { buildApp, type AppOptions } from "../app";
import { readSettings } from "../config/settings";
import { startPushing } from "../push/dispatch";
import { backUp, openTestDatabase, restore, type Backup } from "./testDatabase";

export const TEST_CODE = "000000";

export const TEST_OPERATOR_TOKEN = "the-operator-of-the-tests";

const NO_LIMIT = 1_000_000_000;

export interface TestServerOptions extends Partial<Omit<AppOptions, "sender">> {
  /** A free one by default. */
  port?: number;
  sender?: Partial<CodeSender>;
}

/**
 * The real routes on a throw-away database: PGlite in memory, or a new database at TEST_DATABASE_URL.
 * PGlite takes seconds to create. Share one server, or pass its `db` to the next, and give each test its own address.
 */
export async function startTestServer({ port = 0, sender, db: sharedDb, ...options }: TestServerOptions = {}) {
  const { db, close: closeDatabase } = sharedDb ? { db: sharedDb, close: undefined } : await openTestDatabase();
  const { supportEmail, legal, corsOrigins, trustProxy } = readSettings({});
  const app = await buildApp({
    db,
    sender: {
      makeCode: (digits) => TEST_CODE.padEnd(digits, "0"),
      deliver: () => undefined,
      perAddressPerHour: NO_LIMIT,
      perClientPerHour: NO_LIMIT,
      ...sender,
    },
    operator: { token: TEST_OPERATOR_TOKEN, notify: () => undefined },
    // Tests post to nothing but a stand-in of their own.
    pushServices: { has: () => false },
    trial: true,
    needsInvitation: false,
    legal,
    supportEmail,
    corsOrigins,
    trustProxy,
    requestsPerMinute: NO_LIMIT,
    webDir: fileURLToPath(new URL("../../dist/web", import.meta.url)),
    // Deletions are logged at any level, and would fill the tests' output.
    log: { level: "error", stream: { write: (line) => line.includes("deleted-account:") || console.error(line) } },
    ...options,
  });
  const services = options.pushServices;
  const pushing = services && (await startPushing({ db, services, supportEmail, log: app.log }));

  return {
    /** Without `/api` and without a closing slash. */
    url: await app.listen({ host: "127.0.0.1", port }),
    codeFor: () => TEST_CODE,
    app,
    db,
    backup: () => backUp(db),
    /** `restore({})` empties the database. */
    restore: (backup: Backup) => restore(db, backup),
    async close() {
      await Promise.all([app.close(), pushing?.stop()]);
      await closeDatabase?.();
    },
  };
}
