.checkbox-label {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding-block: 8px;
  cursor: pointer;
  font-size: var(--type-row);
  line-height: 1.3;
  overflow-wrap: anywhere;
  touch-action: manipulation;
  user-select: none;

  .icon {
    color: var(--accent);
  }

  &:active {
    opacity: 0.7;
  }
}

.pdf-below {
  .checkbox-labels {
    overflow: hidden;
    border-radius: var(--radius-button);
    background: var(--card);
  }

  .checkbox-label {
    padding-inline: 16px;
  }

  .checkbox-label + .checkbox-label {
    border-top: 1px solid var(--hairline);
  }

  .checkbox-label-current {
    background: var(--wash);
  }
}

.answer-list {
  font-size: var(--type-row);

  h3 {
    font-weight: 600;
  }

  dl,
  dd {
    margin: 0;
  }

  dl > div {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 0 16px;
    padding-block: 10px;
    overflow-wrap: anywhere;
  }

  dl > div + div {
    border-top: 1px solid var(--hairline);
  }

  dd:not(.muted) {
    font-weight: 600;
  }
}
