.approval-bar {
  position: fixed;
  z-index: var(--layer-floating);
  inset: auto 0 max(16px, env(safe-area-inset-bottom));
  display: flex;
  align-items: center;
  gap: 10px;
  width: fit-content;
  max-width: calc(100% - 24px);
  margin-inline: auto;
  padding: 6px 6px 6px 18px;
  border-radius: var(--radius-pill);
  box-shadow:
    0 0 0 1px var(--hairline),
    var(--shadow);
  font-size: var(--type-row);
  font-variant-numeric: tabular-nums;
  font-weight: 600;

  > .icon {
    color: var(--success);
  }

  .button {
    margin-inline-start: 8px;
  }

  .gallery:has(.selection-bar) & {
    translate: 0 -68px;
  }
}

.reviewers {
  display: grid;
  gap: 16px;
  margin: 4px 0;
  padding: 0;
  font-size: var(--type-row);

  li {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: baseline;
    gap: 2px 12px;
  }

  bdi {
    font-weight: 600;
  }

  p {
    grid-column: span 2;
  }
}

.updated-news {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding-bottom: 8px;
  font-size: var(--type-row);

  .button {
    flex: none;
    margin-inline-end: -12px;
  }
}
