import type { FastifyInstance, FastifyRequest } from "fastify";
import { tooLarge } from "./errors";

/** About ten times those of a report on a year of meals. */
const MAX_OBJECTS_AND_LISTS = 300_000;

function hasTooManyContainers(json: string) {
  const opening = /[{[]/g;
  let count = 0;
  while (count <= MAX_OBJECTS_AND_LISTS && opening.test(json)) count += 1;
  return count > MAX_OBJECTS_AND_LISTS;
}

/**
 * Leaves a scope's JSON bodies as bytes, and returns the function that parses one when its turn has come. Parsing costs by
 * the object, not by the byte: a million empty ones fit in a body, and hold up every other request.
 */
export function deferJsonParsing(scope: FastifyInstance) {
  const parse = scope.getDefaultJsonParser("error", "error");
  // The handler checks the body once it is parsed.
  scope.setValidatorCompiler(() => () => true);
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser("application/json", { parseAs: "buffer" }, (_request, body, done) => done(null, body));
  return (request: FastifyRequest) =>
    new Promise<unknown>((resolve, reject) => {
      const json = String(request.body);
      if (hasTooManyContainers(json)) throw tooLarge();
      void parse(request, json, (error, body) => (error ? reject(error) : resolve(body)));
    });
}
