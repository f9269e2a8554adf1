import type { FastifyInstance } from "fastify";
import { pushKeyReplySchema, pushScheduleSchema } from "../../src/data/schema/push";
import { lockSession } from "../accounts/sessions";
import type { Database } from "../database/database";
import { ApiError } from "../http/errors";
import { loadPushKeys } from "./keys";
import { endSubscription, saveSchedule } from "./schedules";
import type { PushServices } from "./services";

const bodyLimit = 64 * 1024;

const SCHEMAS = {
  key: { summary: "The key that a browser subscribes to pushes with", response: { 200: pushKeyReplySchema } },
  replace: {
    summary: "Replace this session's reminders",
    description: "Times are by the phone's clock, which shows `now`. A reminder that keeps its `id` is sent once.",
    body: pushScheduleSchema,
  },
  end: { summary: "Remove this session's subscription and reminders" },
};

export function pushRoutes(app: FastifyInstance, db: Database, services: PushServices) {
  app.get("/push/key", { schema: SCHEMAS.key }, async () => ({ publicKey: (await loadPushKeys(db)).publicKey }));

  app.put("/push/schedule", { schema: SCHEMAS.replace, bodyLimit }, async (request, reply) => {
    const schedule = request.body;
    if (!services.has(new URL(schedule.subscription.endpoint))) {
      throw new ApiError(400, "unknown_push_service", "The server does not send reminders through this service.");
    }
    await db.transaction(async (tx) =>
      saveSchedule(tx, await lockSession(tx, request.headers.authorization), schedule),
    );
    return reply.code(204).send();
  });

  app.delete("/push/schedule", { schema: SCHEMAS.end }, async (request, reply) => {
    await db.transaction(async (tx) => {
      const { tokenHash } = await lockSession(tx, request.headers.authorization);
      await endSubscription(tx, "tokenHash", tokenHash);
    });
    return reply.code(204).send();
  });
}
