import type { ReactNode } from "react";
import type { AdviceItem, AdviceOutline } from "../../../data/report/advice";
import type { RankedOutline } from "../../../data/report/rankedMeals";
import { Disclosure, Group } from "../ui/Group";
import { Notice } from "../ui/States";
import { RatedMeals } from "./RatedMeals";

interface Props {
  advice: AdviceOutline;
  ranked: RankedOutline;
  actions?: (item: AdviceItem) => ReactNode;
}

/** A report's advice. Each item opens to the meals behind it. */
export function Advice({ advice, ranked, actions }: Props) {
  return (
    <>
      {advice.withheld && <Notice>{advice.withheld}</Notice>}
      {advice.lists.map(({ heading, note, items }) => (
        <Group key={heading} title={heading} note={note}>
          {items.map((item) => (
            <div key={item.id}>
              <Disclosure
                label={
                  <>
                    <strong>{item.title}</strong>
                    <span>{item.evidence}</span>
                    <span className="detail">{item.note}</span>
                  </>
                }
              >
                <div className="inset">
                  <RatedMeals ranked={ranked} meals={item.meals} />
                </div>
              </Disclosure>
              {actions?.(item)}
            </div>
          ))}
        </Group>
      ))}
      <p className="detail">{advice.caveat}</p>
    </>
  );
}
