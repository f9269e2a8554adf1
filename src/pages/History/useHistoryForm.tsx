import { zodResolver } from "@hookform/resolvers/zod";
import { Fragment, useEffect, useRef } from "react";
import { historyForm, toHistoryFields, validAnswers, type Question } from "../../data/forms/history";
import { submitHistory } from "../../data/patient";
import type { HistoryDraft } from "../../data/schema/history";
import { useKept } from "../parts/shell/draft";
import { useAttempt } from "../parts/shell/feedback";
import { Button } from "../parts/ui/Button";
import { Form, useKeptForm, useSubmit } from "../parts/ui/Form";
import { STEPS } from "./steps";

interface Handlers {
  onStep?: (draft: HistoryDraft) => Promise<void>;
  onSubmitted: () => Promise<void>;
}

/** The form's content and its buttons, for a page or a sheet to frame. */
export function useHistoryForm(draft: HistoryDraft, { onStep, onSubmitted }: Handlers) {
  const form = useKeptForm({ resolver: zodResolver(historyForm), defaultValues: toHistoryFields(draft.answers) });
  const submit = useSubmit(form);
  const attempt = useAttempt();
  const [step, setStep] = useKept("step", Math.min(draft.step, STEPS.length - 1));
  const { title, asked } = STEPS[step]!;
  const questions = Object.keys(asked) as Question[];
  const isLast = step === STEPS.length - 1;

  const heading = useRef<HTMLHeadingElement>(null);
  useEffect(() => heading.current?.focus(), [step]);

  // An error goes as soon as its answer is mended, though the form as a whole has not been submitted yet.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name }) =>
          name && form.getFieldState(name as Question).invalid && void form.trigger(name as Question),
      }),
    [form],
  );

  async function goTo(next: number) {
    await onStep?.({ step: next, answers: validAnswers(form.getValues()) });
    setStep(next);
  }

  async function goOn() {
    if (!(await form.trigger(questions, { shouldFocus: true }))) return;
    if (isLast) await submit((answers) => submitHistory(answers).then(onSubmitted));
    else await attempt(goTo(step + 1));
  }

  const content = (
    <Form form={form} onSubmit={goOn}>
      <div>
        <p className="detail">
          Step {step + 1} of {STEPS.length}
        </p>
        <h2 className="headline" ref={heading} tabIndex={-1}>
          {title}
        </h2>
      </div>
      {questions.map((name) => (
        <Fragment key={name}>{asked[name]?.(name)}</Fragment>
      ))}
    </Form>
  );
  const footer = (
    <>
      {step > 0 && (
        <Button kind="secondary" onClick={() => attempt(goTo(step - 1))}>
          Back
        </Button>
      )}
      <Button onClick={goOn}>{isLast ? "Submit" : "Next"}</Button>
    </>
  );
  return { step, content, footer };
}
