import type { ReactNode } from "react";
import "./controls.css";

interface Props {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
  children: ReactNode;
}

export const Chip = ({ isOn, onChange, children }: Props) => (
  <button type="button" className="chip toggle" aria-pressed={isOn} onClick={() => onChange(!isOn)}>
    {children}
  </button>
);
