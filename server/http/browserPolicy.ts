import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import type { FastifyInstance } from "fastify";

const PREFLIGHT_MAX_AGE_SEC = 2 * 60 * 60;

export async function applyBrowserPolicy(
  app: FastifyInstance,
  trial: boolean,
  corsOrigins: string[],
  crashUrl?: string,
) {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // Ionic's components bring their styles inline, and ionicons are data: URLs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:"],
        fontSrc: ["'self'", "data:"],
        connectSrc: ["'self'", "data:", "blob:", ...(crashUrl ? [new URL(crashUrl).origin] : [])],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        // A trial is served over plain HTTP.
        ...(!trial && { upgradeInsecureRequests: [] }),
      },
    },
    strictTransportSecurity: !trial,
    xFrameOptions: { action: "deny" },
  });

  await app.register(cors, {
    origin: corsOrigins,
    methods: ["GET", "POST", "PUT", "DELETE"],
    allowedHeaders: ["authorization", "content-type", "content-encoding"],
    exposedHeaders: ["retry-after"],
    maxAge: PREFLIGHT_MAX_AGE_SEC,
    strictPreflight: false,
  });
}
