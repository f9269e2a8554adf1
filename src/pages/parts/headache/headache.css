.day-mark {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: var(--mark, 14px);
  height: var(--mark, 14px);
  border-radius: 2px;
  print-color-adjust: exact;
  forced-color-adjust: none;
}

.day-mark[data-mark="migraine"] {
  background: var(--migraine);
  color: var(--on-accent);
}

.day-mark[data-mark="otherHeadache"] {
  border: 1px solid var(--migraine);
  background: linear-gradient(transparent 50%, var(--migraine) 50%);
}

.day-mark[data-mark="free"] {
  background: linear-gradient(var(--soft-ink) 0 0) center / min(100%, 12px) 2px no-repeat;
}

.day-mark[data-mark="unknown"] {
  border: 1px dotted var(--outline);
}

.day-mark[data-mark="medicine"] {
  width: 12px;
  height: 6px;
  border-radius: 3px;
  background: var(--accent);
}

.day-mark[data-mark="period"] {
  width: 7px;
  height: 7px;
  border: 1.5px solid var(--ink);
  border-radius: 50%;
}

.mark-legend {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 14px;
  list-style: none;
}

.mark-legend li {
  display: flex;
  align-items: center;
  gap: 6px;
}

/* Each answer is at least as wide as its longest word, however large the text. */
.head-answers {
  display: flex;
  flex-wrap: wrap;
  gap: 1px;
  background: var(--hairline);
}

.head-answers button {
  flex: 1 1 0;
  min-height: 60px;
  padding: 8px 4px;
  border: 0;
  background: var(--group);
  color: var(--accent);
  font-weight: 600;
  line-height: 1.2;
  overflow-wrap: normal;
  hyphens: manual;
  outline-offset: -3px;
  cursor: pointer;
}

.head-answers button:active {
  background: var(--accent-wash);
}

.chips.one-of-three > * {
  flex: 1 1 auto;
  padding-inline: 6px;
  font-size: 0.9375rem;
}

.usual-medicine {
  display: flex;
  align-items: center;
  padding-right: 2px;
}

.usual-medicine .row {
  min-width: 0;
}

.medicine-meter {
  display: grid;
  grid-template-columns: repeat(30, 1fr);
  gap: 2px;
  margin-top: 4px;
}

.medicine-meter span {
  position: relative;
  height: 6px;
  border-radius: 3px;
  background: var(--hairline);
}

.medicine-meter [data-taken="true"] {
  background: var(--accent);
}

.medicine-meter [data-limit="true"]::after {
  content: "";
  position: absolute;
  inset: -4px -2px -4px auto;
  border-left: 2px solid var(--ink);
}

.taken-medicine {
  display: flex;
  align-items: flex-start;
  margin: 0 -10px -6px 0;
  scroll-margin-top: 60px;
}

.taken-medicine .link {
  margin-top: -8px;
  padding: 0;
  text-align: start;
}

.taken-medicine .icon-button {
  margin-top: -10px;
}

.dose {
  display: flex;
  align-items: flex-end;
}

.dose .icon-button {
  margin-right: -10px;
}

.another-dose {
  color: var(--accent);
  font-weight: 600;
}

/* Inside a group the longest names of substances would not fit a narrow phone at large text sizes. */
.taken-medicine + .field ion-radio {
  font-size: min(1rem, 8vw);
}
