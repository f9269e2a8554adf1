// The part of the library that the app uses. It brings no types.
declare module "saxen" {
  /** Replaces entities such as `&amp;`. */
  export function decode(text: string): string;
  export class Parser {
    on(event: "openTag", hook: (name: string, attributes: () => Record<string, string>) => void): void;
    on(event: "closeTag" | "cdata" | "text", hook: (nameOrText: string) => void): void;
    /** Both throw if the XML is malformed. */
    write(xml: string): void;
    end(): void;
  }
}
