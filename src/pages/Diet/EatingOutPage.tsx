import * as m from "#messages";
import { useDiet } from "../../data/diet/diet";
import { placesFor } from "../../data/diet/rules/placesFor";
import { Cell, Disclosure, Group } from "../parts/controls/Group";
import { Notice } from "../parts/controls/States";
import { DietScreen } from "./DietScreen";

const Points = ({ title, points }: { title: string; points: readonly { text: () => string }[] }) =>
  points.length > 0 && (
    <>
      <h3 className="eyebrow">{title}</h3>
      <ul className="bullets">
        {points.map(({ text }) => (
          <li key={text()}>{text()}</li>
        ))}
      </ul>
    </>
  );

export function EatingOutPage() {
  const advice = useDiet();
  return (
    <DietScreen title={m.eating_out_title()}>
      {advice && (
        <>
          {advice.diet.learnt.foods.allergies.length > 0 && <Notice>{m.eating_out_ask_staff()}</Notice>}
          <Group note={m.eating_out_note()}>
            {placesFor(advice.diet).map(({ id, name, orders, changes }) => (
              <Disclosure key={id} label={<strong>{name()}</strong>}>
                <Cell>
                  {orders.length === 0 && <p>{m.eating_out_nothing()}</p>}
                  <Points title={m.eating_out_order()} points={orders} />
                  <Points title={m.eating_out_change()} points={changes} />
                </Cell>
              </Disclosure>
            ))}
          </Group>
        </>
      )}
    </DietScreen>
  );
}
