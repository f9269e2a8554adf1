import fastifyStatic from "@fastify/static";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { existsSync } from "node:fs";
import { join, sep } from "node:path";
import { notFound } from "./errors";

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

  app.setNotFoundHandler((request, reply) => {
    // Without the page itself, `sendFile` would come back here for ever.
    if (!isScreen(request) || !existsSync(join(webDir, "index.html"))) throw notFound();
    return reply.sendFile("index.html");
  });
}
