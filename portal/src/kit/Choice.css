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

.choice-text {
  display: grid;
  overflow-wrap: anywhere;
}
