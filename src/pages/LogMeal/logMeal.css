.food-line {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 6px 8px;
}

.food-line > .field {
  position: relative;
  flex: 1 1 4.5rem;
}

.food-line > .field:first-child {
  flex: 3 1 8rem;
}

.food-line > .field > label:has(.visually-hidden) {
  position: absolute;
}

.food-line > .icon-button {
  margin-inline: -6px -10px;
}

/* Level with the inputs, which in the first line stand below their labels. */
.stack:first-child > .food-line > .icon-button {
  margin-top: calc(1.4rem + 5px);
}
