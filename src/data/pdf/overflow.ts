import { decorated, section, type Block, type Line } from "./layout";
import type { Pen } from "./pen";
import { BODY, TEXT } from "./style";

export const POINTER_HEIGHT = TEXT.soft.lineHeight;

/** What page 1 has no room for. It must be drawn before page 1, whose pointers name the pages that it lands on. */
export class Overflow {
  readonly blocks: Block[] = [];

  constructor(private readonly pen: Pen) {}

  /** Sets `blocks` aside under `name`, and returns the line that points to them. */
  add(name: string, blocks: Block[], count: number, x = 0): Line {
    let page: number;
    const [opening = [], ...others] = section(this.pen, name, blocks);
    this.blocks.push(
      decorated(opening, () => (page = this.pen.page)),
      ...others,
    );
    return {
      height: POINTER_HEIGHT,
      draw: (top) => this.pen.write(`and ${count} more, see page ${page}`, TEXT.soft, BODY.left + x, top),
    };
  }
}
