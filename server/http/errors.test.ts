import compress from "@fastify/compress";
import Fastify from "fastify";
import { once } from "node:events";
import { expect, onTestFinished, test, vi } from "vitest";
import { sendError } from "./errors";

test("a phone that hangs up before its reply is no error in the log", async () => {
  const [write, handle, hangUp] = [vi.fn(), vi.fn(sendError), new AbortController()];
  const app = Fastify({ logger: { level: "error", stream: { write } }, forceCloseConnections: true });
  onTestFinished(() => app.close());
  await app.setErrorHandler(handle).register(compress);
  app.post("/", async (_request, reply) => {
    hangUp.abort();
    await once(reply.raw, "close");
    return reply.send("reading ".repeat(100_000));
  });
  const url = await app.listen({ host: "127.0.0.1", port: 0 });

  await expect(fetch(url, { method: "POST", body: "sync", signal: hangUp.signal })).rejects.toThrow();
  await vi.waitFor(() => expect(handle).toHaveBeenCalled(), 10_000);
  expect(write).not.toHaveBeenCalled();
});
