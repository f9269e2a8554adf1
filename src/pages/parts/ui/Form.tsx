import { useEffect, useRef, type ReactNode } from "react";
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { SAVE_FAILED } from "../shell/feedback";
import { Problem } from "./States";

/** Submits the form, and keeps what was typed if saving fails. A second tap while it saves does nothing. */
export function useSubmit<Fields extends FieldValues, Result>(form: UseFormReturn<Fields, unknown, Result>) {
  const isBusy = useRef(false);
  return async (save: (result: Result) => Promise<unknown>) => {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      await form.handleSubmit(save)();
    } catch {
      form.setError("root", { message: SAVE_FAILED });
    } finally {
      isBusy.current = false;
    }
  };
}

function FormProblem() {
  const message = useFormState().errors.root?.message;
  const anchor = useRef<HTMLDivElement>(null);
  useEffect(() => void anchor.current?.scrollIntoView({ block: "nearest" }), [message]);
  return message ? (
    <div ref={anchor}>
      <Problem>{message}</Problem>
    </div>
  ) : null;
}

interface Props<Fields extends FieldValues, Result> {
  form: UseFormReturn<Fields, unknown, Result>;
  onSubmit: () => unknown;
  children: ReactNode;
}

export function Form<Fields extends FieldValues, Result>({ form, onSubmit, children }: Props<Fields, Result>) {
  return (
    <FormProvider {...form}>
      <form
        className="stack"
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          onSubmit();
        }}
      >
        {children}
        <FormProblem />
        {/* The visible button may sit in a footer; this one makes the Enter key submit. */}
        <button type="submit" hidden />
      </form>
    </FormProvider>
  );
}
