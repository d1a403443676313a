.brand-links:not(:empty) {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 24px;
  margin-bottom: 12px;
  font-size: 0.875rem;
  font-weight: 500;

  > * {
    display: flex;
    align-items: center;
    gap: 5px;
    min-height: var(--target);
    color: var(--text);
    text-decoration: none;
  }

  .icon {
    color: var(--muted);
  }

  a:is(:hover, :active) {
    text-decoration: underline var(--accent);
    text-underline-offset: 4px;
  }
}
