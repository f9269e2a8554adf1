import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type Resolver } from "react-hook-form";
import { sendCode, signIn } from "../../data/account";
import { useToast } from "../parts/shell/feedback";
import { Button } from "../parts/ui/Button";
import { Field } from "../parts/ui/Fields";
import { Form, useSubmit } from "../parts/ui/Form";

// Loaded at the first submit, which keeps zod out of a newcomer's first load.
const schemas = () => import("../../data/schema/api");

const checkEmail: Resolver<{ email: string }> = async (...typed) =>
  zodResolver((await schemas()).otpRequestSchema)(...typed);

const checkCode: Resolver<{ email: string; code: string }> = async (...typed) =>
  zodResolver((await schemas()).verifyRequestSchema)(...typed);

export function EmailForm({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const form = useForm({ resolver: checkEmail, defaultValues: { email } });
  const submit = useSubmit(form);
  const showAtField = ({ message }: Error) => form.setError("email", { message });
  const send = () => submit((typed) => sendCode(typed.email).then(() => onSent(typed.email), showAtField));
  return (
    <Form form={form} onSubmit={send}>
      <Field
        name="email"
        type="email"
        label="E-mail address"
        hint="New or returning: you get a code, and need no password."
        autoComplete="email"
        autoCapitalize="none"
      />
      <Button onClick={send}>{form.formState.isSubmitting ? "Sending…" : "Send me a code"}</Button>
    </Form>
  );
}

interface CodeFormProps {
  email: string;
  isTrial: boolean;
  onBack: () => void;
}

export function CodeForm({ email, isTrial, onBack }: CodeFormProps) {
  const form = useForm({ resolver: checkCode, defaultValues: { email, code: "" } });
  const submit = useSubmit(form);
  const toast = useToast();
  const showAtField = ({ message }: Error) => form.setError("code", { message }, { shouldFocus: true });
  const verify = () => submit(({ code }) => signIn(email, code).catch(showAtField));
  const resend = () => sendCode(email).then(() => toast("A new code is on its way."), showAtField);
  const source = isTrial
    ? `This trial server prints the code for ${email} in its terminal.`
    : `We sent it to ${email}.`;
  return (
    <Form form={form} onSubmit={verify}>
      <Field
        name="code"
        label="Six-digit code"
        hint={`${source} It works for ten minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Button onClick={verify}>{form.formState.isSubmitting ? "Signing in…" : "Sign in"}</Button>
      <div className="side-by-side">
        <Button kind="quiet" onClick={resend}>
          Send a new code
        </Button>
        <Button kind="quiet" onClick={onBack}>
          Change address
        </Button>
      </div>
    </Form>
  );
}
