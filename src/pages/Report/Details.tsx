import * as m from "#messages";
import { svgPoints } from "../../data/meals/rules/curveScale";
import type { Outline } from "../../data/report/outline/outline";
import { Cell, Disclosure, Facts, Group } from "../parts/controls/Group";
import { percent } from "../parts/controls/percent";

type Test = Outline["test"];

function Profile({ median, band, levels, times, note }: NonNullable<Test["profile"]>) {
  return (
    <figure className="stack tight">
      <div className="day-profile" aria-hidden="true">
        <svg viewBox="0 0 1 1" preserveAspectRatio="none">
          <polygon className="area" points={svgPoints(band)} />
          {levels.map(({ y }) => (
            <path key={y} className="baseline" d={`M0 ${y}H1`} />
          ))}
          <polyline className="line" points={svgPoints(median)} />
        </svg>
        {levels.map(({ y, label }) => (
          <span key={y} className="detail" style={{ top: percent(y) }}>
            {label}
          </span>
        ))}
      </div>
      <div className="day-profile-times detail" aria-hidden="true">
        {times.map(({ label }, index) => index % 2 === 0 && <span key={label}>{label}</span>)}
      </div>
      <figcaption className="detail">{note}</figcaption>
    </figure>
  );
}

const Episodes = ({ heading, minor, rows, note }: NonNullable<Test["episodes"]>) => (
  <Disclosure label={heading}>
    <Cell>
      {minor.map((text) => (
        <p key={text}>{text}</p>
      ))}
      {rows.map(({ when, extreme, length, device }) => (
        <div key={when + extreme + device}>
          <p className="detail">{when}</p>
          <p>{[extreme, length, device].join(" · ")}</p>
        </div>
      ))}
      {note && <p className="detail">{note}</p>}
    </Cell>
  </Disclosure>
);

export function Comparison({ heading, finding, caveat, rows }: NonNullable<Test["comparison"]>) {
  return (
    <Group title={heading} note={caveat}>
      <Cell>{finding}</Cell>
      <Disclosure label={m.report_comparison_figures_label()}>
        <Facts
          rows={rows.map(([label = "", first = "", now = ""]) => [
            label,
            m.report_comparison_first_and_now({ first, now }),
          ])}
        />
      </Disclosure>
    </Group>
  );
}

/** What the patient knows already, or seldom wants, is folded away. */
export function Details({ outline: { test, medicines, changes, history, method, purpose } }: { outline: Outline }) {
  return (
    <Group title={m.report_details_heading()}>
      <Disclosure label={test.profile?.heading ?? m.report_readings_label()}>
        <Cell>
          <p>{test.glucose}</p>
          {test.profile && <Profile {...test.profile} />}
          <p className="detail">{test.completeness}</p>
        </Cell>
      </Disclosure>
      {test.episodes && <Episodes {...test.episodes} />}
      <Disclosure label={medicines.heading}>
        <Cell>
          {medicines.facts.map(({ label, text }) => (
            <div key={label + text}>
              <p className="detail">{label}</p>
              <p>{text}</p>
            </div>
          ))}
        </Cell>
      </Disclosure>
      {changes.changes.length > 0 && (
        <Disclosure label={changes.heading}>
          <Cell>
            {changes.keeping && <p>{changes.keeping}</p>}
            {changes.changes.map(({ sentence, outcome }) => (
              <div key={outcome}>
                <p>{sentence}</p>
                <p className="detail">{outcome}</p>
              </div>
            ))}
          </Cell>
        </Disclosure>
      )}
      <Disclosure label={history.heading}>
        <Facts rows={history.rows} />
      </Disclosure>
      <Disclosure label={method.heading}>
        <Cell>
          <p>{purpose}</p>
          {method.topics.map(({ name, text }) => (
            <p key={name}>
              <strong>{name}.</strong> {text}
            </p>
          ))}
        </Cell>
      </Disclosure>
    </Group>
  );
}
