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

export const textLook = ({ label, hint, isLabelHidden }: Omit<TextProps, "name">, error: string | undefined) =>
  ({
    mode: "md",
    label,
    labelPlacement: "stacked",
    helperText: hint,
    errorText: error,
    className: [error && "ion-invalid ion-touched", isLabelHidden && "unlabelled"].filter(Boolean).join(" "),
  }) as const;

/** Ties an Ionic text field to the nearest Form, where it finds its value and its error by name. */
export function useText({ name, ...look }: TextProps, onTyped?: (value: string) => void) {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  // Ionic draws the native field a moment after React has drawn its host.
  const focus = async (element: TextElement) => (await element.getInputElement()).focus();
  return {
    ...textLook(look, fieldState.error?.message),
    name,
    value: field.value,
    onIonInput: ({ detail }: CustomEvent<{ value?: string | null }>) => {
      onTyped?.(detail.value ?? "");
      field.onChange(detail.value ?? "");
    },
    onIonBlur: field.onBlur,
    ref: (element: TextElement | null) => void (element && field.ref({ focus: () => void focus(element) })),
  } as const;
}
