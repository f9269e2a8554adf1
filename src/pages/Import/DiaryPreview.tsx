import * as m from "#messages";
import { dateRange, fullDate } from "../../data/format/dates";
import { formatNumber } from "../../data/format/numbers";
import type { ChosenClasses, DiaryPreview as Preview } from "../../data/headache/imports";
import { hasHeadache } from "../../data/headache/rules/days";
import { dayDetails, dayTitle } from "../../data/headache/text/headache";
import { medicineKey } from "../../data/medicine/rules/medicineDays";
import { classChoices } from "../../data/medicine/text/classes";
import { Choices } from "../parts/controls/Choices";
import { Cell, Disclosure, Facts, FirstFew, Group } from "../parts/controls/Group";
import { Notice } from "../parts/controls/States";
import { SkippedRows } from "./SkippedRows";

/** What the patient answers on the preview. */
export interface Decisions {
  isComplete: boolean | null;
  classes: ChosenClasses;
}

interface Props {
  preview: Preview;
  decisions: Decisions;
  onChange: (decisions: Decisions) => void;
}

const FIRST_DAYS = 2;
const FIRST_MEDICINES = 5;

function Counts({ preview: { counts, assumedCount, knownCount, futureCount } }: Pick<Props, "preview">) {
  const rows: [string, number][] = [
    [m.diary_count_migraine(), counts.migraine],
    [m.diary_count_other_headache(), counts.otherHeadache],
    [m.diary_count_free(), counts.free],
    [m.diary_count_no_migraine(), counts.partlyAnswered],
    [m.diary_count_medicine(), counts.medicine],
  ];
  const notes = [
    assumedCount > 0 && m.diary_rule_assumed({ count: assumedCount }),
    knownCount > 0 && m.diary_rule_known({ count: knownCount }),
    futureCount > 0 && m.diary_rule_future({ count: futureCount }),
  ];
  return (
    <Group note={notes.filter(Boolean).join(" ")}>
      <Facts rows={rows.filter(([, count]) => count > 0).map(([label, count]) => [label, formatNumber(count)])} />
    </Group>
  );
}

/** Those of unknown kind come first, as each is a question. */
function Medicines({ preview, decisions, onChange }: Props) {
  const isUnknown = ({ medicineClass }: Preview["medicines"][number]) => Number(medicineClass === "unknown");
  const medicines = preview.medicines.toSorted((a, b) => isUnknown(b) - isUnknown(a));
  return (
    <Group title={m.diary_medicines_heading()}>
      <FirstFew items={medicines} count={FIRST_MEDICINES} moreLabel={m.diary_medicines_more()}>
        {({ name, days, medicineClass }) => {
          const key = medicineKey(name);
          const kind = decisions.classes.get(key) ?? (medicineClass === "unknown" ? null : medicineClass);
          const label = (
            <>
              <span>{m.diary_medicine_days({ medicine: name, days })}</span>
              {kind ? (
                <span className="detail">{m.medicine_sheet_counted_under({ kind })}</span>
              ) : (
                <strong>{m.medicine_kind_question()}</strong>
              )}
            </>
          );
          return (
            <Disclosure key={key} label={label}>
              <Cell>
                <Choices
                  label={m.medicine_kind_question()}
                  hint={m.medicine_kind_hint()}
                  options={classChoices()}
                  value={kind}
                  onChange={(chosen) =>
                    onChange({ ...decisions, classes: new Map(decisions.classes).set(key, chosen) })
                  }
                />
              </Cell>
            </Disclosure>
          );
        }}
      </FirstFew>
    </Group>
  );
}

export function DiaryPreview({ preview, decisions, onChange }: Props) {
  const { counts, days, intakes, measurable, remarks } = preview;
  const latestFirst = days.filter(hasHeadache).reverse();
  const hasLostLetters = [...days.map(({ note }) => note), ...intakes.map(({ name }) => name)].some((text) =>
    text?.includes("\uFFFD"),
  );
  return (
    <>
      <div>
        <h2 className="title">{dateRange(counts.from, counts.to)}</h2>
        <p>{preview.isMigraineBuddy ? m.diary_layout_migraine_buddy() : m.diary_layout_table()}</p>
      </div>
      {!preview.hasNews && <Notice title={m.import_nothing_new_title()}>{m.diary_nothing_new_reason()}</Notice>}
      {remarks.length > 0 && <Notice>{m.diary_remarks_notice({ count: remarks.length })}</Notice>}
      {hasLostLetters && <Notice title={m.diary_lost_letters_title()}>{m.diary_lost_letters_advice()}</Notice>}
      <Counts preview={preview} />
      {measurable ? (
        <Choices
          label={m.diary_complete_question({ from: fullDate(measurable.from), to: fullDate(measurable.to) })}
          hint={m.diary_complete_hint({ days: measurable.migraineDates.length })}
          options={{ yes: m.diary_complete_yes(), no: m.diary_complete_no() }}
          value={decisions.isComplete === null ? null : decisions.isComplete ? "yes" : "no"}
          onChange={(answer) => onChange({ ...decisions, isComplete: answer === "yes" })}
        />
      ) : (
        <p className="detail">{m.diary_not_measurable()}</p>
      )}
      {intakes.length > 0 && <Medicines preview={preview} decisions={decisions} onChange={onChange} />}
      {latestFirst.length > 0 && (
        <Group title={m.diary_latest_heading()} note={m.diary_rule_past_midnight()}>
          <FirstFew items={latestFirst} count={FIRST_DAYS} moreLabel={m.diary_latest_more()}>
            {(day) => (
              <Cell key={day.date}>
                <div className="row-text">
                  <span className="detail">{fullDate(day.date)}</span>
                  <span>{dayTitle(day)}</span>
                  <span className="detail">{dayDetails(day).join(" · ")}</span>
                </div>
              </Cell>
            )}
          </FirstFew>
        </Group>
      )}
      <SkippedRows title={m.diary_remarks_heading()} rows={remarks} />
    </>
  );
}
