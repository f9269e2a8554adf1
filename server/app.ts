import Fastify, { LogController } from "fastify";
import { api, type ApiOptions } from "./api";
import { applyBrowserPolicy } from "./http/browserPolicy";
import { sendError } from "./http/errors";
import { loggerOptions, logResponse, type LogOptions } from "./http/logging";
import { finishRequestsOnClose } from "./http/shutdown";
import { webApp } from "./http/webApp";
import { legalPages } from "./legal/routes";
import { countResponse } from "./metrics/counters";

/** Routes that carry records set their own limit. */
const BODY_LIMIT_BYTES = 4096;
const REQUEST_TIMEOUT_MS = 60_000;

export interface AppOptions extends ApiOptions {
  corsOrigins: string[];
  trustProxy: string[];
  webDir: string;
  log: LogOptions;
}

export async function buildApp({ corsOrigins, trustProxy, webDir, log, ...apiOptions }: AppOptions) {
  const { legal, trial, supportEmail, operator, crashCollector } = apiOptions;
  const app = Fastify({
    logger: loggerOptions(log),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    // `finishRequestsOnClose` refuses and waits in Fastify's place.
    return503OnClosing: false,
    forceCloseConnections: true,
  });
  app.setErrorHandler(sendError);
  app.addHook("onResponse", logResponse);
  app.addHook("onResponse", countResponse);
  await applyBrowserPolicy(app, trial, corsOrigins, crashCollector?.endpoint);
  finishRequestsOnClose(app);

  await app.register(api, { prefix: "/api", ...apiOptions });
  legalPages(app, { ...legal, trial, supportEmail, takesMessages: operator !== null, crashCollector });
  await app.register(webApp, { webDir });
  return app;
}
