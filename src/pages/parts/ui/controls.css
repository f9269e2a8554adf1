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

ion-button[data-kind] ion-icon {
  flex: none;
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

:is(.row, .icon-button, .chip, .choices label, .tick):active {
  background: var(--accent-wash);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 48px;
  padding: 11px 14px;
  text-align: start;
  outline-offset: -3px;
}

.group > * + .row {
  border-top: 1px solid var(--hairline);
}

.row > ion-icon {
  flex: none;
  color: var(--accent);
  font-size: 21px;
}

.row.problem,
.row.problem > ion-icon {
  color: var(--red);
}

.row > ion-icon.chevron {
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
}

.input,
.chip,
.choices label {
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
  resize: vertical;
}

.input::placeholder {
  color: var(--soft-ink);
}

.input[aria-invalid="true"] {
  border-color: var(--red);
  outline-color: var(--red);
}

.field-error {
  color: var(--red);
  font-size: var(--detail);
  font-weight: 600;
}

.choices,
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.choices label,
.tick {
  display: flex;
  align-items: center;
  gap: 10px;
  cursor: pointer;
}

.choices label {
  flex: 1 1 7.5rem;
}

.choices label:has(:checked) {
  border-color: var(--accent);
  background: var(--accent-wash);
  font-weight: 600;
}

.choices input,
.tick input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
}

.tick {
  min-height: 48px;
  padding: 11px 14px;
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
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0 12px;
  min-width: 0;
}

.day-name input {
  max-width: 100%;
  min-height: 44px;
  border: 0;
  background: none;
  color: var(--soft-ink);
  font-size: min(1rem, 8vw);
}

.tip-actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  padding-right: 10px;
}

.row + .tip-actions {
  margin-top: -8px;
}
