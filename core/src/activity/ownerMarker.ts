/** Where a browser keeps the marker. The app and the portal share an origin, and so this. */
export const MARKER_STORAGE_KEY = 'glassine.ownerMarker';

export const MARKER_PARAMETER = 'studio';

/** The address that the app's "Open" uses, which leaves the marker in the browser that opens it. */
export function markLink(url: string, marker: string): string {
  const [, page = '', fragment = ''] = /^([^?#]*)[^#]*(.*)$/.exec(url.replace('%23', '#')) ?? [];
  return `${page}?${MARKER_PARAMETER}=${marker}${fragment}`;
}
