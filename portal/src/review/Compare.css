.icon-button.compare-button {
  gap: 4px;
  padding-inline: 10px;
  font-weight: 600;
}

.dialog:has(.compare) {
  pointer-events: auto;

  .dialog-panel {
    max-width: 1400px;
  }
}

.dialog-body > .compare {
  position: relative;
  height: max(200px, min(100dvh - 216px, 130vw));
  overflow: hidden;
  border-radius: var(--radius-print);
  background: var(--page);

  @media (width < 640px) {
    margin-inline: -24px;
    border-radius: 0;
  }

  /* Unseen, and as wide again as its thumb, so that the thumb's middle is on the divider. */
  input {
    position: absolute;
    left: calc(var(--target) / -2);
    width: calc(100% + var(--target));
    height: 100%;
    margin: 0;
    cursor: ew-resize;
    opacity: 0;
    appearance: none;
    touch-action: none;

    &::-webkit-slider-thumb {
      width: var(--target);
      height: 100dvh;
      appearance: none;
    }

    &::-moz-range-thumb {
      width: var(--target);
      height: 100dvh;
    }
  }
}

.compare-side {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  container-type: size;

  > div {
    position: relative;
    width: min(100cqw, 100cqh * var(--shape));
    aspect-ratio: var(--shape);
  }
}

.compare-divider {
  position: absolute;
  inset-block: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  width: 2px;
  margin-left: -1px;
  background: var(--accent);
  pointer-events: none;

  .icon {
    box-sizing: content-box;
    padding: 10px;
    border-radius: var(--radius-pill);
    background: var(--accent);
    box-shadow: var(--shadow);
    color: var(--on-accent);
  }

  :focus-visible + & .icon {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
}

.compare-choices {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-weight: 600;

  select {
    min-height: var(--target);
    padding-inline: 12px;
    border: 1px solid var(--hairline);
    border-radius: var(--radius-button);
    background: var(--card);
    color: inherit;
    font: inherit;
    font-size: var(--type-body);
  }
}
