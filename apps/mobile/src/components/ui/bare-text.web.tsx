import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { FONTS } from '@/constants/theme';
import type { BareTextProps } from './bare-text';
import './primitives.web.css';

const CLAMPS = { 1: 'truncate', 2: 'line-clamp-2', 3: 'line-clamp-3', 4: 'line-clamp-4' };

// A browser shares a style among elements with the same classes, but not an inline one.
const FONT_CLASSES = new Map(Object.entries(FONTS).map(([name, font]) => [font, `inter-${name}`]));

/** One element. Through NativeWind and react-native-web, each text is five components. */
export function BareText(props: BareTextProps): ReactElement {
  const { fontFamily, fontSize, color, tabular, numberOfLines, selectable, className } = props;
  const fontClass = FONT_CLASSES.get(fontFamily);
  const isPlain = fontClass && fontSize === undefined && color === undefined;
  return (
    <div
      role={props.headingLevel ? 'heading' : props.role}
      aria-hidden={props['aria-hidden']}
      aria-level={props.headingLevel}
      aria-live={props['aria-live']}
      data-testid={props.testID}
      className={clsx(
        'bare-text',
        fontClass,
        tabular && 'tabular',
        props.whole && 'whitespace-nowrap',
        numberOfLines && CLAMPS[numberOfLines],
        selectable && 'select-text',
        className,
      )}
      style={isPlain ? undefined : { fontFamily, fontSize, color }}
    >
      {props.children}
    </div>
  );
}
