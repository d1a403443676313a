.filter-tabs {
  display: flex;
  flex: 1;
  align-items: center;
  min-width: 0;

  [role='group'] {
    --space: clamp(6px, 1.4vw, 11px);
    display: flex;
    flex: 1;
    margin-inline-start: calc(-1 * var(--space));
    overflow-x: auto;
    scrollbar-width: none;

    button {
      min-height: var(--target);
      padding: 0 var(--space);
      border: 0;
      outline-offset: -3px;
      background: none;
      color: var(--muted);
      font: inherit;
      font-size: clamp(var(--type-detail), 3.6vw, var(--type-row));
      white-space: nowrap;
      cursor: pointer;

      &:is(:hover, :active, [aria-pressed='true']) {
        color: var(--text);
      }

      &[aria-pressed='true'] {
        font-weight: 600;
      }
    }
  }
}

@media (width < 480px) {
  .filter-unused:not([aria-pressed='true']) {
    display: none;
  }

  /* A fourth filter would be out of sight, so the tools move down beside the sections. */
  .toolbar:has(.filter-tabs-many) {
    .toolbar-start {
      grid-column: 1 / -1;
      margin-inline-end: -10px;
    }

    .toolbar-end {
      grid-row: 2;
      min-height: var(--target);
    }

    .toolbar-sections {
      grid-area: 2 / 1;
      margin-inline-end: 0;
      border-color: transparent;
    }
  }
}

/* Three filters need the slideshow button's room, and the lightbox has one too. */
@media (width < 380px) {
  .toolbar:has(.filter-tabs [role='group'] > :nth-child(n + 3):not(.filter-unused))
    .slideshow-button {
    display: none;
  }
}
