.tile {
  position: absolute;
  contain: layout size style;
  container-type: size;
}

.tile-awaited {
  background: var(--wash) content-box;
}

.tile-open {
  display: flex;
  width: 100%;
  height: 100%;
  scroll-margin-block: 160px 96px;
  text-align: start;
}

.tile-picture {
  position: relative;
  flex: 1;
  align-self: stretch;

  &::after {
    position: absolute;
    inset: 0;
    border-radius: inherit;
    background: linear-gradient(rgb(0 0 0 / 6%) 55%, rgb(0 0 0 / 30%));
    content: '';
    opacity: 0;
    transition: opacity 0.2s;
  }
}

.tile-open:active .tile-picture::after {
  opacity: 1;
}

@media (hover: hover) {
  .tile:hover .tile-picture:has(img)::after {
    opacity: 1;
  }
}

.tile-duration {
  position: absolute;
  inset: auto auto min(10px, 6%) min(10px, 6%);
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 22px;
  padding-inline: 8px;
  border-radius: var(--radius-pill);
  background: rgb(0 0 0 / 64%);
  color: #fff;
  font-size: 0.75rem;
  font-variant-numeric: tabular-nums;
  font-weight: 500;
}

.tile-caption {
  display: grid;
  align-content: center;
  justify-content: start;
  min-width: 0;
  padding-inline-end: calc(2 * var(--target));
}

.tile-actions {
  position: absolute;
  inset: auto 2px 2px auto;
  display: flex;
  align-items: center;
}

.grid-grid .typed-tile-name {
  display: -webkit-box;
  text-align: center;
}

.grid-cards {
  .tile-awaited {
    padding-bottom: 48px;
  }

  .tile-open {
    flex-direction: column;
    align-items: stretch;
  }

  .tile-picture {
    border-radius: var(--radius-print);
  }

  .tile-caption {
    height: 48px;
    color: var(--muted);
    font-size: 0.875rem;
  }

  .tile-actions {
    right: -8px;
  }
}

.grid-list {
  .tile-awaited,
  .tile-open {
    gap: 16px;
    padding-block: 6px;
  }

  .tile-picture {
    flex: 0 0 68px;
    border-radius: var(--radius-print);
  }

  .tile-name {
    font-size: var(--type-row);
    font-weight: 500;
  }

  .tile-actions {
    inset: 0 -8px 0 auto;
  }

  @media (width < 360px) {
    .tile-name {
      font-size: var(--type-detail);
      word-break: break-all;
      -webkit-line-clamp: 3;
    }

    .tile-caption .detail {
      -webkit-line-clamp: 1;
    }
  }

  @media (width >= 640px) {
    .tile + .tile {
      box-shadow: 0 -1px var(--hairline);
    }

    .tile-open {
      gap: 20px;
      padding-block: 10px;
    }

    .tile-picture {
      flex-basis: 76px;
    }
  }
}
