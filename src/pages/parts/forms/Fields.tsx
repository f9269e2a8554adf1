import { IonInput } from "@ionic/react";
import { useEffect, useEffectEvent, type ComponentProps, type CSSProperties } from "react";
import { useFormContext } from "react-hook-form";
import { useClock } from "../../../data/clock";
import type { Moment } from "../../../data/forms/moment";
import { dayName, formatTimeOfDay } from "../../../data/text/dates";
import { useKept } from "../shell/draft";
import { useText, type TextProps } from "./useText";

type FieldProps = TextProps & Omit<ComponentProps<typeof IonInput>, keyof TextProps | "ref">;

export function Field({ name, label, hint, isLabelHidden, ...props }: FieldProps) {
  return <IonInput {...props} {...useText({ name, label, hint, isLabelHidden })} />;
}

/** The system's date or time picker. Its own way of writing the value is covered with the app's, so that screens agree. */
export function PickerField({ type, ...props }: TextProps & { type: "date" | "time" }) {
  const text = useText(props);
  const { today } = useClock();
  // While a year is being typed it can have six digits, which no formatter takes.
  const isDate = /^\d{4}-/.test(text.value);
  const shown = type === "date" ? isDate && dayName(text.value, today) : text.value && formatTimeOfDay(text.value);
  const style = { "--shown": `"${shown || "Choose"}"` } as CSSProperties;
  return <IonInput type={type} max={type === "date" ? today : undefined} data-picker="" style={style} {...text} />;
}

/** Until the patient picks a date, it follows the time across midnight. */
export function MomentFields({ timeLabel, dateFor }: { timeLabel: string; dateFor: (time: string) => string }) {
  const { subscribe, setValue } = useFormContext<{ when: Moment }>();
  const [isDatePicked, setDatePicked] = useKept("isDatePicked", false);
  const follow = useEffectEvent((name: string | undefined, { date, time }: Moment) => {
    if (isDatePicked || date === dateFor(time)) return;
    if (name === "when.date") setDatePicked(true);
    if (name === "when.time") setValue("when.date", dateFor(time));
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ name, values }) => follow(name, values.when) }),
    [subscribe],
  );
  return (
    <div className="side-by-side">
      <PickerField name="when.time" type="time" label={timeLabel} />
      <PickerField name="when.date" type="date" label="Date" />
    </div>
  );
}
