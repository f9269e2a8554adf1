import { useMemo, useState } from "react";
import { counted } from "../../data/text/words";
import type { Learnt } from "../../data/therapy/diet/dishes";
import { unclearNames } from "../../data/therapy/diet/unclearNames";
import { FoodCorrection } from "../parts/meals/FoodCorrection";
import { Group, Row } from "../parts/ui/Group";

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
