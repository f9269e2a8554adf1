import { useController } from "react-hook-form";
import "../controls/fields.css";

export interface TextProps {
  name: string;
  label: string;
  hint?: string;
  /** For a field whose place says what it is. Screen readers still get the label. */
  isLabelHidden?: boolean;
}

type TextElement = { getInputElement: () => Promise<HTMLElement> };

/** Ties an Ionic text field to the nearest Form, where it finds its value and its error by name. */
export function useText({ name, label, hint, isLabelHidden }: TextProps, onTyped?: (value: string) => void) {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  // Ionic draws the native field a moment after React has drawn its host.
  const focus = async (element: TextElement) => (await element.getInputElement()).focus();
  return {
    mode: "md",
    name,
    label,
    labelPlacement: "stacked",
    helperText: hint,
    errorText: fieldState.error?.message,
    className: [fieldState.error && "ion-invalid ion-touched", isLabelHidden && "unlabelled"].filter(Boolean).join(" "),
    value: field.value,
    onIonInput: ({ detail }: CustomEvent<{ value?: string | null }>) => {
      onTyped?.(detail.value ?? "");
      field.onChange(detail.value ?? "");
    },
    onIonBlur: field.onBlur,
    ref: (element: TextElement | null) => void (element && field.ref({ focus: () => void focus(element) })),
  } as const;
}
