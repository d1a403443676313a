import type { SelectionRow } from '@glassine/core/api/contracts/clientActions';
import type { JSX } from 'preact';
import { useEffect } from 'preact/hooks';
import { useCollection } from '../items/useCollection';
import { SelectionReview } from './SelectionReview';
import { SentSelection } from './SentSelection';
import './SelectionDialog.css';

interface Props {
  sent: SelectionRow | undefined;
  onClose: () => void;
}

export function SelectionDialog({ sent, onClose }: Props): JSX.Element {
  const collection = useCollection();
  useEffect(() => void collection.loadAll(), [collection]);
  return sent ? (
    <SentSelection selection={sent} onClose={onClose} />
  ) : (
    <SelectionReview onClose={onClose} />
  );
}
