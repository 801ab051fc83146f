import { CHECK_KINDS } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AllClear } from '@/components/checks/all-clear';
import { CheckRow } from '@/components/checks/check-row';
import { useUndoBar } from '@/components/checks/use-undo-bar';
import { Screen } from '@/components/layout';
import { Button, Card, confirm, List, Text } from '@/components/ui';
import { useMayWrite } from '@/hooks/business/use-may-write';
import { useChecksOf } from '@/hooks/checks/use-checks';
import { useAction } from '@/hooks/ui/use-action';
import type { DetailProps } from '@/navigation/types';
import { markChecks } from '@/stores/checks';

export function ChecksOfKindScreen({ route }: DetailProps<'ChecksOfKind'>): ReactElement {
  const { t } = useTranslation();
  const { kind } = route.params;
  const { items, isPending, error, refetch } = useChecksOf(kind);
  const mayMark = useMayWrite('manageBusiness');
  const marking = useAction();
  const undoBar = useUndoBar();
  const count = items.length;
  const heading = t(`checks.kinds.${kind}.title`, { count });

  async function markAll(): Promise<void> {
    const label = t('checks.markAll.action');
    const message = t('checks.markAll.message');
    if (!(await confirm({ title: heading, message, confirmLabel: label }))) return;
    await markChecks({ ids: items.map(({ id }) => id), mark: 'seen', name: heading });
  }

  const markAllButton = mayMark && count > 1 && CHECK_KINDS[kind].mark === 'seen' && (
    <Button
      variant="tinted"
      icon="checkmark-done"
      label={t('checks.markAll.action')}
      busy={marking.busy}
      onPress={() => marking.run(markAll)}
    />
  );
  return (
    <Screen
      title={t('checks.title')}
      subtitle={count > 0 ? heading : undefined}
      footer={
        (undoBar || markAllButton) && (
          <>
            {undoBar}
            {markAllButton}
          </>
        )
      }
    >
      <List
        items={items}
        keyOf={({ id }) => id}
        header={
          count > 0 && (
            <Text variant="small" tone="second">
              {t(`checks.kinds.${kind}.advice`)}
            </Text>
          )
        }
        renderItem={(check) => (
          <Card flush>
            <CheckRow check={check} />
          </Card>
        )}
        empty={<AllClear />}
        loading={isPending}
        error={error}
        onRetry={refetch}
        onRefresh={refetch}
      />
    </Screen>
  );
}
