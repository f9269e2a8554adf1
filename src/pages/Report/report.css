.week {
  display: grid;
  grid-template-columns: repeat(7, 11px);
  gap: 3px;
}

.week span {
  height: 20px;
  border: 1px dashed var(--outline);
  border-radius: 2px;
}

.week .observed {
  border: 0;
  background: var(--hairline);
}

.week .hurt {
  border: 0;
  background: var(--migraine);
}
