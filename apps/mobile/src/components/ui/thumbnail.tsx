import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { TONES, type Tone } from '@/constants/theme';
import { Box } from './box';
import { CoverPhoto, type CoverPhotoProps } from './cover-photo';
import { Icon, type IconName } from './icon';
import { initialsOf } from './initials';
import { Text } from './text';

// No red: on a product it would read as "out of stock".
const NAME_TONES: readonly Tone[] = ['primary', 'accent', 'good', 'warn'];

function toneOf(name: string): Tone {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return NAME_TONES[sum % NAME_TONES.length] ?? 'primary';
}

export interface ThumbnailProps {
  name: string;
  source?: CoverPhotoProps;
  /** Its height, and its width unless `wide`. */
  size?: number;
  /** As wide as its parent, for the top of a tile. */
  wide?: boolean;
  round?: boolean;
  /** In place of the initials. */
  icon?: IconName;
}

/** A photo, or initials while there is none. */
export function Thumbnail({
  name,
  source,
  size = 48,
  wide,
  round,
  icon,
}: ThumbnailProps): ReactElement {
  const tone = toneOf(name);
  const initials = initialsOf(name);
  return (
    <Box
      aria-hidden
      className={clsx(
        'items-center justify-center native:overflow-hidden',
        TONES[tone].tint,
        round ? 'rounded-full' : 'rounded',
        // A tile has badges along its top.
        wide && !source && 'pt-4',
      )}
      style={{ height: size, width: wide ? '100%' : size }}
    >
      {source ? (
        <CoverPhoto uri={source.uri} />
      ) : icon || initials === '' ? (
        <Icon name={icon ?? 'cube-outline'} size={size * 0.42} color={TONES[tone].ink} />
      ) : (
        <Text
          variant={size >= 72 ? 'figure' : size >= 44 ? 'body' : 'small'}
          weight="bold"
          tone={tone}
          allowFontScaling={false}
        >
          {initials}
        </Text>
      )}
    </Box>
  );
}
