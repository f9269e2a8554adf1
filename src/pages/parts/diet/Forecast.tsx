import * as m from "#messages";
import type { ReactNode } from "react";
import { usePatient } from "../../../data/account/patient";
import type { Improvement } from "../../../data/diet/rules/improvement";
import type { Outlook } from "../../../data/diet/rules/outlook";
import { basisText, cannotTellText, isRangeTelling, VERDICTS } from "../../../data/diet/text/forecast";
import { improvementText } from "../../../data/diet/text/improvement";
import { Cell, Group } from "../controls/Group";
import { Curves } from "../meals/Curves";
import { RangeBar } from "../meals/RangeBar";

export function ImprovementText({ improvement }: { improvement: Improvement }) {
  const { text, basis } = improvementText(improvement);
  return (
    <>
      <strong>{text}</strong>
      <span className="detail">{basis}</span>
    </>
  );
}

/** What to expect of a meal, with `children` as its improvement. It never judges: the meal may well be eaten already. */
export function Forecast({ outlook, children }: { outlook: Outlook; children?: ReactNode }) {
  const { unit } = usePatient();
  if (outlook.cannotTell !== null) {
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
  const { verdict, forecast, counts, earlier } = outlook;
  return (
    <Group title={m.forecast_heading()}>
      <Cell>
        <div>
          <p className="title" role="status">
            <strong>{VERDICTS[verdict]()}</strong>
          </p>
          <p className="detail">{basisText(counts)}</p>
        </div>
        {isRangeTelling(forecast) && <RangeBar forecast={forecast} />}
      </Cell>
      {children}
      {earlier.length > 0 && (
        <Cell>
          <Curves sides={[{ label: m.forecast_earlier(), meals: earlier }]} unit={unit} />
        </Cell>
      )}
    </Group>
  );
}
