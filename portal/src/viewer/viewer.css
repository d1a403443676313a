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

.viewer-audio .message-actions {
  width: min(380px, 78vw);

  audio {
    width: 100%;
  }
}
