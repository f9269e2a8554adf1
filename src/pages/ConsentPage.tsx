import * as m from "#messages";
import { useEffect, useState } from "react";
import { refreshServerInfo, useServerInfo } from "../data/account/account";
import { giveConsent } from "../data/account/patient";
import { CONSENT_VERSION } from "../data/account/rules/consent";
import { diaryDraft } from "../data/drafts";
import { MIN_MIGRAINE_DAYS_PER_MONTH } from "../data/history/rules/suitability";
import { AccountActions } from "./parts/account/AccountActions";
import { LegalLinks } from "./parts/account/LegalLinks";
import { Button } from "./parts/controls/Button";
import { Cell, Group } from "./parts/controls/Group";
import { Problem } from "./parts/controls/States";
import { Tick } from "./parts/controls/Tick";
import { useAttempt } from "./parts/feedback/feedback";
import { useDraft } from "./parts/forms/draft";
import { WithDraft } from "./parts/forms/WithDraft";
import { Screen } from "./parts/navigation/Screen";

// A change to the wording in consent.json needs a new CONSENT_VERSION.
const STATEMENTS = [
  () => m.consent_statement_adult(),
  () => m.consent_statement_purpose(),
  (operator?: string) =>
    operator ? m.consent_statement_health_data({ operator }) : m.consent_statement_health_data_unnamed(),
];

/** A tick holds only for the wording that it was given to. */
const TICKS_DRAFT = diaryDraft(`consent-${CONSENT_VERSION}`);

interface Props {
  /** She agreed to an earlier wording, and can take her diary with her if she declines this one. */
  hasDiary: boolean;
}

function Consent({ hasDiary }: Props) {
  const attempt = useAttempt();
  const draft = useDraft();
  const operator = useServerInfo()?.operatorName;
  // After an upgrade, what the phone last heard from the server names no operator.
  useEffect(() => void refreshServerInfo(), []);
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
    <Screen title={hasDiary ? m.consent_again_title() : m.consent_title()}>
      {hasDiary && <p>{m.consent_again_reason()}</p>}
      <Group title={m.consent_what_it_does()}>
        <Cell>
          <p>{m.consent_purpose()}</p>
          <p>{m.app_disclaimer()}</p>
          <p>{m.app_urgent_care()}</p>
        </Cell>
      </Group>
      <Group title={m.consent_who_it_is_for()}>
        <Cell>
          <ul className="bullets">
            <li>{m.consent_for_migraine_days({ days: MIN_MIGRAINE_DAYS_PER_MONTH })}</li>
            <li>{m.consent_for_device()}</li>
            <li>{m.consent_for_no_exclusion()}</li>
          </ul>
        </Cell>
      </Group>
      <div className="stack tight">
        <Group title={m.consent_statements_title()} note={m.consent_how_to_withdraw()}>
          {STATEMENTS.map((statement, index) => (
            <Tick
              key={index}
              checked={ticked[index]!}
              isInvalid={hasTried && !ticked[index]}
              onChange={(checked) => tick(ticked.with(index, checked))}
            >
              {statement(operator)}
            </Tick>
          ))}
        </Group>
        <LegalLinks />
        <Problem>{hasTried && !isComplete && m.consent_incomplete()}</Problem>
        <Button onClick={() => (isComplete ? attempt(giveConsent().then(draft.end)) : setTried(true))}>
          {m.consent_agree()}
        </Button>
      </div>
      <AccountActions withExport={hasDiary} />
    </Screen>
  );
}

export const ConsentPage = (props: Props) => (
  <WithDraft store={TICKS_DRAFT}>
    <Consent {...props} />
  </WithDraft>
);
