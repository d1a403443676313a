.files-header {
  min-width: 0;

  p {
    margin-top: 6px;
    font-size: var(--type-row);
  }
}

.folder {
  .files-header {
    padding: 0 var(--inset) 12px;
  }

  .toolbar {
    margin-bottom: 4px;
    padding-block: 6px;
  }

  /* With only folders there is no layout to choose, and Download has the row to itself. */
  @media (width < 640px) {
    .toolbar-start:empty + .toolbar-end {
      grid-column: 1 / -1;

      > .button {
        flex: 1;
      }
    }

    .toolbar-start:empty {
      display: none;
    }
  }

  @media (width < 360px) {
    .toolbar-end > .button {
      padding-inline: 16px;

      .icon {
        display: none;
      }
    }
  }
}

.folder-path {
  display: flex;
  flex-wrap: wrap;
  gap: 0 6px;
  margin-top: -12px;

  button {
    display: flex;
    align-items: center;
    gap: 6px;
    max-width: 100%;
    min-height: var(--target);
    color: var(--accent);
    font-size: var(--type-row);
    text-align: start;

    &:is(:hover, :active) {
      color: var(--text);
    }
  }
}

.folder-cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(240px, 100%), 1fr));
  gap: 8px 12px;
  margin-bottom: 16px;

  button {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    gap: 0 12px;
    padding: 10px 16px 10px 10px;
    border-radius: 18px;
    background: var(--card);
    text-align: start;
    transition: scale 0.2s var(--spring);

    &:hover {
      box-shadow: inset 0 0 0 1px var(--hairline);
    }

    &:active {
      scale: 0.98;
    }
  }

  bdi {
    font-size: var(--type-row);
    font-weight: 600;
  }
}

.folder-icon {
  position: relative;
  grid-row: span 2;
}

.layout-switch {
  display: flex;
  border-radius: var(--radius-pill);
  background: var(--wash);
  color: var(--muted);

  button {
    border: 3px solid transparent;
  }

  .icon {
    scale: 0.85;
  }

  [aria-pressed='true'] {
    background: var(--accent) padding-box;
    color: var(--on-accent);
  }
}

.file-page {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: center;
  gap: 20px 32px;
}

.file-print {
  position: relative;
  display: block;
  width: min(100%, max(280px, 100svh - 330px) * var(--aspect));
  aspect-ratio: var(--aspect);
  margin-inline: auto;
  overflow: hidden;
  border-radius: var(--radius-thumbnail);
  cursor: zoom-in;
}

.file-actions {
  display: flex;
  gap: 8px;

  &:empty {
    display: none;
  }
}

@media (width < 640px) {
  .file-actions {
    flex-direction: column-reverse;
  }

  .file-actions > .button {
    min-height: 52px;
    border-radius: var(--radius-button);
    font-size: var(--type-body);
  }
}

@media (width >= 640px) {
  .file-page {
    grid-template-columns: minmax(0, 1fr) auto;

    > .file-actions {
      grid-area: 1 / 2;
    }
  }

  .file-mat,
  .file-stage {
    grid-column: span 2;
  }

  .file-mat {
    padding: 32px;
    border-radius: var(--radius-card);
    background: var(--card);
  }
}

.file-stage {
  position: relative;
  min-height: min(62svh, 100vw);
  overflow: hidden;
  border-radius: var(--radius-card);
  background: var(--card);

  &:has(.viewer-pdf) {
    min-height: max(320px, 100svh - 270px);
    background: var(--wash);
  }

  &:has(video) {
    background: #000;
  }
}
