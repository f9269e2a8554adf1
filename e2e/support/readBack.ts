import * as m from "#messages";
import type { Phone } from "./Phone";

export async function pickCopy(phone: Phone, copy: object | string, button = m.read_back_action()) {
  const chooser = phone.page.waitForEvent("filechooser");
  await phone.tap(button);
  const buffer = Buffer.from(typeof copy === "string" ? copy : JSON.stringify(copy));
  await (await chooser).setFiles({ name: "migraine-diary.json", mimeType: "application/json", buffer });
  await phone.sheet.getByRole("heading", { level: 2 }).first().waitFor();
}

export async function readBack(phone: Phone, copy: object) {
  await phone.goTo("Settings");
  await pickCopy(phone, copy);
  await phone.closeSheet(m.read_back_confirm());
}
