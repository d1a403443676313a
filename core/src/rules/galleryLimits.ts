// Apart from the galleries' contracts, since the portal's first script needs them too.
export const MAX_GALLERY_ITEMS = 20_000;
export const MAX_SECTIONS = 200;
/** Release 1.0 kept every section's name along with the title. */
export const MAX_DETAILS_BYTES = 200_000;
