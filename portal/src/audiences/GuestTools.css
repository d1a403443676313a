/* A tile contains its layout, so this is fixed to the tile's corner. A list's tick has the left one. */
.hide-button.photo-button-tile {
  position: fixed;
  inset: 2px 2px auto auto;

  .review-badges ~ & {
    top: 30px;
  }
}

.icon-button.hide-button.photo-button-tile[aria-pressed='true'] .icon {
  /* The disc is white under every theme. */
  color: #201d1a;
}

.icon-button.hide-button.photo-button-lightbox[aria-pressed='true'] {
  background: #fff;
  color: #201d1a;
}

.tile:has(.hide-button:not(.hide-quiet)) .tile-caption {
  padding-inline-end: calc(3 * var(--target));
}

@media (hover: hover) {
  .tile:has(.hide-button) .tile-caption {
    padding-inline-end: calc(3 * var(--target));
  }

  :is(.tile, .grid-heading):not(:hover) .hide-quiet:not(:focus-visible) {
    opacity: 0;
  }
}

@media (hover: none) {
  :is(.tile, .grid-heading) .hide-quiet {
    display: none;
  }
}

.grid-heading:has(.hide-section) {
  padding-inline: calc(var(--target) + 8px);
}

.icon-button.hide-section {
  position: absolute;
  inset-inline-end: 4px;
  color: var(--muted);

  &[aria-pressed='true'] {
    background: var(--text);
    color: var(--page);
  }
}

.guest-link {
  display: grid;
  justify-items: center;
  gap: 12px;
  text-align: center;

  .qr-code {
    width: 220px;
    max-width: 100%;
    border-radius: var(--radius-button);
  }

  p {
    overflow-wrap: anywhere;
    user-select: all;
  }
}
