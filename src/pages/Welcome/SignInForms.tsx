import * as m from "#messages";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm, type Resolver } from "react-hook-form";
import { lacksInvitation, sendCode, signIn, useServerInfo } from "../../data/account/account";
import { describeFailure } from "../../data/account/failure";
import { looksComplete } from "../../data/account/rules/emailAddress";
import { wordError, type ErrorReply } from "../../data/schema/errors";
import { Button } from "../parts/controls/Button";
import { useAttempt, useToast } from "../parts/feedback/feedback";
import { useDraft } from "../parts/forms/draft";
import { Field } from "../parts/forms/Fields";
import { Form, useKeptForm, useSubmit } from "../parts/forms/Form";

// Loaded at the first submit, which keeps zod out of a newcomer's first load.
const schemas = () => import("../../data/schema/api");

const checkEmail: Resolver<{ email: string }> = async (...typed) =>
  zodResolver((await schemas()).otpRequestSchema)(...typed);

const checkCode: Resolver<{ email: string; code: string; invitation?: string }> = async (...typed) =>
  zodResolver((await schemas()).verifyRequestSchema)(...typed);

export function EmailForm({ onSent }: { onSent: (email: string, refusal: ErrorReply | null) => void }) {
  const form = useKeptForm({ resolver: checkEmail, defaultValues: { email: "" } });
  const submit = useSubmit(form, "email");
  const needsInvitation = useServerInfo()?.needsInvitation;
  const sendTo = async (email: string) => onSent(email, await sendCode(email));
  const send = () =>
    submit(async ({ email }) => {
      if (looksComplete(email)) await sendTo(email);
      else form.setError("email", { type: "incomplete", message: m.sign_in_email_incomplete() }, { shouldFocus: true });
    });
  return (
    <Form form={form} onSubmit={send}>
      <Field
        name="email"
        type="email"
        label={m.sign_in_email_label()}
        hint={needsInvitation ? m.sign_in_email_hint_invited() : m.sign_in_email_hint()}
        autocomplete="email"
      />
      <Button onClick={send}>{form.formState.isSubmitting ? m.sign_in_sending_code() : m.sign_in_send_code()}</Button>
      {form.formState.errors.email?.type === "incomplete" && (
        <Button kind="quiet" onClick={() => submit(({ email }) => sendTo(email))}>
          {m.sign_in_use_incomplete_email()}
        </Button>
      )}
    </Form>
  );
}

interface CodeFormProps {
  email: string;
  /** Why no new code was sent, if none was. */
  refusal: ErrorReply | null;
  onResent: (refusal: ErrorReply | null) => void;
  onBack: () => void;
}

export function CodeForm({ email, refusal, onResent, onBack }: CodeFormProps) {
  const form = useForm({ resolver: checkCode, defaultValues: { email, code: "", invitation: "" } });
  const isTrial = useServerInfo()?.trial;
  // Only the server knows whether she is new, and tells once her code has proved the address.
  const [asksForInvitation, setAsksForInvitation] = useState(false);
  const submit = useSubmit(form, "code");
  const { end } = useDraft();
  const attempt = useAttempt();
  const toast = useToast();
  useEffect(() => form.setFocus(asksForInvitation ? "invitation" : "code"), [form, asksForInvitation]);
  const verify = () =>
    submit(async ({ code, invitation }) => {
      try {
        const wasDeleted = await signIn(email, code, invitation);
        await end();
        if (wasDeleted) toast(m.sign_in_starting_afresh(), { durationMs: 12_000 });
      } catch (error) {
        if (!lacksInvitation(error)) throw error;
        if (asksForInvitation) form.setError("invitation", { message: describeFailure(error) }, { shouldFocus: true });
        setAsksForInvitation(true);
      }
    });
  async function resend() {
    const reason = await sendCode(email);
    onResent(reason);
    if (!reason) {
      form.reset({ ...form.getValues(), code: "" });
      form.setFocus("code");
    }
    toast(reason ? m.sign_in_no_new_code() : m.sign_in_new_code_sent());
  }
  const source = isTrial ? m.sign_in_code_in_terminal({ email }) : m.sign_in_code_sent_to({ email });
  return (
    <Form form={form} onSubmit={verify}>
      <Field
        name="code"
        label={m.sign_in_code_label()}
        hint={refusal ? wordError(refusal) : source}
        inputmode="numeric"
        autocomplete="one-time-code"
      />
      {asksForInvitation && (
        <Field
          name="invitation"
          label={m.sign_in_invitation_label()}
          hint={m.sign_in_invitation_hint()}
          autocapitalize="characters"
          autocomplete="off"
        />
      )}
      <Button onClick={verify}>{form.formState.isSubmitting ? m.sign_in_checking_code() : m.sign_in_submit()}</Button>
      <div className="side-by-side">
        <Button kind="quiet" onClick={() => attempt(resend())}>
          {m.sign_in_send_new_code()}
        </Button>
        <Button kind="quiet" onClick={onBack}>
          {m.sign_in_change_address()}
        </Button>
      </div>
    </Form>
  );
}
