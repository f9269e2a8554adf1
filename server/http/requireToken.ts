import type { FastifyInstance } from "fastify";
import { timingSafeEqual } from "node:crypto";
import { hash } from "../accounts/hash";
import { bearerOf } from "../accounts/sessions";
import { describeAccess } from "../openapi/document";
import { ApiError } from "./errors";

/** Closes a scope's routes to all who lack the secret of this setting. */
export function requireToken(scope: FastifyInstance, setting: "OPERATOR_TOKEN" | "METRICS_TOKEN", token: string) {
  const expected = Buffer.from(hash(token));
  describeAccess(scope, setting);
  scope.addHook("preParsing", ({ headers }, _reply, _payload, done) => {
    const isRight = timingSafeEqual(Buffer.from(hash(bearerOf(headers.authorization))), expected);
    done(isRight ? null : new ApiError(401, "not_operator", `This is not the server's ${setting}.`));
  });
}
