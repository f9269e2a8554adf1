import * as m from "#messages";
import { restaurantOutline } from "ionicons/icons";
import type { ReactNode } from "react";
import { Button } from "../parts/controls/Button";
import { useOpenSheet } from "../parts/sheets/sheets";

interface Props {
  title: string;
  /** Without one, the next step is to log a meal. */
  action?: ReactNode;
  children?: ReactNode;
}

/** The next step, and Log meal whether or not that is it. */
export function NextCard({ title, action, children }: Props) {
  const open = useOpenSheet();
  const logMeal = (
    <Button kind={action ? "secondary" : "primary"} icon={restaurantOutline} onClick={() => open({ sheet: "meal" })}>
      {m.meal_log_button()}
    </Button>
  );
  return (
    <div className="stack tight">
      <section className="group cell next" aria-label={m.next_step_label()}>
        <div>
          <p className="detail">{m.next_step_caption()}</p>
          <h2 className="title">{title}</h2>
        </div>
        {children}
        {action ?? logMeal}
      </section>
      {action && logMeal}
    </div>
  );
}
