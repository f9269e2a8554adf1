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

const REASONS: Record<Exclusion, string> = {
  fewMigraineDays: `The app is made for people with migraine on at least ${MIN_MIGRAINE_DAYS_PER_MONTH} days a month.`,
  diabetes: "With diabetes, advice on food and glucose belongs with your care team.",
  pregnant: "In pregnancy, glucose behaves differently, and changes of diet belong with your doctor or midwife.",
  eatingDisorder: "With an eating disorder, logging and rating meals can do harm.",
};

export function NotSuitablePage({ exclusions }: { exclusions: Exclusion[] }) {
  const open = useOpenSheet();
  // This screen stands before the tabs and their router, so it shows the thread itself.
  const [isWriting, setWriting] = useState(false);
  const closeThread = () => setWriting(false);
  useBackToClose(isWriting, closeThread);
  if (isWriting) {
    return (
      <Screen title="Support" scrollKey="support" end={<IconButton icon={close} label="Close" onClick={closeThread} />}>
        <Thread />
      </Screen>
    );
  }
  return (
    <Screen title="Not suitable">
      <h2 className="headline">This app is not right for you at the moment</h2>
      <Group>
        {exclusions.map((exclusion) => (
          <Cell key={exclusion}>{REASONS[exclusion]}</Cell>
        ))}
      </Group>
      <p>
        Your doctor can help you find a prevention that fits. If an answer was wrong, or has changed, you can correct
        it.
      </p>
      <Button onClick={() => open({ sheet: "history" })}>Review my answers</Button>
      <SupportEntry onClick={() => setWriting(true)} />
      <AccountActions withExport />
      <SampleFooter />
    </Screen>
  );
}
