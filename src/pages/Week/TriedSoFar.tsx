import * as m from "#messages";
import { checkmark } from "ionicons/icons";
import type { Programme } from "../../data/programme/programme";
import { changesTried, wasKept } from "../../data/programme/rules/weeks";
import { howItWent } from "../../data/programme/text/outcomes";
import { Disclosure, Group } from "../parts/controls/Group";
import { Icon } from "../parts/controls/Icon";
import { ChangeText } from "./ChangeText";
import "./week.css";

/** The habits that the patient has kept, and folded below them the changes that did not work out. */
export function TriedSoFar({ programme: { weeks, week } }: { programme: Programme }) {
  const tried = changesTried(weeks.filter(({ number }) => number < week));
  const [kept, others] = [tried.filter(wasKept), tried.filter((one) => !wasKept(one))];
  const rowOf = (one: (typeof tried)[number]) => (
    <div key={one.weeks[0]!.number} className="habit">
      {wasKept(one) && <Icon icon={checkmark} />}
      <div>
        <p>
          <ChangeText change={one.change} />
        </p>
        <p className="detail">{howItWent(one.weeks)}</p>
      </div>
    </div>
  );
  if (tried.length === 0) return null;
  return (
    <Group title={kept.length > 0 ? m.week_kept_heading({ count: kept.length }) : undefined}>
      {kept.map(rowOf)}
      {others.length > 0 && <Disclosure label={m.week_tried_heading()}>{others.map(rowOf)}</Disclosure>}
    </Group>
  );
}
