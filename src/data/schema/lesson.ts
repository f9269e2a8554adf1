import * as z from "zod";

const sentence = z.string().trim().min(1).max(400);

const questionSchema = z
  .strictObject({
    q: sentence,
    options: z.array(sentence).min(2).max(4),
    /** The index of the right option. */
    answer: z.int().min(0),
    why: sentence,
  })
  .refine(({ options, answer }) => answer < options.length, "The answer must be one of the options.");

const barsSchema = z.strictObject({
  bars: z
    .array(z.strictObject({ label: sentence, value: z.number().positive(), shown: sentence }))
    .min(2)
    .max(4),
});

const curvesSchema = z.strictObject({
  /** Sketches: the rise above the starting level, at even steps over two hours. */
  curves: z
    .array(z.strictObject({ label: sentence, riseMgdl: z.array(z.number()).min(2).max(25) }))
    .min(1)
    .max(3),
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
  sources: z.array(sentence).min(1).max(6),
  /** Drawn where the text has the image `![caption](#figure)`. */
  figure: z.union([barsSchema, curvesSchema]).optional(),
  quiz: z.array(questionSchema).min(2).max(3),
});

export interface Lesson extends z.infer<typeof lessonHeadSchema> {
  id: string;
  /** From 1. It is also the day on which the lesson opens. */
  order: number;
  bodyMarkdown: string;
}
