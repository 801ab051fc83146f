import { clsx } from 'clsx';
import { Children, type ReactElement, type ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import { Box } from './box';
import { Card } from './card';
import { Icon, TintedIcon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text, type TextTone } from './text';

export function Divider(): ReactElement {
  return <Box className="h-px bg-line/70" />;
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text headingLevel={2} variant="small" weight="semibold" tone="second" className="px-1">
      {children}
    </Text>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as a thumbnail. */
  leading?: ReactNode;
  /** An amount or a setting's value, at the right. */
  value?: string;
  valueTone?: TextTone;
  /** Under the value, such as a badge. In a row that can be pressed, not another control. */
  trailing?: ReactNode;
  /** By default, a row that can be pressed has one unless something else is at its right. */
  chevron?: boolean;
  onPress?: () => void;
  testID?: string;
  /** Under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  valueTone,
  trailing,
  chevron,
  onPress,
  testID,
  children,
}: ListRowProps): ReactElement {
  const Frame = onPress ? Pressable : Box;
  const hasEnd = Boolean(value) || Boolean(trailing);
  return (
    <Frame
      {...(onPress && { onPress })}
      testID={testID}
      className={clsx(
        'min-h-14 flex-row items-center gap-3 px-4 py-3',
        onPress && 'active:bg-sunken',
      )}
    >
      {leading ?? (icon && <TintedIcon name={icon} tone={tone} />)}
      <Box className="flex-1">
        <Text weight="medium" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="faint">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Box>
      {hasEnd && (
        <Box className="max-w-[60%] items-end gap-1">
          {value ? (
            <Text tabular weight="semibold" tone={valueTone} className="text-right">
              {value}
            </Text>
          ) : null}
          {trailing}
        </Box>
      )}
      {(chevron ?? (onPress && !hasEnd)) && (
        <Icon name="chevron-forward" size={18} color="ink-faint" />
      )}
    </Frame>
  );
}

/** A card of rows with a line between them. */
export function RowGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Box className="gap-2">
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <Card flush>
        {Children.toArray(children).flatMap((row, index) =>
          index === 0 ? [row] : [<Divider key={index} />, row],
        )}
      </Card>
    </Box>
  );
}

interface FigureRowProps {
  label: string;
  value: string;
  note?: string;
  tone?: TextTone;
  /** For a total. */
  strong?: boolean;
  onPress?: () => void;
  testID?: string;
}

/** A label and its amount. The label wraps; the amount is never cut. */
export function FigureRow({
  label,
  value,
  note,
  tone,
  strong,
  onPress,
  testID,
}: FigureRowProps): ReactElement {
  const name = (
    <Text
      variant={strong ? 'body' : 'small'}
      weight={strong ? 'semibold' : 'regular'}
      tone={strong ? 'main' : 'second'}
      className={note ? undefined : 'min-w-0 flex-1'}
    >
      {label}
    </Text>
  );
  const Frame = onPress ? Pressable : Box;
  return (
    <Frame
      {...(onPress && { onPress })}
      testID={testID}
      className={clsx('flex-row items-center gap-2', onPress && 'min-h-11 active:opacity-70')}
    >
      {note ? (
        <Box className="flex-1">
          {name}
          <Text variant="caption" weight="regular" tone="faint">
            {note}
          </Text>
        </Box>
      ) : (
        name
      )}
      <Text
        tabular
        variant={strong ? 'heading' : 'small'}
        weight={strong ? 'bold' : 'semibold'}
        tone={tone}
        className="max-w-[75%] text-right"
      >
        {value}
      </Text>
      {onPress && <Icon name="chevron-forward" size={16} color="ink-faint" />}
    </Frame>
  );
}
