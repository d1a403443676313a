:root:has(.preview-bar) {
  --banner-height: 52px;
}

/* Glassine's own colours under every theme, since no client sees this bar. */
.preview-bar {
  position: sticky;
  top: 0;
  z-index: var(--layer-floating);
  display: flex;
  gap: 10px;
  align-items: center;
  height: var(--banner-height);
  padding-inline: var(--gutter);
  background: #1d4e89;
  color: #fff;
  font-size: var(--type-detail);
  line-height: 1.2;

  p {
    display: flex;
    flex: 1;
    flex-wrap: wrap;
    gap: 0 8px;
  }

  label {
    display: flex;
    gap: 8px;
    align-items: center;
    min-height: var(--target);
    font-weight: 600;
    cursor: pointer;
  }

  input {
    flex: none;
    width: 38px;
    height: 22px;
    margin: 0;
    border-radius: var(--radius-pill);
    outline-color: #fff;
    background: radial-gradient(circle, #fff 8.5px, transparent 9.5px) left / 22px no-repeat
      rgb(255 255 255 / 35%);
    appearance: none;
    cursor: pointer;
    transition: background 0.2s var(--spring);

    &:checked {
      background-color: #2f9e68;
      background-position: right;
    }
  }

  @media (width < 480px) {
    .icon {
      display: none;
    }
  }
}
