.toasts {
  position: fixed;
  z-index: var(--layer-toast);
  inset: calc(env(safe-area-inset-top) + var(--banner-height) + 64px) 16px auto;
  display: flex;
  justify-content: center;
  pointer-events: none;
}

.toast {
  display: flex;
  align-items: center;
  gap: 16px;
  max-width: 480px;
  padding-inline: 20px;
  border-radius: var(--radius-card);
  background: var(--text);
  box-shadow: var(--shadow);
  color: var(--page);
  font-size: var(--type-row);
  animation: rise 0.35s var(--spring);

  p {
    padding-block: 12px;
  }

  button {
    flex: none;
    min-height: var(--target);
    font-weight: 600;
    pointer-events: auto;
    text-decoration: underline;
    text-underline-offset: 3px;
  }
}
