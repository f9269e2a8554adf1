.overlay {
  display: block;
  width: 100%;
  height: 100%;
  overflow: visible;
}

.line.dashed {
  stroke-dasharray: 5 5;
}

.curves {
  display: grid;
  grid-template-rows: 130px auto auto;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}

.curves .overlay .line {
  stroke-width: 2.25;
}

.curves .axis {
  display: flex;
  justify-content: space-between;
}

.curves figcaption {
  display: grid;
  gap: 4px;
}

.curves .key {
  display: flex;
  align-items: baseline;
  gap: 8px;
}

.curves .key > svg {
  flex: none;
  width: 24px;
  height: 8px;
}

.range {
  display: grid;
  gap: 6px;
}

.range-track {
  position: relative;
  height: 18px;
  margin-top: 2px;
  background:
    linear-gradient(var(--green) 0 0) left bottom / calc(33.3% - 2px) 3px no-repeat,
    linear-gradient(var(--amber) 0 0) center bottom / calc(33.3% - 2px) 3px no-repeat,
    linear-gradient(var(--red) 0 0) right bottom / calc(33.3% - 2px) 3px no-repeat;
}

.range-track > span {
  position: absolute;
  top: 0;
  height: 12px;
  border-radius: 6px;
}

.range-track .likely {
  min-width: 12px;
  max-width: 100%;
  background: var(--accent-wash);
  box-shadow: inset 0 0 0 1px var(--accent);
}

.range-track .typical {
  width: 12px;
  translate: -50%;
  background: var(--accent);
}

.range-names {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  font-size: min(0.8125rem, 3.6vw);
  text-align: center;
}

.after-a-pause {
  animation: held-back 1.2s step-end;
}
