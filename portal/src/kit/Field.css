.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
  text-align: start;
}

.field-label {
  font-size: var(--type-row);
  font-weight: 600;
}

.field-control {
  width: 100%;
  min-height: 52px;
  padding: 13px 16px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-button);
  background: var(--card);
  color: var(--text);
  /* Below 16px, iOS zooms the page when a field takes focus. */
  font-size: var(--type-body);
  resize: none;

  &::placeholder {
    color: var(--muted);
  }

  &:focus-visible {
    outline-offset: -1px;
  }

  &[aria-invalid='true'] {
    border-color: var(--danger);
    outline-color: var(--danger);
  }

  &[autocomplete='one-time-code'] {
    font-size: var(--type-title);
    font-variant-numeric: tabular-nums;
    font-weight: 600;
    letter-spacing: 0.4em;
    line-height: 1.2;
    text-align: center;
    text-indent: 0.4em;
  }
}

.field-error {
  color: var(--danger);
  font-size: var(--type-row);
}
