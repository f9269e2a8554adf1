.food-line {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 6px 8px;
}

.food-line > ion-input {
  flex: 2 1 7.5rem;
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
