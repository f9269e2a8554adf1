import * as m from "#messages";
import type { ReactNode } from "react";
import type { Option } from "../../data/plan/rules/menu";
import { dishName, stepsOf } from "../../data/plan/text/dishes";
import { ingredientLines } from "../../data/plan/text/groceries";
import { Cell, Facts, Group } from "../parts/controls/Group";
import { DishPicture } from "../parts/diet/DishPicture";

interface Props {
  option: Option;
  /** Zero for leftovers. */
  portions: number;
  hasAllergy: boolean;
  /** What there is to say before the ingredients. */
  children?: ReactNode;
}

/** A dish as the cook needs it. */
export function Cooking({ option, portions, hasAllergy, children }: Props) {
  const { recipe } = option;
  return (
    <>
      <div className="stack tight">
        <div className="dish-heading">
          <div className="row-text">
            <h2 className="headline">{dishName(option)}</h2>
            {recipe && portions > 0 && (
              <p className="detail">
                {[m.plan_minutes({ count: recipe.minutes }), recipe.soaksOvernight && m.plan_soak_note()]
                  .filter(Boolean)
                  .join(" · ")}
              </p>
            )}
          </div>
          <DishPicture recipe={recipe} isSnack={option.kind === "snack"} />
        </div>
        {children}
      </div>
      <Group
        title={m.plan_ingredients({ count: portions || 1 })}
        note={[m.plan_appetite(), hasAllergy && m.plan_check_labels()].filter(Boolean).join(" ")}
      >
        <Facts rows={ingredientLines(option, portions || 1).map(({ name, amount }) => [name, amount])} />
      </Group>
      {recipe && (
        <Group title={m.plan_steps()} note={m.plan_recipes_untested()}>
          <Cell>
            <ol className="bullets">
              {stepsOf(option).map((step) => (
                <li key={step}>{step}</li>
              ))}
            </ol>
          </Cell>
        </Group>
      )}
    </>
  );
}
