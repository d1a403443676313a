.download-choices {
  display: grid;
  gap: 8px;

  &:first-child {
    margin-top: 8px;
  }

  .choice-text > :first-child {
    font-weight: 600;
  }
}

.download-scope {
  grid-template-columns: repeat(auto-fit, minmax(9.5rem, 1fr));
  padding-bottom: 16px;
  border-bottom: 1px solid var(--hairline);

  > :nth-last-child(3) {
    grid-column: 1 / -1;
  }
}

.download-ring {
  .icon {
    scale: 0.6;
  }

  &::after {
    position: absolute;
    inset: 8px;
    border-radius: 50%;
    background: conic-gradient(var(--accent) var(--done), var(--hairline) 0);
    content: '';
    mask: radial-gradient(closest-side, transparent calc(100% - 3px), #000 calc(100% - 2px));
  }
}

.transfer {
  display: grid;
  gap: 12px;
}

.transfer-summary {
  display: flex;
  align-items: center;
  gap: 12px;
}

.transfer-words {
  flex: 1;
  font-size: var(--type-row);
  overflow-wrap: anywhere;

  bdi {
    font-weight: 600;
  }

  p {
    font-variant-numeric: tabular-nums;
  }
}
