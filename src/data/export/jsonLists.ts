/** Far more than any report, photo or heading takes. It ends the reading of a file that is no JSON at all. */
const MAX_HELD_CHARACTERS = 16_000_000;

/**
 * Reads a JSON object whose lists are too long to hold, and hands over their elements one by one. It only finds where an
 * element ends, and `JSON.parse` does the rest: streaming parsers decode each string by itself, which leaves hundreds of
 * megabytes for a browser to collect.
 */
export class JsonLists {
  /** The text so far, with every list empty. */
  outline = "";
  /** The list that is being read, and the beginning of its next element. */
  #list: { key: string; begun: string } | null = null;
  #depth = 0;
  #isInString = false;
  #isEscaped = false;

  constructor(private readonly onElement: (key: string, element: unknown) => void) {}

  /** Throws a `SyntaxError` at an element that is no JSON. */
  write(text: string) {
    let from = 0;
    for (let at = 0; at < text.length; at++) {
      const character = text[at];
      if (this.#isEscaped) this.#isEscaped = false;
      else if (character === '"') this.#isInString = !this.#isInString;
      else if (this.#isInString) this.#isEscaped = character === "\\";
      else if (this.#list && this.#depth === 2 && (character === "," || character === "]")) {
        const element = this.#list.begun + text.slice(from, at);
        if (character === "," || element.trim()) this.onElement(this.#list.key, JSON.parse(element));
        this.#list.begun = "";
        if (character === "]") [this.#list, this.#depth] = [null, 1];
        from = character === "]" ? at : at + 1;
      } else if (character === "}" || character === "]") this.#depth--;
      else if ((character === "{" || character === "[") && ++this.#depth === 2 && character === "[") {
        this.outline += text.slice(from, at + 1);
        this.#list = { key: /"([^"]*)"\s*:\s*\[$/.exec(this.outline.slice(-200))?.[1] ?? "", begun: "" };
        from = at + 1;
      }
    }
    if (this.#list) this.#list.begun += text.slice(from);
    else this.outline += text.slice(from);
    if (this.outline.length + (this.#list?.begun.length ?? 0) > MAX_HELD_CHARACTERS) throw new SyntaxError();
  }
}
