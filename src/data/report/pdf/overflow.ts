import { decorated, section, space, type Block, type Line } from "./layout";
import type { Pen } from "./pen";
import { BODY, TEXT } from "./style";

const POINTER_HEIGHT = TEXT.soft.lineHeight;

/** What page 1 has no room for. It must be drawn before page 1, whose pointers name the pages that it lands on. */
export class Overflow {
  readonly blocks: Block[] = [];

  constructor(private readonly pen: Pen) {}

  /** Sets `blocks` aside under `name`, and returns the line that points to them. */
  add(name: string, blocks: Block[], { shown, left }: { shown: number; left: number }, x = 0): Line {
    let page: number;
    // Keeps a name of two lines clear of the next section.
    const [opening = [], ...others] = section(this.pen, name, [...blocks, [space(TEXT.label.lineHeight)]]);
    this.blocks.push(
      decorated(opening, () => (page = this.pen.page)),
      ...others,
    );
    const what = shown > 0 ? `and ${left} more` : `${left} listed`;
    return {
      height: POINTER_HEIGHT,
      draw: (top) => this.pen.write(`${what}, see page ${page}`, TEXT.soft, BODY.left + x, top),
    };
  }
}
