import type { FastifyInstance } from "fastify";
import { randomUUID, timingSafeEqual } from "node:crypto";
import * as z from "zod";
import { messageRequestSchema } from "../../src/data/schema/support";
import { hash } from "../accounts/hash";
import { bearerOf, userIdOf } from "../accounts/sessions";
import type { Database } from "../database/database";
import { ApiError, wordedError } from "../http/errors";
import { addQuestion, addReply, readMessages, readThreads } from "./threads";

/** Room for a longest message whose every character is escaped. */
const bodyLimit = 16 * 1024;

export interface Operator {
  token: string;
  /** Is told that a patient has written, and never what. */
  notify: (userId: string) => Promise<void> | void;
}

export function supportRoutes(app: FastifyInstance, db: Database, operator: Operator | null) {
  app.get("/support/messages", (request) => readMessages(db, userIdOf(request)));

  app.post("/support/messages", { bodyLimit }, async (request, reply) => {
    if (!operator) throw wordedError(404, "not_found", { values: { cause: "support_off" } });
    const userId = userIdOf(request);
    if (await addQuestion(db, userId, messageRequestSchema.parse(request.body))) {
      // The message is stored, so the patient neither waits for the mail server nor hears of its failure.
      Promise.resolve(operator.notify(userId)).catch((err: unknown) =>
        request.log.error({ err }, "SUPPORT_EMAIL was not told of a message"),
      );
    }
    return reply.code(204).send();
  });
}

const userId = z.uuid("A user id is a UUID, as the list of threads gives it.");
const threadsQuerySchema = z.object({ userId: userId.optional(), offset: z.coerce.number().int().min(0).default(0) });
const replySchema = messageRequestSchema.extend({ id: messageRequestSchema.shape.id.default(() => randomUUID()) });

export function operatorRoutes(app: FastifyInstance, db: Database, { token }: Operator) {
  const expected = Buffer.from(hash(token));
  app.addHook("preParsing", ({ headers }, _reply, _payload, done) => {
    const isOperator = timingSafeEqual(Buffer.from(hash(bearerOf(headers.authorization))), expected);
    done(isOperator ? null : new ApiError(401, "not_operator", "This is not the server's OPERATOR_TOKEN."));
  });

  app.get("/operator/threads", async (request) => {
    const query = threadsQuerySchema.parse(request.query);
    const threads = await readThreads(db, query);
    if (!query.userId) return threads;
    const messages = await readMessages(db, query.userId);
    return threads.map((thread) => ({ ...thread, messages }));
  });

  app.post("/operator/threads/:userId/messages", { bodyLimit }, async (request, reply) => {
    await addReply(db, z.object({ userId }).parse(request.params).userId, replySchema.parse(request.body));
    return reply.code(204).send();
  });
}
