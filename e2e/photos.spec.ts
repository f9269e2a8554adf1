import { EIGHT_MEALS, enterMeals } from "./support/diaries";
import { expect, test } from "./support/fixtures";
import { day } from "./support/Phone";
import { cameraJpeg, LOCATION, logPhoto, photoOn, pickPhoto } from "./support/photos";

const PHOTO = /\/api\/photos\/[\da-f-]{36}$/;

/** The bytes of one patient's photos that are in use, as the server's tables hold them. */
async function onServer(server, email) {
  const { users, photos } = await server.backup();
  const userId = JSON.parse(users).find((user) => user.email === email)?.id;
  return JSON.parse(photos)
    .filter(({ user_id, expires_at }) => user_id === userId && !expires_at)
    .map(({ jpeg }) => Buffer.from(jpeg.slice(2), "hex"));
}

test("a photo alone saves a meal, and arrives small, upright and without its location", async ({ phone, server }) => {
  const email = await phone.startTest();
  const original = await cameraJpeg(phone, { grain: true });
  expect([original.includes(LOCATION), original.length > 2e6]).toEqual([true, true]);
  await logPhoto(phone, original);
  await phone.syncNow();
  const [stored] = await onServer(server, email);
  expect([stored.includes(LOCATION), stored.includes("Exif")]).toEqual([false, false]);
  expect(stored.length).toBeLessThanOrEqual(300_000);

  await phone.goTo("Diary");
  await expect.poll(() => photoOn(phone).evaluate((img) => img.naturalHeight > img.naturalWidth)).toBe(true);
  await phone.openSheet(/Not named yet/);
  await phone.fill("Food or drink", "Tomato soup");
  await phone.closeSheet("Save");
  const { meals, photos } = await phone.exportedData();
  expect(meals).toMatchObject([{ items: [{ name: "Tomato soup" }], photoId: photos[0].id }]);
  expect(photos[0].dataUrl).toBe(`data:image/jpeg;base64,${stored.toString("base64")}`);
});

test("a photo holds up no entry, and reaches a second phone when it is looked at", async ({ phone, anotherPhone }) => {
  const email = await phone.startTest();
  let letThrough;
  const slowUpload = new Promise((resolve) => (letThrough = resolve));
  await phone.page.route(PHOTO, (route) => slowUpload.then(() => route.continue()));
  const uploading = phone.page.waitForRequest(PHOTO);
  await logPhoto(phone, await cameraJpeg(phone));
  await uploading;
  await phone.logMeal(["Toast"], `${day(1)}T01:00`);
  await expect(phone.text("1 pending")).toBeVisible();

  const other = await anotherPhone();
  let downloads = 0;
  other.page.on("request", (request) => (downloads += Number(PHOTO.test(request.url()))));
  await other.signIn(email);
  await other.syncNow();
  expect(downloads).toBe(0);
  await other.tap("Export a complete copy (JSON)");
  await expect(other.text("1 photo could not be fetched")).toBeVisible();
  await other.goTo("Diary");
  await expect(other.text("Toast")).toBeVisible();
  await other.openSheet(/Not named yet/);
  await expect(other.sheet.getByText("has not reached this phone yet")).toBeVisible();
  await other.closeSheet("Close");

  letThrough();
  await phone.syncNow();
  await other.setClock(`${day(1)}T07:01`);
  await expect(photoOn(other)).toBeVisible();
});

test("a photo goes with its meal, returns with Undo, and refills a restored server", async ({ phone, server }) => {
  const email = await phone.startTest();
  await phone.syncNow();
  const backup = await server.backup();
  await phone.goTo("Diary");
  await logPhoto(phone, await cameraJpeg(phone));
  const photoCount = () => expect.poll(async () => (await onServer(server, email)).length);
  await photoCount().toBe(1);
  await phone.openSheet(/Not named yet/);
  await phone.closeSheet("Delete meal");
  await photoCount().toBe(0);
  await phone.tap("Undo");
  await expect(photoOn(phone)).toBeVisible();
  await photoCount().toBe(1);

  await server.restore(backup);
  await phone.syncNow();
  await photoCount().toBe(1);
});

test("a photo that no phone holds any more returns with Undo", async ({ phone, anotherPhone, server }) => {
  const email = await phone.startTest();
  await logPhoto(phone, await cameraJpeg(phone));
  await phone.syncNow();
  await phone.page.goto("about:blank");

  const other = await anotherPhone();
  await other.page.route(PHOTO, (route) => route.abort());
  await other.signIn(email);
  await other.goTo("Diary");
  await other.openSheet(/Not named yet/);
  await other.closeSheet("Delete meal");
  await expect.poll(() => onServer(server, email)).toEqual([]);
  await other.page.unroute(PHOTO);
  await other.tap("Undo");
  await expect(photoOn(other)).toBeVisible();
});

test("the form survives a restart while the camera is open, and then with its photo", async ({ phone, page }) => {
  await phone.startTest();
  await phone.openSheet("Log meal");
  const cameraOpens = page.waitForEvent("filechooser");
  await phone.tap("Take photo");
  await cameraOpens;
  await page.reload();
  await expect(phone.sheet.getByRole("heading", { level: 1 })).toHaveText("Log meal");
  await pickPhoto(phone, await cameraJpeg(phone), "From gallery");
  await expect(photoOn(phone)).toBeVisible();
  await phone.restart();
  await expect(photoOn(phone)).toBeVisible();
  await phone.tap("Remove photo");
  await phone.tap("Save");
  await expect(page.getByLabel("Food or drink")).toHaveAccessibleDescription(/at least one food/);
});

test("Save waits for a photo that is still being made small", async ({ phone, page }) => {
  await phone.startTest();
  let letThrough;
  const slowPhone = new Promise((resolve) => (letThrough = resolve));
  await page.context().route(/shrinkPicture/, (route) => slowPhone.then(() => route.continue()));
  await phone.fillMeal(["Toast"]);
  await pickPhoto(phone, await cameraJpeg(phone));
  await expect(phone.text("Adding the photo…")).toBeVisible();
  await phone.tap("Save");
  letThrough();
  await expect(phone.text("Meal saved.")).toBeVisible();
  await phone.goTo("Diary");
  await expect(photoOn(phone)).toBeVisible();
});

test("a file that is no picture is refused, and the meal saves without it", async ({ phone, page }) => {
  await phone.startTest();
  await phone.fillMeal(["Toast"]);
  await pickPhoto(phone, Buffer.from("Shopping list"), "From gallery");
  await expect(page.getByRole("alert")).toContainText("cannot read this file as a picture");
  await phone.closeSheet("Save");
  expect(await phone.exportedData()).toMatchObject({ meals: [{ items: [{ name: "Toast" }] }], photos: [] });
});

test("a meal's photo stands beside the evidence that it gave", async ({ phone, page }) => {
  await phone.startTest();
  await enterMeals(phone, EIGHT_MEALS);
  await phone.makeReport();
  await phone.goTo("Diary");
  await phone.fill("Day", day(3));
  await phone.openSheet(/Cornflakes/);
  await pickPhoto(phone, await cameraJpeg(phone));
  await expect(photoOn(phone)).toBeVisible();
  await phone.closeSheet("Save");
  await page.goto("/diet");
  await phone.tap(/^Cornflakes/);
  await phone.tap("The meals behind this");
  await page.getByRole("article").last().scrollIntoViewIfNeeded();
  await expect(page.getByRole("article").filter({ has: photoOn(phone) })).toHaveText(/Wed 3 Mar/);
});
