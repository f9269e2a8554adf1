import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useServerInfo, useSession } from "../../../data/account/account";
import { URGENT_CARE } from "../../../data/account/text/notices";
import { diaryDraft } from "../../../data/drafts";
import { messageFormSchema } from "../../../data/schema/support";
import { markRepliesRead, sendMessage, useThread } from "../../../data/support/support";
import { Button } from "../controls/Button";
import { EmptyState, Loading, Notice } from "../controls/States";
import { useAttempt } from "../feedback/feedback";
import { Form, useKeptForm, useSubmit } from "../forms/Form";
import { LongField } from "../forms/LongField";
import { WithDraft } from "../forms/WithDraft";
import { Message } from "./Message";
import "./support.css";
import { SupportAddress } from "./SupportEntry";

const MESSAGE_DRAFT = diaryDraft("support");

function Composer() {
  const form = useKeptForm({ resolver: zodResolver(messageFormSchema), defaultValues: { text: "" } });
  const submit = useSubmit(form);
  async function send() {
    await submit(({ text }) => sendMessage(text).then(() => form.reset({ text: "" })));
  }
  return (
    <Form form={form} onSubmit={send}>
      <LongField
        name="text"
        label="Your message"
        hint="Support sees what you write here, and nothing from your diary."
      />
      <Button onClick={send}>Send</Button>
    </Form>
  );
}

function Messages({ messages, readUpTo }: NonNullable<ReturnType<typeof useThread>>) {
  const attempt = useAttempt();
  const list = useRef<HTMLOListElement>(null);
  // A reply stays marked for as long as the screen is open, though it counts as read at once.
  const [readAtOpening] = useState(readUpTo);
  const newestReplyAt = messages.findLast(({ fromSupport }) => fromSupport)?.sentAt ?? "";

  const markRead = useEffectEvent(() => void attempt(markRepliesRead(newestReplyAt)));
  useEffect(() => {
    if (newestReplyAt > readUpTo) markRead();
  }, [newestReplyAt, readUpTo]);

  useEffect(() => void list.current?.lastElementChild?.scrollIntoView({ block: "start" }), []);

  if (messages.length === 0) {
    return (
      <EmptyState title="How can we help?">
        Ask about the app, your test or a file. Support is free, and answers here.
      </EmptyState>
    );
  }
  return (
    <ol ref={list} className="thread" aria-label="Messages" aria-live="polite">
      {messages.map((message) => (
        <Message key={message.id} {...message} isNew={message.fromSupport && message.sentAt > readAtOpening} />
      ))}
    </ol>
  );
}

function WayToWrite() {
  const isSample = useSession()?.token === null;
  const takesMessages = useServerInfo()?.takesMessages;
  if (isSample) return <p className="detail">This conversation is invented. Sign in to write to support.</p>;
  if (!takesMessages) return <SupportAddress />;
  return (
    <WithDraft store={MESSAGE_DRAFT}>
      <Composer />
    </WithDraft>
  );
}

export function Thread() {
  const thread = useThread();
  if (!thread) return <Loading />;
  return (
    <>
      <Messages {...thread} />
      <WayToWrite />
      <Notice title="Not for emergencies">
        An answer can take days, and support gives no medical advice. {URGENT_CARE}
      </Notice>
    </>
  );
}
