import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import type { BareTextProps } from './bare-text';
import './primitives.web.css';

const CLAMPS = { 1: 'truncate', 2: 'line-clamp-2', 3: 'line-clamp-3', 4: 'line-clamp-4' };

/** One element. Through NativeWind and react-native-web, each text is five components. */
export function BareText(props: BareTextProps): ReactElement {
  const { fontFamily, fontSize, color, tabular, numberOfLines, selectable, className } = props;
  return (
    <div
      dir="auto"
      role={props.headingLevel ? 'heading' : props.role}
      aria-hidden={props['aria-hidden']}
      aria-level={props.headingLevel}
      aria-live={props['aria-live']}
      data-testid={props.testID}
      className={clsx(
        'bare-text',
        tabular && 'tabular-nums',
        props.whole && 'whitespace-nowrap',
        numberOfLines && CLAMPS[numberOfLines],
        selectable && 'select-text',
        className,
      )}
      style={{ fontFamily, fontSize, color }}
    >
      {props.children}
    </div>
  );
}
