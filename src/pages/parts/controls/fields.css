/* Ionic's fields in the app's look. The doubled :root outranks the styles that they bring along. */

:root:root :is(ion-input, ion-textarea) {
  --highlight-height: 0;
  --highlight-color-focused: var(--ink);
  --highlight-color-invalid: var(--ink);
  --placeholder-color: var(--soft-ink);
  --placeholder-opacity: 1;
  min-width: 0;
  min-height: 0;
  font-size: 1rem;
}

:root:root :is(.input-wrapper, .textarea-wrapper) {
  height: auto;
  min-height: 0;
  padding: 0;
}

:root:root :is(.input-control, .textarea-control) {
  gap: 5px;
  min-width: 0;
  padding: 0;
}

:root:root:root :is(ion-input, ion-textarea) .label-text-wrapper {
  position: static;
  max-width: none;
  margin: 0;
  padding: 0;
  transform: none;
  font-weight: 600;
  line-height: 1.4;
}

:root:root :is(ion-input, ion-textarea) .label-text {
  overflow: visible;
  overflow-wrap: anywhere;
  white-space: normal;
}

:root:root:root .unlabelled .label-text-wrapper {
  display: none;
}

:root:root :is(ion-input, ion-textarea) .native-wrapper {
  position: relative;
  width: 100%;
  min-height: var(--control-height);
  margin: 0;
  border: 1px solid var(--outline);
  border-radius: var(--control-radius);
  background: var(--group);
}

:root:root :is(.native-input, .native-textarea),
:root:root :is(ion-textarea, [data-picker]) .native-wrapper::after {
  min-height: calc(var(--control-height) - 2px);
  margin: 0;
  padding: 10px 12px;
  outline: none;
  line-height: 1.4;
}

:root:root :is(ion-input, ion-textarea) .native-wrapper:focus-within {
  outline: 2px solid var(--accent);
  outline-offset: -1px;
}

:root:root :is(ion-input, ion-textarea).ion-invalid .native-wrapper {
  border-color: var(--red);
  outline-color: var(--red);
}

:root:root :is(.input-bottom, .textarea-bottom) {
  padding: 0;
  border: 0;
  font-size: var(--detail);
}

:root:root :is(.input-bottom, .textarea-bottom) > :not(:empty) {
  padding-top: 5px;
}

:root:root:root .helper-text {
  color: var(--soft-ink);
}

:root:root:root .error-text {
  color: var(--red);
  font-weight: 600;
}

:root:root [data-picker] .native-input {
  position: absolute;
  inset: 0;
  opacity: 0;
}

[data-picker] .native-wrapper::after {
  content: var(--shown);
  box-sizing: border-box;
}

/* With a mouse and keys the value is typed into the system's own field, which must then be seen. */
@media (pointer: fine) {
  :root:root [data-picker] .native-input:focus {
    opacity: 1;
  }

  [data-picker] .native-wrapper:focus-within::after {
    visibility: hidden;
  }
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.choices ion-radio {
  --color: var(--outline);
  flex: 1 1 7.5rem;
  width: auto;
  min-width: fit-content;
  min-height: var(--control-height);
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: var(--control-radius);
  background: var(--group);
}

.choices ion-radio:is(.radio-checked, :active) {
  border-color: var(--accent);
  background: var(--accent-wash);
}

ion-checkbox {
  --size: 20px;
  --border-color: var(--outline);
  --checkbox-background: var(--group);
  min-height: 48px;
  padding: 0 14px;
  outline-offset: -3px;
}

.group > * + ion-checkbox {
  border-top: 1px solid var(--hairline);
}

ion-checkbox.ion-invalid {
  --border-color: var(--red);
}

ion-checkbox:active {
  background: var(--accent-wash);
}

:is(ion-radio, ion-checkbox):focus-visible {
  outline: 2px solid var(--accent);
}

:is(ion-radio, ion-checkbox)::part(label) {
  margin-block: 11px;
  margin-inline: 10px 0;
  overflow: visible;
  overflow-wrap: anywhere;
  white-space: normal;
}
