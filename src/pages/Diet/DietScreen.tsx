import * as m from "#messages";
import type { ComponentProps, ReactNode } from "react";
import { usePatient } from "../../data/account/patient";
import { usePhase } from "../../data/glucose/currentTest";
import { EmptyState, Loading } from "../parts/controls/States";
import { BackButton } from "../parts/navigation/Screen";
import { TabScreen } from "../parts/navigation/TabScreen";
import "./diet.css";

type Props = Omit<ComponentProps<typeof TabScreen>, "children"> & { children: ReactNode };

/** A screen of the diet, which rests during a test. It is loading for as long as it has no content. */
export function DietScreen({ children, footer, ...props }: Props) {
  const isResting = !usePhase().report;
  const hadDiet = usePatient().reports.length > 0;
  return (
    <TabScreen start={<BackButton to="/diet" />} footer={!isResting && footer} {...props}>
      {!isResting && (children ?? <Loading />)}
      {isResting && hadDiet && <EmptyState title={m.diet_resting_title()}>{m.diet_resting_text()}</EmptyState>}
      {isResting && !hadDiet && (
        <EmptyState title={m.diet_before_report_title()}>{m.diet_before_report_text()}</EmptyState>
      )}
    </TabScreen>
  );
}

export const Gone = () => <EmptyState title={m.diet_gone_title()}>{m.diet_gone_text()}</EmptyState>;
