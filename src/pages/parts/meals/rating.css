.green {
  color: var(--green);
}

.amber {
  color: var(--amber);
}

.red {
  color: var(--red);
}

.rating {
  font-weight: 600;
}

.shape {
  width: 0.75em;
  height: 0.75em;
  margin-right: 0.4em;
  fill: currentColor;
}

.result {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 10px;
}

.result > .row-text {
  flex-basis: 7rem;
  gap: 0;
}

.curve > svg {
  display: block;
  width: 96px;
  overflow: visible;
}

.rated-meal {
  display: flex;
  gap: 10px;
  padding: 11px 14px;
  content-visibility: auto;
  contain-intrinsic-size: auto 6rem;
}

.rank {
  position: relative;
  flex: none;
  min-width: 1.2rem;
  padding-top: 0.1rem;
  color: var(--soft-ink);
  font-size: var(--detail);
}
