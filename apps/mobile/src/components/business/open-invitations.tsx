import type { Invitation } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, ListRow, RowGroup, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import type { ServerList } from '@/hooks/sync/use-server';
import { InvitationSheet } from './invitation-sheet';

export function OpenInvitations({ list }: { list: ServerList<Invitation> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [opened, setOpened] = useState<Invitation>();

  function close(): void {
    setOpened(undefined);
    void list.refetch();
  }

  return (
    <View className="gap-2 pt-2">
      {list.items.length > 0 && (
        <RowGroup title={t('business.invitations.title')}>
          {list.items.map((invitation) => (
            <ListRow
              key={invitation.identity}
              icon="ticket-outline"
              title={invitation.displayName}
              subtitle={invitation.identity}
              value={<Badge label={t(`common.roles.${invitation.role}`)} />}
              onPress={() => setOpened(invitation)}
            >
              <Text variant="small" tone="faint">
                {t('business.invitations.until', {
                  date: format.date(format.dayOf(invitation.expiresAt)),
                })}
              </Text>
            </ListRow>
          ))}
        </RowGroup>
      )}
      {list.error && (
        <Text variant="small" tone="faint" className="px-1">
          {t('business.invitations.unknown')}
        </Text>
      )}
      {opened && <InvitationSheet invitation={opened} onClose={close} />}
    </View>
  );
}
