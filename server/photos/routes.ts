import type { FastifyInstance } from "fastify";
import * as z from "zod";
import { isJpeg, MAX_PHOTO_BYTES, PHOTO_TYPE } from "../../src/data/schema/photo";
import { missingPhotosReplySchema } from "../../src/data/schema/replies";
import { userIdOf } from "../accounts/sessions";
import type { Database } from "../database/database";
import { notFound } from "../http/errors";
import { missingPhotoIds, readPhoto, storePhoto } from "./photoStore";

/** For each client. Only a phone that refills a restored server comes near it, and that one waits and carries on. */
const UPLOADS_PER_MINUTE = 120;

const params = z.object({ id: z.uuid("A photo's id is a UUID.") });
const jpegSchema = z.custom<Buffer>((body) => body instanceof Buffer && isJpeg(body), "This is not a JPEG.");

const SCHEMAS = {
  missing: { summary: "The photos that meals name and the server lacks", response: { 200: missingPhotosReplySchema } },
  upload: {
    summary: "Store a meal's photo. A repeat changes nothing",
    params,
    consumes: [PHOTO_TYPE],
    body: jpegSchema,
  },
  download: { summary: "A meal's photo", params, produces: [PHOTO_TYPE], response: { 200: jpegSchema } },
};

export function photoRoutes(app: FastifyInstance, db: Database) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(PHOTO_TYPE, { parseAs: "buffer" }, (_request, body, done) => done(null, body));

  app.get("/photos/missing", { schema: SCHEMAS.missing }, async (request) => ({
    ids: await missingPhotoIds(db, userIdOf(request)),
  }));

  app.put(
    "/photos/:id",
    { schema: SCHEMAS.upload, bodyLimit: MAX_PHOTO_BYTES, config: { rateLimit: { max: UPLOADS_PER_MINUTE } } },
    async (request, reply) => {
      await storePhoto(db, userIdOf(request), request.params.id, request.body);
      return reply.code(204).send();
    },
  );

  app.get("/photos/:id", { schema: SCHEMAS.download }, async (request, reply) => {
    const jpeg = await readPhoto(db, userIdOf(request), request.params.id);
    if (!jpeg) throw notFound();
    return reply.type(PHOTO_TYPE).send(jpeg);
  });
}
