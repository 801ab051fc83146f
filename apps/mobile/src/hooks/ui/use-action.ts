import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { describeError } from '@/language/describe-error';

interface Action {
  /** Ignored while an earlier one is under way. A failure is shown in a toast. */
  run(work: () => Promise<unknown>): void;
  busy: boolean;
}

/** For a button that acts without a form. */
export function useAction(): Action {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const underWay = useRef(false);

  function run(work: () => Promise<unknown>): void {
    if (underWay.current) return;
    underWay.current = true;
    setBusy(true);
    void work()
      .catch((error: unknown) => toast(describeError(error, t), 'bad'))
      .finally(() => {
        underWay.current = false;
        setBusy(false);
      });
  }

  return { run, busy };
}
