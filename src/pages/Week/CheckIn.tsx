import * as m from "#messages";
import { saveWeek } from "../../data/programme/programme";
import { KEEPING_LABELS } from "../../data/programme/text/programme";
import type { PickedChange } from "../../data/schema/programme";
import { KEEPINGS, type Keeping } from "../../data/schema/programmeVocabulary";
import { List, Row } from "../parts/controls/Group";
import { Lead } from "../parts/controls/Lead";
import { Sentence } from "../parts/controls/Sentence";
import { useAttempt, useToast } from "../parts/feedback/feedback";
import { ChangeText } from "./ChangeText";

export function CheckIn({ week, change }: { week: number; change: PickedChange }) {
  const attempt = useAttempt();
  const toast = useToast();

  async function answer(kept: Keeping) {
    await saveWeek(week, { kept });
    toast(`Week ${week} noted.`, { undo: () => saveWeek(week, { kept: null }) });
  }

  return (
    <>
      <Lead above="Check-in" title={`How did week ${week} go?`}>
        <p>
          <Sentence
            message={m.you_picked}
            values={{
              change: (
                <strong>
                  <ChangeText change={change} />
                </strong>
              ),
            }}
          />
        </p>
      </Lead>
      <List title="How often did you do it?" note="A week that did not work out costs nothing.">
        {KEEPINGS.map((kept) => (
          <Row key={kept} onClick={() => void attempt(answer(kept))}>
            {KEEPING_LABELS[kept]}
          </Row>
        ))}
      </List>
    </>
  );
}
