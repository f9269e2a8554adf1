.food-line {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 6px 8px;
}

.food-line > ion-input {
  flex: 2 1 6.5rem;
}

.food-line > ion-input:first-child {
  flex: 3 1 8.5rem;
}

.food-line > .icon-button {
  margin-inline: -6px -10px;
}

/* Level with the inputs, which in the first line stand below their labels. */
.stack:first-child > .food-line > .icon-button {
  margin-top: calc(1.4rem + 5px);
}

/* A line of small print to the eye, and a full-height target to the thumb. */
.taken-as {
  align-self: flex-start;
  min-height: var(--control-height);
  margin-block: -8px 0;
  padding: 0 2px;
  border: 0;
  background: none;
  text-align: start;
  cursor: pointer;
}

.taken-as span {
  color: var(--accent);
  text-decoration: underline;
}

.taken-as:active span {
  background: var(--accent-wash);
}
