import { baseLocale, extractLocaleFromHeader, toLocale } from "#language";
import type { FastifyRequest } from "fastify";

/** What `?language=` names, or else the best match of Accept-Language. The server stores nobody's language. */
export function languageOf({ query, headers }: FastifyRequest) {
  const asked = { headers: new Headers({ "accept-language": headers["accept-language"] ?? "" }) } as Request;
  return toLocale((query as { language?: unknown }).language) ?? extractLocaleFromHeader(asked) ?? baseLocale;
}
