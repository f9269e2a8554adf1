/** Lets work in up to a total size and number, first come, first served. What is larger than the room gets it alone. */
export class Room {
  #used = 0;
  #count = 0;
  #waiting = new Set<{ size: number; enter: () => void }>();

  constructor(
    private readonly capacity: number,
    private readonly maxCount = Infinity,
  ) {}

  get waitingCount() {
    return this.#waiting.size;
  }

  get waitingSize() {
    return [...this.#waiting].reduce((sum, { size }) => sum + size, 0);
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
    const [used, count] = [this.#used - size + toSize, this.#count + (size === 0 ? 1 : 0)];
    const fits = count === 1 || (used <= this.capacity && count <= this.maxCount);
    if (fits) [this.#used, this.#count] = [used, count];
    return fits;
  }

  leave(size: number) {
    if (size === 0) return;
    this.#used -= size;
    this.#count -= 1;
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
