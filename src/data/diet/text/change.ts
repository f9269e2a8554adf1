import * as m from "#messages";
import { shownName, type NamedFood } from "../../food/rules/shownName";
import { foodList } from "../../food/text/foods";
import { listedWithOr } from "../../format/lists";
import type { Change } from "../rules/change";

/** All that it takes to word a change, which needs no food table. */
export type NamedChange = Pick<Change, "kind" | "type"> & Record<"eat" | "leave", NamedFood[]>;

export function changeText({ kind, eat, leave, type = "snack" }: NamedChange) {
  const [foods, food] = [foodList(eat), foodList(leave)];
  switch (kind) {
    case "meal":
      return m.change_meal({ type, foods });
    case "starter":
      return m.change_starter({ foods });
    case "swap":
      return m.change_swap({ foods, replaced: food });
    case "idea":
      return eat.length > 0
        ? m.change_idea_or_gentler({ food, gentler: listedWithOr(eat.map(shownName)) })
        : m.change_idea({ food });
    case "portion":
      return m.change_portion({ food });
    case "limit":
      return m.change_limit({ foods: food });
    case "prefer":
      return m.change_prefer({ foods });
    case "pattern":
      return m.change_pattern();
  }
}
