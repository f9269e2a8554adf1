import { usePatient } from "../../data/account/patient";
import { useClock } from "../../data/clock";
import { useChangeToday, useProgramme } from "../../data/programme/programme";
import { weekOf } from "../../data/programme/rules/weeks";
import { reviewedWeeks, weekThought, weekTitle, WHY_PICK_ANOTHER } from "../../data/programme/text/programme";
import type { PickedChange } from "../../data/schema/programme";
import { PROGRAMME_WEEKS } from "../../data/schema/programmeVocabulary";
import { Button } from "../parts/controls/Button";
import { Loading } from "../parts/controls/States";
import { NextCard } from "./NextCard";

const toWeek = (label: string) => <Button routerLink="/home/week">{label}</Button>;

function Practise({ week, change }: { week: number; change: PickedChange }) {
  const today = useChangeToday(change);
  if (today?.withdrawn) {
    return (
      <NextCard title="Pick another change" action={toWeek("Pick a change")}>
        <p>{WHY_PICK_ANOTHER[today.withdrawn]}</p>
      </NextCard>
    );
  }
  return (
    <NextCard title={today?.sentence ?? "Your change for this week"}>
      <p>{weekThought(week)}</p>
      <Button kind="quiet" routerLink="/home/week">
        See your week
      </Button>
    </NextCard>
  );
}

function NextInWeeks() {
  const next = useProgramme()?.next;
  if (!next) return <Loading />;
  switch (next.step) {
    case "pick":
      return (
        <NextCard title="Pick one change for this week" action={toWeek("Pick a change")}>
          <p>{weekThought(next.week)}</p>
        </NextCard>
      );
    case "practise":
      return <Practise week={next.week} change={next.change} />;
    case "checkIn":
      return (
        <NextCard title={`How did week ${next.week} go?`} action={toWeek("Check in")}>
          <p>It is one question, and there is no wrong answer.</p>
        </NextCard>
      );
    case "review":
      return (
        <NextCard title={`Look back on ${reviewedWeeks(next.week)}`} action={toWeek("See your review")}>
          <p>Your migraine days of those four weeks, beside what you recalled at the start.</p>
        </NextCard>
      );
    case "whatNext":
      return (
        <NextCard title="Choose how to go on" action={toWeek("See both ways")}>
          <p>You can test your meals again, or simply keep your diary.</p>
        </NextCard>
      );
    case "diary":
      return (
        <NextCard title="Keep your diary">
          <p>Answer for good days too. Before you see your doctor, update your report and take it along.</p>
          <Button kind="quiet" routerLink="/home/week">
            See your twelve weeks
          </Button>
        </NextCard>
      );
  }
}

/** Where the patient stands once her test has a report, and her one next step. */
export function Weeks() {
  const { today } = useClock();
  const week = weekOf(usePatient().programme.start ?? today, today);
  return (
    <>
      <section className="stack tight" aria-label="Progress">
        <div>
          <p className="detail">Recommendation phase</p>
          <h2 className="headline">{weekTitle(week)}</h2>
        </div>
        {week <= PROGRAMME_WEEKS && (
          <div className="days weeks" aria-hidden="true">
            {Array.from({ length: PROGRAMME_WEEKS }, (_, index) => (
              <span key={index} className={index < week ? "reached" : undefined} />
            ))}
          </div>
        )}
      </section>
      <NextInWeeks />
    </>
  );
}
