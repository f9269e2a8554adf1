.lesson-text {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.85em;
  font-size: 1.0625rem;
  font-variant-numeric: normal;
  line-height: 1.55;
}

.lesson-text h3 {
  margin-top: 0.6em;
  font-size: var(--title);
}

.lesson-text > :is(ul, ol) {
  display: grid;
  gap: 0.4em;
  padding-left: 1.3em;
}

.lesson-text figure {
  display: grid;
  gap: 10px;
  padding: 14px;
  border: 1px solid var(--hairline);
  border-radius: var(--group-radius);
  background: var(--group);
  font-size: var(--detail);
  line-height: 1.4;
}

.bar-label {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 12px;
}

.bar-label > span {
  flex: 1 1 9rem;
}

.figure-bar {
  height: 10px;
  margin-top: 4px;
  border-radius: 2px;
  background: var(--accent);
}

.lesson-text svg {
  color: var(--accent);
  overflow: visible;
}

.figure-curves {
  margin-bottom: -18px;
}

.figure-curves > svg {
  overflow: hidden;
}

.figure-key {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 16px;
  list-style: none;
}

.figure-key svg {
  width: 28px;
  margin-right: 8px;
  vertical-align: middle;
}

.question .choices ion-radio {
  flex-basis: 100%;
}

.question [role="status"] p {
  margin-top: 10px;
}

.locked-lesson {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 11px 14px;
  color: var(--soft-ink);
}

.locked-lesson .icon {
  font-size: 20px;
}

/* A DOI has no place to break. */
.sources {
  overflow-wrap: anywhere;
}
