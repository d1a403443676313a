.pick-button {
  display: grid;
  flex: none;
  place-items: center;
  min-width: var(--target);
  min-height: var(--target);
  padding-inline: 6px;
  border-radius: var(--radius-pill);
  outline-offset: -4px;

  /* A tile contains its layout, so this is fixed to the tile's corner. */
  :is(.grid-grid, .grid-cards) .tile & {
    position: fixed;
    inset: 2px auto auto 2px;
  }

  &:disabled {
    cursor: default;
  }

  &:enabled:active .pick-face {
    scale: 0.85;
  }

  &[aria-pressed='true'] .pick-face {
    background: var(--accent);
    color: var(--on-accent);
  }
}

.pick-face {
  display: flex;
  align-items: center;
  padding: 5px;
  border: 1.5px solid #fff;
  border-radius: var(--radius-pill);
  background: rgb(0 0 0 / 34%);
  color: rgb(255 255 255 / 55%);
  transition:
    scale 0.2s var(--spring),
    background-color 0.15s;
}

.pick-initials {
  padding-inline: 3px 5px;
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1;
  white-space: nowrap;
}

.grid-list .tile:has(.pick-button) .tile-caption {
  padding-inline-end: calc(3.5 * var(--target));
}
