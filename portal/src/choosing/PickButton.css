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
  padding: 3px;
  border: 1.5px solid #fff;
  border-radius: var(--radius-pill);
  background: rgb(0 0 0 / 16%);
  box-shadow: 0 0 3px rgb(0 0 0 / 45%);
  color: transparent;
  transition:
    scale 0.2s var(--spring),
    background-color 0.15s;
}

/* Away from a tile's corner, an empty ring would not say what it is for. */
:is(dialog .pick-button, .pick-button:hover)[aria-pressed='false'] .pick-face {
  color: rgb(255 255 255 / 70%);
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
