import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import type { BoxProps } from './box';
import './primitives.web.css';

export function Box({ className, testID, ...props }: BoxProps): ReactElement {
  return <div className={clsx('box', className)} data-testid={testID} {...props} />;
}
