import { actOf } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonDialog } from '@/components/form';
import { ScrollScreen } from '@/components/layout';
import { LeadFigure } from '@/components/money/lead-figure';
import { CountFacts, MoveFacts } from '@/components/money/record-facts';
import { SendBadge } from '@/components/sync/send-badge';
import { Banner, Box, Button, Card, Divider, FigureRow, toast } from '@/components/ui';
import { useMayWrite } from '@/hooks/business/use-may-write';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useFormat } from '@/hooks/language/use-format';
import type { DetailProps } from '@/navigation/types';
import { submit } from '@/stores/outbox';
import { useOverlay } from '@/stores/overlay';

export function RecordScreen({
  route: { params },
  navigation,
}: DetailProps<'MoneyRecord'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useMemberName();
  const overlay = useOverlay();
  const mayChange = useMayWrite('recordMoney');
  const [isCancelling, setCancelling] = useState(false);
  const opened = 'move' in params ? params.move : params.count;
  const current =
    'move' in params
      ? overlay.over('moneyMoves', [params.move])
      : overlay.over('moneyCounts', [params.count]);
  const record = current.find(({ id }) => id === opened.id) ?? opened;
  const isMove = 'amount' in record;

  async function cancel(reason: string): Promise<void> {
    await submit(
      'money.cancel',
      { id: record.id, reason },
      isMove ? { moneyMoves: [record] } : { moneyCounts: [record] },
    );
    toast(t('money.record.cancelled'));
    navigation.goBack();
  }

  function correct(): void {
    if (isMove) navigation.replace('MoneyMove', { replaces: record });
    else navigation.replace('MoneyCount', { replaces: record });
  }

  const actions = (
    <Box className="flex-row gap-2">
      <Button
        variant="dangerTinted"
        label={t('money.record.cancel')}
        className="flex-1"
        onPress={() => setCancelling(true)}
      />
      <Button
        icon="create-outline"
        label={t('money.record.correct')}
        className="flex-1"
        onPress={correct}
      />
    </Box>
  );
  return (
    <ScrollScreen
      title={t(`money.acts.${isMove ? actOf(record) : 'count'}.name`)}
      footer={mayChange && !record.cancelled && actions}
    >
      {record.cancelled && (
        <Banner
          tone="neutral"
          icon="close-circle-outline"
          title={t(
            record.cancelReason === null ? 'money.record.replaced' : 'money.record.cancelled',
          )}
          message={record.cancelReason ?? t('money.record.replacedMeans')}
        />
      )}
      <Card>
        <LeadFigure
          label={t(isMove ? 'money.move.amount' : 'money.count.counted')}
          amount={isMove ? record.amount : record.counted}
        >
          <SendBadge of={record.id} />
        </LeadFigure>
        <Divider />
        {isMove ? <MoveFacts move={record} /> : <CountFacts count={record} />}
        <Divider />
        <FigureRow label={t('money.move.date')} value={format.dateTime(record.at)} />
        <FigureRow
          label={t(record.replaces ? 'money.record.correctedBy' : 'money.record.by')}
          value={nameOf(record.memberId)}
        />
      </Card>
      <ReasonDialog
        visible={isCancelling}
        icon="arrow-undo-outline"
        title={t('money.record.cancelTitle')}
        message={t('money.record.cancelMeans')}
        confirmLabel={t('money.record.cancel')}
        closeLabel={t('stock.cancel.keep')}
        onConfirm={cancel}
        onClose={() => setCancelling(false)}
      />
    </ScrollScreen>
  );
}
