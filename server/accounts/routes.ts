import { normalizeIP } from "@fastify/rate-limit";
import type { FastifyInstance } from "fastify";
import { deletedRequestSchema, otpRequestSchema, verifyRequestSchema } from "../../src/data/schema/api";
import { deletedReplySchema, verifyReplySchema } from "../../src/data/schema/replies";
import { MailError } from "../config/mail";
import type { Database } from "../database/database";
import { wordedError } from "../http/errors";
import { languageOf } from "../http/language";
import { describeAccess } from "../openapi/document";
import { sendCode, type CodeSender } from "./codes";
import { deleteAccount, wasDeleted } from "./erasure";
import { deletionLine } from "./restore";
import { authenticate, endSession } from "./sessions";
import { signIn } from "./signIn";

const UNKNOWN_CLIENT_WARNING =
  "A sign-in came without a trusted X-Forwarded-For header, so everyone behind that proxy shares one client's limits. " +
  "Have the proxy set the header, and list its address in TRUST_PROXY.";

const SCHEMAS = {
  otp: {
    summary: "Send a sign-in code",
    description: "The message is in German if Accept-Language prefers that to English.",
    body: otpRequestSchema,
  },
  verify: {
    summary: "Exchange the code for a token",
    description:
      "`formerUserId` names the account whose diary the phone still holds for this address. " +
      "`invitation` is read only if the server asks for one and the address has no account.",
    body: verifyRequestSchema,
    response: { 200: verifyReplySchema },
  },
  deleted: {
    summary: "Whether an account was deleted, for a phone whose token has expired",
    body: deletedRequestSchema,
    response: { 200: deletedReplySchema },
  },
  logout: { summary: "End the session, whatever the token's state" },
  deleteAccount: { summary: "Erase the account. It is safe to repeat" },
};

export interface SignInOptions {
  sender: CodeSender;
  trial: boolean;
  /** For a new account. */
  needsInvitation: boolean;
}

export function signInRoutes(app: FastifyInstance, db: Database, { sender, trial, needsInvitation }: SignInOptions) {
  app.post("/auth/otp", { schema: SCHEMAS.otp }, async (request, reply) => {
    if (!trial && request.ips?.length === 1) request.log.warn(UNKNOWN_CLIENT_WARNING);
    try {
      await sendCode(db, sender, request.body.email, normalizeIP(request.ip), languageOf(request));
    } catch (error) {
      if (!(error instanceof MailError)) throw error;
      request.log.error({ err: error }, "the server at SMTP_URL did not take a message");
      throw wordedError(503, "mail_failed");
    }
    return reply.code(204).send();
  });

  app.post("/auth/verify", { schema: SCHEMAS.verify }, ({ body }) => signIn(db, body, needsInvitation));

  // It takes no token. The id is random, so only its owner can ask.
  app.post("/auth/deleted", { schema: SCHEMAS.deleted }, async ({ body }) => ({
    isDeleted: await wasDeleted(db, body.userId, body.email),
  }));
}

export function leavingRoutes(app: FastifyInstance, db: Database) {
  describeAccess(app, "session");
  // These take no body, but HTTP clients often name a content type all the same.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, (_request, _body, done) => done(null));

  app.post("/auth/logout", { schema: SCHEMAS.logout }, async (request, reply) => {
    await endSession(db, request.headers.authorization);
    return reply.code(204).send();
  });

  // Whatever LOG_LEVEL says: once the database is lost, the log is the only record of a deletion.
  const deletionLog = app.log.child({}, { level: "info" });

  app.delete("/account", { schema: SCHEMAS.deleteAccount }, async (request, reply) => {
    const userId = await authenticate(db, request.headers.authorization);
    if (userId) await deleteAccount(db, userId, (mark) => deletionLog.info(deletionLine(mark)));
    return reply.code(204).send();
  });
}
