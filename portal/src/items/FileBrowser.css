.layout-list {
  --content-width: 880px;
}

/* As padding, this centres the content of something that runs from edge to edge. */
.layout-list,
.layout-grid,
.layout-cards {
  --inset: max(var(--gutter), (100% - var(--content-width)) / 2);
}

.browser {
  scroll-margin-top: var(--banner-height);
}

.browser-body {
  padding: 0 var(--inset);
}

.toolbar {
  position: sticky;
  z-index: var(--layer-sticky);
  top: var(--banner-height);
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  padding: 0 var(--inset);
  background: var(--page);
  font-size: var(--type-row);
}

.toolbar-start,
.toolbar-end {
  display: flex;
  grid-row: 1;
  align-items: center;
  min-height: 52px;
}

.toolbar-end {
  grid-column: -2;
  justify-content: end;
  gap: 2px;

  > .icon-button:last-of-type {
    margin-inline-end: -10px;
  }
}

.toolbar-sections {
  position: relative;
  display: flex;
  grid-column: 1 / -1;
  margin-inline: calc(-1 * var(--gutter));
  padding-inline: 6px;
  overflow-x: auto;
  border-top: 1px solid var(--hairline);
  scrollbar-width: none;

  button {
    flex: none;
    min-width: var(--target);
    max-width: min(360px, 80vw);
    min-height: var(--target);
    padding-inline: 10px;
    outline-offset: -4px;
    color: var(--muted);
    font-size: 0.75rem;
    font-weight: 500;
    letter-spacing: 0.12em;
    text-transform: uppercase;

    &:is(:hover, :active) {
      color: var(--text);
    }
  }

  [aria-current='true'] {
    color: var(--text);
    text-decoration: underline 1.5px var(--accent);
    text-underline-offset: 8px;
  }
}

.tool-label {
  display: none;
}

@media (width >= 640px) {
  .tool-button {
    gap: 8px;
    padding-inline: 12px;
  }

  .tool-label {
    display: inline;
  }
}

@media (width >= 1000px) {
  .toolbar:has(.toolbar-sections) {
    grid-template-columns: minmax(max-content, 1fr) minmax(0, auto) minmax(max-content, 1fr);

    .toolbar-start {
      justify-self: start;
    }
  }

  .toolbar-sections {
    grid-area: 1 / 2;
    gap: 8px;
    margin-inline: 24px;
    border: 0;
  }
}
