ion-button[data-kind] {
  --border-radius: var(--control-radius);
  --border-width: 1px;
  --box-shadow: none;
  --padding-top: 10px;
  --padding-bottom: 10px;
  --padding-start: 12px;
  --padding-end: 12px;
  min-height: var(--control-height);
  margin: 0;
  font-size: min(1rem, 9vw);
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}

ion-button[data-kind]:active {
  opacity: 0.7;
}

ion-button[data-kind] .icon {
  margin-inline: -0.3em 0.3em;
  font-size: 20px;
}

ion-button[data-kind="secondary"] {
  --background: var(--group);
  --border-color: var(--outline);
}

ion-button[data-kind="danger"] {
  --color: var(--red);
}

.row,
.icon-button,
.link,
.chip {
  border: 0;
  background: none;
  cursor: pointer;
}

:is(.row, .icon-button, .chip):active {
  background: var(--accent-wash);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 48px;
  padding: 11px 14px;
  color: inherit;
  text-align: start;
  text-decoration: none;
  outline-offset: -3px;
}

.group > * + .row {
  border-top: 1px solid var(--hairline);
}

.rows {
  list-style: none;
}

.row > .icon {
  color: var(--accent);
  font-size: 21px;
}

.row.problem,
.row.problem > .icon {
  color: var(--red);
}

.row > .icon.chevron {
  color: var(--outline);
  font-size: 16px;
}

.row[aria-expanded="true"] > .chevron {
  rotate: 180deg;
}

.row.more {
  justify-content: center;
  color: var(--accent);
  font-weight: 600;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--control-height);
  height: var(--control-height);
  padding: 0;
  border-radius: var(--control-radius);
  color: var(--accent);
  font-size: 24px;
}

.icon-button:disabled {
  color: var(--hairline);
  cursor: default;
}

.link.wide {
  min-width: 44px;
}

.link {
  min-height: 44px;
  padding: 0 4px;
  color: var(--accent);
  text-decoration: underline;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 5px;
  min-width: 0;
  border: 0;
}

.field > label,
.field > legend {
  font-weight: 600;
}

.field > legend {
  margin-bottom: 5px;
  overflow-wrap: anywhere;
}

.input,
.chip {
  min-height: var(--control-height);
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: var(--control-radius);
  background: var(--group);
}

.input {
  width: 100%;
  min-width: 0;
  outline-offset: -1px;
}

.field-error {
  color: var(--red);
  font-size: var(--detail);
  font-weight: 600;
}

.chip.toggle[aria-pressed="true"] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

progress {
  width: 100%;
}

.day-picker {
  display: flex;
  align-items: center;
  margin: -8px -8px -10px;
}

.day-name {
  position: relative;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 0;
  min-height: var(--control-height);
  border-radius: var(--control-radius);
  font-size: min(1rem, 6vw);
}

.day-name h2 {
  font-size: inherit;
  text-align: center;
}

.day-name .icon {
  color: var(--accent);
  font-size: 20px;
}

/* The system's picker lies unseen over the day's name, which it would write in a way of its own. */
.day-name input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

/* Such a picker lies unseen until it has the focus, but its icon would still be loaded and drawn. */
:is(.day-name, [data-picker]) :not(:focus)::-webkit-calendar-picker-indicator {
  background-image: none;
}

.day-name:has(:focus-visible) {
  outline: 2px solid var(--accent);
}

.day-picker .link {
  font-size: min(1rem, 6vw);
}

/* With very large text a row needs its whole width for the words. */
.group {
  container-type: inline-size;
}

@container (max-width: 12rem) {
  .row > .leading {
    display: none;
  }
}
