import { randomUUID } from "node:crypto";
import { meal } from "../../../../server/testing/changes";
import { allEntries } from "../../store/queries";
import { save } from "../../store/write";
import { newPhone } from "./phone";

export async function twoPhones(server) {
  const email = `${randomUUID()}@example.org`;
  return [await newPhone(server.url, email), await newPhone(server.url, email)];
}

export async function syncInTurn(...phones) {
  for (const phone of phones) await phone.sync();
}

export const saveMeal = ({ db }, id, food) => save(db, "meal", id, meal(id, food).data);
export const foods = async ({ db }) => (await allEntries(db, "meal")).map(({ items }) => items[0].name);
export const firstId = async ({ db }, kind) => (await allEntries(db, kind))[0].id;
