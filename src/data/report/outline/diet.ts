import * as m from "#messages";
import type { AdviceOutline } from "../../diet/outline/advice";
import type { Finding } from "../../diet/rules/findings";
import { findingText } from "../../diet/text/findings";

/** What the patient was told and offered, which her doctor needs to judge the diet. */
export function dietOutline(found: readonly Finding[], { summary, withheld }: AdviceOutline) {
  const findings = { heading: m.report_diet_findings(), items: found.map(findingText) };
  const points = [
    { label: findings.heading, text: findings.items.map((item) => item.found).join("; ") },
    { label: m.report_diet_plan_label(), text: withheld ? "" : m.report_diet_plan() },
  ];
  return { findings, summary: [...points.filter(({ text }) => text), ...summary] };
}
