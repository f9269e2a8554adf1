import * as m from "#messages";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useServerInfo, useSession } from "../../../data/account/account";
import { diaryDraft } from "../../../data/drafts";
import { emergencyNumber } from "../../../data/headache/text/emergency";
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
      <LongField name="text" label={m.support_message_label()} hint={m.support_message_hint()} />
      <Button onClick={send}>{m.support_send()}</Button>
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
    return <EmptyState title={m.support_empty_title()}>{m.support_empty_detail()}</EmptyState>;
  }
  return (
    <ol ref={list} className="thread" aria-label={m.support_thread_label()} aria-live="polite">
      {messages.map((message) => (
        <Message key={message.id} {...message} isNew={message.fromSupport && message.sentAt > readAtOpening} />
      ))}
    </ol>
  );
}

function WayToWrite() {
  const isSample = useSession()?.token === null;
  const takesMessages = useServerInfo()?.takesMessages;
  if (isSample) return <p className="detail">{m.support_sample_note()}</p>;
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
      <Notice title={m.support_emergency_title()}>
        {m.support_emergency_note()} {m.app_urgent_care()} {emergencyNumber()}
      </Notice>
    </>
  );
}
