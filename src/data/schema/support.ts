import * as m from "#messages";
import * as z from "zod";
import { filledText } from "./fields";

const MAX_MESSAGE_LENGTH = 2000;

export const QUESTIONS_PER_DAY = 30;

export const messageFormSchema = z.object({ text: filledText(MAX_MESSAGE_LENGTH, m.invalid_message_empty) });

/** The sender chooses the id, which makes the request safe to repeat. */
export const messageRequestSchema = messageFormSchema.extend({
  id: z.uuid({ error: m.invalid_message_id }).toLowerCase(),
});

export interface SupportMessage {
  id: string;
  fromSupport: boolean;
  text: string;
  sentAt: string;
}

export interface SupportThread {
  userId: string;
  isAnswered: boolean;
  messageCount: number;
  lastMessage: SupportMessage;
  /** Only when one thread was asked for. */
  messages?: SupportMessage[];
}

export const THREADS_PER_PAGE = 200;
