import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { TONES, type Tone } from '@/constants/theme';
import { Box } from './box';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps): ReactElement {
  return (
    // The outer row keeps the pill at its text's width in a column, wherever that aligns it.
    <Box className={clsx('max-w-full flex-row', className)}>
      <Box
        className={clsx(
          'shrink flex-row items-center gap-1 rounded-full px-2 py-1',
          TONES[tone].tint,
        )}
      >
        {icon && <Icon name={icon} size={13} color={TONES[tone].ink} />}
        <Text tabular variant="caption" weight="semibold" tone={tone} className="shrink">
          {label}
        </Text>
      </Box>
    </Box>
  );
}
