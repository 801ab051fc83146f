import { ROLES, type Member } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OpenInvitations } from '@/components/business/open-invitations';
import { Screen } from '@/components/layout';
import { Badge, Button, Card, EmptyState, List, ListRow, Text, Thumbnail } from '@/components/ui';
import { useInvitations } from '@/hooks/business/use-invitations';
import { useFormat } from '@/hooks/language/use-format';
import type { DetailProps } from '@/navigation/types';
import { useMembers } from '@/stores/records';
import { useReadOnly } from '@/stores/session';
import { syncNow } from '@/stores/sync';

function byStanding(a: Member, b: Member): number {
  return (
    Number(b.active) - Number(a.active) ||
    ROLES.indexOf(a.role) - ROLES.indexOf(b.role) ||
    a.displayName.localeCompare(b.displayName)
  );
}

export function EmployeesScreen({ navigation }: DetailProps<'Employees'>): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useReadOnly();
  const invitations = useInvitations();
  const members = useMembers()
    .filter(({ userId }) => userId !== null)
    .sort(byStanding);
  return (
    <Screen
      title={t('business.employees.title')}
      footer={
        <Button
          icon="person-add-outline"
          label={t('business.employees.invite')}
          disabled={isReadOnly}
          onPress={() => navigation.navigate('Invite')}
        />
      }
    >
      <List
        items={members}
        keyOf={({ id }) => id}
        onRefresh={() => Promise.all([syncNow(), invitations.refetch()])}
        renderItem={(member) => (
          <EmployeeRow
            member={member}
            onPress={() => navigation.navigate('EmployeeForm', { memberId: member.id })}
          />
        )}
        footer={
          <>
            <OpenInvitations list={invitations} />
            {members.length === 1 && invitations.items.length === 0 && (
              <EmptyState
                icon="people-outline"
                title={t('business.employees.alone.title')}
                message={t('business.employees.alone.message')}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}

function EmployeeRow({ member, onPress }: { member: Member; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { displayName, identity, shiftStart, role, active } = member;
  return (
    <Card flush>
      <ListRow
        leading={<Thumbnail round name={displayName} />}
        title={displayName}
        value={
          active ? (
            <Badge
              tone={role === 'cashier' ? 'primary' : 'accent'}
              label={t(`common.roles.${role}`)}
            />
          ) : (
            <Badge label={t('business.employees.inactive')} />
          )
        }
        onPress={onPress}
      >
        <Text variant="small" tone="faint" numberOfLines={1}>
          {identity}
        </Text>
        {shiftStart && (
          <Text variant="small" tone="faint">
            {t('business.employees.shift', { time: format.clock(shiftStart) })}
          </Text>
        )}
      </ListRow>
    </Card>
  );
}
