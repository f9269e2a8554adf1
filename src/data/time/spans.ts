import { addDays } from "./calendar";

/** Both ends are included. */
export interface Span {
  from: string;
  to: string;
}

export const lastDays = (count: number, to: string): Span => ({ from: addDays(to, 1 - count), to });

export const within = <T extends { date: string }>(entries: readonly T[], { from, to }: Span) =>
  entries.filter(({ date }) => date >= from && date <= to);

export const datesOf = (entries: readonly { date: string }[]) => [...new Set(entries.map(({ date }) => date))].sort();
