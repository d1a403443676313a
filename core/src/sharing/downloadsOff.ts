/** With downloads off these only lose their button, because they cannot be seen without their bytes. */
export const needsOriginalToShow = (mimeType: string): boolean =>
  /^(video\/|audio\/|application\/pdf$|image\/svg\+xml$)/.test(mimeType);
