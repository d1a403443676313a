.progress {
  height: 6px;
  overflow: hidden;
  border-radius: var(--radius-pill);
  background: var(--hairline);

  > div {
    height: 100%;
    border-radius: inherit;
    background: var(--accent);
  }
}
