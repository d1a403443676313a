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
    max-width: 240px;
    min-height: var(--target);
    color: var(--muted);
    font-size: var(--type-row);

    &:is(:hover, :active) {
      color: var(--accent);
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
    background: var(--card) padding-box;
    color: var(--accent);
  }
}

.file-heading {
  display: grid;
  align-items: center;
  gap: 16px 32px;
  margin-bottom: 8px;

  @media (width >= 640px) {
    grid-template-columns: minmax(0, 1fr) auto;
  }
}

.file-print {
  position: relative;
  width: min(100%, 72svh * var(--aspect));
  aspect-ratio: var(--aspect);
  margin-inline: auto;
  overflow: hidden;
  border-radius: var(--radius-thumbnail);
  cursor: zoom-in;
}

.file-stage {
  position: relative;
  min-height: min(62svh, 100vw);
  overflow: hidden;
  border-radius: var(--radius-card);
  background: var(--card);

  &:has(.viewer-pdf) {
    min-height: max(320px, 100svh - 250px);
    background: var(--wash);
  }

  &:has(video) {
    background: #000;
  }
}
