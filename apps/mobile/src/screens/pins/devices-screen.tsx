import type { ListedDevice } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { Button, Card, confirm, EmptyState, List, Text, toast } from '@/components/ui';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useFormat } from '@/hooks/language/use-format';
import { pagingOf, useServerList } from '@/hooks/sync/use-server';
import { useAction } from '@/hooks/ui/use-action';
import { api, deviceId } from '@/stores/session';

interface DeviceCardProps {
  device: ListedDevice;
  onSignedOut: () => Promise<unknown>;
}

function DeviceCard({ device, onSignedOut }: DeviceCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const names = device.memberIds.map(useMemberName()).join(', ');
  const { run, busy } = useAction();
  const { id, prefix, lastSyncAt } = device;
  const isThis = id === deviceId();

  async function signOut(): Promise<void> {
    const isSure = await confirm({
      tone: 'bad',
      icon: 'log-out-outline',
      title: t('pins.devices.ask', { prefix }),
      message: t('pins.devices.askHint'),
      confirmLabel: t('auth.signOut'),
    });
    if (!isSure) return;
    await api.signOutDevice(id);
    toast(t('pins.devices.done', { prefix }));
    await onSignedOut();
  }

  return (
    <Card
      icon="phone-portrait-outline"
      title={t(isThis ? 'pins.devices.this' : 'pins.devices.other', { prefix })}
      subtitle={t('pins.devices.lastSeen', { time: format.dateTime(lastSyncAt) })}
    >
      <Text variant="small" tone="second">
        {names ? t('pins.devices.signedIn', { names }) : t('pins.devices.nobody')}
      </Text>
      {!isThis && names !== '' && (
        <Button
          variant="dangerTinted"
          label={t('pins.devices.signOut')}
          busy={busy}
          onPress={() => run(signOut)}
        />
      )}
    </Card>
  );
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const read = useServerList(['devices'], ({ devices }) => devices());
  return (
    <Screen title={t('pins.devices.title')} subtitle={t('pins.devices.prefixHint')}>
      <List
        items={read.items}
        keyOf={({ id }) => id}
        renderItem={(device) => <DeviceCard device={device} onSignedOut={read.refetch} />}
        empty={<EmptyState icon="phone-portrait-outline" title={t('pins.devices.none')} />}
        {...pagingOf(read)}
      />
    </Screen>
  );
}
