/* These lie on photographs, so they are the same under every theme. */
.verdict-approval {
  --verdict: #1b7046;
}

.verdict-changeRequest {
  --verdict: #8f5400;
}

.verdict-badge,
.updated-badge {
  display: grid;
  flex: none;
  place-items: center;
  min-width: 24px;
  min-height: 24px;
  border-radius: var(--radius-pill);
  background: var(--verdict);
  color: #fff;
}

.updated-badge {
  padding-inline: 9px;
  background: #fff;
  color: #201d1a;
  font-size: 0.75rem;
  font-weight: 600;

  .lightbox & {
    margin-inline: 6px;
  }
}

/* A tile contains its layout, so this is fixed to the tile's corner. */
.review-badges {
  position: fixed;
  inset: 8px 8px auto auto;
  display: flex;
  gap: 4px;
  pointer-events: none;

  > * {
    box-shadow: 0 1px 4px rgb(0 0 0 / 25%);
  }

  .grid-list & {
    inset: 12px auto auto 2px;
    flex-direction: column;
    align-items: start;
  }
}

.verdict-buttons {
  display: flex;
  flex: none;
  order: 1;
  gap: 8px;
  margin-inline: 6px;

  .button[aria-pressed='true'] {
    background: var(--verdict);
  }
}

@media (width < 560px) {
  .lightbox:not(:has(.lightbox-comments)) .lightbox-bottom:has(.verdict-buttons) {
    flex-wrap: wrap;

    .lightbox-caption,
    .verdict-buttons .button {
      flex: 1 1 0;
    }

    .verdict-buttons {
      flex: 1 1 100%;

      .button {
        padding-inline: 8px;
      }
    }
  }
}

/* The comments have taken the room for words. */
@media (width < 1100px) {
  .lightbox:has(.lightbox-comments) .verdict-buttons {
    .button {
      padding: 0;
    }

    .verdict-label {
      position: absolute;
      clip-path: inset(50%);
    }
  }
}

.verdicts {
  display: grid;
  gap: 6px;
  margin: 0 0 14px;
  padding: 0;

  li {
    display: flex;
    align-items: center;
    gap: 8px;
  }

  bdi {
    color: var(--text);
    font-weight: 600;
  }
}
