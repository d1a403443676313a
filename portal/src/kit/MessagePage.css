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

/* Two prints in a glassine sleeve, with the icon on its front. */
.message-card .message-icon {
  position: relative;
  align-items: end;
  width: 128px;
  height: 116px;
  margin-bottom: 16px;
  background: none;

  &::before,
  &::after {
    position: absolute;
    inset: 10px 48px 24px 16px;
    border: 4px solid #fff;
    border-radius: 4px;
    background:
      radial-gradient(circle at 70% 20%, #fff 5px, transparent 6px),
      radial-gradient(90% 62% at 12% 92%, rgb(0 0 0 / 26%) 99%, transparent),
      radial-gradient(80% 56% at 92% 96%, rgb(0 0 0 / 18%) 99%, transparent),
      color-mix(in srgb, var(--tone) 56%, #fff);
    box-shadow: 0 1px 5px rgb(0 0 0 / 22%);
    content: '';
    rotate: -9deg;
  }

  &::after {
    inset: 2px 16px 32px 48px;
    rotate: 7deg;
  }

  .icon {
    z-index: 1;
    box-sizing: content-box;
    padding: 20px 50px;
    border-radius: 6px 6px 18px 18px;
    background: color-mix(in srgb, var(--tone) 12%, var(--card) 62%);
    backdrop-filter: blur(5px);
    box-shadow: inset 0 0 0 1px color-mix(in srgb, var(--tone) 14%, transparent);
  }
}

.loading-page {
  display: grid;
  place-items: center;
  min-height: 90dvh;
  /* Most links open before a spinner is worth seeing. */
  animation: fade-in 0.3s 0.5s backwards;
}
