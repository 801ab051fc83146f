import type { ShelfItem } from '@cashier/core';
import type { ReactElement } from 'react';
import { Thumbnail, type ThumbnailProps } from '@/components/ui';
import { usePhoto } from '@/hooks/use-photo';

type ItemPictureProps = { item: ShelfItem } & Pick<ThumbnailProps, 'size' | 'wide'>;

export function ItemPicture({ item, ...shape }: ItemPictureProps): ReactElement {
  return <Thumbnail name={item.name} source={usePhoto(item)} {...shape} />;
}
