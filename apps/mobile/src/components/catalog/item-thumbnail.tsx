import type { ReactElement } from 'react';
import { Thumbnail, type ThumbnailProps } from '@/components/ui';
import { usePhoto } from '@/hooks/media/use-photo';

interface ItemThumbnailProps extends Pick<ThumbnailProps, 'size' | 'wide'> {
  item: { id: string; name: string; photoKey: string | null };
}

export function ItemThumbnail({ item, ...shape }: ItemThumbnailProps): ReactElement {
  return <Thumbnail name={item.name} source={usePhoto(item)} {...shape} />;
}
