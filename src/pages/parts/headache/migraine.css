.intensities {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(3rem, 14%), 1fr));
  gap: 8px;
  margin-block: 6px 3px;
}

.intensities .chip {
  min-height: 56px;
  padding: 0;
  color: var(--migraine);
  font-size: var(--title);
  font-weight: 600;
}

.intensities .chip.toggle[aria-pressed="true"] {
  border-color: var(--migraine);
  background: var(--migraine);
}

.chips.symptoms {
  margin-top: 3px;
}

.day-details:empty {
  position: absolute;
}

.attack-marks:empty {
  display: none;
}
