import type { FastifyInstance } from "fastify";
import type { AddressInfo } from "node:net";
import { setTimeout } from "node:timers/promises";
import { mailSender, terminalSender } from "./accounts/codeSenders";
import { deleteExpired } from "./accounts/erasure";
import { buildApp } from "./app";
import { mailer } from "./config/mail";
import { httpUrl, type Settings } from "./config/settings";
import { reasonOf, StartError } from "./config/StartError";
import { openDatabase } from "./database/open";
import { startPushing } from "./push/dispatch";
import { KNOWN_PUSH_SERVICES } from "./push/services";
import { leaveTrialAccess, mailedOperator, trialOperator } from "./support/operators";

const CLEAN_UP_INTERVAL_MS = 60 * 60 * 1000;

/** A frozen PostgreSQL never lets its connections go. With the requests' grace, this stays under ten seconds. */
const CLOSE_DATABASE_MS = 1000;

async function listen(app: FastifyInstance, { host, port }: Settings) {
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw new StartError(
      error.code === "EADDRINUSE"
        ? `Port ${port} is in use. Stop the program that uses it, or set PORT to another number.`
        : `The server cannot listen on this HOST and PORT: ${reasonOf(error)}.`,
    );
  });
  return httpUrl(host, (app.server.address() as AddressInfo).port);
}

/** Where sign-in codes and news of support messages go: out by mail, or to a trial's terminal. */
function recipientsOf({ deployment, supportEmail, operatorToken }: Settings) {
  if (!deployment) return { sender: terminalSender, operator: trialOperator(operatorToken) };
  const sendMail = mailer(deployment.smtpUrl, deployment.mailFrom);
  const operator = operatorToken ? mailedOperator(operatorToken, sendMail, supportEmail) : null;
  return { sender: mailSender(sendMail), operator };
}

export async function startServer(settings: Settings, webDir: string, pushServices = KNOWN_PUSH_SERVICES) {
  const { deployment, supportEmail, crashCollector, corsOrigins, trustProxy, logLevel } = settings;
  const { db, close: closeDatabase } = await openDatabase(
    { databaseUrl: deployment?.databaseUrl, dataDir: settings.dataDir },
    { mayCreate: true },
  );
  const { sender, operator } = recipientsOf(settings);
  const app = await buildApp({
    db,
    sender,
    operator,
    trial: !deployment,
    supportEmail,
    legal: settings.legal,
    needsInvitation: settings.needsInvitation,
    pushServices,
    metricsToken: settings.metricsToken,
    crashCollector,
    corsOrigins,
    trustProxy,
    webDir,
    log: { level: logLevel },
  });

  const cleanUp = () => deleteExpired(db).catch((err: unknown) => app.log.error({ err }, "clean-up failed"));
  await cleanUp();
  const cleanUpTimer = setInterval(() => void cleanUp(), CLEAN_UP_INTERVAL_MS);
  const pushing = await startPushing({ db, services: pushServices, supportEmail, log: app.log });

  async function stop() {
    clearInterval(cleanUpTimer);
    await Promise.all([app.close(), pushing.stop()]);
    await Promise.race([closeDatabase(), setTimeout(CLOSE_DATABASE_MS, null, { ref: false })]);
  }

  try {
    const url = await listen(app, settings);
    if (operator && !deployment) await leaveTrialAccess(settings.dataDir, { url, token: operator.token });
    return { url, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
