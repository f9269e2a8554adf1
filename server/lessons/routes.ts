import { baseLocale, locales } from "#language";
import type { FastifyInstance } from "fastify";
import * as z from "zod";
import { lessonSchema } from "../../src/data/schema/lesson";
import { readLessons } from "./catalogue";

/** The reply is about 100 kB, and a phone asks once a day, so this route gets a small part of a client's requests. */
const SHARE_OF_REQUESTS = 0.1;

const SCHEMA = {
  summary: "All lessons, in order",
  // Not Accept-Language, as a German browser sends that for an app of 0.2.0 too, which is all in English.
  querystring: z.object({ language: z.enum(locales).default(baseLocale) }),
  response: { 200: lessonSchema.array() },
};

/** The lessons are the same for everyone and need no token, which the sample patient does not have. */
export async function lessonRoutes(app: FastifyInstance, requestsPerMinute: number) {
  const lessons = new Map(await Promise.all(locales.map(async (one) => [one, await readLessons(one)] as const)));
  const rateLimit = { max: Math.ceil(requestsPerMinute * SHARE_OF_REQUESTS) };
  app.get("/lessons", { schema: SCHEMA, config: { rateLimit } }, ({ query }) => lessons.get(query.language)!);
}
