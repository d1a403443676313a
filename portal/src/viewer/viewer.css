.viewer {
  display: flex;
  align-items: center;
  justify-content: center;

  video,
  .viewer-pdf {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
  }
}

.viewer-photo {
  position: absolute;
  inset: 0;
  pointer-events: none;

  /* The picture that grew out of the tile is still underneath. */
  .pswp & .picture {
    background: none !important;
  }
}

.viewer-status {
  position: absolute;
  top: 50%;
  left: 50%;
  display: flex;
  padding: 12px;
  border-radius: var(--radius-card);
  font-size: var(--type-row);
  pointer-events: none;
  translate: -50% -50%;
  animation: fade-in 0.3s 1s backwards;
}

.viewer-fault {
  /* Clear of the lightbox's arrows. */
  width: min(320px, 100vw - 136px);
  flex-direction: column;
  gap: 12px;
  padding: 20px;
  text-align: center;
  pointer-events: auto;
  animation-delay: 0s;
}

.viewer-waiting {
  width: 160px;
  text-align: center;
  animation: fade-in 0.3s 0.4s backwards;
}

.viewer-drawing {
  position: absolute;
  inset: 0;
  width: min(100%, 960px);
  height: min(100%, 100vw, 720px);
  margin: auto;
  padding: 24px;
  background: repeating-conic-gradient(#fff 0 25%, #eeece8 0 50%) 0 0 / 24px 24px;
  object-fit: contain;
}

.audio-player {
  display: grid;
  grid-template-columns: 1fr auto;
  justify-items: start;
  width: min(360px, 72vw);
  font-variant-numeric: tabular-nums;

  input {
    grid-column: span 2;
    width: 100%;
    height: var(--target);
    margin: -12px 0 -8px;
    accent-color: var(--accent);
    cursor: pointer;
  }

  .icon-button {
    grid-column: span 2;
    justify-self: center;
    width: 64px;
    height: 64px;
    background: var(--accent);
    color: var(--on-accent);
  }
}

@media (forced-colors: none) {
  .audio-player input {
    background: linear-gradient(to right, var(--accent) var(--played), var(--hairline) 0) center /
      100% 4px no-repeat;
    appearance: none;

    &::-webkit-slider-thumb {
      width: 16px;
      height: 16px;
      border-radius: 50%;
      background: var(--accent);
      appearance: none;
    }

    &::-moz-range-thumb {
      border: 0;
      border-radius: 50%;
      background: var(--accent);
    }
  }
}
