.coverage {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  padding: 10px 14px;
}

.coverage > :first-child {
  min-width: 6.5em;
}

.coverage > :last-child {
  min-width: 5em;
  text-align: end;
}

.coverage .hours {
  flex: 1 1 3rem;
  height: 8px;
  border-radius: 2px;
  background: var(--hairline);
  overflow: hidden;
}

.coverage .hours span {
  display: block;
  height: 100%;
  background: var(--accent);
}
