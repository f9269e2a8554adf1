import { expect, test } from "vitest";
import { times } from "../testing/client";
import { createBacklog } from "./backlog";

test("a full backlog refuses more imports, still takes a saved meal, and empties also when work fails", async () => {
  const inBacklog = createBacklog();
  let fail;
  const stuck = new Promise((_, reject) => (fail = reject));
  const imports = times(20, () => inBacklog(1000, () => stuck));

  await expect(inBacklog(11, async () => "stored")).rejects.toMatchObject({ statusCode: 503 });
  expect(await inBacklog(1, async () => "saved")).toBe("saved");
  fail(new Error("The database is gone."));
  await Promise.allSettled(imports);
  expect(await inBacklog(1000, async () => "stored")).toBe("stored");
});
