import * as m from "#messages";
import { IonBackButton, IonButtons, IonContent, IonFooter, IonHeader, IonPage, IonToolbar } from "@ionic/react";
import { chevronBack, close } from "ionicons/icons";
import type { ReactNode } from "react";
import { useEndOfStart } from "../../../data/idle";
import { IconButton } from "../controls/Button";
import { useSheet } from "../sheets/sheets";
import "./layout.css";

interface Props {
  title: string;
  /** Before the title, such as the way back. */
  start?: ReactNode;
  end?: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** When this changes, the content is a new one and starts at the top. */
  scrollKey?: string;
  children: ReactNode;
}

function Frame({ title, start, end, footer, scrollKey, children }: Props) {
  return (
    <>
      <IonHeader className="ion-no-border">
        <IonToolbar>
          {start && <IonButtons slot="start">{start}</IonButtons>}
          <div className="bar">
            <h1 className="title">{title}</h1>
            {end}
          </div>
        </IonToolbar>
      </IonHeader>
      <IonContent key={scrollKey}>
        <div className="column">{children}</div>
      </IonContent>
      {footer && (
        <IonFooter className="ion-no-border">
          <IonToolbar>
            <div className="footer">{footer}</div>
          </IonToolbar>
        </IonFooter>
      )}
    </>
  );
}

export function Screen(props: Props) {
  useEndOfStart();
  return (
    <IonPage>
      <Frame {...props} />
    </IonPage>
  );
}

export function Sheet(props: Pick<Props, "footer" | "children">) {
  const { title, cancel } = useSheet();
  return <Frame title={title} end={<IconButton icon={close} label={m.close()} onClick={cancel} />} {...props} />;
}

/** Leads to the screen before, or to `to` if the app was opened at this one. */
export const BackButton = ({ to }: { to: string }) => (
  <IonBackButton defaultHref={to} icon={chevronBack} text="" aria-label={m.back()} />
);
