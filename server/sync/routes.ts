import type { FastifyInstance, FastifyRequest } from "fastify";
import { Readable } from "node:stream";
import * as z from "zod";
import { documentRequestSchema, syncRequestSchema, type SyncReply } from "../../src/data/schema/api";
import { parseChange } from "../../src/data/schema/changes";
import { KINDS, rulesOf } from "../../src/data/schema/kinds";
import { MAX_SYNC_BODY_BYTES } from "../../src/data/schema/protocol";
import type { Change, Kind } from "../../src/data/schema/records";
import { accountDeleted, authenticate } from "../accounts/sessions";
import type { Database } from "../database/database";
import { ApiError } from "../http/errors";
import { exchange } from "./exchange";
import { readCopies, readKeys } from "./recordStore";

/** Whatever of its name an invalid change still has, so that the phone can mark the record. */
const nameSchema = z.object({ kind: z.string().catch(""), id: z.string().catch("") }).catch({ kind: "", id: "" });

function sortOut(inputs: unknown[]) {
  const valid: Change[] = [];
  const rejected: SyncReply["rejected"] = [];
  for (const input of inputs) {
    const parsed = parseChange(input);
    if ("change" in parsed && !rulesOf(parsed.change.kind).route) {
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
  const keys = await readKeys(db, userId, kind);
  let separator = "";
  yield "[";
  for (const key of keys) {
    for (const document of await readCopies(db, userId, [key])) {
      yield separator + JSON.stringify(document);
      separator = ",";
    }
  }
  yield "]";
}

export function recordRoutes(app: FastifyInstance, db: Database) {
  const userIdOf = (request: FastifyRequest) => request.getDecorator<string>("userId");
  app.decorateRequest("userId", "");

  // Before the body is read, so that only a signed-in phone can send megabytes.
  app.addHook("preParsing", async (request) => {
    const userId = await authenticate(db, request.headers.authorization);
    if (!userId) throw accountDeleted();
    request.setDecorator("userId", userId);
  });

  app.post("/sync", { bodyLimit: MAX_SYNC_BODY_BYTES }, async (request): Promise<SyncReply> => {
    const { changes, since } = syncRequestSchema.parse(request.body);
    const { valid, rejected } = sortOut(changes);
    return { ...(await exchange(db, userIdOf(request), valid, since)), rejected };
  });

  for (const kind of KINDS) {
    const { route } = rulesOf(kind);
    if (!route) continue;
    app.route({
      ...route,
      bodyLimit: MAX_SYNC_BODY_BYTES,
      handler(request) {
        const { since, ...document } = documentRequestSchema.parse(request.body);
        const parsed = parseChange({ ...document, kind, deleted: false });
        if ("message" in parsed) throw new ApiError(400, "invalid_record", parsed.message);
        return exchange(db, userIdOf(request), [parsed.change], since);
      },
    });

    app.get(route.url, (request, reply) => {
      const json = Readable.from(documentsAsJson(db, userIdOf(request), kind), { objectMode: false });
      return reply.type("application/json; charset=utf-8").send(json);
    });
  }
}
