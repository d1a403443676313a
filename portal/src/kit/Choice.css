.choice {
  display: flex;
  align-items: center;
  gap: 14px;
  min-height: 52px;
  padding: 10px 16px;
  border-radius: var(--radius-button);
  box-shadow: inset 0 0 0 1px var(--hairline);
  cursor: pointer;
  font-size: var(--type-row);
  text-align: start;
  transition: box-shadow 0.15s;

  &:active {
    background: var(--wash);
  }

  &:has(:checked) {
    box-shadow: inset 0 0 0 1.5px var(--accent);
  }

  &:has(:disabled) {
    cursor: default;
    opacity: 0.5;
  }

  input {
    flex: none;
    width: 20px;
    height: 20px;
    margin: 0;
    accent-color: var(--accent);
  }
}

/* Forced colours drop backgrounds, so there the browser draws its own marks. */
@media (forced-colors: none) {
  .choice input {
    display: grid;
    border: 1.5px solid var(--muted);
    border-radius: 6px;
    appearance: none;
    cursor: inherit;

    &:checked {
      border-color: var(--accent);
      background: var(--accent);
    }

    &:checked::before {
      content: '';
      background: var(--on-accent);
      clip-path: polygon(14% 54%, 23% 45%, 40% 62%, 77% 22%, 86% 31%, 40% 80%);
    }

    &[type='radio'] {
      border-radius: 50%;
    }

    &[type='radio']::before {
      clip-path: circle(4px);
    }
  }
}

.choice-text {
  display: grid;
  overflow-wrap: anywhere;
}
