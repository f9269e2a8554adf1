// Paraglide compiles a missing translation as English, and a misnamed value as "undefined", without a word.
import { parse, type Token } from "@messageformat/parser";

/** Its values and their cases. A language may have other plural forms, so of a plural only exact cases count. */
function partsOf(tokens: readonly Token[]): string[] {
  return tokens.flatMap((token) => {
    if (token.type === "content" || token.type === "octothorpe") return [];
    if (!("cases" in token)) return `{${token.arg}}`;
    const cases = token.cases.filter(({ key }) => token.type === "select" || key.startsWith("="));
    return [
      `{${token.arg}}`,
      ...cases.map(({ key }) => `the case ${key} of {${token.arg}}`),
      ...token.cases.flatMap((one) => partsOf(one.tokens)),
    ];
  });
}

/** Every text that a message can come to, with each value as `{name}`, by the cases that lead to it. */
function variantsOf(message: string | readonly Token[], counted = ""): { cases: string[]; text: string }[] {
  const tokens = typeof message === "string" ? parse(message) : message;
  const choicesOf = (token: Token) => {
    if (token.type === "content") return [{ cases: [], text: token.value }];
    if (!("cases" in token)) return [{ cases: [], text: `{${token.type === "octothorpe" ? counted : token.arg}}` }];
    return token.cases.flatMap(({ key, tokens }) =>
      variantsOf(tokens, token.type === "select" ? counted : token.arg).map(({ cases, text }) => ({
        cases: [`${token.arg} ${key}`, ...cases],
        text,
      })),
    );
  };
  return tokens.reduce(
    (starts, token) =>
      starts.flatMap((start) =>
        choicesOf(token).map(({ cases, text }) => ({ cases: [...start.cases, ...cases], text: start.text + text })),
      ),
    [{ cases: [] as string[], text: "" }],
  );
}

const shownBy = (message: string) => variantsOf(message).flatMap(({ text }) => text.match(/\{\w+\}/g) ?? []);

function differences(original: string, translation: string) {
  if (translation.trim() === "") return ["is empty"];
  const [wanted, given] = [partsOf(parse(original)), partsOf(parse(translation))];
  const missing = wanted.filter((part) => !given.includes(part));
  const unshown = shownBy(original).filter((value) => !shownBy(translation).includes(value));
  const [linesWanted, lines] = [original, translation].map((text) => text.split("\n").length);
  return [
    ...new Set([...missing, ...unshown].map((part) => `lacks ${part}`)),
    ...new Set(given.filter((part) => !wanted.includes(part)).map((part) => `adds ${part}`)),
    ...(lines === linesWanted ? [] : [`has ${lines} lines, not ${linesWanted}`]),
  ];
}

/** What keeps `translations` from standing in for `originals`, one line for each fault. */
export function mismatches(originals: Record<string, string>, translations: Record<string, string>) {
  return Object.keys({ ...originals, ...translations }).flatMap((key) => {
    const [original, translation] = [originals[key], translations[key]];
    if (original === undefined) return `${key} has no original`;
    if (translation === undefined) return `${key} is not translated`;
    try {
      return differences(original, translation).map((difference) => `${key} ${difference}`);
    } catch (error) {
      return `${key} cannot be read: ${String(error)}`;
    }
  });
}
