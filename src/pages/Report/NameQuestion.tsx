import * as m from "#messages";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useRef } from "react";
import { diaryDraft } from "../../data/drafts";
import { nameForm } from "../../data/history/rules/nameForm";
import { answerNameForPdf } from "../../data/report/reports";
import { Button } from "../parts/controls/Button";
import { Notice } from "../parts/controls/States";
import { useAttempt, useToast } from "../parts/feedback/feedback";
import { useDraft } from "../parts/forms/draft";
import { Field } from "../parts/forms/Fields";
import { Form, useKeptForm, useSubmit } from "../parts/forms/Form";
import { WithDraft } from "../parts/forms/WithDraft";

const NAME_DRAFT = diaryDraft("nameForPdf");

function NameForm({ onAnswered }: { onAnswered: () => unknown }) {
  const form = useKeptForm({ resolver: zodResolver(nameForm), defaultValues: { name: "" } });
  const submit = useSubmit(form);
  const attempt = useAttempt();
  const { end } = useDraft();
  const answer = (name: string | null) => answerNameForPdf(name).then(end).then(onAnswered);
  const save = () => submit(({ name }) => answer(name));
  const frame = useRef<HTMLDivElement>(null);
  const toast = useToast();
  // It is taller than the button whose place it takes, and "Your report is up to date" would cover its own.
  useEffect(() => {
    toast(null);
    frame.current?.scrollIntoView({ block: "center" });
  }, [toast]);
  return (
    <div ref={frame}>
      <Notice title={m.pdf_name_title()}>
        <p>{m.pdf_name_reason()}</p>
        <Form form={form} onSubmit={save}>
          <Field name="name" label={m.pdf_name_label()} autocomplete="name" autocapitalize="words" autofocus />
          <div className="stack tight">
            <Button onClick={save}>{m.pdf_name_export_button()}</Button>
            <Button kind="quiet" onClick={() => attempt(answer(null))}>
              {m.pdf_name_skip_button()}
            </Button>
          </div>
        </Form>
      </Notice>
    </div>
  );
}

export const NameQuestion = (props: { onAnswered: () => unknown }) => (
  <WithDraft store={NAME_DRAFT}>
    <NameForm {...props} />
  </WithDraft>
);
