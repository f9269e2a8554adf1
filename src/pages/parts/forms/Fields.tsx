import * as m from "#messages";
import { IonInput } from "@ionic/react";
import { useState, type ComponentProps, type CSSProperties } from "react";
import { useClock } from "../../../data/clock";
import { dayName, formatTimeOfDay } from "../../../data/format/dates";
import { textLook, useText, type TextProps } from "./useText";

type FieldProps = TextProps & Omit<ComponentProps<typeof IonInput>, keyof TextProps | "ref">;

export function Field({ name, label, hint, isLabelHidden, ...props }: FieldProps) {
  return <IonInput {...props} {...useText({ name, label, hint, isLabelHidden })} />;
}

interface PickerProps extends TextProps {
  type: "date" | "time";
  /** The last date on offer, if that is not today. */
  max?: string;
  /** When the patient picks, not when the form sets the value. */
  onPick?: (value: string) => void;
}

type InputProps = Omit<ComponentProps<typeof IonInput>, "type" | "max"> & { value: string };

/** The system's date or time picker. Its own way of writing the value is covered with the app's, so that screens agree. */
function Picker({ type, max, ...text }: Pick<PickerProps, "type" | "max"> & InputProps) {
  const { today } = useClock();
  // While a year is being typed it can have six digits, which no formatter takes.
  const isDate = /^\d{4}-/.test(text.value);
  const shown = type === "date" ? isDate && dayName(text.value, today) : text.value && formatTimeOfDay(text.value);
  const style = { "--shown": `"${shown || m.picker_empty()}"` } as CSSProperties;
  return (
    <IonInput type={type} max={type === "date" ? (max ?? today) : undefined} data-picker="" style={style} {...text} />
  );
}

export function PickerField({ type, max, onPick, ...props }: PickerProps) {
  return <Picker type={type} max={max} {...useText(props, onPick)} />;
}

interface SavedTimeProps extends Omit<TextProps, "name"> {
  value: string;
  /** Why a time cannot be taken. */
  errorOf: (time: string) => string | undefined;
  onPick: (time: string) => unknown;
}

/** A time outside any form, which is saved as it is picked. */
export function SavedTime({ value, errorOf, onPick, ...props }: SavedTimeProps) {
  // What is stored follows a moment later, and must not overwrite what is being typed.
  const [typed, setTyped] = useState<string>();
  const error = typed && errorOf(typed);
  function pick(time: string) {
    setTyped(time);
    if (!time || !errorOf(time)) onPick(time);
  }
  return (
    <Picker
      type="time"
      {...textLook(props, error)}
      value={typed ?? value}
      onIonInput={({ detail }) => pick(detail.value ?? "")}
      onIonBlur={() => error || setTyped(undefined)}
    />
  );
}
