import type { Item } from '@glassine/core/library/item';
import type { ReactNode } from 'react';
import { IconTile } from '../../components/content/IconTile';
import { size } from '../../theme';
import { ItemPicture } from '../library/ItemPicture';

export function TargetPicture({ item }: { item: Item | undefined }): ReactNode {
  return item ? <ItemPicture item={item} /> : <IconTile icon="link-outline" size={size.touch} />;
}
