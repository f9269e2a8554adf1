import * as m from "#messages";
import { useClock } from "../../data/clock";
import type { TestProgress } from "../../data/glucose/currentTest";
import { STRIPS_FOR_A_REPORT, type StripPlan } from "../../data/glucose/rules/stripPlan";
import { firstToCome } from "../../data/meals/rules/mealTiming";
import { foodNames } from "../../data/meals/text/meals";
import { Button } from "../parts/controls/Button";
import { List } from "../parts/controls/Group";
import { DeviceRows } from "../parts/glucose/DeviceRows";
import { ImportButton } from "../parts/glucose/ImportButton";
import { TabLink } from "../parts/navigation/TabLink";
import { useOpenSheet } from "../parts/sheets/sheets";
import { Pause, Pricks } from "./AfterMeal";
import { NextCard } from "./NextCard";

function Planned({ plan: { toRepeat, toChoose, takesAny } }: { plan: StripPlan }) {
  const { nowMs, zone } = useClock();
  if (takesAny) return <NextCard title={m.next_measure_any_meal()}>{m.next_prick_first()}</NextCard>;
  const type = firstToCome(toChoose, nowMs, zone);
  const [again] = toRepeat;
  return (
    <NextCard
      title={type ? m.next_measure_usual_meal({ type }) : m.next_measure_again({ foods: foodNames(again!.items) })}
    >
      <p>
        {type ? m.next_measure_usual_meal_hint() : m.next_measure_again_hint()} {m.next_prick_first()}
      </p>
    </NextCard>
  );
}

export function NextInTest({ progress: { next, device, missing, mealsForImport } }: { progress: TestProgress }) {
  const open = useOpenSheet();
  const devices = (
    <List>
      <DeviceRows chosen={device} />
    </List>
  );
  const howToImport = (
    <>
      <ImportButton />
      <TabLink tab="glucose" kind="quiet">
        {m.next_file_help_link()}
      </TabLink>
    </>
  );

  switch (next.step) {
    case "device":
      return <NextCard title={m.device_question()} action={devices} />;
    case "equip":
      return (
        <NextCard title={m.next_equip_title()} action={devices}>
          <p>{m.next_equip_advice()}</p>
          <p className="detail">{m.next_equip_meanwhile()}</p>
        </NextCard>
      );
    case "pricks":
      return <Pricks next={next} />;
    case "pause":
      return <Pause next={next} />;
    case "planned":
      return <Planned plan={next.plan} />;
    case "strips":
      return (
        <NextCard
          title={m.next_strips_title({ count: next.plan.stripsLacking })}
          action={<Button onClick={() => open({ sheet: "strips" })}>{m.strips_count_again()}</Button>}
        >
          <p>{m.next_strips_reason({ strips: STRIPS_FOR_A_REPORT })}</p>
        </NextCard>
      );
    case "firstMeal":
    case "nextMeal":
      return (
        <NextCard title={next.step === "firstMeal" ? m.next_log_first_meal() : m.next_log_another_meal()}>
          <p>{device === "meter" ? m.next_log_meal_hint_meter() : m.next_log_meal_hint_sensor()}</p>
        </NextCard>
      );
    case "firstImport":
      return (
        <NextCard title={m.next_first_import_title()} action={howToImport}>
          <p>{m.next_first_import_reason()}</p>
        </NextCard>
      );
    case "import":
      return (
        <NextCard title={m.next_import_title()} action={howToImport}>
          <p>{m.next_import_reason({ count: mealsForImport })}</p>
        </NextCard>
      );
    case "moreMeals":
      return (
        <NextCard title={m.next_more_meals_title({ count: missing.meals })}>
          <p>{m.next_more_meals_hint()}</p>
        </NextCard>
      );
    case "finish":
      return (
        <NextCard title={m.next_finish_title()} action={<TabLink tab="report">{m.next_finish_link()}</TabLink>}>
          <p>{m.next_finish_reason()}</p>
        </NextCard>
      );
  }
}
