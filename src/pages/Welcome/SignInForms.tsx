import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm, type Resolver } from "react-hook-form";
import { sendCode, signIn } from "../../data/account/account";
import { looksComplete } from "../../data/account/rules/emailAddress";
import { Button } from "../parts/controls/Button";
import { useAttempt, useToast } from "../parts/feedback/feedback";
import { useDraft } from "../parts/forms/draft";
import { Field } from "../parts/forms/Fields";
import { Form, useKeptForm, useSubmit } from "../parts/forms/Form";

// Loaded at the first submit, which keeps zod out of a newcomer's first load.
const schemas = () => import("../../data/schema/api");

const checkEmail: Resolver<{ email: string }> = async (...typed) =>
  zodResolver((await schemas()).otpRequestSchema)(...typed);

const checkCode: Resolver<{ email: string; code: string }> = async (...typed) =>
  zodResolver((await schemas()).verifyRequestSchema)(...typed);

const INCOMPLETE = "This address cannot be right. Check its dots and its ending, as in name@example.org.";

export function EmailForm({ onSent }: { onSent: (email: string, refusal: string | null) => void }) {
  const form = useKeptForm({ resolver: checkEmail, defaultValues: { email: "" } });
  const submit = useSubmit(form, "email");
  const sendTo = async (email: string) => onSent(email, await sendCode(email));
  const send = () =>
    submit(async ({ email }) => {
      if (looksComplete(email)) await sendTo(email);
      else form.setError("email", { type: "incomplete", message: INCOMPLETE }, { shouldFocus: true });
    });
  return (
    <Form form={form} onSubmit={send}>
      <Field
        name="email"
        type="email"
        label="E-mail address"
        hint="New or returning: you get a code, and need no password."
        autocomplete="email"
      />
      <Button onClick={send}>{form.formState.isSubmitting ? "Sending…" : "Send me a code"}</Button>
      {form.formState.errors.email?.type === "incomplete" && (
        <Button kind="quiet" onClick={() => submit(({ email }) => sendTo(email))}>
          I already have an account with it
        </Button>
      )}
    </Form>
  );
}

const STARTING_AFRESH =
  "Your account had been deleted on another device, so its diary was removed from this phone. You are starting afresh.";

interface CodeFormProps {
  email: string;
  /** Why no new code was sent, if none was. */
  refusal: string | null;
  isTrial: boolean;
  onResent: (refusal: string | null) => void;
  onBack: () => void;
}

export function CodeForm({ email, refusal, isTrial, onResent, onBack }: CodeFormProps) {
  const form = useForm({ resolver: checkCode, defaultValues: { email, code: "" } });
  const submit = useSubmit(form, "code");
  const { end } = useDraft();
  const attempt = useAttempt();
  const toast = useToast();
  useEffect(() => form.setFocus("code"), [form]);
  const verify = () =>
    submit(async ({ code }) => {
      const wasDeleted = await signIn(email, code);
      await end();
      if (wasDeleted) toast(STARTING_AFRESH, { durationMs: 12_000 });
    });
  async function resend() {
    const reason = await sendCode(email);
    onResent(reason);
    if (!reason) {
      form.reset();
      form.setFocus("code");
    }
    toast(reason ? "No new code was sent." : "A new code is on its way.");
  }
  const source = isTrial
    ? `This trial server prints the code for ${email} in its terminal.`
    : `We sent it to ${email}.`;
  return (
    <Form form={form} onSubmit={verify}>
      <Field
        name="code"
        label="Sign-in code"
        hint={refusal ?? source}
        inputmode="numeric"
        autocomplete="one-time-code"
      />
      <Button onClick={verify}>{form.formState.isSubmitting ? "Signing in…" : "Sign in"}</Button>
      <div className="side-by-side">
        <Button kind="quiet" onClick={() => attempt(resend())}>
          Send a new code
        </Button>
        <Button kind="quiet" onClick={onBack}>
          Change address
        </Button>
      </div>
    </Form>
  );
}
