import { dequal } from "dequal";
import { useCallback, useEffect, useRef, type ReactNode } from "react";
import {
  FormProvider,
  useForm,
  useFormContext,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  type Resolver,
  type UseFormReturn,
} from "react-hook-form";
import { describeFailure } from "../../../data/account/failure";
import { Problem } from "../controls/States";
import { useDraft, useKept } from "./draft";

interface KeptFormOptions<Fields extends FieldValues, Result> {
  resolver: Resolver<Fields, unknown, Result>;
  defaultValues: DefaultValues<Fields>;
}

/**
 * A form that comes back after a restart, with whatever was typed, valid or not. In a sheet it also makes Close ask
 * before it discards a change.
 */
export function useKeptForm<Fields extends FieldValues, Result>(options: KeptFormOptions<Fields, Result>) {
  const draft = useDraft();
  const [opened] = useKept("openedValues", options.defaultValues);
  const form = useForm({ resolver: options.resolver, defaultValues: draft.recall("values", opened) });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          draft.keep("values", values, !dequal(values, { ...opened, ...draft.recall("presets", {}) })),
      }),
    [form, draft, opened],
  );
  return form;
}

/** Sets a field on the app's own account. That is no change which Close would ask about, or a restart bring back. */
export function usePreset<Fields extends FieldValues>() {
  const { getValues, setValue } = useFormContext<Fields>();
  const draft = useDraft();
  return useCallback(
    <Name extends keyof Fields & Path<Fields>>(name: Name, value: PathValue<Fields, Name>) => {
      if (dequal(getValues(name), value)) return;
      draft.keep("presets", { ...draft.recall("presets", {}), [name]: structuredClone(value) });
      setValue(name, value);
    },
    [draft, getValues, setValue],
  );
}

/**
 * Submits the form. If saving fails, what was typed stays, and the reason shows at `failsAt` or else below the form.
 * A second submit while it saves does nothing.
 */
export function useSubmit<Fields extends FieldValues, Result>(
  form: UseFormReturn<Fields, unknown, Result>,
  failsAt?: Path<Fields>,
) {
  const isBusy = useRef(false);
  return async (save: (result: Result) => Promise<unknown>) => {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      await form.handleSubmit(save)();
    } catch (error) {
      form.setError(failsAt ?? "root", { message: describeFailure(error) }, { shouldFocus: true });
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
