import compress from "@fastify/compress";
import Fastify from "fastify";
import { once } from "node:events";
import { connect } from "node:net";
import { gzipSync } from "node:zlib";
import { expect, onTestFinished, test, vi } from "vitest";
import { times } from "../testing/client";
import { deferJsonParsing } from "./boundedJson";
import { sendError } from "./errors";
import { Workload } from "./workload";

const MEGABYTE = 1024 * 1024;

/** A route whose work reads as many stored bytes as its query says, and lasts until the test lets it finish. */
async function serve() {
  const app = Fastify({ forceCloseConnections: true }).setErrorHandler(sendError);
  onTestFinished(() => app.close());
  await app.register(compress);
  const workload = new Workload();
  workload.guard(app, ({ query }) => query.account);
  deferJsonParsing(app);

  const working = new Set<{ account: string; finish: () => void }>();
  let isOpen = false;
  app.post("/", { bodyLimit: 4 * MEGABYTE }, (request) =>
    workload.run(request, async (willRead) => {
      const { account, stored } = request.query;
      willRead([{ sizeBytes: Number(stored) }]);
      const work = { account, finish: null };
      if (!isOpen) await new Promise((finish) => working.add(Object.assign(work, { finish })));
      working.delete(work);
      return {};
    }),
  );
  const url = await app.listen({ host: "127.0.0.1", port: 0 });

  async function send(account: string, bytes: number, stored = 0) {
    const headers = { "content-type": "application/json", "content-encoding": "gzip" };
    const body = gzipSync(" ".repeat(bytes));
    return (await fetch(`${url}/?account=${account}&stored=${stored}`, { method: "POST", headers, body })).status;
  }
  const accounts = () => [...working].map(({ account }) => account).sort();
  return {
    port: Number(new URL(url).port),
    send,
    expectWorking: (...expected: string[]) => vi.waitFor(() => expect(accounts()).toEqual(expected), 10_000),
    finishAll() {
      isOpen = true;
      for (const { finish } of working) finish();
    },
  };
}

test("an account's requests take turns, and hold up no other account", async () => {
  const { send, expectWorking, finishAll } = await serve();
  const replies = times(30, () => send("ann", 100));
  await expectWorking("ann", "ann", "ann");
  replies.push(send("bob", 100));
  await expectWorking("ann", "ann", "ann", "bob");
  finishAll();
  expect(await Promise.all(replies)).toEqual(times(31, () => 200));
});

test.each([
  ["unpacked bodies", 3 * MEGABYTE, 0],
  ["stored records", 100, 3 * MEGABYTE],
])("large %s are worked on one at a time, and a small request passes them", async (_, bytes, stored) => {
  const { send, expectWorking, finishAll } = await serve();
  const replies = [send("ann", bytes, stored)];
  await expectWorking("ann");
  replies.push(send("bob", bytes, stored), send("cat", bytes, stored), send("dan", 100));
  await expectWorking("ann", "dan");
  finishAll();
  expect(await Promise.all(replies)).toEqual([200, 200, 200, 200]);
});

test("in a rush four large requests are worked on, 4 MiB more wait, the rest are refused, and a small one passes", async () => {
  const { send, expectWorking, finishAll } = await serve();
  const replies = times(4, (account) => send(`${account}`, MEGABYTE / 4));
  await expectWorking("0", "1", "2", "3");
  const statuses = [];
  replies.push(...times(20, async (account) => statuses.push(await send(`later ${account}`, MEGABYTE / 4))));
  await vi.waitFor(() => expect(statuses).toEqual(times(4, () => 503)), 10_000);
  replies.push(send("small", 100));
  await expectWorking("0", "1", "2", "3", "small");
  finishAll();
  await Promise.all(replies);
  expect(statuses.slice(4)).toEqual(times(16, () => 200));
});

test("once memory is full, large bodies are refused, small ones are not, and the room comes back", async () => {
  const { send, expectWorking, finishAll } = await serve();
  const replies = [send("first", 3.5 * MEGABYTE)];
  await expectWorking("first");
  replies.push(...times(9, (account) => send(`${account}`, 3.5 * MEGABYTE)));
  expect(await Promise.race(replies)).toBe(503);
  const small = send("small", 100);
  await expectWorking("first", "small");
  finishAll();
  await Promise.all(replies);
  expect(await small).toBe(200);
  expect(await Promise.all(times(4, (account) => send(`${account}`, 3.5 * MEGABYTE)))).toEqual([200, 200, 200, 200]);
});

test("requests whose connection is lost give their turns back", async () => {
  const { port, send, expectWorking, finishAll } = await serve();
  const socket = connect(port, "127.0.0.1");
  const request =
    "POST /?account=ann&stored=0 HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\nContent-Length: 2\r\n\r\n{}";
  socket.write(request.repeat(5));
  await expectWorking("ann", "ann", "ann");
  await once(socket.destroy(), "close");
  finishAll();
  expect(await send("ann", 100)).toBe(200);
});
