import { useId, type ComponentProps, type ReactNode } from "react";
import { useFormContext, useFormState } from "react-hook-form";
import { Choices, type ChoicesProps } from "./Choices";
import { Problem } from "./States";

// These fields belong to the nearest Form, and find their value and their error there by name.

function useField(name: string, revalidates?: string) {
  const { register, getFieldState } = useFormContext();
  const { error } = getFieldState(name, useFormState({ name }));
  return { registration: register(name, { deps: revalidates }), error: error?.message };
}

interface FieldProps extends Omit<ComponentProps<"input">, "ref" | "onChange" | "onBlur"> {
  name: string;
  label: ReactNode;
  hint?: string;
}

export function Field({ name, label, hint, type, ...props }: FieldProps) {
  const { registration, error } = useField(name);
  const id = useId();
  const shared = {
    id,
    className: "input",
    "aria-invalid": Boolean(error),
    "aria-describedby": [hint && `${id}-hint`, error && `${id}-error`].filter(Boolean).join(" ") || undefined,
    ...registration,
  };
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {hint && (
        <p className="detail" id={`${id}-hint`}>
          {hint}
        </p>
      )}
      {type === "textarea" ? (
        <textarea rows={2} {...shared} />
      ) : (
        <input type={type} autoComplete="off" {...props} {...shared} />
      )}
      <Problem id={`${id}-error`}>{error}</Problem>
    </div>
  );
}

interface ChoiceFieldProps<T extends string> extends Omit<ChoicesProps<T>, "inputProps"> {
  name: string;
  /** Another field, whose error this choice may mend. */
  revalidates?: string;
}

export function ChoiceField<T extends string>({ name, revalidates, ...props }: ChoiceFieldProps<T>) {
  const { registration, error } = useField(name, revalidates);
  return <Choices {...props} error={error} inputProps={() => registration} />;
}

export function MomentFields({ timeLabel, today }: { timeLabel: string; today: string }) {
  return (
    <div className="side-by-side">
      <Field name="when.time" type="time" label={timeLabel} />
      <Field name="when.date" type="date" label="Date" max={today} />
    </div>
  );
}
