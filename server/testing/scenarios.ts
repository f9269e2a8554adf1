import { once } from "node:events";
import { mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { expect, vi } from "vitest";
import { ACCOUNT_DELETED, CURSOR_UNKNOWN } from "../../src/data/schema/protocol";
import { meal, readings } from "./changes";
import { clientOf, inPages, signIn } from "./client";
import { runDocumentedCommands } from "./guide";

/** What must hold for a trial and for a deployment alike. `start` starts a process on the same data each time. */
type Start = () => Promise<Parameters<typeof signIn>[0] & { stop: (signal?: string) => Promise<{ code: number }> }>;

export async function killMidSync(start: Start) {
  const first = await start();
  const phone = await signIn(first);
  const diary = readings(12_000);
  const pages = inPages(diary);

  const requests = pages.map((page) => phone.sync(page));
  await Promise.any(requests);
  await first.stop("SIGKILL");
  const replies = await Promise.allSettled(requests);
  const acknowledged = pages.filter((_, index) => replies[index].status === "fulfilled");

  const again = phone.at((await start()).url);
  const stored = new Set((await again.pull()).changes.map(({ id }) => id));
  const storedOf = (page) => page.filter(({ id }) => stored.has(id)).length;
  for (const page of pages)
    expect(acknowledged.includes(page) ? [page.length] : [0, page.length]).toContain(storedOf(page));

  const cursor = replies.find((reply) => reply.status === "fulfilled")!.value.now;
  await again.push(pages.filter((page) => !acknowledged.includes(page)).flat(), cursor);
  expect((await again.pull()).changes.sort((a, b) => (a.id < b.id ? -1 : 1))).toEqual(diary);
}

export async function stopMidRequest(start: Start, signal: string) {
  const first = await start();
  const phone = await signIn(first);
  const upload = request(`${first.url}/api/sync`, {
    method: "POST",
    headers: { authorization: `Bearer ${phone.token}`, "content-type": "application/json", expect: "100-continue" },
  });
  await once(upload, "continue");

  const exited = first.stop(signal);
  await vi.waitFor(async () => expect((await clientOf(first.url).send("GET", "/health")).status).toBe(503), 5000);
  void first.stop(signal);
  upload.end(JSON.stringify({ changes: [meal("under way")], since: null }));
  const [response] = await once(upload, "response");

  expect(await json(response)).toMatchObject({ applied: [{ id: "under way" }] });
  expect((await exited).code).toBe(0);
  expect((await phone.at((await start()).url).pull()).changes).toEqual([meal("under way")]);
}

export async function backUpAndRestore(start: Start, what: string, cwd: string, settings: Record<string, string>) {
  let server = await start();
  const [phone, leaver] = [await signIn(server), await signIn(server)];
  const oldCursor = await phone.push([meal("before")]);
  await leaver.push([meal("erased")]);
  await server.stop();
  runDocumentedCommands(`Back up ${what}`, cwd, settings);

  server = await start();
  const newCursor = await phone.at(server.url).push([meal("after")], oldCursor);
  await leaver.at(server.url).send("DELETE", "/account");
  await server.stop();
  const restore = (variables = settings) => runDocumentedCommands(`Restore ${what}`, cwd, variables);

  expect(() => restore({})).toThrow("parameter null or not set");
  const marks = join(cwd, "deletions.txt");
  mkdirSync(marks);
  expect(restore).toThrow("Is a directory");
  rmSync(marks, { recursive: true });
  const backup = join(cwd, what === "a trial" ? "backup.tgz" : "backup.dump");
  renameSync(backup, `${backup}.whole`);
  writeFileSync(backup, readFileSync(`${backup}.whole`).subarray(0, 2000));
  expect(restore).toThrow(/tar|pg_restore/);
  renameSync(`${backup}.whole`, backup);
  server = await start();
  expect((await phone.at(server.url).pull()).changes).toEqual([meal("before"), meal("after")]);
  await server.stop();

  expect(restore()).toMatch(/Accounts deleted again: 1[^]*Opened (the trial in|PostgreSQL at 127)/);

  server = await start();
  await expect(phone.at(server.url).sync()).rejects.toThrow("signed_out");
  await expect(leaver.at(server.url).sync()).rejects.toThrow(ACCOUNT_DELETED);
  expect((await (await signIn(server, leaver.email)).pull()).changes).toEqual([]);

  const again = await signIn(server, phone.email);
  expect((await again.pull()).changes).toEqual([meal("before")]);
  expect((await again.sync([], oldCursor)).serverChanges).toEqual([]);
  await expect(again.sync([], newCursor)).rejects.toThrow(CURSOR_UNKNOWN);
  await again.push([meal("before"), meal("after")]);
  expect((await again.pull()).changes).toEqual([meal("before"), meal("after")]);
}
