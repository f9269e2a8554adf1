import { useId, type ComponentProps } from "react";
import { Problem } from "./States";

export interface ChoicesProps<T extends string> {
  label: string;
  hint?: string;
  options: Record<T, string>;
  error?: string;
  inputProps: (value: T) => ComponentProps<"input">;
}

/** Radio buttons, each as large as a button. */
export function Choices<T extends string>({ label, hint, options, error, inputProps }: ChoicesProps<T>) {
  const id = useId();
  return (
    <fieldset className="field" aria-describedby={error && id}>
      <legend>{label}</legend>
      {hint && <p className="detail">{hint}</p>}
      <div className="choices">
        {(Object.keys(options) as T[]).map((value) => (
          <label key={value}>
            <input type="radio" name={id} value={value} {...inputProps(value)} />
            {options[value]}
          </label>
        ))}
      </div>
      <Problem id={id}>{error}</Problem>
    </fieldset>
  );
}
