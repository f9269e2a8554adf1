.eyebrow {
  color: var(--accent);
  font-size: var(--detail);
  font-weight: 600;
}

h3.eyebrow {
  padding: 14px 14px 6px;
}

.menu > .row strong {
  font-size: var(--title);
  letter-spacing: -0.01em;
  line-height: 1.2;
}

.swap {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 12px;
}

.swap > .row-text {
  flex-basis: 9rem;
}

.swap .badge {
  align-self: start;
}

.swap-curves {
  width: 88px;
  height: 48px;
}
