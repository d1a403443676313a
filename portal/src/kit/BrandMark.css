.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  flex-wrap: wrap;
  gap: 8px 14px;
  min-width: 0;
  max-width: 100%;
  min-height: 40px;
  font-size: var(--type-detail);
  font-weight: 500;
  letter-spacing: 0.24em;
  text-align: center;
  text-transform: uppercase;
  text-wrap: balance;

  img {
    flex: none;
    max-width: 132px;
    max-height: 40px;
    border-radius: 4px;
    background: var(--backing, none);
    box-shadow: 0 0 0 5px var(--backing, transparent);
    animation: fade-in 0.3s;
  }

  [data-tone] {
    max-height: 32px;
  }

  [data-tone='black'] {
    filter: invert(var(--darkness));
  }

  [data-tone='white'] {
    filter: invert(calc(1 - var(--darkness)));
  }

  [data-tone='dark'] {
    --backing: rgb(255 255 255 / var(--darkness));
  }

  [data-tone='light'] {
    --backing: rgb(32 29 26 / calc(1 - var(--darkness)));
  }

  span:empty {
    display: none;
  }
}
