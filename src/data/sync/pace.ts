import { PAGE_SIZE } from "../schema/protocol";

/** A page of twice the size would still take well under the phone's timeout. */
const QUICK_MS = 4000;

/** How many records a request carries each way. It outlasts a round, so that a retry does not repeat the timeout. */
export class Pace {
  size = PAGE_SIZE;

  shrink(to: number) {
    this.size = Math.ceil(to);
  }

  /** Larger pages are tried only once small ones are quick, as each timeout costs more than they save. */
  async time<Reply>(request: Promise<Reply>) {
    const startMs = performance.now();
    const reply = await request;
    if (performance.now() - startMs < QUICK_MS) this.size = Math.min(PAGE_SIZE, this.size * 2);
    return reply;
  }
}
