import { useEffect, useEffectEvent } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { usePatient } from "../../data/patient";
import {
  chooseReminders,
  REMINDER_LIMIT,
  turnReminder,
  useReminderChoices,
  useReminderPermission,
} from "../../data/reminders";
import type { ReminderChoices } from "../../data/schema/reminders";
import { REMINDER_LIMITS } from "../../data/text/reminders";
import type { ReminderKind } from "../../data/therapy/reminders";
import { PickerField } from "../parts/forms/Fields";
import { useAttempt } from "../parts/shell/feedback";
import { BackButton } from "../parts/shell/Screen";
import { TabScreen } from "../parts/shell/TabScreen";
import { Cell, Group } from "../parts/ui/Group";
import { EmptyState, Loading, Notice } from "../parts/ui/States";
import { Tick } from "../parts/ui/Tick";

interface Option {
  kind: ReminderKind;
  label: string;
  note: string;
  time?: { name: "lessonTime" | "eveningTime"; label: string };
}

const OPTIONS: Option[] = [
  { kind: "fingerPrick", label: "Finger pricks", note: "When a reading is due after a meal that you are measuring." },
  {
    kind: "lesson",
    label: "The day's lesson",
    note: "Unless you have read it, or it is a migraine day.",
    time: { name: "lessonTime", label: "Time for the lesson" },
  },
  {
    kind: "evening",
    label: "The evening question",
    note: "Unless you have already said how your head was.",
    time: { name: "eveningTime", label: "Time for the question" },
  },
];

function Options({ choices, isAllowed }: { choices: ReminderChoices; isAllowed: boolean }) {
  const usesMeter = usePatient().device === "meter";
  const attempt = useAttempt();
  const form = useForm({ values: choices });
  // A time that is cleared or half typed is empty, and the last whole one then stands.
  const saveTime = useEffectEvent((name: string, time: unknown) => time && attempt(chooseReminders({ [name]: time })));
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values }) => void (name && saveTime(name, values[name as keyof ReminderChoices])),
      }),
    [form],
  );
  return (
    <FormProvider {...form}>
      {OPTIONS.filter(({ kind }) => usesMeter || kind !== "fingerPrick").map(({ kind, label, note, time }) => (
        <Group key={kind} note={note}>
          <Tick checked={isAllowed && choices[kind]} onChange={(isOn) => attempt(turnReminder(kind, isOn))}>
            {label}
          </Tick>
          {time && isAllowed && choices[kind] && (
            <Cell>
              <PickerField type="time" {...time} />
            </Cell>
          )}
        </Group>
      ))}
    </FormProvider>
  );
}

export function RemindersPage() {
  const choices = useReminderChoices();
  const permission = useReminderPermission();
  function content() {
    if (!choices || !permission) return <Loading />;
    if (permission === "denied") {
      return (
        <EmptyState title="Notifications are turned off">
          To get reminders, allow notifications for this app in the settings of your phone or browser.
        </EmptyState>
      );
    }
    return (
      <>
        <Options choices={choices} isAllowed={permission === "granted"} />
        {REMINDER_LIMIT && <Notice>{REMINDER_LIMITS[REMINDER_LIMIT]}</Notice>}
      </>
    );
  }
  return (
    <TabScreen title="Reminders" start={<BackButton to="/settings" />}>
      {content()}
    </TabScreen>
  );
}
