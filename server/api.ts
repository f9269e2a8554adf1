import compress from "@fastify/compress";
import rateLimit from "@fastify/rate-limit";
import { sql } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import { healthReplySchema, type CrashCollector, type HealthReply } from "../src/data/schema/replies";
import { leavingRoutes, signInRoutes, type SignInOptions } from "./accounts/routes";
import { requireAccount, userIdOf } from "./accounts/sessions";
import type { LegalDetails } from "./config/settings";
import type { Database } from "./database/database";
import { notFound, unavailable, wordedError } from "./http/errors";
import { giveUpAfter, giveUpOnSilence } from "./http/silence";
import { validateWithZod } from "./http/validation";
import { Workload } from "./http/workload";
import { lessonRoutes } from "./lessons/routes";
import { metricsRoutes } from "./metrics/routes";
import { serveOpenApi } from "./openapi/document";
import { photoRoutes } from "./photos/routes";
import { pushRoutes } from "./push/routes";
import type { PushServices } from "./push/services";
import { operatorRoutes, supportRoutes, type Operator } from "./support/routes";
import { recordRoutes } from "./sync/routes";

/** For each client and server process. The largest import takes about 250 requests. */
const REQUESTS_PER_MINUTE = 1200;

const HEALTH_SILENCE_MS = 2000;

export interface ApiOptions extends SignInOptions {
  db: Database;
  supportEmail: string;
  legal: LegalDetails;
  /** Null if nobody could answer a support thread. */
  operator: Operator | null;
  pushServices: PushServices;
  metricsToken?: string;
  crashCollector?: CrashCollector;
  requestsPerMinute?: number;
}

/** Keeps the hooks and body parsers that some routes add away from the others. */
const inOwnScope = (app: FastifyInstance, addRoutes: (scope: FastifyInstance) => void) =>
  app.register((scope, _options, done) => {
    addRoutes(scope);
    done();
  });

export async function api(app: FastifyInstance, options: ApiOptions) {
  const {
    db,
    trial,
    needsInvitation,
    legal,
    supportEmail,
    operator,
    pushServices,
    metricsToken,
    crashCollector,
    requestsPerMinute = REQUESTS_PER_MINUTE,
  } = options;

  app.addHook("onSend", (_request, reply, _payload, done) => {
    reply.header("cache-control", "no-store");
    done();
  });

  giveUpOnSilence(app);
  validateWithZod(app);

  // A route's body limit holds for the inflated body.
  await app.register(compress, { encodings: ["gzip", "identity"], requestEncodings: ["gzip", "identity"] });

  await app.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: "1 minute",
    errorResponseBuilder: () => wordedError(429, "too_many_requests"),
  });

  await serveOpenApi(app);

  const schema = { summary: "Whether the server works, and what it offers", response: { 200: healthReplySchema } };
  app.get("/health", { schema, onRequest: giveUpAfter(HEALTH_SILENCE_MS) }, async (request): Promise<HealthReply> => {
    await db.execute(sql`select 1`).catch((err: unknown) => {
      request.log.error({ err }, "the database does not answer");
      throw unavailable();
    });
    return {
      status: "ok",
      trial,
      needsInvitation,
      operatorName: legal.name,
      supportEmail,
      takesMessages: operator !== null,
      crashCollector,
    };
  });

  signInRoutes(app, db, options);
  await lessonRoutes(app, requestsPerMinute);
  await inOwnScope(app, (scope) => leavingRoutes(scope, db));
  const workload = new Workload();
  const forAccounts = (addRoutes: (scope: FastifyInstance) => void) =>
    inOwnScope(app, (scope) => {
      requireAccount(scope, db);
      workload.guard(scope, userIdOf);
      addRoutes(scope);
    });
  await forAccounts((scope) => recordRoutes(scope, db, workload));
  await forAccounts((scope) => photoRoutes(scope, db));
  await forAccounts((scope) => pushRoutes(scope, db, pushServices));
  await forAccounts((scope) => supportRoutes(scope, db, operator));
  if (operator) await inOwnScope(app, (scope) => operatorRoutes(scope, db, operator));
  if (metricsToken) await inOwnScope(app, (scope) => metricsRoutes(scope, db, workload, metricsToken));

  // Routes, where a not-found handler would leave these paths to the web app's wildcard.
  for (const url of ["/", "/*"]) app.all(url, { schema: { hide: true } }, () => Promise.reject(notFound()));
}
