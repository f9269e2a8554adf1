import * as m from "#messages";
import { useState } from "react";
import type { Lesson } from "../../data/schema/lesson";
import { Choices } from "../parts/controls/Choices";

function Question({ q, options, answer, why }: Lesson["quiz"][number]) {
  const [chosen, setChosen] = useState<string | null>(null);
  return (
    <div className="question">
      <Choices label={q} options={Object.fromEntries(options.entries())} value={chosen} onChange={setChosen} />
      <div role="status">
        {chosen !== null && (
          <p>
            <strong>
              {Number(chosen) === answer ? m.lesson_quiz_right() : m.lesson_quiz_wrong({ answer: options[answer]! })}
            </strong>{" "}
            {why}
          </p>
        )}
      </div>
    </div>
  );
}

/** Nothing is scored or stored, and a lesson can be finished without it. */
export const Quiz = ({ questions }: { questions: Lesson["quiz"] }) => (
  <section className="stack">
    <h3 className="title">{m.lesson_quiz_title()}</h3>
    {questions.map((question) => (
      <Question key={question.q} {...question} />
    ))}
  </section>
);
