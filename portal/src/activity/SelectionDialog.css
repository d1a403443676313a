.selection-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(clamp(88px, 18vw, 128px), 1fr));
  gap: 6px;
}

.selection-photo {
  position: relative;
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: var(--radius-thumbnail);
  background: var(--wash);
  content-visibility: auto;
  transition:
    scale 0.2s var(--spring),
    opacity 0.2s;

  input {
    position: absolute;
    inset: 0;
    z-index: 1;
    width: 100%;
    height: 100%;
    margin: 0;
    border-radius: inherit;
    outline-offset: -3px;
    appearance: none;
    cursor: pointer;
  }

  &:has(input:not(:checked)) {
    opacity: 0.45;
    scale: 0.94;

    .selection-tick {
      background: var(--scrim);
      color: transparent;
    }
  }
}

.selection-tick {
  position: absolute;
  inset: auto 6px 6px auto;
  display: flex;
  align-items: center;
  padding: 3px;
  border: 1.5px solid #fff;
  border-radius: var(--radius-pill);
  background: var(--accent);
  color: var(--on-accent);
}

.selection-photo .selection-enlarge {
  position: absolute;
  inset: 0 auto auto 0;
  z-index: 2;
  padding: 0 8px 8px 0;
  outline-offset: -3px;
  color: #fff;

  .icon {
    box-sizing: content-box;
    padding: 7px;
    border-radius: var(--radius-pill);
    background: var(--scrim);
    scale: 0.72;
  }
}

.selection-tools {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  &:empty {
    display: none;
  }
}

.selection-footer {
  display: grid;
  flex: 1;
  gap: 10px;
  text-align: center;
}

.selection-advice {
  font-size: var(--type-row);
  font-weight: 600;
}

.selection-note {
  margin: 0;
  padding: 12px 14px;
  border-radius: var(--radius-button);
  background: var(--wash);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
