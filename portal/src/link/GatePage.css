.message-from {
  color: var(--accent);
  font-size: var(--type-row);
  font-weight: 600;
}
