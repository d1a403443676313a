.drop-area.card {
  display: grid;
  justify-items: center;
  gap: 10px;
  padding-block: clamp(36px, 7vh, 56px);
  outline: 1.5px dashed var(--outline);
  outline-offset: -10px;
  text-align: center;
  transition: background-color 0.15s;

  p {
    max-width: 24em;
    font-size: var(--type-row);
    text-wrap: balance;
  }

  .cluster {
    gap: 8px;
    margin-top: 8px;
  }

  &.drop-over {
    outline-color: var(--accent);
    background: color-mix(in srgb, var(--accent) 8%, var(--card));
  }

  &.drop-compact {
    padding-block: 26px;

    p,
    .drop-icon {
      display: none;
    }
  }

  @media (pointer: coarse) {
    .drop-by-mouse {
      display: none;
    }
  }

  @media not (pointer: coarse) {
    .drop-by-touch {
      display: none;
    }
  }
}

.drop-icon {
  display: grid;
  place-items: center;
  width: 68px;
  height: 68px;
  margin-bottom: 6px;
  border-radius: 20px;
}
