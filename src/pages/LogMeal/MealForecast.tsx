import * as m from "#messages";
import { swapHorizontalOutline } from "ionicons/icons";
import { useOutlook } from "../../data/diet/forecast";
import { improvedItems } from "../../data/diet/text/improvement";
import type { Meal, MealItem } from "../../data/schema/diary";
import { Cell, Row } from "../parts/controls/Group";
import { Forecast, ImprovementText } from "../parts/diet/Forecast";

interface Props {
  meal?: Pick<Meal, "type" | "items">;
  /** Missing where the form holds only a part of the meal. */
  onSwap?: (items: MealItem[]) => void;
}

/** Only a steep meal gets an improvement unasked. */
export function MealForecast({ meal, onSwap }: Props) {
  const outlook = useOutlook(meal);
  if (!outlook) return null;
  if (outlook.cannotTell !== null || !outlook.isSteep || !outlook.improvement) return <Forecast outlook={outlook} />;
  const { improvement, plate } = outlook;
  const items = onSwap && improvedItems(plate, improvement);
  const text = (
    <>
      <span className="eyebrow">{items ? m.forecast_take_improvement() : m.forecast_improvement()}</span>
      <ImprovementText improvement={improvement} />
    </>
  );
  return (
    <Forecast outlook={outlook}>
      {items ? (
        <Row icon={swapHorizontalOutline} onClick={() => onSwap(items)}>
          {text}
        </Row>
      ) : (
        <Cell>
          <div className="row-text">{text}</div>
        </Cell>
      )}
    </Forecast>
  );
}
