import { useEffect, type ReactNode } from "react";

/** Whoever gets through the gate next starts at Home, not where the last person left off. */
export function Gate({ children }: { children: ReactNode }) {
  useEffect(() => {
    const forgetScreen = () => history.replaceState(history.state, "", "/home");
    forgetScreen();
    addEventListener("popstate", forgetScreen);
    return () => removeEventListener("popstate", forgetScreen);
  }, []);
  return children;
}
