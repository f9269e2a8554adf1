import { addOutline, restaurantOutline } from "ionicons/icons";
import type { ReactNode } from "react";
import { useClock } from "../../data/clock";
import type { TestProgress } from "../../data/currentTest";
import { useDiet } from "../../data/diet";
import { formatTime } from "../../data/text/dates";
import { counted } from "../../data/text/words";
import type { StepDuringMeal } from "../../data/therapy/nextStep";
import { windowEndMs } from "../../data/therapy/rating";
import { toInstant } from "../../data/time/calendar";
import { ImportButton } from "../parts/glucose/ImportButton";
import { MeasuringTimes } from "../parts/meals/MeasuringTimes";
import { useSheets } from "../parts/shell/sheets";
import { TabLink } from "../parts/shell/TabLink";
import { Button } from "../parts/ui/Button";
import { Loading } from "../parts/ui/States";

interface CardProps {
  title: string;
  /** Without one, the next step is to log a meal. */
  action?: ReactNode;
  children: ReactNode;
}

/** The next step, and Log meal whether or not that is it. */
function Card({ title, action, children }: CardProps) {
  const { open } = useSheets();
  const logMeal = (
    <Button kind={action ? "secondary" : "primary"} icon={restaurantOutline} onClick={() => open({ sheet: "meal" })}>
      Log meal
    </Button>
  );
  return (
    <div className="stack tight">
      <section className="group cell next" aria-label="Next step">
        <div>
          <p className="detail">Next</p>
          <h2 className="title">{title}</h2>
        </div>
        {children}
        {action ?? logMeal}
      </section>
      {action && logMeal}
    </div>
  );
}

function DuringMeal({ next: { step, atMs, eatenAtMs, asksBaseline } }: { next: StepDuringMeal }) {
  const { open } = useSheets();
  const { nowMs, zone } = useClock();
  const action = (
    <Button
      kind={step === "wait" || step === "missed" ? "secondary" : "primary"}
      icon={addOutline}
      onClick={() => open({ sheet: "reading", at: asksBaseline ? toInstant(eatenAtMs) : undefined })}
    >
      {asksBaseline ? "Add reading from before the meal" : "Add reading"}
    </Button>
  );
  const pause = `Wait until ${formatTime(windowEndMs(eatenAtMs), zone)} to eat again`;
  const exception = "Water is fine, and do eat if you feel unwell.";
  const [title, text] = {
    baseline: [
      "Enter your starting value",
      "Enter the reading that you took just before the first bite. Then measure at:",
    ],
    measure: [atMs <= nowMs ? "Measure now" : `Measure at ${formatTime(atMs, zone)}`, `${pause}. ${exception}`],
    missed: [
      pause,
      `${exception} A finger prick is missing. If you took it, add it with its time. If not, you need not measure for this meal any more.`,
    ],
    wait: [pause, `${exception} A sensor measures by itself. With finger pricks, measure at:`],
  }[step] as [string, string];
  return (
    <Card title={title} action={action}>
      <p>{text}</p>
      {step !== "missed" && <MeasuringTimes eatenAtMs={eatenAtMs} />}
    </Card>
  );
}

export function NextInTest({ progress: { next, missing, mealsForImport } }: { progress: TestProgress }) {
  switch (next.step) {
    case "firstMeal":
    case "nextMeal":
      return (
        <Card title={next.step === "firstMeal" ? "Log today's first meal" : "Log your next meal"}>
          <p>
            Eat as you usually do, with two hours between meals. With finger pricks, measure just before the first bite.
          </p>
        </Card>
      );
    case "baseline":
    case "measure":
    case "missed":
    case "wait":
      return <DuringMeal next={next} />;
    case "import":
      return (
        <Card title="Import your sensor's file" action={<ImportButton />}>
          <p>
            {counted(mealsForImport, "meal is", "meals are")} waiting for readings. The Glucose tab explains how to get
            the file, and takes readings from a meter too.
          </p>
          {missing.meals > 0 && (
            <p className="detail">If there are none, log {counted(missing.meals, "more meal")} with readings.</p>
          )}
        </Card>
      );
    case "moreMeals":
      return (
        <Card title={`Log ${counted(missing.meals, "more meal")} with readings`}>
          <p>Meals still count, so you can simply carry on. Keep two hours between them.</p>
        </Card>
      );
    case "finish":
      return (
        <Card title="Finish your test" action={<TabLink tab="report">Go to your report</TabLink>}>
          <p>You have enough meals for your food advice and your doctor&apos;s report.</p>
        </Card>
      );
  }
}

export function NextWithReport() {
  const diet = useDiet();
  if (!diet) return <Loading />;
  const tip = diet.changes.find(({ tried }) => !tried);
  const toReport = (
    <TabLink tab="report" kind={tip ? "quiet" : "primary"}>
      Open your report
    </TabLink>
  );
  const toTips = (
    <Button kind={tip ? "primary" : "quiet"} routerLink="/home/diet">
      See my diet
    </Button>
  );

  if (!tip) {
    return (
      <Card
        title="Take your report to your doctor"
        action={
          <>
            {toReport}
            {toTips}
          </>
        }
      >
        <p>Keep noting your migraine days too: a new report can then show how they develop.</p>
      </Card>
    );
  }
  return (
    <Card
      title={tip.sentence}
      action={
        <>
          {toTips}
          {toReport}
        </>
      }
    >
      <p>{tip.evidence}.</p>
    </Card>
  );
}
