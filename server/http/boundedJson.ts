import type { FastifyInstance } from "fastify";
import { tooLarge } from "./errors";

/** About ten times those of a report on a year of meals. */
const MAX_OBJECTS_AND_LISTS = 300_000;

function hasTooManyContainers(json: string) {
  const opening = /[{[]/g;
  let count = 0;
  while (count <= MAX_OBJECTS_AND_LISTS && opening.test(json)) count += 1;
  return count > MAX_OBJECTS_AND_LISTS;
}

/** Parsing costs by the object, not by the byte: a million empty ones fit in a body, and hold up every other request. */
export function parseBoundedJson(scope: FastifyInstance) {
  const parse = scope.getDefaultJsonParser("error", "error");
  scope.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) =>
    hasTooManyContainers(body) ? done(tooLarge()) : parse(request, body, done),
  );
}
