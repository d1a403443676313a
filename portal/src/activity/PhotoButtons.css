.photo-button .icon {
  transition:
    scale 0.35s cubic-bezier(0.3, 2.2, 0.5, 1),
    background-color 0.15s,
    color 0.15s;
}

.photo-button:active .icon {
  scale: 0.78;
  transition-duration: 0.08s;
}

.icon-button.photo-button-tile {
  color: #fff;

  &:is(:hover, :active) {
    background: none;
  }

  .icon {
    box-sizing: content-box;
    max-width: 18px;
    max-height: 18px;
    padding: 7px;
    border-radius: var(--radius-pill);
    background: rgb(0 0 0 / 34%);
  }

  &[aria-pressed='true'] .icon {
    background: #fff;
    box-shadow: 0 1px 4px rgb(0 0 0 / 25%);
    /* The disc is white under every theme. */
    color: #c42853;
  }
}

/* Beside the heart it would reach over the next tile, so it is only a mark, and a tap opens the photo. */
@container (width < 92px) {
  .icon-button.photo-button-tile.comments-button {
    min-width: 0;
    pointer-events: none;

    .icon {
      max-width: 12px;
      max-height: 12px;
      padding: 4px;
    }

    &.unread::after {
      inset: 9px -2px auto auto;
    }
  }
}

.icon-button.photo-button-inline {
  color: var(--accent);
}

.icon-button.photo-button-lightbox {
  color: #fff;

  &[aria-pressed='true'] {
    color: #ff7396;
  }
}

.unread::after {
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-inline-start: 4px;
  border-radius: var(--radius-pill);
  background: var(--heart);
  content: '';
  vertical-align: top;
}

.photo-button.unread::after {
  position: absolute;
  inset: 7px 7px auto auto;
  box-shadow: 0 0 0 1.5px #fff;
}
