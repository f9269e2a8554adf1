import { IonButton } from "@ionic/react";
import type { ComponentProps } from "react";
import "./controls.css";
import { Icon } from "./Icon";

const FILLS = { primary: "solid", secondary: "outline", quiet: "clear", danger: "clear" } as const;

interface Props extends ComponentProps<typeof IonButton> {
  kind?: keyof typeof FILLS;
  icon?: string;
}

export function Button({ kind = "primary", icon, children, ...props }: Props) {
  return (
    <IonButton fill={FILLS[kind]} data-kind={kind} {...props}>
      {icon && <Icon slot="start" icon={icon} />}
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
      <Icon icon={icon} />
    </button>
  );
}
