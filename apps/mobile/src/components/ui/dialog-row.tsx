import { useState, type ComponentProps, type ReactElement } from 'react';
import { ListRow } from './rows';

interface DialogRowProps extends Omit<ComponentProps<typeof ListRow>, 'onPress' | 'children'> {
  disabled?: boolean;
  children: (onClose: () => void) => ReactElement;
}

/** A row that opens a dialog of its own. */
export function DialogRow({ disabled, children, ...row }: DialogRowProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow {...row} onPress={disabled ? undefined : () => setOpen(true)} />
      {isOpen && children(() => setOpen(false))}
    </>
  );
}
