import * as m from "#messages";
import { history, report } from "../../server/testing/changes";
import { signIn } from "../../server/testing/client";
import { CONSENT_VERSION } from "../../src/data/account/rules/consent";
import { day, type Phone } from "./Phone";

const at = (number: number) => `${day(number)}T08:00:00.000Z`;

export const record = (kind, id, data) => ({ kind, id, updatedAt: at(1), deleted: false as const, data });

export const numbers = (from: number, to: number) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

export const answered = (number: number, fields: object) =>
  record("migraineDay", day(number), { date: day(number), intensity: null, note: null, ...fields });

export const took = (number: number, name = "Sumatriptan", medicineClass = "triptan") =>
  record("intake", `${day(number)}_${name.toLowerCase()}`, { date: day(number), name, medicineClass, helped: null });

export const restartedOn = (number: number) => ({
  ...record("testStart", "testStart", { date: day(number), earlier: [day(1)] }),
  updatedAt: at(number),
});

/** Three in the test, then 6, 5 and 4 in each four weeks from the report on day 15, and one after those. */
const ATTACK_DAYS = [2, 7, 12, 16, 21, 25, 30, 35, 40, 45, 51, 56, 62, 68, 73, 80, 87, 94, 101];

const attack = (number: number) => answered(number, { intensity: 4 + (number % 5), nausea: number % 2 ? true : null });

const everyDay = (lastDay: number) =>
  numbers(1, lastDay).flatMap((number) => {
    if (ATTACK_DAYS.includes(number)) return [attack(number), took(number)];
    return [answered(number, number % 11 === 0 ? { otherHeadache: true } : { headacheFree: true })];
  });

/** Three patients with the same attacks, who recalled 6 a month and keep their diaries differently for 105 days. */
export const DIARIES = {
  answersDaily: everyDay(105),
  logsOnlyAttacks: ATTACK_DAYS.map(attack),
  stopsAfterWeek3: everyDay(21),
};

/** Puts a patient on the server whose test began on day 1, with a report from day 15 if `today` is later. */
export async function seedPatient(server, today: number, entries, answers = {}) {
  const account = await signIn(server);
  const stored = history(64, at(1));
  const data = { ...stored.data, migraineDaysPerMonth: 6, acuteMeds: [], completedAt: at(1), ...answers };
  await account.putHistory({ ...stored, data });
  await account.push([
    record("consent", "consent", { consentAt: at(1), wordingVersion: CONSENT_VERSION }),
    record("testStart", "testStart", { date: day(1), earlier: [] }),
  ]);
  await account.push(entries);
  if (today > 15) {
    const made = report("first");
    const dates = { createdAt: at(15), testStart: day(1), testEnd: day(14) };
    await account.postReport({ ...made, data: { ...made.data, ...dates, history: data } });
  }
  return account.email;
}

export async function openOn(phone: Phone, email: string, today: number) {
  await phone.setClock(`${day(today)}T20:00`);
  await phone.signIn(email);
  await phone.text(m.home_headache_heading()).waitFor();
}
