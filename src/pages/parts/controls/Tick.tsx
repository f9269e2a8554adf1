import { IonCheckbox } from "@ionic/react";
import type { ReactNode } from "react";
import "./fields.css";

interface Props {
  checked: boolean;
  onChange: (checked: boolean) => unknown;
  isInvalid?: boolean;
  children: ReactNode;
}

/** A checkbox as a row of a Group. */
export function Tick({ checked, onChange, isInvalid, children }: Props) {
  return (
    <IonCheckbox
      mode="md"
      className={isInvalid ? "ion-invalid ion-touched" : ""}
      labelPlacement="end"
      justify="start"
      checked={checked}
      onIonChange={({ detail }) => onChange(detail.checked)}
    >
      {children}
    </IonCheckbox>
  );
}
