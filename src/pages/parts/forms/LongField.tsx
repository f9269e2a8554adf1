import { IonTextarea } from "@ionic/react";
import { useText, type TextProps } from "./useText";

/** For text of any length. It grows with what is typed. */
export function LongField(props: TextProps) {
  return <IonTextarea aria-label={props.label} rows={2} autoGrow autocapitalize="sentences" {...useText(props)} />;
}
