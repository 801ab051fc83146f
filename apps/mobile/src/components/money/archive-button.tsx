import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, toast } from '@/components/ui';
import { useAction } from '@/hooks/ui/use-action';
import { submit } from '@/stores/outbox';
import { useReadOnly } from '@/stores/session';

interface ArchiveButtonProps {
  kind: 'contact.save' | 'account.save';
  record: { id: string; name: string; archived: boolean };
}

export function ArchiveButton({
  kind,
  record: { id, name, archived },
}: ArchiveButtonProps): ReactElement {
  const { t } = useTranslation();
  const { run } = useAction();

  async function toggle(): Promise<void> {
    const question = {
      title: t('money.archive.title', { name }),
      message: t('money.archive.message'),
      confirmLabel: t('money.archive.action'),
    };
    if (!archived && !(await confirm({ ...question, tone: 'warn', icon: 'archive-outline' })))
      return;
    await submit(kind, { id, archived: !archived });
    toast(t(archived ? 'money.archive.restored' : 'money.archived'));
  }

  return (
    <Button
      variant={archived ? 'tinted' : 'dangerTinted'}
      icon="archive-outline"
      label={t(archived ? 'money.archive.restore' : 'money.archive.action')}
      disabled={useReadOnly()}
      onPress={() => run(toggle)}
    />
  );
}
