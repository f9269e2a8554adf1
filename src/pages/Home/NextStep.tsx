import { addOutline } from "ionicons/icons";
import { useClock } from "../../data/clock";
import type { TestProgress } from "../../data/currentTest";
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
import { NextCard } from "./NextCard";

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
    <NextCard title={title} action={action}>
      <p>{text}</p>
      {step !== "missed" && <MeasuringTimes eatenAtMs={eatenAtMs} />}
    </NextCard>
  );
}

export function NextInTest({ progress: { next, missing, mealsForImport } }: { progress: TestProgress }) {
  switch (next.step) {
    case "firstMeal":
    case "nextMeal":
      return (
        <NextCard title={next.step === "firstMeal" ? "Log today's first meal" : "Log your next meal"}>
          <p>
            Eat as you usually do, with two hours between meals. With finger pricks, measure just before the first bite.
          </p>
        </NextCard>
      );
    case "baseline":
    case "measure":
    case "missed":
    case "wait":
      return <DuringMeal next={next} />;
    case "import":
      return (
        <NextCard title="Import your sensor's file" action={<ImportButton />}>
          <p>
            {counted(mealsForImport, "meal is", "meals are")} waiting for readings. The Glucose tab explains how to get
            the file, and takes readings from a meter too.
          </p>
          {missing.meals > 0 && (
            <p className="detail">If there are none, log {counted(missing.meals, "more meal")} with readings.</p>
          )}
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
