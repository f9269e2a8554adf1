import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { unavailable } from "./errors";

/** Well within the 15 seconds that a phone waits. */
const SILENCE_MS = 9000;

/**
 * A hook that answers 503 once a request's connection has been still for this long, as when the database is frozen. A
 * slow upload is never still. The work itself carries on, so a long deletion finishes and its repeat is answered.
 */
export const giveUpAfter = (silenceMs: number) => (_request: FastifyRequest, reply: FastifyReply, done: () => void) => {
  reply.raw.removeAllListeners("timeout").setTimeout(silenceMs, () => void reply.send(unavailable()));
  done();
};

/** A route can set a shorter limit with `giveUpAfter`. */
export function giveUpOnSilence(app: FastifyInstance) {
  app.addHook("onRequest", giveUpAfter(SILENCE_MS));
  // An answer that is being compressed has sent nothing yet, and a second one must not be mixed into it.
  app.addHook("onSend", (_request, reply, _payload, done) => {
    reply.raw.removeAllListeners("timeout").setTimeout(SILENCE_MS, () => reply.raw.destroy());
    done();
  });
}
