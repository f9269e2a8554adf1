import { IonIcon } from "@ionic/react";
import { chevronDown, chevronForward } from "ionicons/icons";
import { useId, useState, type ReactNode } from "react";
import { formatNumber } from "../../../data/text/words";

interface GroupProps {
  title?: string;
  /** A line below the group. */
  note?: ReactNode;
  children: ReactNode;
}

/** A titled block whose children are set apart by hairlines. */
export function Group({ title, note, children }: GroupProps) {
  const titleId = useId();
  return (
    <section className="section" aria-labelledby={title && titleId}>
      {title && <h2 id={titleId}>{title}</h2>}
      <div className="group">{children}</div>
      {note && <p className="detail">{note}</p>}
    </section>
  );
}

export const Cell = ({ children }: { children: ReactNode }) => <div className="cell">{children}</div>;

interface RowProps {
  onClick: () => void;
  icon?: string;
  isDanger?: boolean;
  children: ReactNode;
}

export function Row({ onClick, icon, isDanger, children }: RowProps) {
  return (
    <button type="button" className={isDanger ? "row problem" : "row"} onClick={onClick}>
      {icon && <IonIcon icon={icon} aria-hidden="true" />}
      <span className="row-text">{children}</span>
      <IonIcon icon={chevronForward} className="chevron" aria-hidden="true" />
    </button>
  );
}

/** Its content is built only while it is open, so a long list costs nothing until it is asked for. */
export function Disclosure({ label, children }: { label: ReactNode; children: ReactNode }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <button type="button" className="row" aria-expanded={isOpen} onClick={() => setOpen(!isOpen)}>
        <span className="row-text">{label}</span>
        <IonIcon icon={chevronDown} className="chevron" aria-hidden="true" />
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

/** A list of any length, built a page at a time. */
export function Paged<T>({ items, children }: PagedProps<T>) {
  const [shown, setShown] = useState(PAGE_LENGTH);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <button type="button" className="row more" onClick={() => setShown(shown * 3)}>
          Show more ({formatNumber(items.length - shown)} left)
        </button>
      )}
    </>
  );
}
