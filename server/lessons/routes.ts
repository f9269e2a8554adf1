import type { FastifyInstance } from "fastify";
import { lessonSchema } from "../../src/data/schema/lesson";
import { readLessons } from "./catalogue";

/** The reply is about 100 kB, and a phone asks once a day, so this route gets a small part of a client's requests. */
const SHARE_OF_REQUESTS = 0.1;

/** The lessons are the same for everyone and need no token, which the sample patient does not have. */
export async function lessonRoutes(app: FastifyInstance, requestsPerMinute: number) {
  const lessons = await readLessons();
  const rateLimit = { max: Math.ceil(requestsPerMinute * SHARE_OF_REQUESTS) };
  const schema = { summary: "All lessons, in order", response: { 200: lessonSchema.array() } };
  app.get("/lessons", { schema, config: { rateLimit } }, () => lessons);
}
