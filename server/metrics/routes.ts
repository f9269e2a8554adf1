import { sql } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import { setTimeout } from "node:timers/promises";
import { collectDefaultMetrics, Gauge, register, Registry } from "prom-client";
import * as z from "zod";
import type { Database } from "../database/database";
import { users } from "../database/tables";
import { requireToken } from "../http/requireToken";
import type { Workload } from "../http/workload";
import { longestWaitSec } from "../support/threads";

/** A frozen database must not silence the very metrics that report it. */
const DATABASE_TIMEOUT_MS = 2000;

async function measureDatabase(db: Database) {
  const [totals] = await db
    .select({
      accountCount: sql`count(*)`.mapWith(Number),
      sizeBytes: sql`pg_database_size(current_database())`.mapWith(Number),
    })
    .from(users);
  return { ...totals!, waitSec: await longestWaitSec(db) };
}

/** What the database did not tell is left out, since a zero would be taken for a figure. */
async function readGauges(db: Database, workload: Workload) {
  const stored = await Promise.race([
    measureDatabase(db).catch(() => undefined),
    setTimeout(DATABASE_TIMEOUT_MS, undefined, { ref: false }),
  ]);
  const { waitingCount, heldBytes } = workload.backlog;
  const gauges = new Registry();
  for (const [name, value, help] of [
    ["sync_waiting_requests", waitingCount, "Signed-in requests that wait for their turn in this process."],
    ["sync_held_bytes", heldBytes, "Their bodies and replies in memory. From 16 MiB on, large ones are refused."],
    ["database_up", stored ? 1 : 0, "Whether the database answered within two seconds."],
    ["database_size_bytes", stored?.sizeBytes, "The database's size on disk."],
    ["accounts", stored?.accountCount, "Accounts that exist."],
    ["support_oldest_unanswered_seconds", stored?.waitSec, "The age of the oldest unanswered message, or 0."],
  ] as const) {
    if (value !== undefined) new Gauge({ name, help, registers: [gauges] }).set(value);
  }
  return gauges;
}

export function metricsRoutes(app: FastifyInstance, db: Database, workload: Workload, token: string) {
  const ofProcess = new Registry();
  collectDefaultMetrics({ register: ofProcess });
  requireToken(app, "METRICS_TOKEN", token);

  const schema = { summary: "Metrics for Prometheus", produces: ["text/plain"], response: { 200: z.string() } };
  app.get("/metrics", { schema }, async (_request, reply) => {
    const all = Registry.merge([register, await readGauges(db, workload), ofProcess]);
    return reply.type(register.contentType).send(await all.metrics());
  });
}
