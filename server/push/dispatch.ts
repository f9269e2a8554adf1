import type { FastifyBaseLogger } from "fastify";
import { setTimeout } from "node:timers/promises";
import type { VapidKeys } from "web-push";
import type { Database } from "../database/database";
import { pushFailures } from "../metrics/counters";
import { loadPushKeys } from "./keys";
import { createPoster, POST_TIMEOUT_MS } from "./post";
import { endSubscription, takeDue, tryAgainLater, type DueReminder } from "./schedules";
import type { PushServices } from "./services";

const LOOK_EVERY_MS = 1000;
const AFTER_FAILURE_MS = 15_000;

/** Enough for 10,000 a minute if a service takes half a second to answer. It is also the most that a crash can lose. */
export const MAX_UNDER_WAY = 100;
const BATCH_SIZE = 20;

interface PushOptions {
  db: Database;
  services: PushServices;
  supportEmail: string;
  log: FastifyBaseLogger;
}

/** Sends reminders as they fall due. Any number of servers can do so at once. */
export async function startPushing({ db, services, supportEmail, log }: PushOptions) {
  await loadPushKeys(db);
  const post = createPoster(services, supportEmail);
  const underWay = new Set<Promise<unknown>>();
  const stopped = new AbortController();
  const pause = (ms: number) => setTimeout(ms, null, { signal: stopped.signal }).catch(() => null);
  const logFailure = (err: unknown) => log.error({ err }, "reminders could not be sent");

  async function send(reminder: DueReminder, keys: VapidKeys) {
    const outcome = await post(reminder, keys);
    if (outcome.result === "sent") return;
    if (outcome.result === "gone") return endSubscription(db, "id", reminder.subscriptionId);
    pushFailures.inc();
    // The rest of the address would let a reader of the log tell patients apart.
    log.warn({ service: new URL(reminder.endpoint).hostname, cause: outcome.cause }, "a push was not taken");
    if (outcome.result === "busy") await tryAgainLater(db, reminder);
  }

  /** Resolves to how long to wait before the next batch. */
  async function sendBatch() {
    const due = await takeDue(db, BATCH_SIZE);
    if (due.length === 0) return LOOK_EVERY_MS;
    const keys = await loadPushKeys(db);
    for (const reminder of due) {
      const sending = send(reminder, keys)
        .catch(logFailure)
        .finally(() => underWay.delete(sending));
      underWay.add(sending);
    }
    return 0;
  }

  async function run() {
    while (!stopped.signal.aborted) {
      if (underWay.size + BATCH_SIZE > MAX_UNDER_WAY) await Promise.race(underWay);
      else await pause(await sendBatch().catch((err: unknown) => (logFailure(err), AFTER_FAILURE_MS)));
    }
    await Promise.all(underWay);
  }
  const running = run();

  return {
    /** Lets the pushes under way finish, unless the database is frozen. */
    async stop() {
      stopped.abort();
      await Promise.race([running, setTimeout(POST_TIMEOUT_MS, null, { ref: false })]);
    },
  };
}
