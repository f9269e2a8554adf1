import * as m from "#messages";
import type { AdviceOutline } from "../../data/diet/outline/advice";
import { Cell, Disclosure, Group } from "../parts/controls/Group";
import { Notice } from "../parts/controls/States";

/** A report's advice as its PDF has it: the main points, and every list folded below. My diet has the evidence. */
export function Advice({ advice: { heading, summary, withheld, lists, caveat } }: { advice: AdviceOutline }) {
  return (
    <>
      {withheld && <Notice>{withheld}</Notice>}
      <Group title={heading} note={caveat}>
        <Cell>
          {summary.map(({ label, text }) => (
            <div key={label}>
              <p className="detail">{label}</p>
              <p>{text}</p>
            </div>
          ))}
        </Cell>
        {lists.length > 0 && (
          <Disclosure label={m.report_all_advice_label()}>
            <div className="inset">
              {lists.map((list) => (
                <Cell key={list.kind}>
                  <h3>{list.heading}</h3>
                  {list.items.map(({ id, title, evidence, note }) => (
                    <div key={id}>
                      <p>{title}</p>
                      <p className="detail">
                        {evidence}. {note}
                      </p>
                    </div>
                  ))}
                  {list.note && <p className="detail">{list.note}</p>}
                </Cell>
              ))}
            </div>
          </Disclosure>
        )}
      </Group>
    </>
  );
}
