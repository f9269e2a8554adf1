import * as m from "#messages";
import type { ReactNode } from "react";
import { syncEverything, useSyncStatus } from "../data/account/syncStatus";
import { Button } from "./parts/controls/Button";
import { EmptyState } from "./parts/controls/States";
import { Screen } from "./parts/navigation/Screen";

/** `children` are the ways out if the diary does not arrive. */
export function FirstSyncPage({ children }: { children: ReactNode }) {
  const { failure } = useSyncStatus();
  return (
    <Screen title={m.first_sync_title()}>
      <div role="status">
        <EmptyState title={failure ? m.first_sync_failed() : m.first_sync_fetching()}>
          {failure?.message ?? m.first_sync_detail()}
        </EmptyState>
      </div>
      {failure && (
        <>
          <Button onClick={() => void syncEverything()}>{m.try_again()}</Button>
          {children}
        </>
      )}
    </Screen>
  );
}
