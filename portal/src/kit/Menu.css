.menu {
  position: absolute;
  z-index: 1;
  inset: 100% -6px auto auto;
  width: max-content;
  min-width: 240px;
  max-width: calc(100vw - 20px);
  margin: 0;
  padding: 6px;
  /* Clear of the bar that floats at the foot of the window. */
  scroll-margin-bottom: 96px;
  border-radius: calc(var(--radius-button) + 6px);
  background: var(--card);
  box-shadow:
    0 0 0 1px var(--hairline),
    var(--shadow);
  list-style: none;
  animation: fade-in 0.15s;

  button {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 20px;
    width: 100%;
    min-height: var(--target);
    padding: 6px 12px;
    border-radius: var(--radius-button);
    outline-offset: -2px;
    text-align: start;

    &:is(:hover, :active) {
      background: var(--wash);
    }
  }
}
