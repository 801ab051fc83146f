import { clsx } from 'clsx';
import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useIsCramped } from '@/hooks/ui/use-is-cramped';
import { Beside, roomFor } from './beside';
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

const DETAILS_ROOM = 88;

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as a thumbnail. */
  leading?: ReactNode;
  /** An amount or a badge, on the title's line, so that the lines under it have the whole width. */
  value?: string | ReactElement;
  valueTone?: TextTone;
  /** At the right, under the value if there is one. In a row that can be pressed, not another control. */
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
  const { fontScale } = useWindowDimensions();
  // Large text on a phone needs the icon's room for the title and the value.
  const hidesIcon = useIsCramped() && fontScale > 1 && Boolean(value);
  const heading = (
    <Text weight="medium" numberOfLines={3}>
      {title}
    </Text>
  );
  const details = (
    <>
      {subtitle ? (
        <Text variant="small" tone="faint">
          {subtitle}
        </Text>
      ) : null}
      {children}
    </>
  );
  const shownValue =
    typeof value === 'string' ? (
      <Text tabular weight="semibold" tone={valueTone} className="max-w-full text-right">
        {value}
      </Text>
    ) : (
      value
    );
  return (
    <Frame
      {...(onPress && { onPress })}
      testID={testID}
      className={clsx(
        'min-h-14 flex-row items-center gap-3 px-4 py-3',
        onPress && 'active:bg-sunken',
      )}
    >
      {leading ?? (icon && !hidesIcon && <TintedIcon name={icon} tone={tone} />)}
      {value ? (
        <Box className="flex-1 gap-0.5">
          <Beside room={roomFor(title, 16)} end={shownValue}>
            {heading}
          </Beside>
          <Beside room={DETAILS_ROOM} end={trailing}>
            {details}
          </Beside>
        </Box>
      ) : (
        <>
          <Box className="flex-1">
            {heading}
            {details}
          </Box>
          {trailing}
        </>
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
  outlined,
  children,
}: {
  title?: string;
  /** For inside another card, which has the same colour. */
  outlined?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <Box className="gap-2">
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <Card flush className={outlined ? 'border border-line' : undefined}>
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
  const amount = (
    <Text
      tabular
      variant={strong ? 'heading' : 'small'}
      weight={strong ? 'bold' : 'semibold'}
      tone={tone}
      className="max-w-full text-right"
    >
      {value}
    </Text>
  );
  const line = (
    <Beside
      room={Math.max(roomFor(label, strong ? 16 : 14), note ? roomFor(note, 12) : 0)}
      end={amount}
      {...(onPress ? { className: 'flex-1' } : { testID })}
    >
      <Text
        variant={strong ? 'body' : 'small'}
        weight={strong ? 'semibold' : 'regular'}
        tone={strong ? 'main' : 'second'}
      >
        {label}
      </Text>
      {note ? (
        <Text variant="caption" weight="regular" tone="faint">
          {note}
        </Text>
      ) : null}
    </Beside>
  );
  if (!onPress) return line;
  return (
    <Pressable
      onPress={onPress}
      testID={testID}
      className="min-h-11 flex-row items-center gap-2 py-1 active:opacity-70"
    >
      {line}
      <Icon name="chevron-forward" size={16} color="ink-faint" />
    </Pressable>
  );
}
