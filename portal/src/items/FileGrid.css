.grid {
  position: relative;
  contain: layout size style;
  overflow-anchor: none;
}

.grid-heading {
  position: absolute;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 20px;
  padding: 12px var(--gutter) 0;
  font-size: calc(clamp(1.5rem, 2.6vw, 2rem) * var(--title-scale));
  line-height: 1.2;
  text-align: center;

  &::before,
  &::after {
    flex: 1;
    max-width: clamp(24px, 5vw, 56px);
    border-top: 1px solid var(--outline);
    content: '';
  }
}

@media (width < 600px) {
  .grid-grid {
    margin-inline: calc(-1 * var(--gutter));
  }
}
