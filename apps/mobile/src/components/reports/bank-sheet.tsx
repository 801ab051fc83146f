import { comparativePeriod, yearOf, type Period } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Chip, ChipGroup, ListRow, Sheet, Text } from '@/components/ui';
import { useMayWrite } from '@/hooks/business/use-may-write';
import { useFormat } from '@/hooks/language/use-format';
import { usePlaceName } from '@/hooks/money/use-place-name';
import { useBalance } from '@/hooks/reports/use-statements';
import { describeError } from '@/language/describe-error';
import { useAppNavigation } from '@/navigation/hooks';
import { shareHtmlAsPdf } from '@/services/printing';
import { readFormalBooks } from '@/services/reports/formal-books';
import { useMembers } from '@/stores/records';
import { api, now, useBusiness, useToday } from '@/stores/session';
import { UncountedBanner } from './uncounted-banner';
import { bankPage } from './pdf/bank/bank-page';
import { periodName } from './period-name';
import { useUnsentBookCount } from './unsynced-banners';

/** Asks for which period the bank wants the statements, and makes them. */
export function BankSheet({
  chosen,
  onClose,
}: {
  chosen: Period;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const today = useToday();
  const business = useBusiness();
  const ownerName = useMembers().find(({ role }) => role === 'owner')?.displayName ?? '';
  const placeName = usePlaceName();
  const unsentCount = useUnsentBookCount();
  const mayAddAddress = useMayWrite('manageBusiness');
  const year = Number(today.slice(0, 4));
  const choices = [
    { label: periodName(chosen, format), ...chosen },
    { label: t('reports.bank.thisYear'), ...yearOf(year) },
    { label: t('reports.bank.lastYear'), ...yearOf(year - 1) },
  ].filter(({ from }) => from <= today);
  const [choice, setChoice] = useState(chosen.from === chosen.to ? 1 : 0);
  const [state, setState] = useState<{ busy?: boolean; failure?: string }>({});
  const { from, to } = choices[choice] ?? yearOf(year);
  const period = { from, to: to < today ? to : today };
  const balance = useBalance(period.to, true).data;

  async function make(): Promise<void> {
    setState({ busy: true });
    try {
      const books = await readFormalBooks(api, period);
      const facts = {
        ...books,
        readAt: now(),
        business,
        ownerName,
        unsentCount,
        placeName,
        t,
        format,
      };
      await shareHtmlAsPdf(
        bankPage(facts),
        `${t('reports.formal.title')} ${period.from} ${period.to}`,
      );
      setState({});
    } catch (error) {
      setState({ failure: describeError(error, t) });
    }
  }

  function addAddress(): void {
    onClose();
    navigation.navigate('BusinessProfile', { forAddress: true });
  }

  return (
    <Sheet
      visible
      title={t('reports.bank.title')}
      onClose={onClose}
      footer={
        <>
          {state.failure && <Banner tone="bad" message={state.failure} />}
          <Button
            icon="document-text-outline"
            label={t('reports.bank.make')}
            busy={state.busy}
            onPress={make}
          />
        </>
      }
    >
      <Text variant="small" tone="second">
        {t('reports.bank.holds')}
      </Text>
      <ChipGroup label={t('reports.period.label')}>
        {choices.map(({ label }, index) => (
          <Chip
            key={index}
            role="radio"
            label={label}
            selected={index === choice}
            onPress={() => setChoice(index)}
          />
        ))}
      </ChipGroup>
      <Text variant="small">
        {t('reports.bank.beside', {
          period: format.period(period),
          before: format.period(comparativePeriod(period)),
        })}
      </Text>
      {balance && <UncountedBanner balance={balance} onLeave={onClose} />}
      {!business.address && (
        <Banner
          tone="warn"
          message={t('reports.bank.noAddress')}
          action={
            mayAddAddress ? { label: t('reports.bank.addAddress'), onPress: addAddress } : undefined
          }
        />
      )}
    </Sheet>
  );
}

export function BankRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="business-outline"
      tone="accent"
      title={t('reports.bank.title')}
      subtitle={t('reports.bank.hint')}
      onPress={onPress}
    />
  );
}
