.period-chart {
  display: grid;
  gap: 18px;
  padding-bottom: 14px;
  border-bottom: 1px solid var(--hairline);
  list-style: none;
}

.period-chart li {
  display: grid;
  gap: 5px;
}

.day-tally,
.recalled {
  position: relative;
  display: grid;
}

.day-tally {
  --mark: 20px;
  grid-template-columns: repeat(28, 1fr);
  justify-items: center;
}

.day-tally .day-mark {
  display: block;
  width: calc(100% - 2px);
}

.recalled {
  height: 20px;
}

/* Hatched, as it is remembered rather than counted. Its other headaches fill half the height, like their marks. */
.recalled::before,
.recalled span {
  position: absolute;
  inset: 0 auto 0 0;
  border: 1px solid var(--migraine);
  border-radius: 2px;
  background: repeating-linear-gradient(135deg, var(--migraine) 0 2px, var(--group) 2px 5px);
}

.recalled::before {
  content: "";
  z-index: 1;
  width: var(--baseline);
  box-sizing: border-box;
}

.recalled span {
  top: 50%;
}

.recalled::after,
.day-tally[data-compared="true"]::after {
  content: "";
  position: absolute;
  z-index: 2;
  inset: -4px auto -4px calc(var(--baseline) - 1px);
}

.baseline-key,
.recalled::after,
.day-tally[data-compared="true"]::after {
  border-left: 2px solid var(--ink);
}

.baseline-key {
  height: 16px;
}

.preventive-change {
  padding-left: 8px;
  border-left: 3px solid var(--accent);
  font-size: var(--detail);
}
