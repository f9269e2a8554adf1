.plan-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding-left: 2px;
}

.plan-heading > :first-child {
  margin-right: auto;
}

.day-buttons {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 4px;
}

.day-buttons .chip {
  display: grid;
  padding: 5px 0;
  border-color: var(--hairline);
  font-size: min(0.8125rem, 3.8vw);
  line-height: 1.25;
}

.day-buttons strong {
  font-size: 1.25em;
}

.day-buttons [aria-current] strong {
  text-decoration: underline 2px;
  text-underline-offset: 3px;
}

.serving {
  display: flex;
  align-items: center;
}

.serving > .row {
  min-width: 0;
  padding: 9px 0 9px 12px;
}

/* The row's end belongs to the button for another dish. */
.serving .chevron {
  display: none;
}

.serving > .icon-button {
  font-size: 21px;
}

.dish-heading {
  display: flex;
  flex-wrap: wrap-reverse;
  align-items: center;
  gap: 12px;
  container-type: inline-size;
}

/* The picture moves above a name whose longest word does not fit beside it. */
.dish-heading .row-text {
  flex-basis: min-content;
}

/* Names of dishes have the app's longest words. */
.dish-heading .headline {
  font-size: min(var(--headline), 8cqi);
}

.dish-heading .dish-picture {
  width: 92px;
  height: 92px;
  stroke-width: 0.9;
}

.to-buy input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
}

.to-buy .spread {
  flex: 1;
  overflow-wrap: anywhere;
}

.to-buy :checked + .spread {
  color: var(--soft-ink);
  text-decoration: line-through;
}

.swap {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 12px;
}

.swap > .row-text {
  flex-basis: 9rem;
}

.swap .badge {
  align-self: start;
}

.swap-curves {
  width: 88px;
  height: 48px;
}
