import * as m from "#messages";
import { memo, type ReactNode } from "react";
import { saveDismissed } from "../../data/diet/diet";
import { itemsOf, type AdviceOutline } from "../../data/diet/outline/advice";
import { RECIPES } from "../../data/diet/recipes/recipes";
import { recipeMarkId } from "../../data/diet/rules/marks";
import type { ListKind } from "../../data/diet/text/advice";
import { Button } from "../parts/controls/Button";
import { Cell, Disclosure, FirstFew, Group } from "../parts/controls/Group";
import { useAttempt } from "../parts/feedback/feedback";
import { ItemRow, SwapRow } from "./rows";
import { UnclearNames } from "./UnclearNames";

const OPEN_LISTS: ListKind[] = ["swaps", "portions", "ideas", "prefer", "limit", "pattern"];
const ITEMS_SHOWN = 3;

function Folded({ label, note, children }: { label: string; note?: string; children: ReactNode[] }) {
  if (children.length === 0) return null;
  return (
    <Disclosure label={m.diet_folded({ label, count: children.length })}>
      <div className="inset">
        {note && (
          <Cell>
            <p className="detail">{note}</p>
          </Cell>
        )}
        {children}
      </div>
    </Disclosure>
  );
}

function OpenList({ kind, heading, note, items }: AdviceOutline["lists"][number]) {
  const RowOfKind = kind === "swaps" ? SwapRow : ItemRow;
  return (
    <Group title={heading} note={note}>
      <FirstFew items={items} count={ITEMS_SHOWN} moreLabel={m.diet_more({ count: items.length - ITEMS_SHOWN })}>
        {(item) => <RowOfKind key={item.id} item={item} />}
      </FirstFew>
    </Group>
  );
}

/** The advice that rests on the patient's own curves. A change of dish does not draw it again. */
export const Tips = memo(function Tips({ advice: { lists, all, caveat, diet } }: { advice: AdviceOutline }) {
  const attempt = useAttempt();
  const rowsOf = (items: AdviceOutline["lists"][number]["items"]) =>
    items.map((item) => <ItemRow key={item.id} item={item} />);
  const hidden = all.flatMap(({ kind, items }) => items.filter((item) => item.dismissed && kind !== "unconfirmed"));
  const dismissed = [
    // A meal and the tip to prefer its foods go together.
    ...rowsOf(hidden.filter(({ title }, index) => hidden.findIndex((one) => one.title === title) === index)),
    ...RECIPES.filter(({ id }) => diet.isRecipeDismissed(id)).map(({ id, name }) => (
      <div key={id} className="with-action">
        <span className="row-text">{name()}</span>
        <Button kind="quiet" onClick={() => attempt(saveDismissed(recipeMarkId(id), false))}>
          {m.diet_bring_back()}
        </Button>
      </div>
    )),
  ];
  const [steady, unconfirmed] = [itemsOf(lists, "breakfast", "main", "snack"), itemsOf(lists, "unconfirmed")];
  return (
    <>
      {lists.map((list) => OPEN_LISTS.includes(list.kind) && <OpenList key={list.kind} {...list} />)}
      <UnclearNames learnt={diet.learnt} />
      {steady.length + unconfirmed.length + dismissed.length > 0 && (
        <Group>
          <Folded label={m.diet_steady_list()}>{rowsOf(steady)}</Folded>
          <Folded label={m.advice_list_unconfirmed()} note={m.advice_note_unconfirmed()}>
            {rowsOf(unconfirmed)}
          </Folded>
          <Folded label={m.diet_dismissed_list()}>{dismissed}</Folded>
        </Group>
      )}
      <p className="detail">{caveat}</p>
    </>
  );
});
