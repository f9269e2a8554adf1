import * as m from "#messages";
import { addOutline, removeOutline, shareOutline } from "ionicons/icons";
import { useParams } from "react-router-dom";
import { usePlanWeek } from "../../data/plan/plan";
import type { ShoppingSection } from "../../data/plan/rules/shoppingList";
import { shareShoppingList } from "../../data/plan/share";
import { changeShopping, saveTick, useShopping, type ShoppingView } from "../../data/plan/shopping";
import { SECTION_NAMES, shoppingLine } from "../../data/plan/text/groceries";
import { MOST_PEOPLE } from "../../data/schema/plan";
import { Button, IconButton } from "../parts/controls/Button";
import { Below, Group } from "../parts/controls/Group";
import { EmptyState } from "../parts/controls/States";
import { useAttempt, useToast } from "../parts/feedback/feedback";
import { DayButtons } from "./DayButtons";
import { DietScreen } from "./DietScreen";

/** Fifty of Ionic's checkboxes would take a slow phone a second to draw. */
function Aisle({ from, section, items }: ShoppingSection & { from: string }) {
  const attempt = useAttempt();
  const lines = items.map((item) => ({ item, ...shoppingLine(item) }));
  return (
    <Group title={SECTION_NAMES[section]()}>
      {lines.map(({ item, name, amount }) => (
        <label key={item.food.id} className="row to-buy">
          <input
            type="checkbox"
            checked={item.isTicked}
            onChange={({ target }) => attempt(saveTick(from, item, target.checked))}
          />
          <span className="spread">
            <span>{name}</span> <span className="detail">{amount}</span>
          </span>
        </label>
      ))}
    </Group>
  );
}

function List({ from, shopping: { people, dates, sections } }: { from: string; shopping: ShoppingView }) {
  const attempt = useAttempt();
  const toggle = (date: string) =>
    changeShopping(from, ({ dates: before = dates }) => ({
      dates: before.includes(date) ? before.filter((other) => other !== date) : [...before, date].sort(),
    }));
  const add = (more: number) =>
    changeShopping(from, ({ people: before = people }) => ({
      people: Math.min(Math.max(before + more, 1), MOST_PEOPLE),
    }));
  const [firstAisle, ...laterAisles] = sections.map((one) => <Aisle key={one.section} from={from} {...one} />);
  return (
    <>
      <div className="section">
        <h2>{m.shopping_days()}</h2>
        <DayButtons label={m.shopping_days()} from={from} chosen={dates} onTap={(date) => attempt(toggle(date))} />
        <div className="plan-heading">
          <strong role="status">{m.shopping_people({ count: people })}</strong>
          <IconButton
            icon={removeOutline}
            label={m.shopping_fewer()}
            disabled={people <= 1}
            onClick={() => attempt(add(-1))}
          />
          <IconButton
            icon={addOutline}
            label={m.shopping_more()}
            disabled={people >= MOST_PEOPLE}
            onClick={() => attempt(add(1))}
          />
        </div>
      </div>
      {sections.length === 0 && <EmptyState title={m.shopping_empty_title()}>{m.shopping_empty_text()}</EmptyState>}
      {firstAisle}
      <Below>{laterAisles}</Below>
    </>
  );
}

export function ShoppingPage() {
  const { from = "" } = useParams();
  const week = usePlanWeek(from);
  const shopping = useShopping(week);
  const attempt = useAttempt();
  const toast = useToast();

  async function share({ sections }: ShoppingView) {
    if ((await shareShoppingList(sections)) === "copied") toast(m.shopping_copied());
  }

  const footer = shopping && shopping.sections.length > 0 && (
    <Button kind="secondary" icon={shareOutline} onClick={() => attempt(share(shopping))}>
      {m.shopping_share()}
    </Button>
  );
  return (
    <DietScreen title={m.shopping_title()} footer={footer}>
      {week && shopping && <List from={week.from} shopping={shopping} />}
    </DietScreen>
  );
}
