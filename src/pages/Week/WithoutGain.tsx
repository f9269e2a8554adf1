import * as m from "#messages";
import { helpCircleOutline, medkitOutline } from "ionicons/icons";
import { useState } from "react";
import { Choices } from "../parts/controls/Choices";
import { Cell, Group, Row } from "../parts/controls/Group";
import { DOCTOR_LESSON } from "./ToTheDoctor";

const TIPS = {
  time: m.review_obstacle_time_tip,
  attacks: m.review_obstacle_attacks_tip,
  taste: m.review_obstacle_taste_tip,
  nothing: m.review_obstacle_nothing_tip,
};

/** The ways on from a review that shows no fewer migraine days. */
export function WithoutGain() {
  const [isAsked, setAsked] = useState(false);
  const [obstacle, setObstacle] = useState<keyof typeof TIPS | null>(null);
  const obstacles = {
    time: m.review_obstacle_time(),
    attacks: m.review_obstacle_attacks(),
    taste: m.review_obstacle_taste(),
    nothing: m.review_obstacle_nothing(),
  };
  return (
    <Group title={m.review_next_heading()}>
      {isAsked ? (
        <Cell>
          <Choices label={m.review_obstacle_question()} options={obstacles} value={obstacle} onChange={setObstacle} />
          <p role="status">{obstacle && TIPS[obstacle]()}</p>
        </Cell>
      ) : (
        <Row icon={helpCircleOutline} onClick={() => setAsked(true)}>
          {m.review_obstacle_question()}
        </Row>
      )}
      <Row icon={medkitOutline} to={DOCTOR_LESSON}>
        <span>{m.review_doctor()}</span>
        <span className="detail">{m.review_doctor_detail()}</span>
      </Row>
    </Group>
  );
}
