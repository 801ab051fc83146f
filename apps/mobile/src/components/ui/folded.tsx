import { useState, type ReactElement, type ReactNode } from 'react';
import { Box } from './box';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface FoldedProps {
  title: string;
  /** What its fields hold, shown while they are folded away. */
  summary?: string;
  /** They hold something unusual, or an error. */
  isForcedOpen?: boolean;
  /** Its fields' own labels say enough. */
  hideTitleWhenOpen?: boolean;
  children: ReactNode;
}

/** A form's rare fields, behind a row that opens. Once open they stay so, and hide nothing typed. */
export function Folded({
  title,
  summary,
  isForcedOpen,
  hideTitleWhenOpen,
  children,
}: FoldedProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  if (isForcedOpen && !isOpen) setOpen(true);
  const heading = (
    <Text variant="small" weight="medium" tone="second">
      {title}
    </Text>
  );
  if (isOpen) {
    return (
      <Box className="gap-1.5">
        {!hideTitleWhenOpen && heading}
        <Box className="gap-3">{children}</Box>
      </Box>
    );
  }
  return (
    <Pressable
      aria-expanded={false}
      onPress={() => setOpen(true)}
      className="min-h-11 flex-row items-center gap-2 active:opacity-70"
    >
      {heading}
      <Text variant="small" tone="primary" weight="medium" className="flex-1 text-right">
        {summary}
      </Text>
      <Icon name="chevron-down" size={18} color="ink-faint" />
    </Pressable>
  );
}
