/* It keeps its height as the results thin out, so that the field stays under the fingers. */
.dialog-panel:has(.found-photos, .side-by-side) {
  height: 100%;

  .dialog-body {
    flex: 1;
  }
}

.found-photos {
  row-gap: 12px;

  .selection-photo:has(input:is(:checked, :not(:checked))) {
    margin-bottom: 4px;
    opacity: 1;
    scale: 1;
  }
}

.dialog-panel:has(.side-by-side) {
  max-width: none;
}

.dialog-body > .side-by-side {
  display: grid;
  flex: 1;
  grid-auto-rows: minmax(150px, 1fr);
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 4px 12px;
  margin-inline: -12px;

  figure {
    display: grid;
    grid-template: minmax(0, 1fr) auto / minmax(0, 1fr);
    margin: 0;
  }

  figcaption {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: center;
  }

  @media (orientation: portrait) {
    &:not(.side-by-side-upright, :has(> :nth-child(4))) {
      grid-template-columns: minmax(0, 1fr);
    }
  }

  @media (orientation: landscape) {
    &:is(.side-by-side-upright, :not(:has(> :nth-child(4)))) {
      grid-auto-columns: minmax(0, 1fr);
      grid-auto-flow: column;
    }
  }
}

.side-by-side-picture {
  position: relative;

  /* The photo's mean colour, set on the element, would show beside a picture that is not cropped. */
  .picture:has(img) {
    background: none !important;
  }

  .picture img {
    object-fit: contain;
  }
}
