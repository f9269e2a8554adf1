import * as m from "#messages";
import { chevronDown, chevronForward } from "ionicons/icons";
import { createContext, startTransition, useContext, useEffect, useId, useState, type ReactNode } from "react";
import { Link } from "react-router-dom";
import { Icon } from "./Icon";

interface GroupProps {
  title?: string;
  /** A line below the group. */
  note?: ReactNode;
  children: ReactNode;
}

function Section({ title, note, children }: GroupProps) {
  const titleId = useId();
  return (
    <section className="section" aria-labelledby={title && titleId}>
      {title && <h2 id={titleId}>{title}</h2>}
      {children}
      {note && <p className="detail">{note}</p>}
    </section>
  );
}

/** A titled block whose children are set apart by hairlines. */
export const Group = ({ children, ...props }: GroupProps) => (
  <Section {...props}>
    <div className="group">{children}</div>
  </Section>
);

const InList = createContext(false);

/** A Group of a few Rows and nothing else, which screen readers announce as a list. */
export const List = ({ children, ...props }: GroupProps) => (
  <Section {...props}>
    <ul className="group rows">
      <InList value>{children}</InList>
    </ul>
  </Section>
);

export const Cell = ({ children }: { children: ReactNode }) => <div className="cell">{children}</div>;

type RowProps = { icon?: string; picture?: ReactNode; isDanger?: boolean; children: ReactNode } & (
  { onClick: () => void; to?: never } | { to: string; onClick?: never }
);

/** Does something, or with `to` leads to a route. An IonItem would take three times as long to draw. */
export function Row({ onClick, to, icon, picture, isDanger, children }: RowProps) {
  const props = {
    className: isDanger ? "row problem" : "row",
    children: (
      <>
        {icon && <Icon icon={icon} className="leading" />}
        {picture}
        <span className="row-text">{children}</span>
        <Icon icon={chevronForward} className="chevron" />
      </>
    ),
  };
  const row = to === undefined ? <button type="button" onClick={onClick} {...props} /> : <Link to={to} {...props} />;
  return useContext(InList) ? <li>{row}</li> : row;
}

/** False at first. What follows from its turning true is drawn in steps that leave room for a tap. */
function useIsDrawn() {
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => startTransition(() => setDrawn(true)), []);
  return isDrawn;
}

/** For what lies below the first screenful, which need not wait for it. */
export const Below = ({ children }: { children: ReactNode }) => useIsDrawn() && children;

/** Its content is built only while it is open, so a long list costs nothing until it is asked for. */
export function Disclosure({ label, children }: { label: ReactNode; children: ReactNode }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <button type="button" className="row" aria-expanded={isOpen} onClick={() => setOpen(!isOpen)}>
        <span className="row-text">{label}</span>
        <Icon icon={chevronDown} className="chevron" />
      </button>
      {isOpen && children}
    </>
  );
}

export function Facts({ rows }: { rows: [label: string, value: ReactNode][] }) {
  return (
    <dl className="facts">
      {rows.map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}

interface FirstFewProps<T> extends PagedProps<T> {
  count: number;
  moreLabel: string;
}

/** The start of a list, with the rest folded into one row. */
export function FirstFew<T>({ items, count, moreLabel, children }: FirstFewProps<T>) {
  return (
    <>
      {items.slice(0, count).map(children)}
      {items.length > count && (
        <Disclosure label={moreLabel}>
          <Paged items={items.slice(count)}>{(item, index) => children(item, count + index)}</Paged>
        </Disclosure>
      )}
    </>
  );
}

interface PagedProps<T> {
  items: readonly T[];
  children: (item: T, index: number) => ReactNode;
}

const PAGE_LENGTH = 50;
/** No screen has room for more. */
const FIRST_DRAWN = 12;

/** A list of any length, built a page at a time. */
export function Paged<T>({ items, children }: PagedProps<T>) {
  const [shown, setShown] = useState(PAGE_LENGTH);
  const drawn = useIsDrawn() ? shown : FIRST_DRAWN;
  return (
    <>
      {items.slice(0, drawn).map(children)}
      {items.length > shown && (
        <button type="button" className="row more" onClick={() => setShown(shown * 3)}>
          {m.list_show_more({ count: items.length - shown })}
        </button>
      )}
    </>
  );
}
