import type { FastifyReply, FastifyRequest } from "fastify";
import { unavailable } from "./errors";

/**
 * A hook that answers 503 once a request's connection has been still for this long, as when the database is frozen. A
 * slow upload is never still. The work itself carries on, so a long deletion finishes and its repeat is answered.
 */
export const giveUpAfter = (silenceMs: number) => (_request: FastifyRequest, reply: FastifyReply, done: () => void) => {
  // A route's own limit replaces the general one.
  reply.raw.removeAllListeners("timeout").setTimeout(silenceMs, () => {
    if (reply.raw.headersSent) reply.raw.destroy();
    else reply.send(unavailable());
  });
  done();
};
