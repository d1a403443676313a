import type { LibraryServices } from '../../types/library';

export const libraryServices = (): LibraryServices => ({ desktop: null });
