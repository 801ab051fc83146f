import { debtOf, isContactKind, placeKindOf, recordOfPlace } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { ActButtons } from '@/components/money/act-buttons';
import { DEBT_ACTS } from '@/components/money/act-looks';
import { DebtButtons } from '@/components/money/debt-buttons';
import { sideOfDebt, sizeOf } from '@/components/money/debt-words';
import { DueBadge } from '@/components/money/due-badge';
import { EntryList } from '@/components/money/entry-list';
import { LeadFigure } from '@/components/money/lead-figure';
import { PaymentSheet } from '@/components/money/payment-sheet';
import { Card, Divider, EmptyState, FigureRow, IconButton } from '@/components/ui';
import { useMayWrite } from '@/hooks/business/use-may-write';
import { useFormat } from '@/hooks/language/use-format';
import type { DetailProps } from '@/navigation/types';
import { useContact } from '@/stores/records';

/** A person's statement: what stands between them and the shop, and how it came to that. */
export function ContactScreen({ route, navigation }: DetailProps<'Contact'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { place } = route.params;
  const kind = placeKindOf(place);
  const contact = useContact(recordOfPlace(place));
  const isManager = useMayWrite('recordMoney');
  const [isPaying, setPaying] = useState(false);
  if (!contact || !isContactKind(kind)) {
    return (
      <Screen title={t('money.debts.title')}>
        <EmptyState icon="help-outline" title={t('money.missing')} />
      </Screen>
    );
  }

  const debt = debtOf(contact, kind);
  const { old, back, writeOff } = DEBT_ACTS[kind];
  const header = (
    <Card>
      <LeadFigure
        label={t(`money.debts.${kind}.${sideOfDebt(debt.balance)}`)}
        amount={sizeOf(debt.balance)}
      >
        <DueBadge debt={debt} />
      </LeadFigure>
      {debt.due.length > 1 &&
        debt.due.map(({ dueDate, amount }) => (
          <FigureRow
            key={dueDate}
            label={t('money.due.on', { date: format.date(dueDate) })}
            value={format.money(amount)}
          />
        ))}
      {isManager && <Divider />}
      {isManager && (
        <ActButtons acts={debt.balance > 0 ? [old, back, writeOff] : [old, back]} place={place} />
      )}
    </Card>
  );
  return (
    <Screen
      title={contact.name}
      subtitle={[t(`money.contacts.${kind}.one`), contact.phone].filter(Boolean).join(' · ')}
      actions={
        isManager && (
          <IconButton
            variant="onGradient"
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('ContactForm', { kind, contactId: contact.id })}
          />
        )
      }
      footer={<DebtButtons isMain kind={kind} contact={contact} onPay={() => setPaying(true)} />}
    >
      <EntryList place={place} header={header} />
      {isPaying && <PaymentSheet kind={kind} contact={contact} onClose={() => setPaying(false)} />}
    </Screen>
  );
}
