.finding {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 11px 14px;
}

.finding > .row-text {
  flex-basis: 10rem;
}

.finding-picture {
  width: 88px;
  height: 60px;
  color: var(--accent);
}

.marks :is(circle, path:not(.baseline)) {
  fill: currentColor;
}
