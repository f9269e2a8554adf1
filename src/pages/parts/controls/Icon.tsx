import type { ComponentProps } from "react";
import "./icon.css";

/**
 * One of the Ionicons, as a decoration. They are SVG as plain text in a data URL. IonIcon would parse that into a
 * document and a shadow root of its own each time.
 */
export const Icon = ({
  icon,
  className = "",
  slot,
}: { icon: string } & Pick<ComponentProps<"span">, "className" | "slot">) => (
  <span
    className={`icon ${className}`}
    slot={slot}
    aria-hidden="true"
    dangerouslySetInnerHTML={{ __html: icon.slice(icon.indexOf("<svg")) }}
  />
);
