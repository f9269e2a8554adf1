.column.welcome {
  max-width: 28rem;
  padding-top: calc(var(--ion-safe-area-top, 0px) + min(7vh, 56px));
}

.welcome .motif {
  width: 190px;
  margin-bottom: 12px;
}
