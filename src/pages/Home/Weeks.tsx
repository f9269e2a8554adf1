import * as m from "#messages";
import { usePatient } from "../../data/account/patient";
import { useClock } from "../../data/clock";
import { useChangeToday, useProgramme, type Programme } from "../../data/programme/programme";
import { changesTried, reviewedWeeks, wasKept, weekOf } from "../../data/programme/rules/weeks";
import { WHY_PICK_ANOTHER } from "../../data/programme/text/pickAnother";
import { themeOf } from "../../data/programme/text/themes";
import type { PickedChange } from "../../data/schema/programme";
import { PROGRAMME_WEEKS } from "../../data/schema/programmeVocabulary";
import { Button } from "../parts/controls/Button";
import { Loading } from "../parts/controls/States";
import { NextCard } from "./NextCard";

const toWeek = (label: string) => <Button routerLink="/home/week">{label}</Button>;

function Practise({ change }: { change: PickedChange }) {
  const today = useChangeToday(change);
  if (today?.withdrawn) {
    return (
      <NextCard title={m.week_pick_another()} action={toWeek(m.home_weeks_pick_button())}>
        <p>{WHY_PICK_ANOTHER[today.withdrawn]()}</p>
      </NextCard>
    );
  }
  return (
    <NextCard title={m.week_your_change()}>
      <p>{today?.sentence ?? "\u00a0"}</p>
      <Button kind="quiet" routerLink="/home/week">
        {m.home_weeks_see_week_button()}
      </Button>
    </NextCard>
  );
}

function NextInWeeks({ next }: Pick<Programme, "next">) {
  switch (next.step) {
    case "pick":
      return (
        <NextCard title={m.home_weeks_pick_title()} action={toWeek(m.home_weeks_plan_button())}>
          <p>{themeOf(next.week)?.teaser()}</p>
        </NextCard>
      );
    case "practise":
      return <Practise change={next.change} />;
    case "checkIn":
      return (
        <NextCard title={m.week_check_in_title({ week: next.week })} action={toWeek(m.home_weeks_check_in_button())}>
          <p>{m.home_weeks_check_in_hint()}</p>
        </NextCard>
      );
    case "review":
      return (
        <NextCard
          title={m.home_weeks_review_title(reviewedWeeks(next.week))}
          action={toWeek(m.home_weeks_review_button())}
        >
          <p>{m.home_weeks_review_hint()}</p>
        </NextCard>
      );
    case "whatNext":
      return (
        <NextCard title={m.home_weeks_next_title()} action={toWeek(m.home_weeks_next_button())}>
          <p>{m.home_weeks_next_hint()}</p>
        </NextCard>
      );
    case "diary":
      return (
        <NextCard title={m.home_weeks_diary_title()}>
          <p>{m.home_weeks_diary_hint()}</p>
          <Button kind="quiet" routerLink="/home/week">
            {m.home_weeks_diary_button()}
          </Button>
        </NextCard>
      );
  }
}

/** Where the patient stands once her test has a report, and her one next step. */
export function Weeks() {
  const { today } = useClock();
  const week = weekOf(usePatient().programme.start ?? today, today);
  const programme = useProgramme();
  const count = changesTried(programme?.weeks ?? []).filter(wasKept).length;
  const theme = themeOf(week);
  return (
    <>
      <section className="stack tight" aria-label={m.home_weeks_label()}>
        <div>
          <p className="detail">
            {theme ? m.home_weeks_standing({ week, total: PROGRAMME_WEEKS, count }) : m.home_weeks_after({ count })}
          </p>
          <h2 className="headline">{theme?.title() ?? m.week_title_all_done()}</h2>
        </div>
        {theme && (
          <div className="days weeks" aria-hidden="true">
            {Array.from({ length: PROGRAMME_WEEKS }, (_, index) => (
              <span key={index} className={index < week ? "reached" : undefined} />
            ))}
          </div>
        )}
      </section>
      {programme ? <NextInWeeks next={programme.next} /> : <Loading />}
    </>
  );
}
