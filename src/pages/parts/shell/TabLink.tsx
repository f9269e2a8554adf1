import { IonTabsContext } from "@ionic/react";
import { useContext, type ComponentProps } from "react";
import { Button } from "../ui/Button";

/** Switches tabs as the tab bar does, so that each tab keeps a history of its own. */
export function TabLink({ tab, ...props }: { tab: string } & ComponentProps<typeof Button>) {
  const { selectTab } = useContext(IonTabsContext);
  return <Button onClick={() => selectTab(tab)} {...props} />;
}
