import type { Recipe } from "../../../data/diet/recipes/types";
import "./dishPicture.css";
import { DRAWINGS } from "./drawings";

/** Without a recipe, it is a meal of the patient's own. */
export const DishPicture = ({ recipe, isSnack }: { recipe?: Recipe; isSnack?: boolean }) => (
  <svg className="dish-picture" viewBox="0 0 48 48" aria-hidden="true">
    {DRAWINGS[recipe?.picture ?? (isSnack ? "dip" : "plate")].map(([fill, path]) => (
      <path key={path} className={fill} d={path} />
    ))}
  </svg>
);
