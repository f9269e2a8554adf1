import * as m from "#messages";
import { IonInput } from "@ionic/react";
import type { ComponentProps, CSSProperties } from "react";
import { useClock } from "../../../data/clock";
import { dayName, formatTimeOfDay } from "../../../data/format/dates";
import { useText, type TextProps } from "./useText";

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

/** The system's date or time picker. Its own way of writing the value is covered with the app's, so that screens agree. */
export function PickerField({ type, max, onPick, ...props }: PickerProps) {
  const text = useText(props, onPick);
  const { today } = useClock();
  // While a year is being typed it can have six digits, which no formatter takes.
  const isDate = /^\d{4}-/.test(text.value);
  const shown = type === "date" ? isDate && dayName(text.value, today) : text.value && formatTimeOfDay(text.value);
  const style = { "--shown": `"${shown || m.picker_empty()}"` } as CSSProperties;
  return (
    <IonInput type={type} max={type === "date" ? (max ?? today) : undefined} data-picker="" style={style} {...text} />
  );
}
