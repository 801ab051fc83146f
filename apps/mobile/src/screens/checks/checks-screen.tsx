import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AllClear } from '@/components/checks/all-clear';
import { GroupCard } from '@/components/checks/group-card';
import { useUndoBar } from '@/components/checks/use-undo-bar';
import { Screen } from '@/components/layout';
import { List } from '@/components/ui';
import { useCheckGroups } from '@/hooks/checks/use-checks';

export function ChecksScreen(): ReactElement {
  const { t } = useTranslation();
  const { items, isPending, error, refetch } = useCheckGroups();
  const undoBar = useUndoBar();
  return (
    <Screen title={t('checks.title')} subtitle={t('checks.subtitle')} footer={undoBar}>
      <List
        items={items}
        keyOf={({ kind }) => kind}
        renderItem={(group) => (
          <View className="pb-2">
            <GroupCard group={group} />
          </View>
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
