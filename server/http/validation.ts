import type { FastifyInstance, FastifySchemaCompiler } from "fastify";
import type * as z from "zod";

declare module "fastify" {
  /** A route's zod schemas give its handler the types of the request and of the reply. */
  interface FastifyTypeProviderDefault {
    validator: this["schema"] extends z.ZodType ? z.output<this["schema"]> : unknown;
    serializer: this["schema"] extends z.ZodType ? z.output<this["schema"]> : unknown;
  }
}

const validatorOf: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error } : { value: data };
  };

/** Requests are parsed by their routes' schemas. Replies go out unchecked, as a page of records would cost too much. */
export function validateWithZod(app: FastifyInstance) {
  app.setValidatorCompiler(validatorOf);
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
}
