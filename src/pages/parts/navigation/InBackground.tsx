import { useEffect, useState, type ReactNode } from "react";
import { ErrorBoundary } from "../feedback/ErrorBoundary";

const Unseen = () => null;

/**
 * For work that nobody has asked for yet. It begins once the router's first screen has been painted, and that screen
 * stays if it fails.
 */
export function InBackground({ children }: { children: ReactNode }) {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => {
    const onEntered = () => requestAnimationFrame(() => setTimeout(() => setPainted(true)));
    // The event does not bubble.
    document.addEventListener("ionViewDidEnter", onEntered, { capture: true, once: true });
    return () => document.removeEventListener("ionViewDidEnter", onEntered, { capture: true });
  }, []);
  return isPainted && <ErrorBoundary frame={Unseen}>{children}</ErrorBoundary>;
}
