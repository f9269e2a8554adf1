import { memo } from "react";
import Markdown, { type Components } from "react-markdown";
import type { Lesson } from "../../data/schema/lesson";
import { LessonFigure } from "./LessonFigure";

/** Markdown puts an image inside a paragraph, where a figure may not stand. */
const withFigure = (figure: Lesson["figure"]): Components => ({
  h2: "h3",
  p({ node, children }) {
    const [first] = node?.children ?? [];
    if (first?.type !== "element" || first.tagName !== "img") return <p>{children}</p>;
    return figure && <LessonFigure figure={figure} caption={String(first.properties.alt)} />;
  },
});

/** Drawn again only when the text changes, not with each tick of the clock. */
export const LessonText = memo(
  function LessonText({ lesson }: { lesson: Lesson }) {
    return (
      <div className="lesson-text">
        <Markdown components={withFigure(lesson.figure)}>{lesson.bodyMarkdown}</Markdown>
      </div>
    );
  },
  (before, after) => before.lesson.bodyMarkdown === after.lesson.bodyMarkdown,
);
