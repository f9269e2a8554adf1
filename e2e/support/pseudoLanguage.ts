// A language made of English by lengthening each word with a letter that English lacks.
import type { Page } from "@playwright/test";

export const MARKER = "ø";
const GROWTH = 0.4;

export const pad = (text: string) =>
  text.replace(/\p{L}+/gu, (word) => word + MARKER.repeat(Math.max(1, Math.round(GROWTH * word.length))));

/** In ICU's syntax, braces lead from text to an argument, and from there to a case's text. */
export function padMessage(message: string) {
  let isText = true;
  return message.replace(/[{}]|[^{}]+/g, (piece) => {
    if ("{}".includes(piece)) isText = !isText;
    return isText ? pad(piece) : piece;
  });
}

/** A pattern for what an English one, or Playwright given an English text, would find in the pseudo-language. */
export function widen(english: string | RegExp, isExact = false): RegExp {
  if (typeof english === "string") {
    const source = english.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&").replaceAll(" ", "\\s+");
    return widen(isExact ? new RegExp(`^\\s*${source}\\s*$`) : new RegExp(source, "i"));
  }
  const widenWord = (piece: string, word?: string) => (word ? `${word}${MARKER}*` : piece);
  return new RegExp(english.source.replace(/\\.|\[.*?\]|(\p{L}+\??)/gu, widenWord), english.flags);
}

/** Lets a test find things on this page by their English words. Returns the function that ends that. */
export function widenLocators(page: Page) {
  const byText = (text, { exact = false } = {}) => [widen(text, exact)];
  const byRole = (role, { name, exact, ...rest } = {}) => [role, { ...rest, name: name && widen(name, exact) }];
  const undoings = [page, Object.getPrototypeOf(page.locator("body"))].flatMap((owner) =>
    Object.entries({ getByText: byText, getByLabel: byText, getByRole: byRole }).map(([method, widened]) => {
      const original = owner[method];
      owner[method] = function (...args) {
        return original.apply(this, widened(...args));
      };
      return () => (owner[method] = original);
    }),
  );
  return () => undoings.forEach((undo) => undo());
}
