import * as m from "#messages";
import { useParams } from "react-router-dom";
import { useDiet } from "../../data/diet/diet";
import { menuOf } from "../../data/plan/rules/menu";
import { Cooking } from "./Cooking";
import { DietScreen, Gone } from "./DietScreen";

/** A recipe that need not be in the plan. */
export function RecipePage() {
  const { id } = useParams();
  const diet = useDiet()?.diet;
  const option = diet && menuOf(diet).options.find(({ key }) => key === id);
  return (
    <DietScreen title={m.plan_recipe_title()}>
      {diet &&
        (option ? (
          // Nothing in a recipe takes the focus, without which keys would not scroll it.
          <div className="stack" role="group" aria-label={m.plan_recipe_title()} tabIndex={0}>
            <Cooking option={option} portions={1} hasAllergy={diet.learnt.foods.allergies.length > 0} />
          </div>
        ) : (
          <Gone />
        ))}
    </DietScreen>
  );
}
