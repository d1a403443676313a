import { useTranslation } from 'react-i18next';
import { formatAgo } from '../../locales/format';
import { useNews } from './news';

export function useGalleryNews(galleryId: string): { unread: number; line: string | null } {
  const { t } = useTranslation('activity');
  const news = useNews(({ subjects }) => subjects.find(({ subjectId }) => subjectId === galleryId));
  if (!news?.latest) return { unread: news?.unread ?? 0, line: null };
  const { kind, at } = news.latest;
  const wording = kind === 'heart' || kind === 'comment' || kind === 'selection' ? kind : 'opened';
  return { unread: news.unread, line: t(`latest.${wording}`, { when: formatAgo(at) }) };
}
