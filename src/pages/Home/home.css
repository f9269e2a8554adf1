.days {
  display: flex;
  gap: 4px;
}

.days span {
  flex: 1;
  height: 8px;
  border-radius: 2px;
  background: var(--hairline);
}

.days:not(.weeks) span:nth-child(8),
.weeks span:nth-child(4n + 5) {
  margin-left: 6px;
}

.days .reached {
  background: var(--accent);
}

.tally {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
  color: var(--soft-ink);
  font-size: var(--detail);
}

.tally strong {
  color: var(--ink);
  font-size: 1rem;
}

.group.next > * {
  border-top: 0;
}

.cell.taken {
  flex-flow: row wrap;
  align-items: center;
}

.cell.taken .row-text {
  flex-basis: 9rem;
}
