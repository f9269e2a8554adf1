import { getVapidHeaders, sendNotification, WebPushError, type VapidKeys } from "web-push";
import { codesOf } from "../http/logging";
import type { DueReminder } from "./schedules";
import type { PushServices } from "./services";

export const POST_TIMEOUT_MS = 8000;

/** Apple asks that a signature is not renewed more than once an hour. It is valid for twelve. */
const SIGNATURE_KEPT_MS = 2 * 60 * 60 * 1000;

/** "gone": the browser takes no more pushes. "busy": it has certainly not been delivered. "failed": it may have been. */
export type Outcome = { result: "sent" } | { result: "gone" | "busy" | "failed"; cause: string };

function outcomeOf(error: unknown): Outcome {
  const cause = error instanceof WebPushError ? String(error.statusCode) : codesOf(error).join(" ");
  if (/^(404|410)$/.test(cause)) return { result: "gone", cause };
  return { result: /^(429|503|ECONNREFUSED|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/.test(cause) ? "busy" : "failed", cause };
}

/** Posts reminders, each encrypted for its browser. A push service keeps one no longer than it is worth showing. */
export function createPoster(services: PushServices, supportEmail: string) {
  const signatures = new Map<string, { header: string; publicKey: string; untilMs: number }>();

  function signatureFor(origin: string, { publicKey, privateKey }: VapidKeys) {
    const kept = signatures.get(origin);
    if (kept?.publicKey === publicKey && kept.untilMs > Date.now()) return kept.header;
    const header = getVapidHeaders(origin, `mailto:${supportEmail}`, publicKey, privateKey, "aes128gcm").Authorization;
    // Some services have hosts without number.
    if (signatures.size > 1000) signatures.clear();
    signatures.set(origin, { header, publicKey, untilMs: Date.now() + SIGNATURE_KEPT_MS });
    return header;
  }

  return async ({ endpoint, keys, message, validForSec }: DueReminder, serverKeys: VapidKeys): Promise<Outcome> => {
    const url = new URL(endpoint);
    // Asked again, as the row can stem from a backup, or from a release that knew other services.
    if (!services.has(url)) return { result: "gone", cause: "unknown service" };
    return sendNotification({ endpoint, keys }, JSON.stringify(message), {
      headers: { Authorization: signatureFor(url.origin, serverKeys) },
      TTL: validForSec,
      // Anything less waits until a sleeping phone is picked up.
      urgency: "high",
      timeout: POST_TIMEOUT_MS,
      agent: services.agent,
    }).then(() => ({ result: "sent" }), outcomeOf);
  };
}
