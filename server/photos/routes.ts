import type { FastifyInstance, FastifyRequest } from "fastify";
import * as z from "zod";
import { isJpeg, MAX_PHOTO_BYTES, PHOTO_TYPE, type MissingPhotosReply } from "../../src/data/schema/photo";
import { userIdOf } from "../accounts/sessions";
import type { Database } from "../database/database";
import { ApiError, notFound } from "../http/errors";
import { missingPhotoIds, readPhoto, storePhoto } from "./photoStore";

/** For each client. Only a phone that refills a restored server comes near it, and that one waits and carries on. */
const UPLOADS_PER_MINUTE = 120;

const paramsSchema = z.object({ id: z.uuid("A photo's id is a UUID.") });

const idOf = (request: FastifyRequest) => paramsSchema.parse(request.params).id;

export function photoRoutes(app: FastifyInstance, db: Database) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(PHOTO_TYPE, { parseAs: "buffer" }, (_request, body, done) => done(null, body));

  app.get("/photos/missing", async (request): Promise<MissingPhotosReply> => ({
    ids: await missingPhotoIds(db, userIdOf(request)),
  }));

  app.put(
    "/photos/:id",
    { bodyLimit: MAX_PHOTO_BYTES, config: { rateLimit: { max: UPLOADS_PER_MINUTE } } },
    async (request, reply) => {
      const { body } = request;
      if (!(body instanceof Buffer) || !isJpeg(body)) throw new ApiError(400, "invalid_request", "This is not a JPEG.");
      await storePhoto(db, userIdOf(request), idOf(request), body);
      return reply.code(204).send();
    },
  );

  app.get("/photos/:id", async (request, reply) => {
    const jpeg = await readPhoto(db, userIdOf(request), idOf(request));
    if (!jpeg) throw notFound();
    return reply.type(PHOTO_TYPE).send(jpeg);
  });
}
