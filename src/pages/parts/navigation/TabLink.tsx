import { NavContext } from "@ionic/react";
import { useContext, type ComponentProps } from "react";
import { Button } from "../controls/Button";

/** Opens a tab's own screen. The tab bar would return to whatever was last open under that tab. */
export function TabLink({ tab, ...props }: { tab: string } & ComponentProps<typeof Button>) {
  const { changeTab } = useContext(NavContext);
  return <Button onClick={() => changeTab(tab, `/${tab}`)} {...props} />;
}
