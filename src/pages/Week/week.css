/* The answers are steps of one scale, which only a single column shows. */
.scale .choices ion-radio {
  flex-basis: 100%;
}

.habit {
  display: flex;
  gap: 10px;
  padding: 11px 14px;
}

.habit > .icon {
  flex: none;
  color: var(--accent);
  font-size: 22px;
}
