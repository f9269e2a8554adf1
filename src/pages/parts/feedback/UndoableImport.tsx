import * as m from "#messages";
import { useState } from "react";
import { useAttempt, useConfirm, useToast } from "./feedback";

interface Props {
  period: string;
  summary: string;
  /** What the undo removes. */
  consequence: string;
  /** Resolves to the message that follows. */
  undo: () => Promise<string>;
}

/** A row in a list of imported files. */
export function UndoableImport({ period, summary, consequence, undo }: Props) {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const toast = useToast();
  const [isUndoing, setUndoing] = useState(false);

  async function askToUndo() {
    if (!(await confirm({ question: m.imports_undo_question(), detail: consequence, yes: m.imports_undo_yes() })))
      return;
    setUndoing(true);
    await attempt(undo().then((message) => toast(message)));
    setUndoing(false);
  }

  return (
    <div className="with-action">
      <div className="row-text">
        <p>{period}</p>
        <p className="detail">{summary}</p>
      </div>
      <button
        type="button"
        className="link"
        aria-label={m.imports_undo_label({ period })}
        disabled={isUndoing}
        onClick={askToUndo}
      >
        {isUndoing ? m.imports_undoing() : m.undo()}
      </button>
    </div>
  );
}
