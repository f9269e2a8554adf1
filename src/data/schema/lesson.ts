import * as m from "#messages";
import * as z from "zod";
import { list } from "./fields";

const atLeast = (count: number) => (items: unknown[]) => items.length >= count;

const sentence = z.string().trim().min(1).max(400);

const questionSchema = z
  .strictObject({
    q: sentence,
    options: list(sentence, 4).refine(atLeast(2)),
    /** The index of the right option. */
    answer: z.int().min(0),
    why: sentence,
  })
  .refine(({ options, answer }) => answer < options.length, { error: m.invalid_quiz_answer });

const barsSchema = z.strictObject({
  bars: list(z.strictObject({ label: sentence, value: z.number().positive(), shown: sentence }), 4).refine(atLeast(2)),
});

const curvesSchema = z.strictObject({
  /** Sketches: the rise above the starting level, at even steps over two hours. */
  curves: list(z.strictObject({ label: sentence, riseMgdl: list(z.number(), 25).refine(atLeast(2)) }), 3).refine(
    atLeast(1),
  ),
  /** Which of the patient's own meals take the sketches' place, once there are such meals. */
  own: z.enum(["latestMeal", "repeatedMeal"]).optional(),
});

export type Bars = z.infer<typeof barsSchema>;
export type Curves = z.infer<typeof curvesSchema>;
export type ExampleKind = NonNullable<Curves["own"]>;

/** What stands above a lesson's text in its file. */
export const lessonHeadSchema = z.strictObject({
  title: sentence,
  action: sentence,
  sources: list(sentence, 6).refine(atLeast(1)),
  /** Drawn where the text has the image `![caption](#figure)`. */
  figure: z.union([barsSchema, curvesSchema]).optional(),
  quiz: list(questionSchema, 3).refine(atLeast(2)),
});

export const lessonSchema = lessonHeadSchema.extend({
  id: z.string(),
  /** From 1. It is also the day on which the lesson opens. */
  order: z.int().min(1),
  bodyMarkdown: z.string(),
});
export type Lesson = z.infer<typeof lessonSchema>;
