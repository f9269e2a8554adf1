import { useState } from "react";
import { giveConsent } from "../data/account/patient";
import { CONSENT_VERSION, DISCLAIMER, INTENDED_USE, URGENT_CARE } from "../data/account/text/notices";
import { diaryDraft } from "../data/drafts";
import { MIN_MIGRAINE_DAYS_PER_MONTH } from "../data/history/rules/suitability";
import { AccountActions } from "./parts/account/AccountActions";
import { Button } from "./parts/controls/Button";
import { Cell, Group } from "./parts/controls/Group";
import { Problem } from "./parts/controls/States";
import { Tick } from "./parts/controls/Tick";
import { useAttempt } from "./parts/feedback/feedback";
import { useDraft } from "./parts/forms/draft";
import { WithDraft } from "./parts/forms/WithDraft";
import { Screen } from "./parts/navigation/Screen";

// A change to the wording on this screen needs a new CONSENT_VERSION.
const STATEMENTS = [
  "I am 18 or older.",
  "I have read who the app is for, and I want to try food advice on my own. I understand that it makes no diagnosis.",
  "I agree that my health data is stored on this phone and on the app's server, to run the test and write my report. I can withdraw this at any time by deleting my account.",
];

/** A tick holds only for the wording that it was given to. */
const TICKS_DRAFT = diaryDraft(`consent-${CONSENT_VERSION}`);

function Consent() {
  const attempt = useAttempt();
  const draft = useDraft();
  const [ticked, setTicked] = useState(() =>
    draft.recall(
      "ticked",
      STATEMENTS.map(() => false),
    ),
  );
  const [hasTried, setTried] = useState(false);
  const isComplete = ticked.every(Boolean);

  function tick(next: boolean[]) {
    draft.keep("ticked", next, next.includes(true));
    setTicked(next);
  }

  return (
    <Screen title="Before you start">
      <Group title="What the app does">
        <Cell>
          <p>{INTENDED_USE}</p>
        </Cell>
      </Group>
      <Group title="Who it is for">
        <Cell>
          <ul className="bullets">
            <li>You have migraine on at least {MIN_MIGRAINE_DAYS_PER_MONTH} days a month.</li>
            <li>You want to try improving it through what you eat.</li>
            <li>You have a glucose sensor or a finger-prick meter.</li>
            <li>You do not have diabetes or an eating disorder, and you are not pregnant.</li>
          </ul>
        </Cell>
      </Group>
      <Group title="What it does not do">
        <Cell>
          <p>{DISCLAIMER}</p>
          <p>{URGENT_CARE}</p>
        </Cell>
      </Group>
      <div className="stack tight">
        <Group title="Your consent">
          {STATEMENTS.map((statement, index) => (
            <Tick
              key={statement}
              checked={ticked[index]!}
              isInvalid={hasTried && !ticked[index]}
              onChange={(checked) => tick(ticked.with(index, checked))}
            >
              {statement}
            </Tick>
          ))}
        </Group>
        <Problem>{hasTried && !isComplete && "To continue, tick all three boxes."}</Problem>
        <Button onClick={() => (isComplete ? attempt(giveConsent().then(draft.end)) : setTried(true))}>
          Agree and continue
        </Button>
      </div>
      <AccountActions />
    </Screen>
  );
}

export const ConsentPage = () => (
  <WithDraft store={TICKS_DRAFT}>
    <Consent />
  </WithDraft>
);
