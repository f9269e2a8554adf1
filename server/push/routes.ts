import type { FastifyInstance } from "fastify";
import { pushScheduleSchema, type PushKeyReply } from "../../src/data/schema/push";
import { lockSession } from "../accounts/sessions";
import type { Database } from "../database/database";
import { ApiError } from "../http/errors";
import { loadPushKeys } from "./keys";
import { endSubscription, saveSchedule } from "./schedules";
import type { PushServices } from "./services";

const bodyLimit = 64 * 1024;

export function pushRoutes(app: FastifyInstance, db: Database, services: PushServices) {
  app.get("/push/key", async (): Promise<PushKeyReply> => ({ publicKey: (await loadPushKeys(db)).publicKey }));

  app.put("/push/schedule", { bodyLimit }, async (request, reply) => {
    const schedule = pushScheduleSchema.parse(request.body);
    if (!services.has(new URL(schedule.subscription.endpoint))) {
      throw new ApiError(400, "unknown_push_service", "The server does not send reminders through this service.");
    }
    await db.transaction(async (tx) =>
      saveSchedule(tx, await lockSession(tx, request.headers.authorization), schedule),
    );
    return reply.code(204).send();
  });

  app.delete("/push/schedule", async (request, reply) => {
    await db.transaction(async (tx) => {
      const { tokenHash } = await lockSession(tx, request.headers.authorization);
      await endSubscription(tx, "tokenHash", tokenHash);
    });
    return reply.code(204).send();
  });
}
