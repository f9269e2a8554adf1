import type { ReactNode } from "react";
import type { Restrictions } from "../../../data/food/foodFilter";
import type { Report, Tip } from "../../../data/schema/report";
import {
  foodsTitle,
  HIGHLIGHT_HEADINGS,
  MIXED_HEADING,
  mixedEvidence,
  NO_FOOD_TIPS,
  REPEAT_ADVICE,
  STRENGTH_LABELS,
  TIP_HEADINGS,
  tipEvidence,
  tipNotes,
  tipTitle,
} from "../../../data/text/advice";
import { highlightsOf } from "../../../data/therapy/highlights";
import { Disclosure, Group } from "../ui/Group";
import { Notice } from "../ui/States";
import { RatedMeals } from "./RatedMeals";

interface EvidenceProps {
  report: Report;
  mealIds: string[];
  children: ReactNode;
}

/** A finding that opens to the meals behind it. */
function WithMeals({ report, mealIds, children }: EvidenceProps) {
  return (
    <Disclosure label={children}>
      <div className="inset">
        <RatedMeals report={report} meals={report.meals.filter(({ id }) => mealIds.includes(id))} />
      </div>
    </Disclosure>
  );
}

interface TipsProps<T extends Tip> {
  report: Report;
  tips: T[];
  actions?: (tip: T) => ReactNode;
}

export function TipGroups<T extends Tip>({ report, tips, actions }: TipsProps<T>) {
  return (["prefer", "limit", "pattern"] as const).map((kind) => {
    const own = tips.filter((tip) => tip.kind === kind);
    if (own.length === 0) return null;
    return (
      <Group key={kind} title={TIP_HEADINGS[kind]}>
        {own.map((tip) => (
          <div key={tip.id}>
            <WithMeals report={report} mealIds={tip.mealIds}>
              <span className="spread">
                <strong>{tipTitle(tip)}</strong>
                <span className={`badge ${tip.strength}`}>{STRENGTH_LABELS[tip.strength]}</span>
              </span>
              <span>{tipEvidence(tip)}</span>
              <span className="detail">{tipNotes(tip).join(" ")}</span>
            </WithMeals>
            {actions?.(tip)}
          </div>
        ))}
      </Group>
    );
  });
}

export function MixedResults({ report }: { report: Report }) {
  if (report.mixed.length === 0) return null;
  return (
    <Group title={MIXED_HEADING} note="These went both ways, so there is no advice on them.">
      {report.mixed.map((mixed) => (
        <WithMeals key={mixed.foods[0]} report={report} mealIds={mixed.mealIds}>
          <strong>{foodsTitle(mixed.foods)}</strong>
          <span>{mixedEvidence(mixed)}</span>
        </WithMeals>
      ))}
    </Group>
  );
}

interface HighlightsProps {
  report: Report;
  tips: Tip[];
  restrictions: Restrictions;
}

/** Stands in for the kinds of food tip that a report lacks. */
export function Highlights({ report, tips, restrictions }: HighlightsProps) {
  const lacks = (kind: Tip["kind"]) => !tips.some((tip) => tip.kind === kind);
  if (!lacks("prefer") && !lacks("limit")) return null;
  const { gentlest, steepest, toRepeat } = highlightsOf(report.meals, restrictions);
  const lists = [
    { title: HIGHLIGHT_HEADINGS.gentlest, meals: lacks("prefer") ? gentlest : [] },
    { title: HIGHLIGHT_HEADINGS.steepest, meals: lacks("limit") ? steepest : [] },
    { title: HIGHLIGHT_HEADINGS.toRepeat, meals: toRepeat, note: REPEAT_ADVICE },
  ];
  return (
    <>
      {lacks("prefer") && lacks("limit") && <Notice>{NO_FOOD_TIPS}</Notice>}
      {lists.map(
        ({ title, meals, note }) =>
          meals.length > 0 && (
            <Group key={title} title={title} note={note}>
              <RatedMeals report={report} meals={meals} />
            </Group>
          ),
      )}
    </>
  );
}
