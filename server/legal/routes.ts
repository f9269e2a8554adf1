import { baseLocale, type Locale } from "#language";
import type { FastifyInstance } from "fastify";
import { micromark } from "micromark";
import { LEGAL_PATHS } from "../../src/data/schema/legalPaths";
import { articleHtml, pageHtml, TITLES, type PageName } from "./page";
import * as texts from "./texts";

/** Lawyers often hand over a piece of HTML, whose indented lines are no code. The browser policy bars its scripts. */
const fromMarkdown = (text: string) =>
  micromark(text, { allowDangerousHtml: true, extensions: [{ disable: { null: ["codeIndented"] } }] });

function renderPage(name: PageName, service: texts.Service, locale: Locale) {
  const article =
    name === "privacy" && service.ownPrivacyNotice
      ? fromMarkdown(service.ownPrivacyNotice)
      : articleHtml(TITLES[name]({}, { locale }), texts[name](service, locale));
  return pageHtml(name, article, locale);
}

/** The app stores ask that these can be read without an account and without scripts. */
export function legalPages(app: FastifyInstance, service: texts.Service) {
  for (const name of Object.keys(TITLES) as PageName[]) {
    const html = renderPage(name, service, baseLocale);
    app.get(LEGAL_PATHS[name], (_request, reply) =>
      reply.type("text/html; charset=utf-8").header("cache-control", "no-cache").send(html),
    );
  }
}
