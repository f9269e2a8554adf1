import { unavailable } from "../http/errors";

/** About two seconds of work, and 60 MB. Only a crowd of long imports comes near it. */
const MAX_WAITING_CHANGES = 80_000;

/** Refuses at once what would wait long for the database and fill the memory meanwhile. A phone tries again by itself. */
export function createBacklog() {
  let waitingCount = 0;
  return async <Result>(changeCount: number, work: () => Promise<Result>) => {
    if (waitingCount + changeCount > MAX_WAITING_CHANGES) throw unavailable();
    waitingCount += changeCount;
    try {
      return await work();
    } finally {
      waitingCount -= changeCount;
    }
  };
}
