import * as m from "#messages";
import { IonAlert } from "@ionic/react";
import { afterDismissal } from "./afterDismissal";
import type { Confirmation } from "./feedback";

/** In a file of its own, so that Ionic's alert can stay out of the first load. */
export const Alert = ({
  question,
  detail,
  yes,
  no = m.cancel(),
  isHarmless,
  onAnswer,
}: Confirmation & { onAnswer: (isYes: boolean) => void }) => (
  <IonAlert
    isOpen
    header={question}
    message={detail}
    cssClass="confirmation"
    buttons={[
      { text: no, role: "cancel" },
      { text: yes, role: isHarmless ? "confirm" : "destructive" },
    ]}
    onDidDismiss={({ detail: { role } }) =>
      afterDismissal(() => onAnswer(role === "confirm" || role === "destructive"))
    }
  />
);
