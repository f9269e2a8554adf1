import { baseLocale, locales, type Locale } from "#language";
import * as m from "#messages";
import type { FastifyInstance } from "fastify";
import { micromark } from "micromark";
import { LEGAL_PATHS } from "../../src/data/schema/legalPaths";
import { languageOf } from "../http/language";
import { articleHtml, pageHtml, TITLES, type PageName } from "./page";
import * as texts from "./texts";

/** Lawyers often hand over a piece of HTML, whose indented lines are no code. The browser policy bars its scripts. */
const fromMarkdown = (text: string) =>
  micromark(text, { allowDangerousHtml: true, extensions: [{ disable: { null: ["codeIndented"] } }] });

function renderPage(name: PageName, service: texts.Service, locale: Locale) {
  const note = { paragraphs: [locale !== baseLocale && m.language_page_translated({}, { locale })] };
  const article =
    name === "privacy" && service.ownPrivacyNotice
      ? fromMarkdown(service.ownPrivacyNotice)
      : articleHtml(TITLES[name]({}, { locale }), [...texts[name](service, locale), note]);
  return pageHtml(name, article, locale);
}

/** The app stores ask that these can be read without an account and without scripts. */
export function legalPages(app: FastifyInstance, service: texts.Service) {
  for (const name of Object.keys(TITLES) as PageName[]) {
    const pages = new Map(locales.map((locale) => [locale, renderPage(name, service, locale)]));
    app.get(LEGAL_PATHS[name], (request, reply) =>
      reply
        .type("text/html; charset=utf-8")
        .headers({ "cache-control": "no-cache", vary: "accept-language" })
        .send(pages.get(languageOf(request))),
    );
  }
}
