import { useCallback, useState, type ReactNode } from "react";
import { deferred } from "../controls/deferred";
import { ConfirmContext, type Confirm, type Confirmation } from "./feedback";

const Alert = deferred(() => import("./Alert"), "Alert");

type Asked = Confirmation & { id: string; resolve: (isYes: boolean) => void };

/** Asks one question at a time. It stays up even if the screen that asked it goes, as when a session ends. */
export function Questions({ children }: { children: ReactNode }) {
  const [[asked], setWaiting] = useState<Asked[]>([]);
  const confirm = useCallback<Confirm>(
    (confirmation) =>
      new Promise((resolve) => {
        const next = { ...confirmation, id: crypto.randomUUID(), resolve };
        setWaiting((waiting) => [...waiting, next]);
      }),
    [],
  );

  function answer(isYes: boolean) {
    setWaiting((waiting) => waiting.filter((one) => one !== asked));
    asked?.resolve(isYes);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && <Alert key={asked.id} {...asked} onAnswer={answer} />}
    </ConfirmContext>
  );
}
