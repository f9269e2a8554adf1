import { PAGE_SIZE } from "../../src/data/schema/protocol";
import type { WillRead } from "../http/workload";

/** A full page ends once it holds this much data, so that many reports still arrive within the phone's timeout. */
const PAGE_BYTES = 1024 * 1024;

/** The room in one reply. A phone that asks for fewer records gets less data in proportion. */
export class Page {
  #recordsLeft: number;
  #bytesLeft: number;

  constructor(
    limit: number,
    private readonly willRead: WillRead,
  ) {
    this.#recordsLeft = limit;
    this.#bytesLeft = (PAGE_BYTES * limit) / PAGE_SIZE;
  }

  /** The first of these records, for as long as there is room. The last one may overshoot, or a large one never fit. */
  take<Sized extends { sizeBytes: number }>(waiting: Sized[]) {
    const taken = waiting.filter(({ sizeBytes }) => {
      if (this.#recordsLeft === 0 || this.#bytesLeft <= 0) return false;
      this.#recordsLeft -= 1;
      this.#bytesLeft -= sizeBytes;
      return true;
    });
    this.willRead(taken);
    return taken;
  }
}
