import type { FastifyInstance, FastifyRequest } from "fastify";
import { Readable } from "node:stream";
import * as z from "zod";
import { documentRequestSchema, syncRequestSchema, type SyncReply } from "../../src/data/schema/api";
import { parseChange } from "../../src/data/schema/changes";
import { KINDS, rulesOf } from "../../src/data/schema/kinds";
import { MAX_SYNC_BODY_BYTES } from "../../src/data/schema/protocol";
import type { Change, Kind } from "../../src/data/schema/records";
import { ownRouteOf } from "../../src/data/schema/routes";
import { hash } from "../accounts/hash";
import { ACCOUNT_FULL, accountFull } from "../accounts/quota";
import { bearerOf, requireAccount, userIdOf } from "../accounts/sessions";
import type { Database } from "../database/database";
import { parseBoundedJson } from "../http/boundedJson";
import { ApiError } from "../http/errors";
import { createBacklog } from "./backlog";
import { exchange } from "./exchange";
import { readIds, readRecord } from "./recordStore";

/** Whatever of its name an invalid change still has, so that the phone can mark the record. */
const nameSchema = z.object({ kind: z.string().catch(""), id: z.string().catch("") }).catch({ kind: "", id: "" });

function sortOut(inputs: unknown[]) {
  const valid: Change[] = [];
  const rejected: SyncReply["rejected"] = [];
  for (const input of inputs) {
    const parsed = parseChange(input);
    if ("change" in parsed && !ownRouteOf(parsed.change)) {
      valid.push(parsed.change);
    } else {
      const message = "message" in parsed ? parsed.message : `A ${parsed.change.kind} is sent through its own route.`;
      rejected.push({ ...nameSchema.parse(input), message });
    }
  }
  return { valid, rejected };
}

/** Reads one document at a time, so that a user with many large reports does not fill the server's memory. */
async function* documentsAsJson(db: Database, userId: string, kind: Kind) {
  const ids = await readIds(db, userId, kind);
  let separator = "";
  yield "[";
  for (const { id } of ids) {
    for (const document of await readRecord(db, userId, { kind, id })) {
      yield separator + JSON.stringify(document);
      separator = ",";
    }
  }
  yield "]";
}

const clientOf = (request: FastifyRequest) => ({
  userId: userIdOf(request),
  writer: hash(bearerOf(request.headers.authorization)).slice(0, 8),
});

export function recordRoutes(app: FastifyInstance, db: Database) {
  requireAccount(app, db);
  parseBoundedJson(app);
  const inBacklog = createBacklog();

  app.post("/sync", { bodyLimit: MAX_SYNC_BODY_BYTES }, async (request): Promise<SyncReply> => {
    const { changes, ...pull } = syncRequestSchema.parse(request.body);
    return inBacklog(changes.length, async () => {
      const { valid, rejected } = sortOut(changes);
      const reply = await exchange(db, clientOf(request), valid, pull);
      return { ...reply, rejected: [...rejected, ...reply.rejected] };
    });
  });

  for (const kind of KINDS) {
    const { route } = rulesOf(kind);
    if (!route) continue;
    app.route({
      ...route,
      bodyLimit: MAX_SYNC_BODY_BYTES,
      async handler(request) {
        const { since, limit, lacksBefore, ...document } = documentRequestSchema.parse(request.body);
        const parsed = parseChange({ ...document, kind, deleted: false });
        if ("message" in parsed) throw new ApiError(400, "invalid_record", parsed.message);
        const reply = await exchange(db, clientOf(request), [parsed.change], { since, limit, lacksBefore });
        const message = reply.rejected[0]?.message;
        if (message) throw message === ACCOUNT_FULL ? accountFull() : new ApiError(400, "invalid_record", message);
        return reply;
      },
    });

    app.get(route.url, (request, reply) => {
      const json = Readable.from(documentsAsJson(db, userIdOf(request), kind), { objectMode: false });
      return reply.type("application/json; charset=utf-8").send(json);
    });
  }
}
