import { useController } from "react-hook-form";
import { Choices, type ChoicesProps } from "../controls/Choices";

interface ChoiceFieldProps<T extends string> extends Pick<ChoicesProps<T>, "label" | "hint" | "options"> {
  name: string;
  /** Another field, whose error this choice may mend. */
  revalidates?: string;
  /** When the patient chooses, not when the form sets the value. */
  onChoose?: (value: T) => void;
}

/** Choices that belong to the nearest Form. */
export function ChoiceField<T extends string>({ name, revalidates, onChoose, ...props }: ChoiceFieldProps<T>) {
  const { field, fieldState } = useController<Record<string, string>>({ name, rules: { deps: revalidates } });

  function choose(value: T) {
    onChoose?.(value);
    field.onChange(value);
  }

  return (
    <Choices
      {...props}
      error={fieldState.error?.message}
      value={field.value as T}
      onChange={choose}
      ref={(group) => void (group && field.ref({ focus: () => void group.setFocus() }))}
    />
  );
}
