import { history, meal } from "../server/testing/changes";
import { signIn, times } from "../server/testing/client";
import { CONSENT_VERSION } from "../src/data/account/rules/consent";
import { sensorSeries, writePlain } from "../src/data/glucose/import/testing/writers";
import { importedReadingId } from "../src/data/schema/ids";
import { LOWEST_STAMP } from "../src/data/schema/protocol";
import { expect, test } from "./support/fixtures";
import { day } from "./support/Phone";

const record = (kind, id, data) => ({ kind, id, updatedAt: LOWEST_STAMP, deleted: false, data });

/** A test that began on day 1, with a lunch on each of its first eight days, and a sensor's readings for `days`. */
async function seed(server, days) {
  const account = await signIn(server);
  await account.putHistory(history());
  const readings = times(days * 288, (index) => {
    const [takenAt, valueMgdl] = [
      new Date(Date.parse(day(1)) + index * 300_000).toISOString(),
      90 + ((index * 7) % 23),
    ];
    return record("reading", importedReadingId(takenAt, valueMgdl), { takenAt, valueMgdl, source: "import" });
  });
  await account.push([
    record("consent", "consent", { consentAt: LOWEST_STAMP, wordingVersion: CONSENT_VERSION }),
    record("testStart", "testStart", { date: day(1), earlier: [] }),
    ...times(8, (index) =>
      record("meal", `${index}`, { ...meal("").data, eatenAt: `${day(index + 1)}T12:00:00.000Z` }),
    ),
    ...readings,
  ]);
  return account;
}

async function throttle(page, kbitPerSec) {
  const bytesPerSec = (kbitPerSec * 1000) / 8;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Network.enable");
  await devTools.send("Network.emulateNetworkConditionsByRule", {
    matchedNetworkConditions: [
      { urlPattern: "*://*:*/api/*", latency: 300, downloadThroughput: bytesPerSec, uploadThroughput: bytesPerSec },
    ],
  });
}

test("a test's readings travel both ways at 96 kbit/s", async ({ phone, page, server }) => {
  const account = await seed(server, 14);
  await phone.setClock(`${day(29)}T10:00`);
  await throttle(page, 96);
  await phone.signIn(account.email);
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible({ timeout: 60_000 });
  await expect(phone.text("Fetching older entries")).toHaveCount(0, { timeout: 60_000 });

  await phone.goTo("Glucose");
  await phone.importFile(writePlain(sensorSeries(Date.parse(day(15)), 14 * 288, 5), { zone: phone.zone }));
  await expect(phone.text(/\d pending/)).toBeVisible();
  await expect(phone.text(/\d pending/)).toHaveCount(0, { timeout: 60_000 });
  expect((await phone.exportedData()).readings).toHaveLength(28 * 288);
  expect((await account.pull()).changes.filter(({ kind }) => kind === "reading")).toHaveLength(28 * 288);
});

test("a new phone opens before its older readings, and concludes nothing from their absence", async ({
  phone,
  page,
  server,
}) => {
  const account = await seed(server, 40);
  await phone.setClock(`${day(41)}T10:00`);
  await page.route("**/api/sync", (route) =>
    route.request().postDataJSON().lacksBefore < day(20) ? route.abort() : route.continue(),
  );
  await phone.signIn(account.email);
  await expect(phone.text("Fetching older entries")).toBeVisible();
  await phone.restart();
  await phone.goTo("Diary");
  await phone.logMeal(["Toast"]);

  await phone.goTo("Report");
  await expect(phone.text("Loading…")).toBeVisible();
  await expect(page.getByRole("button", { name: /make my report/ })).toHaveCount(0);
  await phone.goTo("Settings");
  await phone.tap("Export a complete copy (JSON)");
  await expect(phone.text("still on their way to this phone")).toBeVisible();
  await phone.goTo("Diary");
  await expect(phone.text("Toast")).toBeVisible();
  await phone.fill("Day", day(2));
  await expect(phone.text("Loading…")).toBeVisible();

  await page.unroute("**/api/sync");
  await phone.setClock(`${day(41)}T10:05`);
  await expect(phone.text("porridge")).toBeVisible();
  await expect(phone.text("Fetching older entries")).toHaveCount(0);
  await phone.makeReport();
  expect((await phone.exportedData()).reports[0].meals).toHaveLength(8);
});
