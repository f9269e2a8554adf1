import * as m from "#messages";
import { usePatient } from "../account/patient";
import { readClock } from "../clock";
import type { Intake } from "../schema/headache";
import { MAX_DOSES, UNKNOWN_TIME, type MedicineClass, type Relief } from "../schema/headacheVocabulary";
import { NotAllowed } from "../schema/notAllowed";
import { toEntries, type Database } from "../store/database";
import { entryById } from "../store/queries";
import { currentDb } from "../store/session";
import { sharedQuery } from "../store/sharedQuery";
import { remove, save } from "../store/write";
import { timeOf } from "../time/calendar";
import { lastDays } from "../time/spans";
import { intakesBetween, recentIntakes } from "./queries";
import { dosesOf } from "./rules/doses";
import { intakeId, MEDICINE_WINDOW_DAYS, medicineKey, medicinesTaken, medicineUse } from "./rules/medicineDays";

const isNamed = (name: string) => (other: { name: string }) => medicineKey(other.name) === medicineKey(name);

const useMedicinesAmong = sharedQuery(async (db, date: string, acuteMeds: string[]) => {
  const { from, to } = lastDays(MEDICINE_WINDOW_DAYS, date);
  const [inWindow, recent] = await Promise.all([intakesBetween(db, from, to), recentIntakes(db)]);
  const taken = inWindow.filter((intake) => intake.date === date);
  const named = [...medicinesTaken(recent), ...acuteMeds.map((name) => ({ name }))];
  const untaken = named.filter(({ name }, at) => named.findIndex(isNamed(name)) === at && !taken.some(isNamed(name)));
  return { taken, others: untaken.map(({ name }) => name), uses: medicineUse(inWindow, date) };
});

/** A day's medicines, the patient's own with the usual one first, and their use in the 30 days up to that day. */
export const useMedicines = (date: string) => useMedicinesAmong(date, usePatient().history.acuteMeds ?? []);

/** The kind belongs to the medicine, so its other days change with it. */
function reclassify(db: Database, name: string, kind: Pick<Intake, "medicineClass" | "isClassChosen">) {
  return db.atomically(async () => {
    const all = await db
      .indexed("intake")
      .filter((record) => !record.deleted && isNamed(name)(record.data))
      .toArray();
    for (const { id, ...intake } of toEntries<"intake">(all)) await save(db, "intake", id, { ...intake, ...kind });
  });
}

export const setMedicineClass = (name: string, medicineClass: MedicineClass) =>
  reclassify(currentDb(), name, { medicineClass, isClassChosen: true });

/** Changes the doses as they are stored now, which a quick second change would not yet have seen. Resolves to an undo. */
function changeDoses(db: Database, intakeId: string, change: (doses: string[]) => string[]) {
  return db.atomically(async () => {
    const stored = await entryById(db, "intake", intakeId);
    if (!stored) return async () => {};
    const { id, ...before } = stored;
    const after = { ...before, doseTimes: change(dosesOf(before)) };
    await save(db, "intake", id, after);
    return () => save(db, "intake", id, { ...before, doseTimes: before.doseTimes ?? [] }, after);
  });
}

function withDose(doses: string[], time: string) {
  // Within one minute it is the same dose, tapped twice.
  if (time !== UNKNOWN_TIME && doses.includes(time)) return doses;
  if (doses.length >= MAX_DOSES) throw new NotAllowed(m.dose_too_many({ count: MAX_DOSES }));
  return [...doses, time];
}

export const setDoseTime = (id: string, index: number, time: string) =>
  changeDoses(currentDb(), id, (doses) => doses.map((other, at) => (at === index ? time : other)));

export const deleteDose = (id: string, index: number) =>
  changeDoses(currentDb(), id, (doses) => doses.toSpliced(index, 1));

/**
 * Notes a dose, which today has the present time. A medicine that is neither known nor recognised is saved all the same,
 * and its kind is asked afterwards.
 */
export async function takeMedicine(date: string, name: string) {
  const db = currentDb();
  const earlier = (await recentIntakes(db)).find(isNamed(name));
  const medicineClass =
    earlier && earlier.medicineClass !== "unknown"
      ? earlier.medicineClass
      : (await import("./rules/recognise")).recogniseMedicine(name);
  const intake = { date, name, medicineClass, ...(earlier?.isClassChosen && { isClassChosen: true as const }) };
  const id = intakeId(intake);
  const { nowMs, zone, today } = readClock();
  const time = date === today ? timeOf(nowMs, zone) : UNKNOWN_TIME;
  const undo = await db.atomically(async (): Promise<() => Promise<unknown>> => {
    if (earlier && earlier.medicineClass !== medicineClass) await reclassify(db, name, { medicineClass });
    if (await entryById(db, "intake", id)) return changeDoses(db, id, (doses) => withDose(doses, time));
    await save(db, "intake", id, { ...intake, helped: null, ...(date === today && { doseTimes: [time] }) });
    return () => remove(db, "intake", id);
  });
  return { undo, needsClass: medicineClass === "unknown" && !earlier?.isClassChosen };
}

export const setRelief = ({ id, ...intake }: Intake & { id: string }, helped: Relief | null) =>
  save(currentDb(), "intake", id, { ...intake, helped }, intake);

export const deleteIntake = (id: string) => remove(currentDb(), "intake", id);
