import type { TFunction } from 'i18next';
import { confirm, toast } from '@/components/ui';
import { describeError } from '@/language/describe-error';
import { isPaid, type OutboxItem } from '@/services/outbox/item';
import { dependentsOf, discard, rescue } from '@/stores/sync-review';
import { titleOf } from './describe-item';

const TITLES_NAMED = 3;

function namesOf(items: readonly OutboxItem[], t: TFunction): string {
  const named = items
    .slice(0, TITLES_NAMED)
    .map((item) => `“${titleOf(item, t)}”`)
    .join(', ');
  const more = items.length - TITLES_NAMED;
  return more > 0 ? t('sync.discard.andMore', { named, more }) : named;
}

export async function askToDiscard(item: OutboxItem, t: TFunction): Promise<void> {
  const dependents = dependentsOf(item.id);
  const sales = dependents.filter(isPaid);
  const changes = dependents.filter((each) => !isPaid(each));
  const lines = [
    t(isPaid(item) ? 'sync.discard.sale' : 'sync.discard.change'),
    changes.length > 0 && t('sync.discard.alsoGoes', { items: namesOf(changes, t) }),
    sales.length > 0 && t('sync.discard.salesStay', { items: namesOf(sales, t) }),
  ];
  const isSure = await confirm({
    title: t('sync.discard.title', { item: titleOf(item, t) }),
    message: lines.filter(Boolean).join('\n\n'),
    confirmLabel: t('sync.discard.confirm'),
    icon: 'trash-outline',
    tone: 'bad',
  });
  if (!isSure) return;
  await discard(item.id).then(
    () => toast(t('sync.discard.done')),
    (error: unknown) => toast(describeError(error, t), 'bad'),
  );
}

export function tellOfRescue(
  { rescued, total }: { rescued: number; total: number },
  t: TFunction,
): void {
  if (rescued === total) toast(t('sync.rescue.done', { count: total }));
  else toast(t('sync.rescue.some', { done: rescued, total }), 'bad');
}

export async function askToRescue(ids: readonly string[], t: TFunction): Promise<void> {
  const isSure = await confirm({
    title: t('sync.rescue.title', { count: ids.length }),
    message: t('sync.rescue.message'),
    confirmLabel: t('sync.rescue.confirm'),
    icon: 'help-buoy-outline',
  });
  if (!isSure) return;
  await rescue(ids).then(
    (rescued) => tellOfRescue({ rescued, total: ids.length }, t),
    (error: unknown) => toast(describeError(error, t), 'bad'),
  );
}
