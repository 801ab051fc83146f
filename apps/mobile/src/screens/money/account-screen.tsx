import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { ActButtons } from '@/components/money/act-buttons';
import { CountedNote } from '@/components/money/counted-note';
import { EntryList } from '@/components/money/entry-list';
import { LeadFigure } from '@/components/money/lead-figure';
import { Banner, Card, Divider, EmptyState, IconButton } from '@/components/ui';
import { useMayWrite } from '@/hooks/business/use-may-write';
import { useAccounts } from '@/hooks/money/use-accounts';
import type { DetailProps } from '@/navigation/types';

export function AccountScreen({ route, navigation }: DetailProps<'MoneyAccount'>): ReactElement {
  const { t } = useTranslation();
  const { accountId } = route.params;
  const account = useAccounts().find(({ id }) => id === accountId);
  const mayEdit = useMayWrite('editMoneyAccounts');
  if (!account) {
    return (
      <Screen title={t('money.accounts')}>
        <EmptyState icon="help-outline" title={t('money.missing')} />
      </Screen>
    );
  }
  const header = (
    <Card>
      <LeadFigure label={t('money.balance')} amount={account.balance}>
        <CountedNote account={account} />
      </LeadFigure>
      {account.balance < 0 && <Banner tone="warn" message={t('money.account.belowZero')} />}
      <Divider />
      <ActButtons acts={['count', 'transfer', 'putIn', 'takeHome']} place={accountId} />
    </Card>
  );
  return (
    <Screen
      title={account.label}
      actions={
        mayEdit && (
          <IconButton
            variant="onGradient"
            icon="create-outline"
            label={t('money.account.edit')}
            onPress={() => navigation.navigate('MoneyAccountForm', { accountId })}
          />
        )
      }
    >
      <EntryList place={accountId} header={header} />
    </Screen>
  );
}
