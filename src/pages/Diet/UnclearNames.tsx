import { useMemo, useState } from "react";
import type { Learnt } from "../../data/diet/rules/dishes";
import { unclearNames } from "../../data/diet/rules/unclearNames";
import { counted } from "../../data/format/words";
import { Group, Row } from "../parts/controls/Group";
import { FoodCorrection } from "../parts/food/FoodCorrection";

/** Asks about the few names that keep advice from being given. */
export function UnclearNames({ learnt }: { learnt: Learnt }) {
  const names = useMemo(() => unclearNames(learnt), [learnt]);
  const [asked, setAsked] = useState<string | null>(null);
  if (names.length === 0) return null;
  return (
    <>
      <Group title="Say what these are" note="The app gives no advice on a food that it is not sure of.">
        {names.map(({ name, mealCount }) => (
          <Row key={name} onClick={() => setAsked(name === asked ? null : name)}>
            <span>You logged “{name}”</span>
            <span className="detail">In {counted(mealCount, "rated meal")}</span>
          </Row>
        ))}
      </Group>
      {asked && <FoodCorrection key={asked} name={asked} context={learnt.foods} onDone={() => setAsked(null)} />}
    </>
  );
}
