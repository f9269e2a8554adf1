import { UNIT_LABELS, UNITS, type Unit } from "../../data/schema/units";
import { dateRange } from "../../data/text/dates";
import { Group, Row } from "../parts/ui/Group";

const USUAL_VALUES: Record<Unit, string> = { mgdl: "70 to 160", mmol: "4 to 9" };

export function UnitQuestion({ exampleValues, onAnswer }: { exampleValues: string[]; onAnswer: (unit: Unit) => void }) {
  return (
    <>
      <div className="stack tight">
        <h2 className="title">Which unit does your meter use?</h2>
        <p>The file does not say. Its values look like this:</p>
        <p>
          <strong>{exampleValues.join(" · ")}</strong>
        </p>
      </div>
      <Group>
        {UNITS.map((unit) => (
          <Row key={unit} onClick={() => onAnswer(unit)}>
            <strong>{UNIT_LABELS[unit]}</strong>
            <span className="detail">Values are mostly from {USUAL_VALUES[unit]}</span>
          </Row>
        ))}
      </Group>
    </>
  );
}

const ORDER_LABELS = { dmy: "The day comes first", mdy: "The month comes first" };

type Order = keyof typeof ORDER_LABELS;

interface DateOrderProps {
  ranges: Record<Order, { from: string; to: string }>;
  onAnswer: (order: Order) => void;
}

export function DateOrderQuestion({ ranges, onAnswer }: DateOrderProps) {
  return (
    <>
      <div className="stack tight">
        <h2 className="title">When were these readings taken?</h2>
        <p>The dates in this file can be read in two ways.</p>
      </div>
      <Group>
        {(["dmy", "mdy"] as const).map((order) => (
          <Row key={order} onClick={() => onAnswer(order)}>
            <strong>{dateRange(ranges[order].from, ranges[order].to)}</strong>
            <span className="detail">{ORDER_LABELS[order]}</span>
          </Row>
        ))}
      </Group>
    </>
  );
}
