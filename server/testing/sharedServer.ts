import { sql } from "drizzle-orm";
import { afterAll, onTestFinished } from "vitest";
import { startTestServer, type TestServerOptions } from "./testServer";

/** One server and database for a whole test file. */
export async function shareServer() {
  const server = await startTestServer();
  afterAll(server.close);

  return {
    ...server,

    /** A second server on the same database, for the length of one test. */
    async another(options: TestServerOptions = {}) {
      const other = await startTestServer({ ...options, db: server.db });
      onTestFinished(other.close);
      return other;
    },

    /** Brings every expiry nearer by a PostgreSQL interval, such as "10 minutes". */
    async passTime(interval: string) {
      for (const table of ["sessions", "sign_in_codes", "long_codes", "attempts"]) {
        await server.db.execute(
          sql`update ${sql.identifier(table)} set expires_at = expires_at - ${interval}::text::interval`,
        );
      }
    },
  };
}

/** Options that make a server write its whole log into `lines`. */
export const logInto = (lines: string[]) => ({ level: "info", stream: { write: (line: string) => lines.push(line) } });
