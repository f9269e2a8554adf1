import * as m from "#messages";
import { saveWeek } from "../../data/programme/programme";
import type { PickedChange } from "../../data/schema/programme";
import { KEEPINGS, type Keeping } from "../../data/schema/programmeVocabulary";
import { List, Row } from "../parts/controls/Group";
import { Lead } from "../parts/controls/Lead";
import { Sentence } from "../parts/controls/Sentence";
import { useAttempt, useToast } from "../parts/feedback/feedback";
import { ChangeText } from "./ChangeText";

const KEEPING_LABELS: Record<Keeping, () => string> = {
  most: m.week_check_in_most,
  some: m.week_check_in_some,
  none: m.week_check_in_none,
};

export function CheckIn({ week, change }: { week: number; change: PickedChange }) {
  const attempt = useAttempt();
  const toast = useToast();

  async function answer(kept: Keeping) {
    await saveWeek(week, { kept });
    toast(m.week_check_in_saved({ week }), { undo: () => saveWeek(week, { kept: null }) });
  }

  return (
    <>
      <Lead above={m.week_check_in_above_title()} title={m.week_check_in_title({ week })}>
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
      <List title={m.week_check_in_question()} note={m.week_check_in_note()}>
        {KEEPINGS.map((kept) => (
          <Row key={kept} onClick={() => void attempt(answer(kept))}>
            {KEEPING_LABELS[kept]()}
          </Row>
        ))}
      </List>
    </>
  );
}
