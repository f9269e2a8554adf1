import * as m from "#messages";
import { useMemo, useState } from "react";
import type { Learnt } from "../../data/diet/rules/dishes";
import { unclearNames } from "../../data/diet/rules/unclearNames";
import type { TypedName } from "../../data/food/rules/types";
import { Group, Row } from "../parts/controls/Group";
import { FoodCorrection } from "../parts/food/FoodCorrection";

/** Asks about the few names that keep advice from being given. */
export function UnclearNames({ learnt }: { learnt: Learnt }) {
  const names = useMemo(() => unclearNames(learnt), [learnt]);
  const [asked, setAsked] = useState<TypedName | null>(null);
  if (names.length === 0) return null;
  return (
    <>
      <Group title={m.diet_unclear_title()} note={m.diet_unclear_note()}>
        {names.map(({ name, language, mealCount }) => (
          <Row key={name} onClick={() => setAsked(name === asked?.name ? null : { name, language })}>
            <span>{m.diet_unclear_name({ name })}</span>
            <span className="detail">{m.diet_unclear_count({ count: mealCount })}</span>
          </Row>
        ))}
      </Group>
      {asked && <FoodCorrection key={asked.name} typed={asked} context={learnt.foods} onDone={() => setAsked(null)} />}
    </>
  );
}
