import * as m from "#messages";
import { useEffect } from "react";
import { describeFailure } from "../../data/account/failure";
import { refreshLessons, useLessonFailure } from "../../data/lessons/lessons";
import { Button } from "../parts/controls/Button";
import { EmptyState, Loading } from "../parts/controls/States";
import { useSlowAttempt } from "../parts/feedback/feedback";

export function NotFetched() {
  const failure = useLessonFailure();
  const [isBusy, attempt] = useSlowAttempt();
  useEffect(() => void refreshLessons(), []);
  if (!failure) return <Loading />;
  return (
    <>
      <EmptyState title={m.lessons_not_fetched_title()}>
        {describeFailure(failure)} {m.lessons_not_fetched_detail()}
      </EmptyState>
      <Button kind="secondary" disabled={isBusy} onClick={() => attempt(refreshLessons())}>
        {m.try_again()}
      </Button>
    </>
  );
}
