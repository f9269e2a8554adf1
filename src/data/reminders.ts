import { dequal } from "dequal/lite";
import { useEffect } from "react";
import { readClock, useClock } from "./clock";
import { useTestProgress } from "./currentTest";
import { notifier, type NotificationPermission } from "./device/notifications";
import { loadLessons } from "./lessons";
import { usePatient } from "./patient";
import type { ReminderChoices } from "./schema/reminders";
import { migraineDaysBetween } from "./store/queries";
import { currentDb, session, useQuery } from "./store/session";
import { createSignal, useSignal } from "./store/signal";
import { saveSingle } from "./store/write";
import { REMINDER_TEXTS } from "./text/reminders";
import { lessonsStart } from "./therapy/lessons";
import { REMINDER_KINDS, scheduleOf, type Reminder, type ReminderKind } from "./therapy/reminders";
import { addDays, MINUTE_MS } from "./time/calendar";

const NONE_CHOSEN = { fingerPrick: false, lesson: false, lessonTime: "12:30", evening: false, eveningTime: "20:00" };

const permission = createSignal<NotificationPermission | undefined>(undefined);

// The patient changes the permission in the phone's settings, and then comes back.
const checkPermission = () => void notifier.permission().then(permission.set);
document.addEventListener("visibilitychange", checkPermission);
checkPermission();

/** Undefined until the phone has said. */
export const useReminderPermission = () => useSignal(permission);

export const REMINDER_LIMIT = notifier.limit;

export const useReminderChoices = () =>
  useQuery(async (db): Promise<ReminderChoices> => (await db.single("reminders")) ?? NONE_CHOSEN, []);

export function chooseReminders(changes: Partial<ReminderChoices>) {
  const db = currentDb();
  return db.atomically(async () => {
    const before = (await db.single("reminders")) ?? NONE_CHOSEN;
    await saveSingle(db, "reminders", { ...before, ...changes }, before);
  });
}

/** The phone is asked at the first tick, when the patient knows what the question is for. */
export async function turnReminder(kind: ReminderKind, isOn: boolean) {
  if (isOn) permission.set(await notifier.ask());
  if (permission.get() === "granted") await chooseReminders({ [kind]: isOn });
}

const toNotification = ({ kind, atMs }: Reminder) => ({
  id: Math.floor(atMs / MINUTE_MS) * REMINDER_KINDS.length + REMINDER_KINDS.indexOf(kind),
  atMs,
  ...REMINDER_TEXTS[kind],
});

/** Unknown at first, as the phone may still hold an earlier run's. */
let planned: Reminder[] | undefined;
let planning = Promise.resolve();

/** Time passing is no change: planning again would cancel a reminder that is due and that Android is slow to show. */
function plan(schedule: Reminder[], nowMs: number) {
  if (
    dequal(
      schedule,
      planned?.filter(({ atMs }) => atMs > nowMs),
    )
  )
    return;
  planned = schedule;
  planning = planning.then(() => notifier.plan(schedule.map(toNotification))).catch(() => void (planned = undefined));
}

function cancelAll() {
  planned = undefined;
  plan([], Date.now());
}

/** Keeps the phone's reminders equal to the schedule, for as long as the therapy's screens are shown. */
export function usePlannedReminders() {
  const clock = useClock();
  const start = lessonsStart(usePatient().testStart);
  const pricksMs = useTestProgress()?.pricksDueMs;
  const allowance = useReminderPermission();
  const stored = useQuery(
    async (db) => {
      const choices = await db.single("reminders");
      if (!choices) return null;
      const [lessons, days] = await Promise.all([
        loadLessons(db),
        migraineDaysBetween(db, clock.today, addDays(clock.today, 1)),
      ]);
      return { choices, days, doneOrders: lessons.flatMap(({ order, isDone }) => (isDone ? order : [])) };
    },
    [clock.today],
  );

  useEffect(() => {
    if (stored === undefined || !allowance || !session.get()) return;
    const { nowMs, zone } = readClock();
    if (!stored || allowance !== "granted") return plan([], nowMs);
    const { choices, days, doneOrders } = stored;
    plan(scheduleOf({ choices, nowMs, zone, pricksMs: pricksMs ?? [], lessons: { start, doneOrders }, days }), nowMs);
  }, [stored, allowance, pricksMs, start, clock]);

  useEffect(() => cancelAll, []);
}

/** A session can also end while no screen plans: before they have loaded, or just before the app was closed. */
export function cancelRemindersWhenSignedOut() {
  const cancelIfSignedOut = () => session.get() ?? cancelAll();
  session.subscribe(cancelIfSignedOut);
  cancelIfSignedOut();
}
