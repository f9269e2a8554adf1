import * as m from "#messages";
import type { ReactNode } from "react";
import type { Failure } from "../../data/tables/result";
import { Button } from "../parts/controls/Button";
import { Problem, Progress } from "../parts/controls/States";
import { Sheet } from "../parts/navigation/Screen";
import type { useImport } from "./useImport";

interface Props {
  flow: Omit<ReturnType<typeof useImport<unknown, { status: string }>>, "answer">;
  /** The step's main button, if it has one. */
  action: ReactNode;
  /** Which files there are, for when this one is refused. */
  help: ReactNode;
  /** The step's preview or question. */
  children: ReactNode;
}

const isFailure = (step: { status: string } | undefined): step is Failure => step?.status === "failed";

/** The sheet of any import. */
export function ImportFrame({ flow, action, help, children }: Props) {
  const { step, isReading, readFraction, savedFraction, problem, takeBack } = flow;

  function footer() {
    if (isReading) return <Progress label={m.import_progress_reading()} fraction={readFraction} />;
    if (savedFraction !== null) return <Progress label={m.import_progress_saving()} fraction={savedFraction} />;
    return (
      action && (
        <>
          <Problem>{problem}</Problem>
          {action}
        </>
      )
    );
  }

  function content() {
    if (isFailure(step)) {
      return (
        <>
          <div className="stack tight" role="alert">
            <h2 className="title">{m.import_failed_title()}</h2>
            <p>{step.message}</p>
          </div>
          {help}
        </>
      );
    }
    // An answered question goes at once, so that it cannot be answered twice.
    return isReading && step?.status !== "read" ? <p>{m.import_progress_hint()}</p> : children;
  }

  return (
    <Sheet footer={footer()}>
      <p className="detail">{flow.fileName}</p>
      {content()}
      {takeBack && !isReading && savedFraction === null && (
        <Button kind="quiet" onClick={takeBack}>
          {m.import_change_answer()}
        </Button>
      )}
    </Sheet>
  );
}
