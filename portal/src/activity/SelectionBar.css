.selection-bar {
  position: fixed;
  inset: auto 0 max(20px, env(safe-area-inset-bottom));
  z-index: var(--layer-floating);
  display: flex;
  gap: 8px;
  align-items: center;
  width: fit-content;
  max-width: calc(100% - 16px);
  margin-inline: auto;
  padding: 6px 6px 6px 20px;
  border-radius: var(--radius-sheet);
  background: var(--page);
  box-shadow:
    0 0 0 1px var(--hairline),
    var(--shadow);
  font-size: var(--type-row);
  font-variant-numeric: tabular-nums;
  animation: rise 0.3s var(--spring);

  > .icon {
    color: var(--accent);
  }

  > p {
    margin-inline-end: 10px;
  }

  > .button {
    flex: none;
  }
}

.mode-bar {
  outline: 0;
}

:root:has(.mode-bar) :is(.selection-bar:not(.mode-bar), .approval-bar, .toolbar-end > button) {
  display: none;
}

.list-switch {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--target);
  line-height: 1.25;
  text-align: start;

  &:active {
    opacity: 0.6;
  }
}

/* In ems, for large text as well as small phones. The list of lists gives the date too. */
@media (width < 22em) {
  .list-due {
    display: none;
  }
}

.list-name {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 8px;
  font-weight: 600;

  .detail {
    display: flex;
    align-items: center;
    gap: 3px;
    font-weight: 400;
  }
}
