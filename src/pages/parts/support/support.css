.thread {
  display: flex;
  flex-direction: column;
  gap: 10px;
  list-style: none;
}

.message {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  margin-inline-end: 8%;
  padding: 10px 14px 12px;
  border: 1px solid var(--hairline);
  border-radius: var(--group-radius);
  background: var(--group);
  scroll-margin-top: 25vh;
}

.message.own {
  margin-inline: 8% 0;
  background: none;
}

.unread-dot {
  position: absolute;
  top: 6px;
  left: calc(50% + 12px);
  width: 9px;
  height: 9px;
  border-radius: 50%;
  background: var(--accent);
}

.badge.unread {
  border-color: var(--accent-wash);
  background: var(--accent-wash);
  color: var(--accent);
  font-weight: 600;
}
