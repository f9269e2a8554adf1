.rises {
  display: grid;
  gap: 10px;
  padding: 14px;
}

.rises > * + figcaption {
  border-top: 0;
}

.rises ul {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(5.5rem, 1fr));
  gap: 12px 8px;
  list-style: none;
}

.rises li {
  display: grid;
  grid-template-columns: 100%;
  align-content: start;
}

.rises li > svg {
  width: 100%;
  height: 88px;
  margin-bottom: 6px;
  overflow: visible;
}

.rises .line {
  stroke-width: 1.25;
  opacity: 0.6;
}

.rises :is(strong, .rating) {
  font-size: var(--detail);
}

.rises .rating {
  font-weight: 400;
}

.month-strip {
  --mark: 16px;
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(1.5rem, 1fr));
  gap: 6px 2px;
  list-style: none;
}

.month-strip li {
  position: relative;
  display: grid;
  place-content: start center;
  justify-items: center;
  gap: 2px;
}

.day-profile {
  position: relative;
  color: var(--accent);
}

.day-profile svg {
  display: block;
  width: 100%;
  height: 150px;
}

.day-profile span {
  position: absolute;
  left: 0;
  translate: 0 -100%;
}

.day-profile-times {
  display: flex;
  justify-content: space-between;
}
