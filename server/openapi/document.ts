import swagger from "@fastify/swagger";
import type { FastifyInstance, FastifySchema } from "fastify";
import { STATUS_CODES } from "node:http";
import * as z from "zod";
import manifest from "../../package.json" with { type: "json" };
import { errorReplySchema } from "../../src/data/schema/replies";
import { namedJsonSchemas, toJsonSchema } from "./jsonSchema";

const bearer = (description: string) => ({ type: "http", scheme: "bearer", description }) as const;

const TOKENS = {
  session: bearer("A patient's token, from POST /api/auth/verify. It alone decides whose records a route touches."),
  OPERATOR_TOKEN: bearer("The server's setting of that name."),
  METRICS_TOKEN: bearer("The server's setting of that name."),
};

/** Says in the document which token a scope's routes take. */
export function describeAccess(scope: FastifyInstance, token: keyof typeof TOKENS) {
  scope.addHook("onRoute", (route) => void (route.schema = { ...route.schema, security: [{ [token]: [] }] }));
}

const described = (schema: unknown) => schema && toJsonSchema(schema as z.ZodType);

/** A route that names no response answers with an empty 204. */
function describeRoute({ body, params, querystring, response, ...rest }: FastifySchema = {}) {
  const successes = Object.entries(response ?? { 204: z.null() }).map(
    ([status, schema]) => [status, { ...described(schema)!, description: STATUS_CODES[status] }] as const,
  );
  const failure = { description: "An error", content: { "application/json": { schema: described(errorReplySchema) } } };
  return {
    ...rest,
    body: described(body),
    params: described(params),
    querystring: described(querystring),
    response: { ...Object.fromEntries(successes), default: failure },
  };
}

/** Covers the routes that are added from now on. The document is made when it is first asked for. */
export async function serveOpenApi(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Migraine Nutrition Therapy", version: manifest.version, description: "See docs/api.md too." },
      components: { securitySchemes: TOKENS },
    },
    convertConstToEnum: false,
    transform: ({ schema, url }) => ({ url, schema: describeRoute(schema) }),
    transformObject: (document) => ({
      ...("openapiObject" in document && document.openapiObject),
      components: { securitySchemes: TOKENS, schemas: namedJsonSchemas() },
    }),
  });
  const schema = { summary: "This document", response: { 200: z.looseObject({}) } };
  app.get("/openapi.json", { schema }, () => ({ ...app.swagger() }));
}
