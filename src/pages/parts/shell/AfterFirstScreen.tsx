import { useEffect, useState, type ReactNode } from "react";

/** Its children begin once the router's first screen has been painted, so that they cannot hold that up. */
export function AfterFirstScreen({ children }: { children: ReactNode }) {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => {
    const onEntered = () => requestAnimationFrame(() => setTimeout(() => setPainted(true)));
    // The event does not bubble.
    document.addEventListener("ionViewDidEnter", onEntered, { capture: true, once: true });
    return () => document.removeEventListener("ionViewDidEnter", onEntered, { capture: true });
  }, []);
  return isPainted && children;
}
