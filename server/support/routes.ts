import type { FastifyInstance } from "fastify";
import { randomUUID } from "node:crypto";
import * as z from "zod";
import {
  messageRequestSchema,
  supportMessageSchema,
  supportThreadSchema,
  THREADS_PER_PAGE,
} from "../../src/data/schema/support";
import { userIdOf } from "../accounts/sessions";
import type { Database } from "../database/database";
import { wordedError } from "../http/errors";
import { requireToken } from "../http/requireToken";
import { addQuestion, addReply, readMessages, readThreads } from "./threads";

/** Room for a longest message whose every character is escaped. */
const bodyLimit = 16 * 1024;

export interface Operator {
  token: string;
  /** Is told that a patient has written, and never what. */
  notify: (userId: string) => Promise<void> | void;
}

const userId = z.uuid("A user id is a UUID, as the list of threads gives it.");

const SCHEMAS = {
  messages: { summary: "The patient's thread, oldest first", response: { 200: supportMessageSchema.array() } },
  ask: { summary: "Write to support. A repeat of the id changes nothing", body: messageRequestSchema },
  threads: {
    summary: `${THREADS_PER_PAGE} threads: unanswered first, the longest wait on top`,
    description: "With `userId`, only that thread, and with its `messages`.",
    querystring: z.object({ userId: userId.optional(), offset: z.coerce.number().int().min(0).default(0) }),
    response: { 200: supportThreadSchema.array() },
  },
  reply: {
    summary: "Answer a thread. With an id, it is safe to repeat",
    params: z.object({ userId }),
    body: messageRequestSchema.partial({ id: true }),
  },
};

export function supportRoutes(app: FastifyInstance, db: Database, operator: Operator | null) {
  app.get("/support/messages", { schema: SCHEMAS.messages }, (request) => readMessages(db, userIdOf(request)));

  app.post("/support/messages", { schema: SCHEMAS.ask, bodyLimit }, async (request, reply) => {
    if (!operator) throw wordedError(404, "not_found", { values: { cause: "support_off" } });
    const userId = userIdOf(request);
    if (await addQuestion(db, userId, request.body)) {
      // The message is stored, so the patient neither waits for the mail server nor hears of its failure.
      Promise.resolve(operator.notify(userId)).catch((err: unknown) =>
        request.log.error({ err }, "SUPPORT_EMAIL was not told of a message"),
      );
    }
    return reply.code(204).send();
  });
}

export function operatorRoutes(app: FastifyInstance, db: Database, { token }: Operator) {
  requireToken(app, "OPERATOR_TOKEN", token);

  app.get("/operator/threads", { schema: SCHEMAS.threads }, async ({ query }) => {
    const threads = await readThreads(db, query);
    if (!query.userId) return threads;
    const messages = await readMessages(db, query.userId);
    return threads.map((thread) => ({ ...thread, messages }));
  });

  app.post("/operator/threads/:userId/messages", { schema: SCHEMAS.reply, bodyLimit }, async (request, reply) => {
    const { id = randomUUID(), text } = request.body;
    await addReply(db, request.params.userId, { id, text });
    return reply.code(204).send();
  });
}
