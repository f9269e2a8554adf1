import * as m from "#messages";
import { close } from "ionicons/icons";
import { useState } from "react";
import { MIN_MIGRAINE_DAYS_PER_MONTH, type Exclusion } from "../data/history/rules/suitability";
import { AccountActions } from "./parts/account/AccountActions";
import { Button, IconButton } from "./parts/controls/Button";
import { Cell, Group } from "./parts/controls/Group";
import { SampleFooter } from "./parts/navigation/SampleFooter";
import { Screen } from "./parts/navigation/Screen";
import { useOpenSheet } from "./parts/sheets/sheets";
import { useBackToClose } from "./parts/sheets/useBackToClose";
import { SupportEntry } from "./parts/support/SupportEntry";
import { Thread } from "./parts/support/Thread";

const REASONS: Record<Exclusion, () => string> = {
  fewMigraineDays: () => m.not_suitable_few_migraine_days({ days: MIN_MIGRAINE_DAYS_PER_MONTH }),
  diabetes: m.not_suitable_diabetes,
  pregnant: m.not_suitable_pregnant,
  eatingDisorder: m.not_suitable_eating_disorder,
};

export function NotSuitablePage({ exclusions }: { exclusions: Exclusion[] }) {
  const open = useOpenSheet();
  // This screen stands before the tabs and their router, so it shows the thread itself.
  const [isWriting, setWriting] = useState(false);
  const closeThread = () => setWriting(false);
  useBackToClose(isWriting, closeThread);
  if (isWriting) {
    return (
      <Screen
        title={m.support_title()}
        scrollKey="support"
        end={<IconButton icon={close} label={m.close()} onClick={closeThread} />}
      >
        <Thread />
      </Screen>
    );
  }
  return (
    <Screen title={m.not_suitable_title()}>
      <h2 className="headline">{m.not_suitable_headline()}</h2>
      <Group>
        {exclusions.map((exclusion) => (
          <Cell key={exclusion}>{REASONS[exclusion]()}</Cell>
        ))}
      </Group>
      <p>{m.not_suitable_advice()}</p>
      <Button onClick={() => open({ sheet: "history" })}>{m.not_suitable_review_answers()}</Button>
      <SupportEntry onClick={() => setWriting(true)} />
      <AccountActions withExport />
      <SampleFooter />
    </Screen>
  );
}
