import * as m from "#messages";
import { useEffect, useState } from "react";
import { describeFailure } from "../../data/account/failure";
import { useClock } from "../../data/clock";
import type { CopyPreview } from "../../data/export/mergeCopy";
import { previewReadBack, readBack } from "../../data/export/readBack";
import { fullDate } from "../../data/format/dates";
import { formatNumber } from "../../data/format/numbers";
import { dateOf } from "../../data/time/calendar";
import { Button } from "../parts/controls/Button";
import { Cell, Facts, Group } from "../parts/controls/Group";
import { Notice, Problem, Progress } from "../parts/controls/States";
import { Tick } from "../parts/controls/Tick";
import { Sheet } from "../parts/navigation/Screen";
import { useSheet } from "../parts/sheets/sheets";
import { useFilePicker } from "../parts/sheets/useFilePicker";

function additionsOf({ newCounts, newPhotoIds }: CopyPreview) {
  const { meal, reading, migraineDay, report, ...others } = Object.fromEntries(newCounts);
  const counts: [string, number | undefined][] = [
    [m.read_back_meals(), meal],
    [m.read_back_photos(), newPhotoIds.size],
    [m.read_back_readings(), reading],
    [m.read_back_headache_days(), migraineDay],
    [m.read_back_reports(), report],
    [m.read_back_other_entries(), Object.values(others).reduce((sum, count) => sum + count, 0)],
  ];
  return counts.flatMap(([label, count]): [string, string][] => (count ? [[label, formatNumber(count)]] : []));
}

function Preview({ preview }: { preview: CopyPreview }) {
  const { exportedAt, email, knownCount, tests, hasUnknownEntries } = preview;
  const { zone } = useClock();
  const { close, cancel } = useSheet();
  const [carriesOn, setCarriesOn] = useState(tests?.isCopyLikelier ?? false);
  const [savedFraction, setSavedFraction] = useState<number | null>(null);
  const [problem, setProblem] = useState<string>();
  const additions = additionsOf(preview);

  async function save() {
    setSavedFraction(0);
    try {
      await readBack(preview, carriesOn, setSavedFraction);
      await close(m.read_back_done());
    } catch (error) {
      setSavedFraction(null);
      setProblem(describeFailure(error, m.read_back_unfinished()));
    }
  }

  if (savedFraction !== null) {
    return (
      <Sheet footer={<Progress label={m.read_back_saving()} fraction={savedFraction} />}>
        <p>{m.read_back_keep_open()}</p>
      </Sheet>
    );
  }
  const hasNews = additions.length > 0 || carriesOn;
  const footer = (
    <>
      <Problem>{problem}</Problem>
      <Button className="wide" onClick={hasNews ? save : cancel}>
        {hasNews ? m.read_back_confirm() : m.done()}
      </Button>
    </>
  );
  const known = knownCount > 0 ? [m.read_back_known({ count: knownCount })] : [];
  return (
    <Sheet footer={footer}>
      <div>
        <h2 className="title">{m.read_back_heading({ date: fullDate(dateOf(Date.parse(exportedAt), zone)) })}</h2>
        {email && <p className="detail">{m.read_back_from_account({ email })}</p>}
      </div>
      {email === null && <Notice>{m.read_back_from_sample()}</Notice>}
      {additions.length > 0 ? (
        <Group title={m.read_back_adds()} note={[...known, m.read_back_own_entries_stay()].join(" ")}>
          <Facts rows={additions} />
        </Group>
      ) : (
        <Group note={m.read_back_own_entries_stay()}>
          <Cell>{m.read_back_nothing_new()}</Cell>
        </Group>
      )}
      {tests && (
        <Group note={m.read_back_carry_on_note({ date: fullDate(tests.ownStart) })}>
          <Tick checked={carriesOn} onChange={setCarriesOn}>
            {m.read_back_carry_on({ date: fullDate(tests.copiedStart) })}
          </Tick>
        </Group>
      )}
      {hasUnknownEntries && <Notice>{m.read_back_unknown_entries()}</Notice>}
    </Sheet>
  );
}

function Refusal({ message }: { message: string }) {
  const { pick, field } = useFilePicker("readBack");
  return (
    <Sheet footer={<Button onClick={pick}>{m.read_back_pick_another()}</Button>}>
      <div className="stack tight" role="alert">
        <h2 className="title">{m.read_back_refused_title()}</h2>
        <p>{message}</p>
      </div>
      {field}
    </Sheet>
  );
}

export function ReadBackSheet({ file }: { file: File }) {
  const [state, setState] = useState<{ file: File; fraction?: number; preview?: CopyPreview; refusal?: string }>();
  useEffect(() => {
    const closed = new AbortController();
    const show = (news: object) => void (closed.signal.aborted || setState({ file, ...news }));
    previewReadBack(file, (fraction) => (closed.signal.throwIfAborted(), show({ fraction }))).then(
      (preview) => show({ preview }),
      (error: unknown) => show({ refusal: describeFailure(error, m.read_back_unreadable()) }),
    );
    return () => closed.abort();
  }, [file]);

  const { fraction = 0, preview, refusal } = state?.file === file ? state : {};
  if (refusal) return <Refusal message={refusal} />;
  if (preview) return <Preview preview={preview} />;
  return (
    <Sheet footer={<Progress label={m.read_back_reading()} fraction={fraction} />}>
      <p>{m.read_back_wait()}</p>
    </Sheet>
  );
}
