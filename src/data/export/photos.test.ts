import "fake-indexeddb/auto";
import { expect, onTestFinished, test, vi } from "vitest";
import { meal } from "../../../server/testing/changes";
import { times } from "../../../server/testing/client";
import { newDatabase } from "../store/testing/diary";
import { ApiError } from "../sync/apiError";
import { loadPhoto } from "../sync/loadPhoto";
import { photoParts } from "./photos";

vi.mock("../sync/loadPhoto", () => ({ loadPhoto: vi.fn() }));

/** Exports 2,000 photos from a server that answers so many requests in each minute, as the real one does. */
async function exportAt(requestsPerMinute) {
  const db = newDatabase();
  await db.records("meal").bulkPut(times(2000, (id) => ({ ...meal(`${id}`), data: { photoId: `${id}` } })));
  let [nowMs, minute, count] = [0, 0, 0];
  const timer = vi.spyOn(globalThis, "setTimeout").mockImplementation((resume, waitMs) => {
    nowMs += waitMs;
    return setImmediate(resume);
  });
  onTestFinished(() => timer.mockRestore());
  vi.mocked(loadPhoto).mockImplementation(async () => {
    if (nowMs >= (minute + 1) * 60_000) [minute, count] = [minute + 1, 0];
    if (++count > requestsPerMinute) throw new ApiError("The server is busy.", 429, "too_many_requests");
    return "data:";
  });
  const { parts, leftOutCount } = await photoParts(db, () => undefined);
  return [parts.length, leftOutCount];
}

test("an export waits out the server's limit on requests", async () => expect(await exportAt(1200)).toEqual([2000, 0]));

test("it gives up on a server that refuses for good", async () => expect(await exportAt(0)).toEqual([0, 2000]));
