/* A tile contains its layout, so this is fixed to the tile's corner. A list's tick has the left one. */
.hide-button.photo-button-tile {
  position: fixed;
  inset: 2px 2px auto auto;

  .review-badges ~ & {
    top: 30px;
  }
}

/* With no room beside a list's tick, the eye goes between the tick and the heart. */
@container (width < 92px) {
  .tile:has(.pick-button) .hide-button.photo-button-tile {
    top: calc(50% - var(--target) / 2);
  }
}

/* With no room there either, it is only a mark, and a tap opens the photo, which has the button. */
@container (width < 92px) and (height < 136px) {
  .tile:has(.pick-button) .hide-button.photo-button-tile {
    inset: 2px 4px auto auto;
    min-width: 0;
    pointer-events: none;

    &:is(.review-badges ~ *) {
      top: 24px;
    }

    &.hide-quiet {
      display: none;
    }

    .icon {
      max-width: 14px;
      max-height: 14px;
      padding: 3px;
    }
  }
}

/* Initials widen the tick. */
@container (width < 120px) {
  .hide-button.photo-button-tile:is(:not(.hide-quiet), .tile:hover *)
    ~ .pick-button
    .pick-initials {
    display: none;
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
