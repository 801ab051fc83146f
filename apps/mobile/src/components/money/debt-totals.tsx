import { CONTACT_KINDS, type ContactKind } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Text, type IconName } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAppNavigation } from '@/navigation/hooks';
import { debtTotals } from '@/services/money/contacts';
import { useContacts } from '@/stores/records';
import { useToday } from '@/stores/session';

export const CONTACT_ICONS: Record<ContactKind, IconName> = {
  customer: 'people-outline',
  supplier: 'cube-outline',
  lender: 'business-outline',
};

export function DebtTotals(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const contacts = useContacts();
  const today = useToday();
  return (
    <RowGroup title={t('money.debts.title')}>
      {CONTACT_KINDS.map((kind) => {
        const { open, overdue } = debtTotals(contacts, kind, today);
        return (
          <ListRow
            key={kind}
            icon={CONTACT_ICONS[kind]}
            tone={kind === 'customer' ? 'good' : 'warn'}
            title={t(`money.debts.${kind}.total`)}
            value={format.money(open)}
            onPress={() => navigation.navigate('Debts', { kind })}
          >
            {overdue > 0 && (
              <Text variant="caption" tone="bad">
                {t('money.due.overdueAmount', { amount: format.money(overdue) })}
              </Text>
            )}
          </ListRow>
        );
      })}
    </RowGroup>
  );
}
