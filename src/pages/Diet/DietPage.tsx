import * as m from "#messages";
import { moonOutline, nutritionOutline, partlySunnyOutline, sunnyOutline } from "ionicons/icons";
import { useClock } from "../../data/clock";
import { useDiet } from "../../data/diet/diet";
import { itemsOf, type AdviceOutline, type MarkedItem } from "../../data/diet/outline/advice";
import { menuFor } from "../../data/diet/outline/myDiet";
import type { ListKind } from "../../data/diet/text/advice";
import { dateRange } from "../../data/format/dates";
import { usePhase } from "../../data/glucose/currentTest";
import { mealTypeLabel } from "../../data/meals/text/meals";
import { addDays } from "../../data/time/calendar";
import { Below, Cell, Disclosure, FirstFew, Group, Paged } from "../parts/controls/Group";
import { EmptyState, Loading, Notice } from "../parts/controls/States";
import { BackButton } from "../parts/navigation/Screen";
import { TabScreen } from "../parts/navigation/TabScreen";
import "./diet.css";
import { ItemRow, SwapRow } from "./rows";
import { UnclearNames } from "./UnclearNames";

const OPEN_LISTS: ListKind[] = ["swaps", "portions", "ideas", "prefer", "limit", "pattern"];
const STEADY_LISTS: ListKind[] = ["breakfast", "main", "snack"];
const ITEMS_SHOWN = 3;
const ICONS = { breakfast: partlySunnyOutline, lunch: sunnyOutline, dinner: moonOutline, snack: nutritionOutline };

interface Props {
  diet: AdviceOutline;
  path: string;
}

function Tomorrow({ diet, path }: Props) {
  const menu = menuFor(addDays(useClock().today, 1), diet);
  const steady = diet.lists.filter(({ kind }) => STEADY_LISTS.includes(kind));
  const count = itemsOf(steady, ...STEADY_LISTS).length;
  if (count === 0) return null;
  return (
    <section className="group menu" aria-label={m.diet_tomorrow_label()}>
      {menu.map(({ type, item }) => (
        <ItemRow key={type} item={item} path={path} above={mealTypeLabel(type)} icon={ICONS[type]} />
      ))}
      {count > menu.length && (
        <Disclosure label={m.diet_all_steady({ count })}>
          <div className="inset">
            {steady.flatMap(({ heading, items }) => [
              <h3 key={heading} className="eyebrow">
                {heading}
              </h3>,
              ...items.map((item) => <ItemRow key={item.id} item={item} path={path} />),
            ])}
          </div>
        </Disclosure>
      )}
    </section>
  );
}

function Folded({ label, note, items, path }: { label: string; note?: string; items: MarkedItem[]; path: string }) {
  if (items.length === 0) return null;
  return (
    <Disclosure label={m.diet_folded({ label, count: items.length })}>
      <div className="inset">
        {note && (
          <Cell>
            <p className="detail">{note}</p>
          </Cell>
        )}
        <Paged items={items}>{(item) => <ItemRow key={item.id} item={item} path={path} />}</Paged>
      </div>
    </Disclosure>
  );
}

function OpenList({ kind, heading, note, items, path }: AdviceOutline["lists"][number] & { path: string }) {
  const RowOfKind = kind === "swaps" ? SwapRow : ItemRow;
  return (
    <Group title={heading} note={note}>
      <FirstFew items={items} count={ITEMS_SHOWN} moreLabel={m.diet_more({ count: items.length - ITEMS_SHOWN })}>
        {(item) => <RowOfKind key={item.id} item={item} path={path} />}
      </FirstFew>
    </Group>
  );
}

function Diet({ diet, path }: Props) {
  const { report, lists, all, withheld, caveat } = diet;
  const hidden = all.flatMap(({ kind, items }) => items.filter((item) => item.dismissed && kind !== "unconfirmed"));
  // A meal and the tip to prefer its foods go together.
  const dismissed = hidden.filter(({ title }, index) => hidden.findIndex((one) => one.title === title) === index);
  const unconfirmed = itemsOf(lists, "unconfirmed");
  const [first, ...others] = lists
    .filter(({ kind }) => OPEN_LISTS.includes(kind))
    .map((list) => <OpenList key={list.kind} {...list} path={path} />);
  const hasMenu = itemsOf(lists, ...STEADY_LISTS).length > 0;
  return (
    <>
      <div className="stack tight">
        <div>
          <h2 className="headline">{hasMenu ? m.diet_tomorrow() : m.diet_found()}</h2>
          <p className="detail">
            {m.diet_basis({ count: report.meals.length, dates: dateRange(report.testStart, report.testEnd) })}
          </p>
        </div>
        {withheld && <Notice>{withheld}</Notice>}
        {!withheld && lists.length === 0 && <p>{m.advice_none()}</p>}
        <Tomorrow diet={diet} path={path} />
      </div>
      {first}
      <Below>
        {others}
        <UnclearNames learnt={diet.diet.learnt} />
        {unconfirmed.length + dismissed.length > 0 && (
          <Group>
            <Folded
              label={m.advice_list_unconfirmed()}
              note={m.advice_note_unconfirmed()}
              items={unconfirmed}
              path={path}
            />
            <Folded label={m.diet_dismissed_list()} items={dismissed} path={path} />
          </Group>
        )}
        <p className="detail">{caveat}</p>
      </Below>
    </>
  );
}

/** `tab` is the address of the tab that it is opened in. */
export function DietPage({ tab }: { tab: string }) {
  const diet = useDiet();
  const isTesting = !usePhase().report;
  return (
    <TabScreen title={m.diet_title()} start={<BackButton to={tab} />}>
      {diet === undefined && <Loading />}
      {diet === null && <EmptyState title={m.diet_before_report_title()}>{m.diet_before_report_text()}</EmptyState>}
      {diet && isTesting && <EmptyState title={m.diet_resting_title()}>{m.diet_resting_text()}</EmptyState>}
      {diet && !isTesting && <Diet diet={diet} path={`${tab}/diet`} />}
    </TabScreen>
  );
}
