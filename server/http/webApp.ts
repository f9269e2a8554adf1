import fastifyStatic from "@fastify/static";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join, sep } from "node:path";
import { hash } from "../accounts/hash";
import { notFound } from "./errors";
import { POLICY_MARK } from "./policyMark";

/** A missing file must be a 404: a page in its place would be cached and run as a script. */
function isScreen({ method, url, headers }: FastifyRequest) {
  const [path = ""] = url.split("?");
  if ((method !== "GET" && method !== "HEAD") || path.startsWith("/assets/")) return false;
  return headers.accept?.includes("text/html") || !/\.\w+$/.test(path);
}

export async function webApp(app: FastifyInstance, { webDir }: { webDir: string }) {
  const hashedFiles = join(webDir, "assets") + sep;

  await app.register(fastifyStatic, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      void reply.header(
        "cache-control",
        path.startsWith(hashedFiles) ? "public, max-age=31536000, immutable" : "no-cache",
      ),
  });

  app.get("/sw.js", async (_request, reply) => {
    const script = await readFile(join(webDir, "sw.js"), "utf8").catch(() => Promise.reject(notFound()));
    const digest = hash(String(reply.getHeader("content-security-policy"))).slice(0, 12);
    return reply.type("text/javascript").header("cache-control", "no-cache").send(script.replace(POLICY_MARK, digest));
  });

  app.setNotFoundHandler((request, reply) => {
    // Without the page itself, `sendFile` would come back here for ever.
    if (!isScreen(request) || !existsSync(join(webDir, "index.html"))) throw notFound();
    return reply.sendFile("index.html");
  });
}
