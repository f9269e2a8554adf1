.low-advice > :first-child {
  gap: 0;
  padding-bottom: 0;
}

.low-advice[data-urgent] {
  border: 2px solid var(--red);
}

.low-advice[data-urgent] :is(h3, li) {
  font-size: min(1.125rem, 9vw);
}

.low-advice[data-urgent] :is(h2, .emergency) {
  color: var(--red);
  font-weight: 600;
}

.low-advice ol:has(> :only-child) {
  padding: 0;
  list-style: none;
}
