import type { FolderSummary } from '@glassine/core/library/library';
import { i18n } from '../../locales/i18n';

/** Counts a folder's files, as the Library's total does, or else its empty subfolders. */
export const describeContents = ({ files, folders }: FolderSummary): string =>
  i18n.t('library:items', { count: files || folders });
