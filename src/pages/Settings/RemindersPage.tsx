import { useEffect, useEffectEvent } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { usePatient } from "../../data/account/patient";
import {
  allowExactAlarms,
  chooseReminders,
  PLATFORM,
  turnReminder,
  useReminderAllowance,
  useReminderChoices,
} from "../../data/reminders/reminders";
import type { ReminderKind } from "../../data/reminders/rules/reminders";
import { HOW_TO_ALLOW, MAY_BE_LATE, ONLY_WHILE_OPEN } from "../../data/reminders/text/reminders";
import type { ReminderChoices } from "../../data/schema/reminders";
import { Button } from "../parts/controls/Button";
import { Cell, Group } from "../parts/controls/Group";
import { EmptyState, Loading, Notice } from "../parts/controls/States";
import { Tick } from "../parts/controls/Tick";
import { useAttempt } from "../parts/feedback/feedback";
import { PickerField } from "../parts/forms/Fields";
import { BackButton } from "../parts/navigation/Screen";
import { TabScreen } from "../parts/navigation/TabScreen";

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
  const allowed = useReminderAllowance();
  const attempt = useAttempt();
  function content() {
    if (!choices || !allowed) return <Loading />;
    const { permission, isExact } = allowed;
    if (permission === "denied") {
      return <EmptyState title="Notifications are turned off">{HOW_TO_ALLOW[PLATFORM]}</EmptyState>;
    }
    return (
      <>
        <Options choices={choices} isAllowed={permission === "granted"} />
        {PLATFORM === "web" && <Notice>{ONLY_WHILE_OPEN}</Notice>}
        {!isExact && permission === "granted" && choices.fingerPrick && (
          <Notice>
            <p>{MAY_BE_LATE}</p>
            <Button kind="secondary" onClick={() => attempt(allowExactAlarms())}>
              Allow exact reminders
            </Button>
          </Notice>
        )}
      </>
    );
  }
  return (
    <TabScreen title="Reminders" start={<BackButton to="/settings" />}>
      {content()}
    </TabScreen>
  );
}
