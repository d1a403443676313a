import { phaseOf, type BatchView, type QueueSnapshot } from './snapshot';
import { isOverLimit } from '../failures';

type News = 'done' | 'troubled' | 'overLimit';

function newsOf(batch: BatchView): News[] {
  const phase = phaseOf(batch, null);
  const news: News[] = phase === 'done' || phase === 'troubled' ? [phase] : [];
  return batch.uploads.some(({ cause }) => isOverLimit(cause)) ? [...news, 'overLimit'] : news;
}

/**
 * Turns snapshots into things worth telling a person. A batch that keeps resuming and stalling
 * through the night is news again only once another of its files has arrived.
 */
export function followNews(
  tell: (news: News, batch: BatchView) => void,
): (snapshot: QueueSnapshot) => void {
  const told = new Set<string>();
  return ({ batches }) => {
    for (const batch of batches) {
      for (const news of newsOf(batch)) {
        const key = [batch.id, news, news === 'troubled' && batch.tally.done].join();
        if (!told.has(key)) tell(news, batch);
        told.add(key);
      }
    }
  };
}
