import type { ReactElement } from 'react';
import type { CoverPhotoProps } from './cover-photo';

export function CoverPhoto({ uri }: CoverPhotoProps): ReactElement {
  return (
    <img
      key={uri}
      src={uri}
      alt=""
      decoding="async"
      draggable={false}
      className="h-full w-full rounded-[inherit] bg-white object-cover"
    />
  );
}
