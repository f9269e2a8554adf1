import { randomUUID } from "node:crypto";
import { PAGE_SIZE } from "../../src/data/schema/protocol";
import type { Change } from "../../src/data/schema/records";
import type { SyncReply } from "../../src/data/schema/replies";

export const newAddress = () => `patient-${randomUUID()}@example.org`;

export const times = <T>(length: number, make: (index: number) => T) => Array.from({ length }, (_, i) => make(i));

export const inPages = <T>(items: T[]) =>
  times(Math.ceil(items.length / PAGE_SIZE), (page) => items.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE));

/** Calls the API over HTTP, as a phone does. */
export function clientOf(url: string, headers: Record<string, string> = {}) {
  async function send(method: string, path: string, body?: unknown) {
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: { ...(body !== undefined && { "content-type": "application/json" }), ...headers },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
  }

  async function succeed(method: string, path: string, body?: unknown) {
    const reply = await send(method, path, body);
    if (reply.status >= 300) throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  const sync = (changes: unknown[] = [], since: string | null = null): Promise<SyncReply> =>
    succeed("POST", "/sync", { changes, since });

  return {
    send,
    sync,
    askForCode: (email: string) => send("POST", "/auth/otp", { email }),
    verify: (email: string, code: string, formerUserId?: string, invitation?: string) =>
      send("POST", "/auth/verify", { email, code, formerUserId, invitation }),
    putHistory: (history: object, since?: string): Promise<SyncReply> =>
      succeed("PUT", "/anamnesis", { ...history, since }),
    postReport: (report: object, since?: string): Promise<SyncReply> =>
      succeed("POST", "/reports", { ...report, since }),

    /** Sends the changes page by page, and returns the last cursor. */
    async push(changes: Change[], since: string | null = null) {
      for (const page of inPages(changes)) since = (await sync(page, since)).now;
      return since;
    },

    async pull(since: string | null = null) {
      const pages = [await sync([], since)];
      while (pages.at(-1)!.more) pages.push(await sync([], pages.at(-1)!.now));
      return { pages, changes: pages.flatMap((page) => page.serverChanges), now: pages.at(-1)!.now };
    },
  };
}

interface Server {
  url: string;
  codeFor: (email: string) => string | Promise<string>;
  invitation?: string;
}

export async function signIn(
  { url, codeFor, invitation }: Server,
  email = newAddress(),
  headers: Record<string, string> = {},
) {
  const stranger = clientOf(url, headers);
  const asked = await stranger.askForCode(email);
  const { status, body } =
    asked.status === 204 ? await stranger.verify(email, await codeFor(email), undefined, invitation) : asked;
  if (status !== 200) throw new Error(`Sign-in failed: ${status} ${JSON.stringify(body)}`);

  const signedIn = { ...headers, authorization: `Bearer ${body.token}` };
  /** The same phone, talking to another server process. */
  const at = (otherUrl: string) => clientOf(otherUrl, signedIn);
  return { ...at(url), at, headers: signedIn, email, token: body.token as string, userId: body.user.id as string };
}
