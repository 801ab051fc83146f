import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, confirm, toast } from '@/components/ui';
import { useAction } from '@/hooks/ui/use-action';
import { useMayWrite } from '@/hooks/business/use-may-write';
import { submit } from '@/stores/outbox';

interface ArchiveProps {
  type: 'product' | 'bundle';
  item: { id: string; name: string; archived: boolean };
}

export function ArchivedBanner({ type, item }: ArchiveProps): ReactElement | null {
  const { t } = useTranslation();
  const { run, busy } = useAction();
  const mayEdit = useMayWrite('editCatalog');
  if (!item.archived) return null;

  async function restore(): Promise<void> {
    await submit(`${type}.save`, { id: item.id, archived: false });
    toast(t('catalog.archive.restored', { name: item.name }));
  }

  const action = { label: t('catalog.archive.restore'), busy, onPress: () => run(restore) };
  return (
    <Banner
      tone="warn"
      icon="archive"
      title={t('catalog.filters.archived')}
      message={t('catalog.archive.state')}
      action={mayEdit ? action : undefined}
    />
  );
}

/** Deleting archives, so that history keeps the item and there is a way back. */
export function DeleteButton({
  type,
  item,
  onDeleted,
}: ArchiveProps & { onDeleted: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { run } = useAction();
  const mayEdit = useMayWrite('editCatalog');
  if (item.archived || !mayEdit) return null;

  async function archive(): Promise<void> {
    const isSure = await confirm({
      tone: 'bad',
      icon: 'trash-outline',
      title: t('catalog.archive.ask', { name: item.name }),
      message: t(`catalog.archive.${type}.message`),
      confirmLabel: t('common.delete'),
    });
    if (!isSure) return;
    await submit(`${type}.save`, { id: item.id, archived: true });
    toast(t('catalog.archive.done', { name: item.name }));
    onDeleted();
  }

  return (
    <Button
      variant="dangerTinted"
      icon="trash-outline"
      label={t(`catalog.archive.${type}.delete`)}
      onPress={() => run(archive)}
    />
  );
}
