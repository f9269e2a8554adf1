import * as m from "#messages";
import { useDeferredValue, useMemo } from "react";
import { usePatient } from "../../data/account/patient";
import { useForecaster } from "../../data/diet/forecast";
import type { Outlook } from "../../data/diet/rules/outlook";
import { changeText } from "../../data/diet/text/change";
import { basisText, cannotTellText, VERDICTS } from "../../data/diet/text/forecast";
import { foodList } from "../../data/food/text/foods";
import type { Meal } from "../../data/schema/diary";
import { Cell, Group } from "../parts/controls/Group";
import { Curves } from "../parts/meals/Curves";
import { RangeBar } from "../parts/meals/RangeBar";

function Expected({ outlook }: { outlook: Extract<Outlook, { cannotTell: null }> }) {
  const { verdict, forecast, counts, earlier, change } = outlook;
  const { unit } = usePatient();
  return (
    <>
      <Cell>
        <div>
          <p className="title" role="status">
            <strong>{VERDICTS[verdict]()}</strong>
          </p>
          <p className="detail">{basisText(counts)}</p>
        </div>
        <RangeBar forecast={forecast} />
      </Cell>
      {change && (
        <Cell>
          <div>
            <p className="detail">{change.kind === "idea" ? m.forecast_idea_intro() : m.forecast_swap_intro()}</p>
            <p>
              {change.kind === "idea" ? `${changeText(change)}.` : m.forecast_swap({ foods: foodList(change.eat) })}
            </p>
          </div>
        </Cell>
      )}
      {earlier.length > 0 && (
        <Cell>
          <Curves sides={[{ label: m.forecast_earlier(), meals: earlier }]} unit={unit} />
        </Cell>
      )}
    </>
  );
}

/** What to expect of the meal being typed. It describes, and never judges: the meal may well be eaten already. */
export function Forecast({ meal }: { meal?: Pick<Meal, "type" | "items"> }) {
  const forecaster = useForecaster();
  // The key and its suggestions are drawn first.
  const typed = useDeferredValue(meal);
  const outlook = useMemo(() => (typed?.items.length ? forecaster?.outlookOf(typed) : null), [typed, forecaster]);
  if (!outlook) return null;
  if (outlook.cannotTell === null) {
    return (
      <Group title={m.forecast_heading()}>
        <Expected outlook={outlook} />
      </Group>
    );
  }
  const why = cannotTellText(outlook);
  // Half a name is always unknown, so this waits for a pause: each key makes it a new element.
  return (
    <div key={why} className="after-a-pause">
      <Group title={m.forecast_heading()}>
        <Cell>
          <div role="status">
            <strong>{m.forecast_none()}</strong>
            <p className="detail">{why}</p>
          </div>
        </Cell>
      </Group>
    </div>
  );
}
