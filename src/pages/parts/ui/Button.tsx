import { IonButton, IonIcon } from "@ionic/react";
import type { ComponentProps } from "react";
import "./controls.css";

const FILLS = { primary: "solid", secondary: "outline", quiet: "clear", danger: "clear" } as const;

interface Props extends ComponentProps<typeof IonButton> {
  kind?: keyof typeof FILLS;
  icon?: string;
}

export function Button({ kind = "primary", icon, children, ...props }: Props) {
  return (
    <IonButton fill={FILLS[kind]} data-kind={kind} {...props}>
      {icon && <IonIcon slot="start" icon={icon} aria-hidden="true" />}
      {children}
    </IonButton>
  );
}

interface IconButtonProps extends ComponentProps<"button"> {
  icon: string;
  label: string;
}

export function IconButton({ icon, label, ...props }: IconButtonProps) {
  return (
    <button type="button" className="icon-button" aria-label={label} {...props}>
      <IonIcon icon={icon} aria-hidden="true" />
    </button>
  );
}
