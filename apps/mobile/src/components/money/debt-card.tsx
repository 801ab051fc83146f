import { contactPlace, debtOf, overdueOn, type Contact, type ContactKind } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Button, Card, ListRow, Thumbnail } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAppNavigation } from '@/navigation/hooks';
import { useReadOnly, useToday } from '@/stores/session';
import { DebtButtons } from './debt-buttons';
import { sideOfDebt, sizeOf } from './debt-words';
import { DueBadge } from './due-badge';

interface DebtCardProps {
  kind: ContactKind;
  contact: Contact;
  onPay: () => void;
}

export function DebtCard({ kind, contact, onPay }: DebtCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const isReadOnly = useReadOnly();
  const debt = debtOf(contact, kind);
  const side = sideOfDebt(debt.balance);
  const isLate = overdueOn(useToday(), debt.due) > 0;
  const state = contact.archived ? t('money.archived') : t(`money.debts.${kind}.${side}`);
  const row = (
    <ListRow
      chevron={false}
      leading={<Thumbnail round name={contact.name} size={40} />}
      title={contact.name}
      subtitle={side === 'open' && !contact.archived ? contact.phone : state}
      value={side === 'settled' ? undefined : format.money(sizeOf(debt.balance))}
      valueTone={isLate ? 'bad' : side === 'ahead' ? 'good' : 'main'}
      onPress={() => navigation.navigate('Contact', { place: contactPlace(kind, contact.id) })}
    />
  );
  if (side === 'settled') {
    const label = t('money.debts.customer.ahead');
    return (
      <Card flush testID="debt" className="flex-row items-center">
        <Box className="flex-1">{row}</Box>
        {kind === 'customer' && (
          <Button
            variant="plain"
            size="small"
            label={label}
            aria-label={`${label}: ${contact.name}`}
            className="mr-1"
            disabled={isReadOnly}
            onPress={onPay}
          />
        )}
      </Card>
    );
  }
  return (
    <Card flush testID="debt" edge={isLate ? 'bad' : undefined}>
      {row}
      <Box className="gap-3 px-4 pb-3">
        <DueBadge debt={debt} />
        <DebtButtons kind={kind} contact={contact} onPay={onPay} />
      </Box>
    </Card>
  );
}
