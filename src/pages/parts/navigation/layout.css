ion-toolbar,
.column {
  max-width: var(--column);
  margin-inline: auto;
  padding-inline: max(var(--gutter), var(--ion-safe-area-left, 0px)) max(var(--gutter), var(--ion-safe-area-right, 0px));
}

:root:root ion-toolbar {
  --min-height: 0;
  --padding-top: 0;
  --padding-bottom: 0;
  --padding-start: 0;
  --padding-end: 0;
  --border-width: 0;
}

/* Buttons at the edges reach into the gutter, and their focus rings past the toolbar. */
ion-toolbar::part(container) {
  overflow: visible;
  contain: none;
}

ion-header,
ion-footer {
  background: var(--ground);
}

ion-header {
  border-bottom: 1px solid var(--hairline);
}

ion-footer {
  border-top: 1px solid var(--hairline);
}

:root:root ion-back-button {
  --color: var(--accent);
  --min-width: var(--control-height);
  --min-height: var(--control-height);
  --icon-font-size: 24px;
  --icon-margin-start: 0;
  --icon-margin-end: 0;
  --border-radius: var(--control-radius);
  margin-inline: -12px 4px;
}

.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 8px;
  min-height: 54px;
}

.bar h1 {
  flex: 1 1 auto;
  padding-block: 6px;
  font-size: min(var(--title), 7vw);
  overflow-wrap: normal;
}

.bar .badge {
  font-size: min(0.8125rem, 5vw);
}

.bar .icon-button:last-child {
  margin-right: -12px;
}

/* German's long compounds are wider than a phone at large text sizes. */
body:lang(de) {
  hyphens: auto;
  hyphenate-limit-chars: 11 4 4;
}

.column,
.stack,
.section,
.cell,
.row-text,
.notice,
.empty {
  display: flex;
  flex-direction: column;
  min-width: 0;
}

.column {
  gap: 22px;
  padding-block: 18px calc(28px + var(--ion-safe-area-bottom, 0px));
}

.stack {
  gap: 20px;
}

.stack.tight,
.cell {
  gap: 10px;
}

.footer,
.side-by-side {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
}

.footer {
  padding-block: 10px;
}

.footer > *,
.side-by-side > * {
  flex: 1 1 8.5rem;
  min-width: 0;
}

.footer > .wide {
  flex-basis: 100%;
}

.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 2px 10px;
}

.spread > :first-child {
  margin-right: auto;
}

.centred {
  text-align: center;
}

.section {
  gap: 8px;
}

.section > :is(h2, p) {
  padding-inline: 2px;
}

.group {
  border: 1px solid var(--hairline);
  border-radius: var(--group-radius);
  background: var(--group);
  overflow: hidden;
}

:is(.group, .inset, .facts) > * + * {
  border-top: 1px solid var(--hairline);
}

.inset {
  border-block: 1px solid var(--hairline);
  background: var(--ground);
}

.cell {
  padding: 14px;
}

.row-text {
  flex: 1;
  gap: 2px;
}

.typed {
  white-space: pre-line;
}

.row-text > :empty {
  display: none;
}

strong {
  font-weight: 600;
}

.bullets {
  display: grid;
  gap: 6px;
  padding-left: 1.2em;
  overflow-wrap: anywhere;
}

.facts > div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
  padding: 10px 14px;
}

.facts dt {
  color: var(--soft-ink);
}

.badge {
  flex: none;
  align-self: center;
  max-width: 100%;
  padding: 1px 8px;
  border: 1px solid var(--outline);
  border-radius: 5px;
  color: var(--soft-ink);
  font-size: 0.8125rem;
}

.badge.problem {
  border-color: currentColor;
  color: var(--red);
}

.notice {
  gap: 6px;
  padding: 12px 14px;
  border-radius: var(--group-radius);
  background: var(--accent-wash);
}

.empty {
  align-items: center;
  gap: 6px;
  padding: 22px 16px;
  text-align: center;
}

.empty .motif {
  width: 110px;
  margin-bottom: 6px;
}

/* Most loads are over before this shows, so it does not flicker. */
.loading {
  padding: 32px;
  text-align: center;
  animation: held-back 0.4s step-end;
}

@keyframes held-back {
  from {
    visibility: hidden;
  }
}

.times {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 4px 12px;
  list-style: none;
  font-weight: 600;
}

.times .past {
  color: var(--soft-ink);
  font-weight: 400;
  text-decoration: line-through;
}

.chart {
  position: relative;
  height: 230px;
}

.chart + figcaption {
  display: grid;
  gap: 4px;
}

.with-action {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 10px;
  padding: 8px 14px;
}

.with-action > .row-text {
  flex-basis: 9rem;
}

.tap-patch {
  position: fixed;
  z-index: 2147483647;
  width: 56px;
  height: 56px;
  translate: -50% -50%;
  border-radius: 50%;
  cursor: pointer;
  touch-action: manipulation;
}
