import { rulesOf } from "./kinds";
import type { Change } from "./records";

/** The route of a change that does not go through `POST /sync`. A report's deletion does, and a history has none. */
export function ownRouteOf({ kind, deleted }: Change) {
  const { route, isSingle } = rulesOf(kind);
  return deleted && !isSingle ? undefined : route;
}
