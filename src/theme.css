@import "@ionic/react/css/core.css";
@import "@ionic/react/css/structure.css";

:root {
  --ground: #e9edf1;
  --group: #f8f9fa;
  --ink: #1f2a36;
  --soft-ink: #505e6d;
  --hairline: #ccd4dc;
  --outline: #74828f;
  --accent: #39597a;
  --on-accent: #f8f9fa;
  --accent-wash: #d9e2ec;
  --green: #2c664b;
  --amber: #7d5a0e;
  --red: #9a3f36;
  --migraine: #61508c;
  --leaf: #bdd3b2;
  --crust: #ecdab0;
  --ripe: #e8b9aa;

  --headline: 1.75rem;
  --title: 1.25rem;
  --detail: 0.875rem;
  --group-radius: 10px;
  --control-radius: 8px;
  --control-height: 46px;
  --gutter: 16px;
  --column: 40rem;
}

/* `public/theme.js` sets the attribute, and `index.html` has each ground once more. */
:root:not([data-theme="light"]) {
  --ground: #11161c;
  --group: #1a212a;
  --ink: #d3dae2;
  --soft-ink: #97a4b2;
  --hairline: #2d3845;
  --outline: #687787;
  --accent: #92b0cf;
  --on-accent: #11161c;
  --accent-wash: #232f3d;
  --green: #86bb9f;
  --amber: #d0b06a;
  --red: #dd978d;
  --migraine: #b3a5d9;
  --leaf: #3f5c44;
  --crust: #6a5c3a;
  --ripe: #70463f;
}

/* During an attack: darker still, and text keeps a contrast of 4.5. */
:root[data-theme="dim"] {
  --ground: #0b0e12;
  --group: #12171d;
  --ink: #a3adb8;
  --soft-ink: #85919e;
  --hairline: #222b35;
  --outline: #5c6978;
  --accent: #7c97b3;
  --accent-wash: #1a232e;
  --migraine: #9a8dbf;
}

:root:root {
  --ion-font-family: system-ui, -apple-system, "Segoe UI", Roboto, "Helvetica Neue", sans-serif;
  --ion-background-color: var(--ground);
  --ion-text-color: var(--ink);
  --ion-color-primary: var(--accent);
  --ion-color-primary-contrast: var(--on-accent);
  --ion-color-primary-shade: var(--accent);
  --ion-color-primary-tint: var(--accent);
  --ion-border-color: var(--hairline);
  --ion-toolbar-background: var(--ground);
  --ion-overlay-background-color: var(--group);
  --ion-tab-bar-background: var(--group);
  --ion-tab-bar-background-focused: var(--accent-wash);
  --ion-tab-bar-color: var(--soft-ink);
  --ion-tab-bar-color-selected: var(--accent);
}

/* On iOS this makes 1rem follow the system's text size. */
@supports (-webkit-touch-callout: none) {
  html {
    font: -apple-system-body;
  }
}

body {
  font-family: var(--ion-font-family);
  font-variant-numeric: tabular-nums;
  line-height: 1.4;
  overflow-wrap: break-word;
  accent-color: var(--accent);
}

:where(h1, h2, h3, p, ul, ol, dl, dd, figure, fieldset, legend) {
  margin: 0;
  padding: 0;
}

:where(h1, h2, h3) {
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.25;
}

:where(button, input, select, textarea) {
  font: inherit;
  color: inherit;
}

a {
  color: var(--accent);
}

:focus-visible,
ion-button.ion-focused::part(native),
ion-back-button::part(native):focus-visible,
ion-toast::part(button):focus-visible,
ion-tab-button::part(native):focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

ion-tab-button::part(native):focus-visible {
  outline-offset: -4px;
}

/* Focus is moved to these for screen readers; they are not controls. */
[tabindex="-1"]:focus-visible {
  outline: none;
}

.headline {
  font-size: min(var(--headline), 11vw);
  letter-spacing: -0.02em;
  line-height: 1.15;
}

.title {
  font-size: min(var(--title), 10vw);
  letter-spacing: -0.01em;
}

.detail {
  font-size: var(--detail);
  color: var(--soft-ink);
}

.eyebrow {
  color: var(--accent);
  font-size: var(--detail);
  font-weight: 600;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

ion-tab-bar {
  --border: 1px solid var(--hairline);
  height: 58px;
}

/* Five labels share the width, so they grow with the text size only as far as their letters fit. */
ion-tab-button {
  --padding-start: 4px;
  --padding-end: 4px;
  gap: 2px;
  font-size: min(0.75rem, 126vw / var(--letters));
  letter-spacing: 0;
}

ion-tab-button.tab-selected {
  font-weight: 600;
  box-shadow: inset 0 2px 0 var(--accent);
}

ion-tab-button .icon {
  font-size: 24px;
}

ion-modal {
  --backdrop-opacity: 0.5;
}

ion-modal[hidden] {
  display: none;
}

/* Until a hidden sheet has also left the browser's history, a tap must not open anything. */
ion-app:has(> ion-modal[hidden])::after {
  content: "";
  position: absolute;
  inset: 0;
  z-index: 1000;
}

@media (min-width: 768px) and (min-height: 600px) {
  ion-modal {
    --height: min(46rem, 92%);
    --border-radius: var(--group-radius);
  }
}

ion-alert.confirmation {
  --background: var(--group);
  --backdrop-opacity: 0.6;
  --max-width: min(22rem, 92%);
}

ion-alert.confirmation .alert-wrapper {
  border-radius: var(--group-radius);
  overflow-y: auto;
}

ion-alert.confirmation .alert-head,
ion-alert.confirmation .alert-message,
ion-alert.confirmation .alert-button-group {
  flex-shrink: 0;
  max-height: none;
  color: var(--ink);
}

ion-alert.confirmation .alert-button {
  min-height: var(--control-height);
  height: auto;
  font-size: 1rem;
  text-transform: none;
}

ion-alert.confirmation .alert-button-role-destructive {
  color: var(--red);
}

ion-toast {
  --background: var(--accent-wash);
  --color: var(--ink);
  --border-color: var(--outline);
  --border-width: 1px;
  --border-style: solid;
  --border-radius: var(--control-radius);
  --box-shadow: none;
}

ion-toast::part(wrapper) {
  margin-bottom: 68px;
}

/* A message must not swallow the tap that was meant for the button under it. */
ion-toast::part(container),
ion-toast::part(wrapper) {
  pointer-events: none;
}

ion-toast::part(button) {
  min-height: var(--control-height);
  color: var(--accent);
  font-size: 1rem;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
  outline-offset: -4px;
  pointer-events: auto;
}

/* The curve over its baseline. */
.motif {
  color: var(--accent);
}

.area {
  fill: currentColor;
  opacity: 0.16;
}

.line,
.baseline {
  fill: none;
  stroke: currentColor;
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}

.baseline {
  stroke: var(--outline);
  stroke-width: 1.25;
  stroke-dasharray: 0.1 4;
}

.migraine {
  color: var(--migraine);
}
