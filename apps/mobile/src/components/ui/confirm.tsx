import { useEffect, type ReactElement } from 'react';
import { create } from 'zustand';
import { Dialog, type DialogProps } from './dialog';

interface Question extends Pick<DialogProps, 'title' | 'message' | 'icon' | 'tone'> {
  confirmLabel: string;
  cancelLabel?: string;
}

const useQuestion = create<{ open: (Question & { resolve: (yes: boolean) => void }) | null }>(
  () => ({ open: null }),
);

function answer(yes: boolean): void {
  useQuestion.getState().open?.resolve(yes);
  useQuestion.setState({ open: null });
}

/** Asks in a dialog. A question still open is answered no, so a double tap acts once. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useQuestion.setState({ open: { ...question, resolve } }));
}

export function ConfirmHost(): ReactElement | null {
  const { open } = useQuestion();
  useEffect(() => () => answer(false), []);
  if (!open) return null;
  return (
    <Dialog
      visible
      title={open.title}
      message={open.message}
      icon={open.icon}
      tone={open.tone}
      action={{ label: open.confirmLabel, onPress: () => answer(true) }}
      closeLabel={open.cancelLabel}
      onClose={() => answer(false)}
    />
  );
}
