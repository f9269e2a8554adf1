import type { ReactNode } from "react";
import { syncEverything, useSyncStatus } from "../data/account/syncStatus";
import { Button } from "./parts/controls/Button";
import { EmptyState } from "./parts/controls/States";
import { Screen } from "./parts/navigation/Screen";

/** `children` are the ways out if the diary does not arrive. */
export function FirstSyncPage({ children }: { children: ReactNode }) {
  const { failure } = useSyncStatus();
  return (
    <Screen title="Signing in">
      <div role="status">
        <EmptyState title={failure ? "Your diary has not arrived yet" : "Fetching your diary…"}>
          {failure?.message ?? "This phone needs it once. After that, the app also works offline."}
        </EmptyState>
      </div>
      {failure && (
        <>
          <Button onClick={() => void syncEverything()}>Try again</Button>
          {children}
        </>
      )}
    </Screen>
  );
}
