.intensities {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 8px;
  margin-top: 8px;
}

.intensities .chip {
  min-height: 64px;
  padding: 0;
  color: var(--migraine);
  font-size: var(--title);
  font-weight: 600;
}

.intensities .chip[aria-pressed="true"] {
  border-color: var(--migraine);
  background: var(--migraine);
  color: var(--on-accent);
}
