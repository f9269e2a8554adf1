import * as m from "#messages";
import { useEffect, useEffectEvent } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { usePatient } from "../../data/account/patient";
import {
  allowExactAlarms,
  chooseReminders,
  PLATFORM,
  turnReminders,
  useComeOnlyWhileOpen,
  useReminderAllowance,
  useReminderChoices,
} from "../../data/reminders/reminders";
import type { ReminderKind } from "../../data/reminders/rules/reminders";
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
  time?: { name: "lessonTime" | "eveningTime" | "checkInTime"; label: string };
}

const options = (): Option[] => [
  { kind: "fingerPrick", label: m.reminders_finger_prick(), note: m.reminders_finger_prick_note() },
  {
    kind: "lesson",
    label: m.reminders_lesson(),
    note: m.reminders_lesson_note(),
    time: { name: "lessonTime", label: m.reminders_lesson_time() },
  },
  {
    kind: "evening",
    label: m.reminders_evening(),
    note: m.reminders_evening_note(),
    time: { name: "eveningTime", label: m.reminders_evening_time() },
  },
  {
    kind: "checkIn",
    label: m.reminders_check_in(),
    note: m.reminders_check_in_note(),
    time: { name: "checkInTime", label: m.reminders_check_in_time() },
  },
];

/** No app may ask again once it was denied. */
const HOW_TO_ALLOW = {
  android: m.reminders_allow_on_android,
  ios: m.reminders_allow_on_ios,
  web: m.reminders_allow_in_browser,
};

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
      {options()
        .filter(({ kind }) => usesMeter || kind !== "fingerPrick")
        .map(({ kind, label, note, time }) => (
          <Group key={kind} note={note}>
            <Tick checked={isAllowed && choices[kind]} onChange={(isOn) => attempt(turnReminders([kind], isOn))}>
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
  const comeOnlyWhileOpen = useComeOnlyWhileOpen();
  const attempt = useAttempt();
  function content() {
    if (!choices || !allowed) return <Loading />;
    const { permission, isExact } = allowed;
    if (permission === "denied") {
      return <EmptyState title={m.reminders_turned_off()}>{HOW_TO_ALLOW[PLATFORM]()}</EmptyState>;
    }
    return (
      <>
        <Options choices={choices} isAllowed={permission === "granted"} />
        {comeOnlyWhileOpen && <Notice>{m.reminders_only_while_open()}</Notice>}
        {!isExact && permission === "granted" && choices.fingerPrick && (
          <Notice>
            <p>{m.reminders_may_be_late()}</p>
            <Button kind="secondary" onClick={() => attempt(allowExactAlarms())}>
              {m.reminders_allow_exact()}
            </Button>
          </Notice>
        )}
      </>
    );
  }
  return (
    <TabScreen title={m.reminders_title()} start={<BackButton to="/settings" />}>
      {content()}
    </TabScreen>
  );
}
