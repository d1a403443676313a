.picture,
.picture img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
}

.picture {
  background-color: var(--wash);

  img {
    object-fit: cover;
    object-position: var(--focal-point, center);
    /* A long press would otherwise save this small copy in place of the photograph. */
    pointer-events: none;
    user-select: none;
    animation: fade-in 0.18s;
  }
}

.picture-unseen img:first-child {
  animation: none;
}

.typed-tile {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 2px;
  container-type: size;
  font-size: var(--type-detail);

  .icon {
    color: var(--accent);
  }
}

.typed-tile-type {
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.08em;
}

.typed-tile-name {
  display: none;
  max-width: 84%;
}
