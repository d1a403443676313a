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

/* Two to a row, where their words fit. */
.download-pairs {
  display: flex;
  flex-wrap: wrap;

  > .choice {
    flex: 1 1 auto;
    gap: 12px;
    min-width: calc(50% - 4px);
    padding-inline-end: 8px;
  }
}

.download-scope {
  padding-bottom: 16px;
  border-bottom: 1px solid var(--hairline);
}

.download-pick {
  color: var(--accent);
  font-weight: 600;

  .icon {
    margin-inline: -2px;
  }
}

.download-section {
  position: relative;
  display: flex;
  align-items: center;
  width: 100%;

  .field-control {
    padding-inline-end: var(--target);
    appearance: none;
    font-family: inherit;
    text-overflow: ellipsis;
  }

  .icon {
    position: absolute;
    right: 14px;
    pointer-events: none;
  }
}

.download-lesser {
  gap: 6px;

  @media (width >= 640px) {
    padding-inline: 12px;
  }

  @media (width < 640px) {
    > :last-child {
      display: none;
    }
  }
}

.roll-strip {
  display: grid;
  grid-template-columns: repeat(5, 1fr);
  gap: 4px;

  > * {
    position: relative;
    aspect-ratio: 1;
    border-radius: var(--radius-thumbnail);
  }
}

.roll-before {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  color: var(--muted);
  font-size: var(--type-row);

  .button {
    margin-inline: -12px;
  }

  p {
    margin-inline-end: 24px;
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
