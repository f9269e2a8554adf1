import * as m from "#messages";
import { useIonRouter } from "@ionic/react";
import { BackButton } from "./parts/navigation/Screen";
import { TabScreen } from "./parts/navigation/TabScreen";
import { Thread } from "./parts/support/Thread";

export function SupportPage() {
  // Ionic keeps a screen alive behind other tabs, where a reply must not count as read.
  const isInView = useIonRouter().routeInfo.pathname === "/settings/support";
  return (
    <TabScreen title={m.support_title()} start={<BackButton to="/settings" />}>
      {isInView && <Thread />}
    </TabScreen>
  );
}
