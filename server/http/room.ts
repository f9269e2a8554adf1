/** Lets work in up to a total size, first come, first served. What is larger than the room gets it alone. */
export class Room {
  #used = 0;
  #waiting = new Set<{ size: number; enter: () => void }>();

  constructor(private readonly capacity: number) {}

  get waitingCount() {
    return this.#waiting.size;
  }

  get isEmpty() {
    return this.#used === 0;
  }

  /** Rejects with the signal's reason if that comes first. */
  enter(size: number, signal: AbortSignal) {
    return new Promise<void>((resolve, reject) => {
      signal.throwIfAborted();
      const waiter = { size, enter: resolve };
      signal.addEventListener("abort", () => {
        if (this.#waiting.delete(waiter)) this.#letIn();
        reject(signal.reason as Error);
      });
      this.#waiting.add(waiter);
      this.#letIn();
    });
  }

  /** For work that cannot wait. Returns whether there was room. */
  grow(size: number, toSize: number) {
    const fits = this.#used === size || this.#used - size + toSize <= this.capacity;
    if (fits) this.#used += toSize - size;
    return fits;
  }

  leave(size: number) {
    this.#used -= size;
    this.#letIn();
  }

  #letIn() {
    for (const waiter of this.#waiting) {
      if (!this.grow(0, waiter.size)) return;
      this.#waiting.delete(waiter);
      waiter.enter();
    }
  }
}
