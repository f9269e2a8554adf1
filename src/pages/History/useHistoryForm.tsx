import * as m from "#messages";
import { zodResolver } from "@hookform/resolvers/zod";
import { Fragment, useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import { useClock } from "../../data/clock";
import { submitHistory } from "../../data/history/history";
import {
  historyFormOn,
  toHistoryFields,
  validAnswers,
  type HistoryFields,
  type Question,
} from "../../data/history/rules/historyForm";
import type { Answers, HistoryDraft } from "../../data/schema/history";
import { Button } from "../parts/controls/Button";
import { useAttempt } from "../parts/feedback/feedback";
import { useKept } from "../parts/forms/draft";
import { Form, useKeptForm, useSubmit } from "../parts/forms/Form";
import type { HistoryPart } from "../parts/sheets/sheets";
import { allSteps, PARTS } from "./steps";

interface Options {
  /** The first run folds most optional questions away. */
  occasion: "first" | "edit" | HistoryPart;
  onStep?: (draft: HistoryDraft) => Promise<void>;
  onSubmitted: () => Promise<void>;
}

/** The form's content and its buttons, for a page or a sheet to frame. */
export function useHistoryForm(draft: HistoryDraft, { occasion, onStep, onSubmitted }: Options) {
  const [opened] = useKept("openedAnswers", occasion === "first" ? undefined : draft.answers);
  const { today } = useClock();
  const [showsMore, setShowsMore] = useKept("showsMore", occasion !== "first");
  const stepsFor = (aura: unknown) =>
    occasion === "first" || occasion === "edit"
      ? allSteps(aura === "yes", showsMore, occasion === "first")
      : [PARTS[occasion]];
  const form = useKeptForm<HistoryFields, Answers>({
    resolver(typed, ...rest) {
      const shown = stepsFor(typed.aura).flatMap(({ asked }) => Object.keys(asked));
      return zodResolver(historyFormOn(today, typed, shown))(typed, ...rest);
    },
    defaultValues: toHistoryFields(draft.answers),
  });
  const submit = useSubmit(form);
  const attempt = useAttempt();
  const steps = stepsFor(useWatch({ control: form.control, name: "aura" }));
  const [step, setStep] = useKept("step", Math.min(draft.step, steps.length - 1));
  const { title, asked } = steps[step]!;
  const questions = Object.keys(asked) as Question[];
  const isLast = step === steps.length - 1;

  const heading = useRef<HTMLHeadingElement>(null);
  useEffect(() => heading.current?.focus(), [step]);

  // An error goes as soon as its cause is mended, though the form as a whole has not been submitted yet.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          const invalid = (Object.keys(values) as Question[]).filter((name) => form.getFieldState(name).invalid);
          if (invalid.length > 0) void form.trigger(invalid);
        },
      }),
    [form],
  );

  async function goTo(next: number) {
    await onStep?.({ step: next, answers: validAnswers(form.getValues()) });
    setStep(next);
  }

  async function goOn() {
    if (!(await form.trigger(questions, { shouldFocus: true }))) return;
    if (isLast) await submit((answers) => submitHistory(answers, opened).then(onSubmitted));
    else await attempt(goTo(step + 1));
  }

  const content = (
    <Form form={form} onSubmit={goOn}>
      <div>
        {steps.length > 1 && <p className="detail">{m.history_step_number({ step: step + 1, total: steps.length })}</p>}
        <h2 className="headline" ref={heading} tabIndex={-1}>
          {title()}
        </h2>
      </div>
      {questions.map((name) => (
        <Fragment key={name}>{asked[name]?.(name)}</Fragment>
      ))}
      {isLast && !showsMore && (
        <Button kind="quiet" onClick={() => setShowsMore(true)}>
          {m.history_add_more()}
        </Button>
      )}
    </Form>
  );
  const footer = (
    <>
      {step > 0 && (
        <Button kind="secondary" onClick={() => attempt(goTo(step - 1))}>
          {m.back()}
        </Button>
      )}
      <Button onClick={goOn}>{isLast ? m.history_submit() : m.next()}</Button>
    </>
  );
  return { step, content, footer };
}
