import * as m from "#messages";
import { useIonRouter } from "@ionic/react";
import { checkmark } from "ionicons/icons";
import { useMemo } from "react";
import { useParams } from "react-router-dom";
import { usePatient } from "../../data/account/patient";
import { saveMarks, useDiet } from "../../data/diet/diet";
import type { MarkedItem } from "../../data/diet/outline/advice";
import { isRangeTelling } from "../../data/diet/text/forecast";
import { rankedOutline } from "../../data/report/outline/rankedMeals";
import type { Report } from "../../data/schema/report";
import { Button } from "../parts/controls/Button";
import { Cell, Disclosure, Group } from "../parts/controls/Group";
import { useAttempt, useToast } from "../parts/feedback/feedback";
import { Curves } from "../parts/meals/Curves";
import { RangeBar } from "../parts/meals/RangeBar";
import { RatedMeals } from "../parts/meals/RatedMeals";
import { DietScreen, Gone } from "./DietScreen";

function Actions({ item }: { item: MarkedItem }) {
  const attempt = useAttempt();
  const toast = useToast();
  const router = useIonRouter();

  async function dismiss() {
    await saveMarks(item, { dismissed: true });
    if (router.canGoBack()) router.goBack();
    else router.push("/diet", "back", "replace");
    toast(m.diet_dismissed(), { undo: () => saveMarks(item, { dismissed: false }) });
  }

  if (item.dismissed)
    return <Button onClick={() => attempt(saveMarks(item, { dismissed: false }))}>{m.diet_bring_back()}</Button>;
  return (
    <>
      <Button kind="quiet" onClick={() => attempt(dismiss())}>
        {m.diet_dismiss()}
      </Button>
      <Button
        kind={item.tried ? "secondary" : "primary"}
        icon={item.tried ? checkmark : undefined}
        onClick={() => attempt(saveMarks(item, { tried: !item.tried }))}
      >
        {item.tried ? m.diet_tried() : m.diet_mark_tried()}
      </Button>
    </>
  );
}

function Evidence({ item, listNote, report }: { item: MarkedItem; listNote?: string; report: Report }) {
  const { unit } = usePatient();
  const ranked = useMemo(() => rankedOutline({ ...report, unit }), [report, unit]);
  const sides = item.sides.filter(({ meals }) => meals.length > 0);
  // On its own, a flat line says little.
  const steepest = ranked.meals.slice(-1).filter(({ rating }) => item.rating === "green" && rating !== "green");
  const forScale = steepest.map((meal) => ({ label: m.diet_largest_rise(), meals: [meal] }));
  return (
    <>
      <div className="stack tight">
        <h2 className="title">{item.title}</h2>
        <p>
          {item.evidence}. {item.note} {listNote}
        </p>
      </div>
      {sides.length > 0 && (
        <Group note={m.diet_curves_note()}>
          <Cell>
            <Curves sides={[...forScale, ...sides]} unit={unit} />
          </Cell>
        </Group>
      )}
      {item.forecast && isRangeTelling(item.forecast) && (
        <Group title={m.diet_next_time()}>
          <Cell>
            <RangeBar forecast={item.forecast} />
          </Cell>
        </Group>
      )}
      {sides.length > 0 && (
        <Group>
          <Disclosure label={m.diet_meals_behind()}>
            <div className="inset">
              <RatedMeals ranked={ranked} meals={sides.flatMap(({ meals }) => meals)} />
            </div>
          </Disclosure>
        </Group>
      )}
    </>
  );
}

/** One piece of advice, with the curves that it rests on. */
export function EvidencePage() {
  const { slug } = useParams();
  const diet = useDiet();
  const list = diet?.all.find(({ items }) => items.some((one) => one.slug === slug));
  const item = list?.items.find((one) => one.slug === slug);
  return (
    <DietScreen
      title={list?.heading ?? m.diet_title()}
      footer={item && list?.kind !== "unconfirmed" && <Actions item={item} />}
    >
      {diet && (item ? <Evidence item={item} listNote={list?.note} report={diet.report} /> : <Gone />)}
    </DietScreen>
  );
}
