import { useClock } from "../../data/clock";
import { counted } from "../../data/format/words";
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

const PRICK_FIRST = "Prick your finger just before the first bite, then log the meal.";

function Planned({ plan: { toRepeat, toChoose, takesAny } }: { plan: StripPlan }) {
  const { nowMs, zone } = useClock();
  if (takesAny) return <NextCard title="Measure your next main meal or breakfast">{PRICK_FIRST}</NextCard>;
  const type = firstToCome(toChoose, nowMs, zone);
  const [again] = toRepeat;
  return (
    <NextCard title={type ? `Measure a usual ${type}` : `Measure ${foodNames(again!.items)} again`}>
      <p>
        {type ? "Choose one that you will eat again this fortnight." : "Whenever you next have it."} {PRICK_FIRST}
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
        How to get the file
      </TabLink>
    </>
  );

  switch (next.step) {
    case "device":
      return <NextCard title="How will you measure your glucose?" action={devices} />;
    case "equip":
      return (
        <NextCard title="Get a sensor or a meter" action={devices}>
          <p>
            Ask at a pharmacy for a glucose sensor that lasts 14 days, such as FreeStyle Libre, or for a finger-prick
            meter with lancets and 50 strips. A sensor is easier, and rates more meals.
          </p>
          <p className="detail">Your headache diary and lessons run meanwhile.</p>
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
          title={`Get ${counted(next.plan.stripsLacking, "more strip")}`}
          action={<Button onClick={() => open({ sheet: "strips" })}>Count my strips again</Button>}
        >
          <p>A report takes {STRIPS_FOR_A_REPORT} in all. Meals keep counting until you have them.</p>
        </NextCard>
      );
    case "firstMeal":
    case "nextMeal":
      return (
        <NextCard title={next.step === "firstMeal" ? "Log today's first meal" : "Log your next meal"}>
          <p>
            {device === "meter"
              ? "Your planned meals are measured, so no more finger pricks are needed."
              : "Eat as you usually do, with two hours between meals."}
          </p>
        </NextCard>
      );
    case "firstImport":
      return (
        <NextCard title="Try a first import" action={howToImport}>
          <p>It shows whether your sensor&apos;s file fits your meals, while there is still time to mend it.</p>
        </NextCard>
      );
    case "import":
      return (
        <NextCard title="Import your sensor's file" action={howToImport}>
          <p>Its readings can rate {counted(mealsForImport, "more meal")}.</p>
        </NextCard>
      );
    case "moreMeals":
      return (
        <NextCard title={`Log ${counted(missing.meals, "more meal")} with readings`}>
          <p>Meals still count, so you can simply carry on. Keep two hours between them.</p>
        </NextCard>
      );
    case "finish":
      return (
        <NextCard title="Finish your test" action={<TabLink tab="report">Go to your report</TabLink>}>
          <p>You have enough meals for your food advice and your doctor&apos;s report.</p>
        </NextCard>
      );
  }
}
