import * as m from "#messages";
import { expect } from "@playwright/test";
import type { Phone } from "./Phone";

export const LOCATION = "52.5163N13.3777E";

/** A TIFF block as cameras write it: "turn by 90 degrees", and a GPS directory with a place in it. */
function exifSegment() {
  const entry = (tag, type, count, value) => {
    const bytes = Buffer.alloc(12);
    bytes.writeUInt16LE(tag, 0);
    bytes.writeUInt16LE(type, 2);
    bytes.writeUInt32LE(count, 4);
    bytes.writeUInt32LE(value, 8);
    return bytes;
  };
  const directory = (...entries) => Buffer.concat([Buffer.from([entries.length, 0]), ...entries, Buffer.alloc(4)]);
  const body = Buffer.concat([
    Buffer.from("Exif\0\0II*\0\x08\0\0\0", "latin1"),
    directory(entry(0x0112, 3, 1, 6), entry(0x8825, 4, 1, 38)),
    directory(entry(0x001c, 7, LOCATION.length, 56)),
    Buffer.from(LOCATION),
  ]);
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, body.length + 2]), body]);
}

/** A plate, 2400 by 1800 pixels, stored on its side. `grain` makes it as hard to compress as a real one at its worst. */
export async function cameraJpeg(phone: Phone, { grain = false } = {}) {
  const dataUrl = await phone.page.evaluate((hasGrain) => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 2400, height: 1800 });
    const context = canvas.getContext("2d");
    for (const [colour, radius] of [
      ["#8a6a4a", 2000],
      ["#eeeae0", 780],
      ["#c8642c", 540],
    ] as const) {
      context.fillStyle = colour;
      context.beginPath();
      context.arc(1200, 900, radius, 0, 7);
      context.fill();
    }
    for (let index = 0; hasGrain && index < 600 * 450; index++) {
      context.fillStyle = `hsl(${(index * index) % 359} 90% ${(index * index * 7) % 101}%)`;
      context.fillRect((index % 600) * 4, Math.floor(index / 600) * 4, 4, 4);
    }
    return canvas.toDataURL("image/jpeg", 0.9);
  }, grain);
  const plain = Buffer.from(dataUrl.split(",")[1], "base64");
  return Buffer.concat([plain.subarray(0, 2), exifSegment(), plain.subarray(2)]);
}

export async function pickPhoto(phone: Phone, buffer: Buffer, button = m.log_meal_photo_take()) {
  const chooser = phone.page.waitForEvent("filechooser");
  await phone.tap(button);
  await (await chooser).setFiles({ name: "IMG_0001.jpg", mimeType: "image/jpeg", buffer });
}

export const photoOn = (phone: Phone) => phone.page.getByRole("img", { name: m.meal_photo_description() });

export async function logPhoto(phone: Phone, buffer: Buffer) {
  await phone.openSheet(m.meal_log_button());
  await pickPhoto(phone, buffer);
  await expect(phone.sheet.getByRole("button", { name: m.log_meal_photo_remove() })).toBeVisible();
  await phone.closeSheet(m.save());
}
