import { useIonViewDidEnter, useIonViewDidLeave } from "@ionic/react";
import { useState } from "react";
import { BackButton } from "./parts/shell/Screen";
import { TabScreen } from "./parts/shell/TabScreen";
import { Thread } from "./parts/support/Thread";

export function SupportPage() {
  const [isInView, setInView] = useState(true);
  useIonViewDidEnter(() => setInView(true));
  useIonViewDidLeave(() => setInView(false));
  return (
    <TabScreen title="Support" start={<BackButton to="/settings" />}>
      <Thread isInView={isInView} />
    </TabScreen>
  );
}
