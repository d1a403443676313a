import project from '../../package.json' with { type: 'json' };

/** Of this release: the server's, the app's and the portal's alike. */
export const VERSION: string = project.version;
