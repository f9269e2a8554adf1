import * as m from "#messages";
import { dequal } from "dequal/lite";
import { useEffect, useEffectEvent } from "react";
import { usePatient } from "../account/patient";
import { readClock, useClock } from "../clock";
import { notifier, type NotificationPermission } from "../device/notifications";
import { useTestProgress } from "../glucose/currentTest";
import { migraineDaysBetween } from "../headache/queries";
import { loadLessons } from "../lessons/lessons";
import { lessonsStart } from "../lessons/rules/lessons";
import { useProgramme } from "../programme/programme";
import type { ReminderChoices } from "../schema/reminders";
import type { Database } from "../store/database";
import { currentDb, session, useQuery } from "../store/session";
import { createSignal, createStoredSignal, useSignal } from "../store/signal";
import { saveSingle } from "../store/write";
import { addDays, MINUTE_MS } from "../time/calendar";
import { canPush, isPushedNow, planPushes } from "./push";
import { REMINDER_KINDS, scheduleOf, type Reminder, type ReminderKind } from "./rules/reminders";

const NONE_CHOSEN = {
  fingerPrick: false,
  lesson: false,
  lessonTime: "12:30",
  evening: false,
  eveningTime: "20:00",
  checkIn: false,
  checkInTime: "18:00",
};

const loadChoices = async (db: Database): Promise<ReminderChoices> => ({
  ...NONE_CHOSEN,
  ...(await db.single("reminders")),
});

const allowance = createSignal<{ permission: NotificationPermission; isExact: boolean } | undefined>(undefined);

async function checkAllowance(asked = notifier.permission()) {
  const [permission, isExact] = await Promise.all([asked, notifier.isExact()]);
  if (!dequal({ permission, isExact }, allowance.get())) allowance.set({ permission, isExact });
  return permission;
}

// The patient changes both in the phone's settings, and then comes back.
document.addEventListener("visibilitychange", () => void checkAllowance());
void checkAllowance();

/** Undefined until the phone has said. */
export const useReminderAllowance = () => useSignal(allowance);

export const PLATFORM = notifier.platform;

export const useComeOnlyWhileOpen = () => !useSignal(canPush) && PLATFORM === "web";

export async function allowExactAlarms() {
  await notifier.askForExact();
  await checkAllowance();
}

/** Kept by the phone, as the permission is. */
const wasExactOffered = createStoredSignal<true>("exactAlarmsOffered");

/** Calls `offer` once, when a finger prick's reminder could come too late. */
export function useExactAlarmOffer(offer: () => unknown) {
  const usesMeter = useTestProgress()?.device === "meter";
  const isReminded = useReminderChoices()?.fingerPrick;
  const allowed = useReminderAllowance();
  const isDue = usesMeter && isReminded && allowed?.permission === "granted" && !allowed.isExact;
  const makeOffer = useEffectEvent(offer);
  useEffect(() => {
    if (!isDue || wasExactOffered.get()) return;
    wasExactOffered.set(true);
    makeOffer();
  }, [isDue]);
}

export const useReminderChoices = () => useQuery(loadChoices, []);

export function chooseReminders(changes: Partial<ReminderChoices>) {
  const db = currentDb();
  return db.atomically(async () => {
    const before = await loadChoices(db);
    await saveSingle(db, "reminders", { ...before, ...changes }, before);
  });
}

/** The phone is asked at the first tick, when the patient knows what the question is for. Resolves to whether it agreed. */
export async function turnReminders(kinds: readonly ReminderKind[], isOn: boolean) {
  if (isOn && (await checkAllowance(notifier.ask())) !== "granted") return false;
  await chooseReminders(Object.fromEntries(kinds.map((kind) => [kind, isOn])));
  return true;
}

/** Anyone may see a locked screen, so these name no illness, measurement or food. */
const TEXTS: Record<ReminderKind, () => { title: string; body: string }> = {
  fingerPrick: () => ({ title: m.notification_finger_prick_title(), body: m.notification_finger_prick_body() }),
  lesson: () => ({ title: m.notification_lesson_title(), body: m.notification_lesson_body() }),
  evening: () => ({ title: m.notification_evening_title(), body: m.notification_evening_body() }),
  checkIn: () => ({ title: m.notification_check_in_title(), body: m.notification_check_in_body() }),
};

const toNotification = ({ kind, atMs, validForMin }: Reminder) => ({
  id: Math.floor(atMs / MINUTE_MS) * REMINDER_KINDS.length + REMINDER_KINDS.indexOf(kind),
  kind,
  atMs,
  validForMin,
  ...TEXTS[kind](),
});

/** Unknown at first, as the phone may still hold an earlier run's. */
let planned: ReturnType<typeof toNotification>[] | undefined;
let planning = Promise.resolve();

// An alarm stays as exact as it was when it was set.
allowance.subscribe(() => (planned = undefined));

/** Time passing is no change: planning again would cancel a reminder that is due and that Android is slow to show. */
function plan(schedule: Reminder[], nowMs: number) {
  // Compared with their words, so that the phone keeps none in an earlier language.
  const notifications = schedule.map(toNotification);
  const stillToCome = planned?.filter(({ atMs }) => atMs > nowMs);
  if (dequal(notifications, stillToCome)) return;
  planned = notifications;
  if (PLATFORM === "web") planPushes(notifications);
  planning = planning.then(() => notifier.plan(notifications, isPushedNow)).catch(() => void (planned = undefined));
}

function cancelAll() {
  planned = undefined;
  plan([], Date.now());
}

/** Keeps the phone's reminders equal to the schedule, for as long as the therapy's screens are shown. */
export function usePlannedReminders() {
  const clock = useClock();
  const { testStart } = usePatient();
  const programme = useProgramme();
  const pricksMs = useTestProgress()?.pricksDueMs;
  const allowed = useReminderAllowance();
  const stored = useQuery(
    async (db) => {
      const choices = await loadChoices(db);
      if (!REMINDER_KINDS.some((kind) => choices[kind])) return null;
      const [lessons, days] = await Promise.all([
        loadLessons(db),
        migraineDaysBetween(db, addDays(clock.today, -1), addDays(clock.today, 1)),
      ]);
      return { choices, days, doneOrders: lessons.flatMap(({ order, isDone }) => (isDone ? order : [])) };
    },
    [clock.today],
  );

  useEffect(() => {
    if (stored === undefined || programme === undefined || !allowed || !session.get()) return;
    const { nowMs, zone } = readClock();
    if (!stored || allowed.permission !== "granted") return plan([], nowMs);
    const { choices, days, doneOrders } = stored;
    const schedule = scheduleOf({
      choices,
      nowMs,
      zone,
      days,
      pricksMs: pricksMs ?? [],
      lessons: { start: lessonsStart(testStart), doneOrders },
      programme: programme && { ...programme, testStart: testStart.date },
    });
    plan(schedule, nowMs);
  }, [stored, allowed, pricksMs, testStart, programme, clock]);

  useEffect(() => cancelAll, []);
}

/** A session can also end while no screen plans: before they have loaded, or just before the app was closed. */
export function cancelRemindersWhenSignedOut() {
  const cancelIfSignedOut = () => session.get() ?? cancelAll();
  session.subscribe(cancelIfSignedOut);
  cancelIfSignedOut();
}
