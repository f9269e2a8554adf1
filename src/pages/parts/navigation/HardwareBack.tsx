import { IonTabsContext, NavContext, type BackButtonEvent } from "@ionic/react";
import { useContext, useEffect, useEffectEvent } from "react";

/** Below an open sheet or question, and above leaving the app, which is what Back does on Home. */
const PRIORITY = 2;

/** Android's Back leads up, not back in time: from a screen to its tab, and from a tab to Home. */
export function HardwareBack() {
  const { goBack } = useContext(NavContext);
  const { selectTab } = useContext(IonTabsContext);

  const onPress = useEffectEvent(({ detail }: BackButtonEvent) => {
    const [, tab, screen] = location.pathname.split("/");
    if (screen) detail.register(PRIORITY, () => goBack(`/${tab}`));
    else if (tab !== "home") detail.register(PRIORITY, () => void selectTab("home"));
  });

  useEffect(() => {
    const listener = (event: Event) => onPress(event as BackButtonEvent);
    document.addEventListener("ionBackButton", listener);
    return () => document.removeEventListener("ionBackButton", listener);
  }, []);

  return null;
}
