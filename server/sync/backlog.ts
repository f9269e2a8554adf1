import { unavailable } from "../http/errors";

/** Two full pages for each connection to the database. Only a crowd of long imports comes near it. */
const MAX_WAITING_CHANGES = 20_000;

/** A saved meal does not wait for other people's imports. */
const FEW_CHANGES = 10;

/** Refuses at once what would wait long for the database and fill the memory meanwhile. A phone tries again by itself. */
export function createBacklog() {
  let waitingCount = 0;
  return async <Result>(changeCount: number, work: () => Promise<Result>) => {
    if (changeCount > FEW_CHANGES && waitingCount + changeCount > MAX_WAITING_CHANGES) throw unavailable();
    waitingCount += changeCount;
    try {
      return await work();
    } finally {
      waitingCount -= changeCount;
    }
  };
}
