import { locales, type Locale } from "#language";
import * as m from "#messages";
import escape from "escape-html";
import { LEGAL_PATHS } from "../../src/data/schema/legalPaths";

/** Plain text throughout. Only this file makes HTML of it, so an operator's words cannot become markup. */
export interface Section {
  heading?: string;
  steps?: string[];
  /** What does not apply is false or undefined. */
  paragraphs: (string | false | undefined)[];
}

/** The colours of src/theme.css. */
const STYLE = `
:root { color-scheme: light dark; --ground: #e9edf1; --ink: #1f2a36; --accent: #39597a; --hairline: #ccd4dc }
@media (prefers-color-scheme: dark) { :root { --ground: #11161c; --ink: #d3dae2; --accent: #92b0cf; --hairline: #2d3845 } }
body { max-width: 40rem; margin: 0 auto; padding: 16px; background: var(--ground); color: var(--ink) }
body { font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: break-word }
h1, h2 { font-weight: 600; line-height: 1.25; hyphens: auto }
h1 { font-size: 1.5rem }
h2 { font-size: 1.25rem; margin: 1.5em 0 0.5em }
section p { white-space: pre-line }
a { color: var(--accent) }
nav { margin-top: 2rem; padding-top: 8px; border-top: 1px solid var(--hairline) }
nav a { display: block; padding: 11px 0 }`;

const each = (tag: string, texts: Section["paragraphs"]) =>
  texts.map((text) => (text ? `<${tag}>${escape(text)}</${tag}>\n` : "")).join("");

function sectionHtml({ heading, steps, paragraphs }: Section) {
  const list = steps ? `<ol>${each("li", steps)}</ol>` : "";
  return `<section>${each("h2", [heading])}${list}${each("p", paragraphs)}</section>`;
}

export const articleHtml = (title: string, sections: Section[]) =>
  each("h1", [title]) + sections.map(sectionHtml).join("\n");

export const TITLES = { privacy: m.legal_privacy, imprint: m.legal_imprint, deleteAccount: m.legal_delete_account };

export type PageName = keyof typeof TITLES;

export function pageHtml(name: PageName, article: string, locale: Locale) {
  const link = (path: string, text: string, language = locale) =>
    `<a href="${path}" lang="${language}">${escape(text)}</a>`;
  const others = (Object.keys(TITLES) as PageName[]).filter((other) => other !== name);
  const pathOf = (page: PageName, language: Locale) => `${LEGAL_PATHS[page]}?language=${language}`;
  const translations = locales
    .filter((other) => other !== locale)
    .map((other) => link(pathOf(name, other), m.language_switch_to_this({}, { locale: other }), other));
  const app = m.app_name({}, { locale });
  return `<!doctype html>
<html lang="${locale}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="/icon-192.png">
<title>${escape(TITLES[name]({}, { locale }))} · ${escape(app)}</title>
<style>${STYLE}</style>
<header>${escape(app)}</header>
<main>${article}</main>
<nav>
${link("/", m.legal_open_app({}, { locale }))}
${others.map((other) => link(pathOf(other, locale), TITLES[other]({}, { locale }))).join("\n")}
${translations.join("\n")}
</nav>
</html>
`;
}
