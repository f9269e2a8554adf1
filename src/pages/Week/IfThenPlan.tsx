import * as m from "#messages";
import { useState } from "react";
import { momentsOf, pickedIfThen } from "../../data/programme/text/ifThenPlans";
import type { Theme } from "../../data/programme/text/themes";
import type { PickedChange } from "../../data/schema/programme";
import { Group, Row } from "../parts/controls/Group";

/** Two taps: the moment, and then what to do in it. */
export function IfThenPlan({ theme, onMade }: { theme: Theme; onMade: (change: PickedChange) => void }) {
  const [cueAt, setCueAt] = useState<number | null>(null);
  const moments = momentsOf(theme);
  const moment = cueAt !== null && moments[cueAt];
  if (!moment) {
    return (
      <Group title={m.theme_cue_question()}>
        {moments.map(({ cue }, index) => (
          <Row key={index} onClick={() => setCueAt(index)}>
            {m.theme_action_question({ cue: cue() })}
          </Row>
        ))}
      </Group>
    );
  }
  return (
    <Group title={m.theme_action_question({ cue: moment.cue() })}>
      {moment.plans.map(({ id, action }, index) => (
        <Row key={index} onClick={() => onMade(pickedIfThen(id))}>
          {m.theme_action({ action: action() })}
        </Row>
      ))}
      <button type="button" className="row more" onClick={() => setCueAt(null)}>
        {m.theme_other_cue()}
      </button>
    </Group>
  );
}
