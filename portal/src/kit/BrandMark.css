.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 14px;
  min-width: 0;
  max-width: 100%;
  min-height: 40px;
  font-size: var(--type-detail);
  font-weight: 500;
  letter-spacing: 0.24em;
  text-transform: uppercase;

  img {
    flex: none;
    max-width: 132px;
    max-height: 40px;
    border-radius: 4px;
    animation: fade-in 0.3s;
  }
}
