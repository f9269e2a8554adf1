.legal-links {
  display: flex;
  flex-wrap: wrap;
  column-gap: 20px;
}

.legal-links a {
  display: flex;
  align-items: center;
  min-height: 44px;
  overflow-wrap: anywhere;
}

.legal-links a:active {
  background: var(--accent-wash);
}
