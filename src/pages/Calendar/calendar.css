.month-picker {
  display: flex;
  align-items: center;
  margin: -8px -8px -14px;
}

.month-picker h2 {
  flex: 1;
  text-align: center;
}

/* Seven days share the width, so their text grows only as far as it fits. */
.month-grid {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  padding: 8px 0 4px;
  text-align: center;
}

.month-grid > * {
  font-size: min(var(--detail), 6vw);
}

.month-grid button {
  --mark: 22px;
  display: grid;
  grid-template-rows: auto 22px 7px;
  justify-items: center;
  gap: 2px;
  padding: 4px 0;
  border: 0;
  border-radius: var(--control-radius);
  background: none;
  outline-offset: -2px;
  cursor: pointer;
}

.month-grid button:disabled {
  color: var(--outline);
  cursor: default;
}

.month-grid button:active:enabled,
.month-grid button[aria-current] {
  background: var(--accent-wash);
}

/* Part of the picture: as text it would join the day's number, which is what voice control calls the button. */
.month-grid [data-intensity]::after {
  content: attr(data-intensity);
  font-size: 13px;
  font-weight: 600;
  line-height: 1;
}

.day-extras {
  display: flex;
  align-items: center;
  gap: 3px;
}

/* On a narrow phone the days need the gutters too, to stay as wide as a thumb. */
@media (max-width: 350px) {
  .group:has(> .month-grid) {
    margin-inline: -12px;
  }
}
