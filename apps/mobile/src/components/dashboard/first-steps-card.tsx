import { differenceInDays } from 'date-fns/differenceInDays';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, ListRow, type IconName } from '@/components/ui';
import { useOpenTab } from '@/navigation/hooks';
import { FIRST_STEPS, leaveBehind, useStepsBehind, type FirstStep } from '@/stores/first-steps';
import { useSales } from '@/stores/records';
import { useKeptReports } from '@/stores/reports';
import { now, useBusiness, useCan } from '@/stores/session';

/** An older shop on a new device has taken its first steps elsewhere. */
const NEW_FOR_DAYS = 30;

const ICONS: Record<FirstStep, IconName> = {
  sale: 'cart-outline',
  profit: 'bar-chart-outline',
};

function Steps({ behind }: { behind: readonly FirstStep[] }): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const sale = useSales().length > 0;
  const profit = useKeptReports(({ readings }) => readings.some(({ report }) => report.count > 0));
  useEffect(
    () => leaveBehind(FIRST_STEPS.filter((step) => ({ sale, profit })[step])),
    [sale, profit],
  );
  const open: Record<FirstStep, () => void> = {
    sale: () => openTab('Cashier'),
    profit: () => openTab('Reports'),
  };
  return (
    <Card
      flush
      testID="first-steps"
      title={t('home.firstSteps.title')}
      action={
        <IconButton
          icon="close"
          label={t('home.firstSteps.hide')}
          onPress={() => leaveBehind(FIRST_STEPS)}
        />
      }
    >
      {FIRST_STEPS.filter((step) => !behind.includes(step)).map((step) => (
        <ListRow
          key={step}
          title={t(`home.firstSteps.${step}`)}
          icon={ICONS[step]}
          onPress={open[step]}
        />
      ))}
    </Card>
  );
}

export function FirstStepsCard(): ReactElement | null {
  const isOwner = useCan('manageBusiness');
  const isNew = differenceInDays(now(), useBusiness().createdAt) < NEW_FOR_DAYS;
  const behind = useStepsBehind(({ steps }) => steps);
  return isOwner && isNew && behind.length < FIRST_STEPS.length ? <Steps behind={behind} /> : null;
}
