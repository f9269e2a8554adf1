import { describe, expect, test } from "vitest";
import { CURSOR_UNKNOWN, PAGE_SIZE } from "../../src/data/schema/protocol";
import { history, meal, readings, report, stamp } from "../testing/changes";
import { signIn } from "../testing/client";
import { shareServer } from "../testing/sharedServer";

const server = await shareServer();

describe("after a restore", () => {
  test("a newer cursor is refused on every route, though another phone has pushed the counter past it", async () => {
    const phone = await signIn(server);
    const tablet = await signIn(server, phone.email);
    const olderCursor = await phone.push([meal("kept")]);
    const backup = await server.backup();
    const since = await phone.push([meal("lost")], olderCursor);
    await server.restore(backup);
    await tablet.push(readings(5), olderCursor);

    await expect(phone.sync([meal("new")], since)).rejects.toThrow(new RegExp(`409.*${CURSOR_UNKNOWN}`));
    await expect(phone.putHistory(history(), since)).rejects.toThrow(CURSOR_UNKNOWN);
    await expect(phone.postReport(report("a"), since)).rejects.toThrow(CURSOR_UNKNOWN);
    expect((await tablet.pull(olderCursor)).changes).toEqual(readings(5));
  });

  test("a cursor from the middle of a pull is refused if the write that came with it is lost", async () => {
    const phone = await signIn(server);
    await phone.push(readings(PAGE_SIZE + 1));
    const backup = await server.backup();
    const { now, more } = await phone.sync([meal("lost")]);
    await server.restore(backup);
    expect(more).toBe(true);
    await expect(phone.sync([], now)).rejects.toThrow(CURSOR_UNKNOWN);
  });

  test("the cursor of a user who had written nothing still holds", async () => {
    const phone = await signIn(server);
    const backup = await server.backup();
    const { now } = await phone.sync();
    await server.restore(backup);
    await phone.sync([meal("a")]);
    expect((await phone.pull(now)).changes).toEqual([meal("a")]);
  });

  test("an account newer than the backup is asked for its diary when it signs in again", async () => {
    const backup = await server.backup();
    const phone = await signIn(server);
    const since = await phone.push([meal("a")]);
    await server.restore(backup);
    await expect(phone.sync([], since)).rejects.toThrow("signed_out");
    await expect((await signIn(server, phone.email)).sync([], since)).rejects.toThrow(CURSOR_UNKNOWN);
  });
});

test("a malformed cursor is refused like a lost one", async () => {
  const phone = await signIn(server);
  const { now } = await phone.sync([meal("a")]);
  for (const since of ["", "1", stamp(0), "1.\0", `${now}0`, `-${now}`, `9${now}`, "9".repeat(30) + now]) {
    await expect(phone.sync([], since)).rejects.toThrow(CURSOR_UNKNOWN);
  }
});
