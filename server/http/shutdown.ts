import type { FastifyInstance } from "fastify";
import { EventEmitter, once } from "node:events";
import { unavailable } from "./errors";

/** Less than the ten seconds that container runtimes leave between SIGTERM and SIGKILL. */
const GRACE_MS = 8000;

/** Closing refuses new requests and waits for those under way. The connections that remain can then be cut. */
export function finishRequestsOnClose(app: FastifyInstance) {
  const events = new EventEmitter();
  let running = 0;
  let closing = false;

  app.addHook("onRequest", (_request, reply, done) => {
    if (closing) return done(unavailable());
    running += 1;
    reply.raw.once("close", () => {
      running -= 1;
      if (running === 0) events.emit("idle");
    });
    done();
  });

  app.addHook("preClose", async () => {
    closing = true;
    if (running === 0) return;
    await once(events, "idle", { signal: AbortSignal.timeout(GRACE_MS) }).catch(() =>
      app.log.warn({ running }, "stopping with unfinished requests"),
    );
  });
}
