import type { MealItem } from "../../schema/diary";
import type { MealType, Rating } from "../vocabulary";

export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count.toLocaleString("en")} ${count === 1 ? one : many}`;

export const capitalised = (text: string) => text.replace(/^./u, (first) => first.toUpperCase());

export const listed = (names: readonly string[]) =>
  names.length > 1 ? `${names.slice(0, -1).join(", ")} and ${names.at(-1)}` : names.join("");

export const RATING_LABELS: Record<Rating, string> = { green: "Small rise", amber: "Medium rise", red: "Large rise" };

/** Each word under its own capitalised form, as the options of a choice. */
export const labelled = <T extends string>(words: readonly T[]) =>
  Object.fromEntries(words.map((word) => [word, capitalised(word)])) as Record<T, string>;

export const mealTypeLabel = (type: MealType) => capitalised(type);

export const foodNames = (items: readonly MealItem[]) => items.map((item) => item.name).join(", ");

export const foodsWithPortions = (items: readonly MealItem[]) =>
  items.map(({ name, portion }) => (portion ? `${name} (${portion})` : name)).join(", ");

const MONTHS = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];
const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];

// The month is a word, so that no reader can take it for the day.
export const dayAndMonth = (date: string) => `${Number(date.slice(8))} ${MONTHS[Number(date.slice(5, 7)) - 1]}`;

export const weekdayAndDate = (date: string) => `${WEEKDAYS[new Date(date).getUTCDay()]} ${dayAndMonth(date)}`;

export const fullDate = (date: string) => `${dayAndMonth(date)} ${date.slice(0, 4)}`;

export function dateRange(from: string, to: string) {
  if (from === to) return fullDate(to);
  return `${from.slice(0, 4) === to.slice(0, 4) ? dayAndMonth(from) : fullDate(from)} to ${fullDate(to)}`;
}
