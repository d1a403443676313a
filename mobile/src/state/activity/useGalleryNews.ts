import { useTranslation } from 'react-i18next';
import { formatAgo } from '../../locales/format';
import { useRow } from '../workspaces/useRows';

const WORDED = [
  'heart',
  'pick',
  'comment',
  'commentEdited',
  'selection',
  'approval',
  'changeRequest',
] as const;

export function useGalleryNews(galleryId: string): { unread: number; line: string | null } {
  const { t } = useTranslation('activity');
  const news = useRow('news', galleryId);
  if (!news) return { unread: 0, line: null };
  const { at } = news.latest;
  const kind = news.latest.kind === 'guestHearts' ? 'heart' : news.latest.kind;
  const wording = WORDED.find((one) => one === kind) ?? 'opened';
  return { unread: news.unread, line: t(`latest.${wording}`, { when: formatAgo(at) }) };
}
