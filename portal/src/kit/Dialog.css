.dialog[open] {
  display: flex;
  align-items: flex-end;
  justify-content: center;
  padding-top: 24px;
  background: var(--scrim);
  color: var(--text);
  /* The lightbox's controls, inside which it may open, let presses through. */
  pointer-events: auto;
  animation: fade-in 0.2s;
}

.dialog-panel {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-height: 100%;
  padding-bottom: max(20px, env(safe-area-inset-bottom));
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--card);
  box-shadow: var(--shadow);
  text-align: start;
  animation: slide-up 0.4s var(--spring);
}

.dialog-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 16px 12px 0 24px;

  h2 {
    outline: 0;
  }
}

.dialog-body {
  padding: 4px 24px;
  overflow-y: auto;
  overscroll-behavior: contain;

  > * {
    flex: none;
  }
}

.dialog-footer {
  display: grid;
  gap: 8px;
  padding: 16px 24px 4px;
}

@keyframes slide-up {
  from {
    translate: 0 60%;
  }
}

@media (width >= 640px) {
  .dialog[open] {
    align-items: center;
    padding: 24px;
  }

  .dialog-panel {
    max-width: 440px;
    border-radius: var(--radius-sheet);
    animation-name: rise;
  }

  .dialog-large {
    max-width: 760px;
  }
}
