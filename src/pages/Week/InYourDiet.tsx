import * as m from "#messages";
import { cartOutline, nutritionOutline, restaurantOutline, searchOutline } from "ionicons/icons";
import { useClock } from "../../data/clock";
import { useThisWeek } from "../../data/plan/plan";
import { dishesOfTheme } from "../../data/plan/rules/themeDishes";
import { dishName } from "../../data/plan/text/dishes";
import type { Theme } from "../../data/programme/text/themes";
import { placeId } from "../../data/schema/ids";
import { List, Row } from "../parts/controls/Group";
import { DishPicture } from "../parts/diet/DishPicture";
import { ToTheDoctor } from "./ToTheDoctor";

/** The part of the patient's diet that a week's theme concerns. */
export function InYourDiet({ theme }: { theme: Theme }) {
  const week = useThisWeek();
  const { today } = useClock();
  if (theme.id === "verdict")
    return (
      <List>
        <ToTheDoctor />
      </List>
    );
  if (!week) return null;
  const dishes = dishesOfTheme(theme, week.servings, today);
  const screens: Partial<Record<Theme["id"], [icon: string, to: string, label: string]>> = {
    shopping: [cartOutline, `/diet/shopping/${week.from}`, m.shopping_title()],
    eatingOut: [restaurantOutline, "/diet/eating-out", m.eating_out_title()],
    slips: [searchOutline, "/diet/check", m.check_title()],
  };
  const [icon, to, label] = screens[theme.id] ?? [nutritionOutline, "/diet", m.diet_title()];
  return (
    <List title={m.theme_diet_heading()}>
      {dishes.map((serving) => (
        <Row
          key={placeId(serving)}
          to={`/diet/dishes/${placeId(serving)}`}
          picture={<DishPicture recipe={serving.option!.recipe} isSnack={serving.slot === "snack"} />}
        >
          {dishName(serving.option!)}
        </Row>
      ))}
      {dishes.length === 0 && (
        <Row icon={icon} to={to}>
          {label}
        </Row>
      )}
    </List>
  );
}
