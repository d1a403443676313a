.selection-bar.picking-bar {
  gap: 2px;
  padding-inline-start: 6px;
}

/* A tile contains its layout, so this covers just the tile. */
.tile-tick {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: start;
  padding: 8px;
  outline-offset: -4px;

  .icon {
    box-sizing: content-box;
    padding: 4px;
    border: 1.5px solid #fff;
    border-radius: 50%;
    background: rgb(0 0 0 / 34%);
    color: transparent;
    transition: scale 0.2s var(--spring);
  }

  &:active .icon {
    scale: 0.85;
  }

  &[aria-checked='true'] .icon {
    background: var(--accent);
    color: var(--on-accent);
  }

  .grid-grid &[aria-checked='true'] {
    box-shadow:
      inset 0 0 0 3px var(--accent),
      inset 0 0 0 5px var(--page);
  }

  .grid-list & {
    align-items: center;
    justify-content: end;
  }
}
