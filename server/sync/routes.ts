import type { FastifyInstance, FastifyRequest } from "fastify";
import { Readable } from "node:stream";
import * as z from "zod";
import { documentRequestSchema, syncRequestSchema } from "../../src/data/schema/api";
import { parseChange } from "../../src/data/schema/changes";
import { KINDS, rulesOf } from "../../src/data/schema/kinds";
import { MAX_SYNC_BODY_BYTES } from "../../src/data/schema/protocol";
import type { Change } from "../../src/data/schema/records";
import type { SyncReply } from "../../src/data/schema/replies";
import { ownRouteOf } from "../../src/data/schema/routes";
import { hash } from "../accounts/hash";
import { ACCOUNT_FULL } from "../accounts/quota";
import { bearerOf, userIdOf } from "../accounts/sessions";
import type { Database } from "../database/database";
import { deferJsonParsing } from "../http/boundedJson";
import { ApiError, unavailable } from "../http/errors";
import type { Workload } from "../http/workload";
import { exchange } from "./exchange";
import { locateKind, readRecord, type Placed } from "./recordStore";
import { SCHEMAS } from "./schemas";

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
      rejected.push({ ...nameSchema.parse(input), code: "invalid_record", message });
    }
  }
  return { valid, rejected };
}

const clientOf = (request: FastifyRequest) => ({
  userId: userIdOf(request),
  writer: hash(bearerOf(request.headers.authorization)).slice(0, 8),
});

export function recordRoutes(app: FastifyInstance, db: Database, workload: Workload) {
  const bodyOf = deferJsonParsing(app);

  app.post("/sync", { schema: SCHEMAS.sync, bodyLimit: MAX_SYNC_BODY_BYTES }, (request) =>
    workload.run(request, async (willRead): Promise<SyncReply> => {
      const { changes, ...pull } = syncRequestSchema.parse(await bodyOf(request));
      const { valid, rejected } = sortOut(changes);
      const reply = await exchange(db, clientOf(request), valid, pull, willRead);
      return { ...reply, rejected: [...rejected, ...reply.rejected] };
    }),
  );

  /** Reads one document at a time, so that a user with many large reports does not fill the server's memory. */
  async function* documentsAsJson(request: FastifyRequest, places: Placed[]) {
    let separator = "";
    yield "[";
    for (const place of places) {
      const documents = await workload.run(request, async (willRead) => {
        willRead([place]);
        return (await readRecord(db, userIdOf(request), place)).map((document) => JSON.stringify(document));
      });
      for (const json of documents) {
        yield separator + json;
        separator = ",";
      }
    }
    yield "]";
  }

  for (const kind of KINDS) {
    const { route } = rulesOf(kind);
    if (!route) continue;
    app.route({
      ...route,
      schema: SCHEMAS.write(kind),
      bodyLimit: MAX_SYNC_BODY_BYTES,
      handler: (request) =>
        workload.run(request, async (willRead) => {
          const { since, limit, lacksBefore, ...document } = documentRequestSchema.parse(await bodyOf(request));
          const parsed = parseChange({ ...document, kind, deleted: false });
          if ("message" in parsed) throw new ApiError(400, "invalid_record", parsed.message);
          const reply = await exchange(db, clientOf(request), [parsed.change], { since, limit, lacksBefore }, willRead);
          const [refusal] = reply.rejected;
          if (!refusal) return reply;
          const { code, message, values } = refusal;
          throw new ApiError(code === ACCOUNT_FULL.code ? 413 : 400, code, message, { values });
        }),
    });

    app.get(route.url, { schema: SCHEMAS.read(kind) }, async (request, reply) => {
      const places = await locateKind(db, userIdOf(request), kind);
      const largestBytes = places.reduce((most, { sizeBytes }) => Math.max(most, sizeBytes), 0);
      if (!workload.hold(request, largestBytes)) throw unavailable();
      const json = Readable.from(documentsAsJson(request, places), { objectMode: false });
      return reply.type("application/json; charset=utf-8").send(json);
    });
  }
}
