import { getLocale } from "#language";
import * as m from "#messages";
import * as z from "zod";
import { typedIn } from "../../food/rules/foodName";
import type { TypedName } from "../../food/rules/types";
import { momentField } from "../../forms/moment";
import { refuse, trimmedOrNull } from "../../forms/typed";
import { mealItemSchema, mealSchema, typedItemsSchema, type MealItem } from "../../schema/diary";

/** A name that was typed before keeps its language, and so its meaning, until it is changed. */
export const typedNameOf = ({ name, typedBefore }: { name: string; typedBefore?: TypedName }): TypedName => ({
  name: name.trim(),
  ...typedIn(typedBefore?.name.trim() === name.trim() ? (typedBefore.language ?? "en") : getLocale()),
});

const typedItem = z
  .object({
    name: z.string(),
    portion: trimmedOrNull,
    typedBefore: z.custom<TypedName>().optional(),
    madeOf: z.custom<MealItem["madeOf"]>().optional(),
  })
  .transform(({ portion, madeOf, ...line }) => ({ ...typedNameOf(line), portion, madeOf }))
  .transform(({ madeOf, ...item }) => (madeOf?.name === item.name ? { ...item, madeOf } : item))
  .transform((item) => (item.name || item.portion ? item : null))
  .pipe(mealItemSchema.nullable());

export const mealForm = (now: () => number) =>
  z
    .object({
      when: momentField(now),
      type: mealSchema.shape.type,
      items: z.array(typedItem).transform((lines, context) => {
        const items = typedItemsSchema.safeParse(lines.filter((line) => line !== null));
        return items.data ?? refuse(context, items.error.issues[0]!.message, 0, "name");
      }),
      /** A photo that the meal had already is known by its id alone. */
      photo: z.object({ id: z.string(), dataUrl: z.string().optional() }).nullable(),
    })
    .refine(({ items, photo }) => items.length > 0 || photo, {
      error: m.invalid_meal_empty,
      path: ["items", 0, "name"],
      // A wrong time must not hide this.
      when: ({ issues }) => !issues.some(({ path }) => path?.[0] === "items"),
    })
    .transform(({ when, type, items, photo }) => ({
      eatenAt: when.at,
      type,
      items,
      zone: when.zone,
      photoId: photo?.id ?? null,
      newPhoto: photo?.dataUrl,
    }));

export type MealFields = z.input<ReturnType<typeof mealForm>>;

export const toItemFields = (items: MealItem[]) =>
  items.map(({ language, ...item }) => ({
    ...item,
    portion: item.portion ?? "",
    typedBefore: { name: item.name, language },
  }));

/** The lines that name a food so far, while the form is still being filled. */
export const itemsSoFar = (lines: MealFields["items"]) => lines.flatMap((line) => typedItem.safeParse(line).data ?? []);
