.message {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  max-width: 420px;
  margin-inline: auto;
  padding: 56px 16px;
  text-align: center;

  > :is(h1, h2, p) {
    text-wrap: balance;
  }
}

.message-icon {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin-bottom: 12px;
  border-radius: 20px;
}

.message-actions {
  margin-top: 16px;
}

.message-card {
  margin-block: auto;
  animation: rise 0.5s var(--spring);

  .message {
    padding: 16px 0 4px;
  }

  h1 {
    font-size: 1.5rem;
  }

  .message-actions {
    align-self: stretch;
  }
}

.loading-page {
  display: grid;
  place-items: center;
  min-height: 90dvh;
  /* Most links open before a spinner is worth seeing. */
  animation: fade-in 0.3s 0.5s backwards;
}
