import { normalizeIP } from "@fastify/rate-limit";
import type { FastifyInstance } from "fastify";
import { deletedRequestSchema, otpRequestSchema, verifyRequestSchema } from "../../src/data/schema/api";
import { MailError } from "../config/mail";
import type { Database } from "../database/database";
import { wordedError } from "../http/errors";
import { sendCode, type CodeSender } from "./codes";
import { deleteAccount, wasDeleted } from "./erasure";
import { deletionLine } from "./restore";
import { authenticate, endSession } from "./sessions";
import { signIn } from "./signIn";

const UNKNOWN_CLIENT_WARNING =
  "A sign-in came without a trusted X-Forwarded-For header, so everyone behind that proxy shares one client's limits. " +
  "Have the proxy set the header, and list its address in TRUST_PROXY.";

export function signInRoutes(app: FastifyInstance, db: Database, sender: CodeSender, expectsProxy: boolean) {
  app.post("/auth/otp", async (request, reply) => {
    const { email } = otpRequestSchema.parse(request.body);
    if (expectsProxy && request.ips?.length === 1) request.log.warn(UNKNOWN_CLIENT_WARNING);
    try {
      await sendCode(db, sender, email, normalizeIP(request.ip));
    } catch (error) {
      if (!(error instanceof MailError)) throw error;
      request.log.error({ err: error }, "the server at SMTP_URL did not take a message");
      throw wordedError(503, "mail_failed");
    }
    return reply.code(204).send();
  });

  app.post("/auth/verify", (request) => signIn(db, verifyRequestSchema.parse(request.body)));

  // It takes no token, as it is for a phone whose token has expired. The id is random, so only its owner can ask.
  app.post("/auth/deleted", async (request) => {
    const { userId, email } = deletedRequestSchema.parse(request.body);
    return { isDeleted: await wasDeleted(db, userId, email) };
  });
}

export function leavingRoutes(app: FastifyInstance, db: Database) {
  // These take no body, but HTTP clients often name a content type all the same.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, (_request, _body, done) => done(null));

  app.post("/auth/logout", async (request, reply) => {
    await endSession(db, request.headers.authorization);
    return reply.code(204).send();
  });

  // Whatever LOG_LEVEL says: once the database is lost, the log is the only record of a deletion.
  const deletionLog = app.log.child({}, { level: "info" });

  app.delete("/account", async (request, reply) => {
    const userId = await authenticate(db, request.headers.authorization);
    if (userId) await deleteAccount(db, userId, (mark) => deletionLog.info(deletionLine(mark)));
    return reply.code(204).send();
  });
}
