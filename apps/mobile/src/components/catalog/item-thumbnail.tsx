import type { ReactElement } from 'react';
import { Thumbnail } from '@/components/ui';
import { usePhoto } from '@/hooks/use-photo';

interface ItemThumbnailProps {
  item: { id: string; name: string; photoKey: string | null };
  size?: number;
}

export function ItemThumbnail({ item, size }: ItemThumbnailProps): ReactElement {
  return <Thumbnail name={item.name} source={usePhoto(item)} size={size} />;
}
