import { IonRadio, IonRadioGroup } from "@ionic/react";
import { useId, type Ref } from "react";
import "./fields.css";
import { Problem } from "./States";

export interface ChoicesProps<T extends string> {
  label: string;
  hint?: string;
  options: Record<T, string>;
  error?: string;
  value: T | null;
  onChange: (value: T) => unknown;
  ref?: Ref<HTMLIonRadioGroupElement>;
}

/** Radio buttons, each as large as a button. */
export function Choices<T extends string>({ label, hint, options, error, value, onChange, ref }: ChoicesProps<T>) {
  const id = useId();
  return (
    <fieldset className="field" aria-describedby={error && id}>
      <legend>{label}</legend>
      {hint && <p className="detail">{hint}</p>}
      <IonRadioGroup ref={ref} value={value} onIonChange={({ detail }) => onChange(detail.value as T)}>
        <div className="choices">
          {(Object.keys(options) as T[]).map((option) => (
            <IonRadio key={option} mode="md" value={option} labelPlacement="end" justify="start">
              {options[option]}
            </IonRadio>
          ))}
        </div>
      </IonRadioGroup>
      <Problem id={id}>{error}</Problem>
    </fieldset>
  );
}
