import * as m from "#messages";
import * as z from "zod";
import { count, filledText, instant } from "./fields";

const MAX_MESSAGE_LENGTH = 2000;

export const QUESTIONS_PER_DAY = 30;

export const messageFormSchema = z.object({ text: filledText(MAX_MESSAGE_LENGTH, m.invalid_message_empty) });

/** The sender chooses the id, which makes the request safe to repeat. */
export const messageRequestSchema = messageFormSchema.extend({
  id: z.uuid({ error: m.invalid_message_id }).toLowerCase(),
});

export const supportMessageSchema = z.object({
  id: z.uuid(),
  fromSupport: z.boolean(),
  text: z.string(),
  sentAt: instant,
});
export type SupportMessage = z.infer<typeof supportMessageSchema>;

export const supportThreadSchema = z.object({
  userId: z.uuid(),
  isAnswered: z.boolean(),
  messageCount: count,
  lastMessage: supportMessageSchema,
  /** Only when one thread was asked for. */
  messages: supportMessageSchema.array().optional(),
});
export type SupportThread = z.infer<typeof supportThreadSchema>;

export const THREADS_PER_PAGE = 200;
