import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import type { PressableProps } from './pressable';
import './primitives.web.css';

/** react-native-web's own draws again on every hover, focus and press, which CSS shows for free. */
export function Pressable({
  role = 'button',
  onPress,
  className,
  testID,
  ...props
}: PressableProps): ReactElement {
  return (
    <button
      type="button"
      role={role}
      data-testid={testID}
      className={clsx('pressable', className)}
      onClick={(event) => {
        event.stopPropagation();
        onPress?.();
      }}
      {...props}
    />
  );
}
