import { sql } from "drizzle-orm";
import ece from "http_ece";
import { createECDH, createPublicKey, randomBytes, randomUUID, verify } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { Agent, createServer } from "node:https";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { MINUTE_MS, toInstant } from "../../src/data/time/calendar";
import type { Database } from "../database/database";
import { makeCertificate } from "./mailbox";

/** Whether the header is signed as RFC 8292 asks, for this service and with the key that the browser subscribed with. */
function isSigned(authorization = "", origin: string, publicKey: string) {
  const [, signed, signature, named] = /^vapid t=(.+)\.([\w-]+), k=([\w-]+)$/.exec(authorization) ?? [];
  if (named !== publicKey) return false;
  const point = Buffer.from(publicKey, "base64url");
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((half) => half.toString("base64url"));
  const key = createPublicKey({ format: "jwk", key: { kty: "EC", crv: "P-256", x, y } });
  const { aud, exp, sub } = JSON.parse(Buffer.from(signed.split(".")[1], "base64url").toString());
  const isGenuine = verify(
    "sha256",
    Buffer.from(signed),
    { key, dsaEncoding: "ieee-p1363" },
    Buffer.from(signature, "base64url"),
  );
  return isGenuine && aud === origin && exp * 1000 > Date.now() && /^mailto:.+@/.test(sub);
}

/**
 * A push service on this machine, after RFC 8030. It also holds the browsers' keys, and so can read what it takes.
 * `answer` may be replaced, to delay a reply or to give another status.
 */
export async function startPushService() {
  const folder = mkdtempSync(join(tmpdir(), "push-"));
  const { path, key, cert } = makeCertificate(folder);
  const browsers = new Map();
  const received: { endpoint: string; message; ttlSec: number; atMs: number }[] = [];

  const server = createServer({ key, cert }, async (request, response) => {
    const [endpoint, body] = [origin + request.url, await buffer(request).catch(() => null)];
    const browser = browsers.get(endpoint);
    if (!body || !browser) return response.writeHead(410).end();
    if (!isSigned(request.headers.authorization, origin, browser.serverKey)) return response.writeHead(403).end();
    const message = JSON.parse(ece.decrypt(body, { version: "aes128gcm", ...browser }).toString());
    received.push({ endpoint, message, ttlSec: Number(request.headers.ttl), atMs: Date.now() });
    response.writeHead(...(await service.answer())).end();
  });
  server.on("connection", () => (service.connectionCount += 1));
  await once(server.listen(0, "127.0.0.1"), "listening");
  const origin = `https://127.0.0.1:${server.address().port}`;
  const agent = new Agent({ ca: cert, keepAlive: true });

  const service = {
    origin,
    certificatePath: path,
    /** For a server that is to post here, and nowhere else. */
    asOnlyService: { has: (endpoint: URL) => endpoint.origin === origin, agent },
    connectionCount: 0,
    received,
    messagesTo: ({ endpoint }) => received.filter((push) => push.endpoint === endpoint).map(({ message }) => message),
    answer: async (): Promise<[status: number, headers?: object]> => [201],
    subscribe(serverKey: string) {
      const [endpoint, privateKey] = [`${origin}/${randomUUID()}`, createECDH("prime256v1")];
      const keys = { p256dh: privateKey.generateKeys("base64url"), auth: randomBytes(16).toString("base64url") };
      browsers.set(endpoint, { privateKey, authSecret: keys.auth, serverKey });
      return { endpoint, keys };
    },
    unsubscribe: ({ endpoint }) => browsers.delete(endpoint),
    close() {
      agent.destroy();
      server.close().closeAllConnections();
      rmSync(folder, { recursive: true });
    },
  };
  return service;
}

export const reminderIn = (minutes: number, id = minutes, fromMs = Date.now()) => ({
  id,
  at: toInstant(fromMs + minutes * MINUTE_MS),
  validForMin: 10,
  title: "How was today?",
  body: "Add it to your diary.",
  kind: "evening",
});

export const bringRemindersNearer = (db: Database, minutes: number) =>
  db.execute(
    sql`update push_reminders set due_at = due_at - make_interval(mins => ${minutes}),
          expires_at = expires_at - make_interval(mins => ${minutes})`,
  );
