import type { ReactNode } from "react";
import { useIsIdle } from "../../../data/idle";
import { ErrorBoundary } from "../feedback/ErrorBoundary";

const Unseen = () => null;

/** For work that nobody has asked for yet. If it fails, the screen stays. */
export const WhenIdle = ({ pauseMs, children }: { pauseMs?: number; children: ReactNode }) =>
  useIsIdle(pauseMs) && <ErrorBoundary frame={Unseen}>{children}</ErrorBoundary>;
