import { CONTACT_KINDS, debtOf } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { DebtCard } from '@/components/money/debt-card';
import { CONTACT_ICONS } from '@/components/money/debt-totals';
import { LeadFigure } from '@/components/money/lead-figure';
import { PaymentSheet } from '@/components/money/payment-sheet';
import {
  Button,
  Card,
  EmptyState,
  FigureRow,
  IconButton,
  List,
  SearchField,
  SegmentedControl,
} from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import type { DetailProps } from '@/navigation/types';
import { contactsOfKind, debtTotals, findContacts } from '@/services/money/contacts';
import { useContact, useContacts } from '@/stores/records';
import { useCan, useReadOnly, useToday } from '@/stores/session';

export function DebtsScreen({ route, navigation }: DetailProps<'Debts'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const seesAll = useCan('seeBooks');
  const isReadOnly = useReadOnly();
  const kind = (seesAll && route.params?.kind) || 'customer';
  const [typed, setTyped] = useState('');
  const [showsArchived, setShowsArchived] = useState(false);
  const [payerId, setPayerId] = useState<string>();
  const payer = useContact(payerId);
  const all = contactsOfKind(useContacts(), kind);
  const current = all.filter((contact) => !contact.archived || debtOf(contact, kind).balance !== 0);
  const found = findContacts(showsArchived && seesAll ? all : current, kind, typed);
  const { open, overdue, ahead } = debtTotals(all, kind, useToday());
  const isSearching = typed.trim() !== '';
  const add = {
    label: t(`money.contacts.${kind}.add`),
    disabled: isReadOnly,
    onPress: () => navigation.navigate('ContactForm', { kind, name: typed.trim() }),
  };

  const header = (
    <>
      {seesAll && (
        <SegmentedControl
          label={t('money.debts.title')}
          value={kind}
          options={CONTACT_KINDS.map((value) => ({ value, label: t(`money.debts.${value}.tab`) }))}
          onChange={(chosen) => navigation.setParams({ kind: chosen })}
        />
      )}
      {current.length > 0 && !isSearching && (
        <Card>
          <LeadFigure label={t(`money.debts.${kind}.total`)} amount={open} />
          {overdue > 0 && (
            <FigureRow label={t('money.due.overdue')} value={format.money(overdue)} tone="bad" />
          )}
          {ahead > 0 && (
            <FigureRow label={t(`money.debts.${kind}.ahead`)} value={format.money(ahead)} />
          )}
        </Card>
      )}
    </>
  );
  return (
    <Screen
      title={t(seesAll ? 'money.debts.title' : 'money.debts.customer.title')}
      search={
        <SearchField placeholder={t('money.contacts.search')} value={typed} onChange={setTyped} />
      }
      actions={<IconButton variant="onGradient" icon="person-add-outline" {...add} />}
    >
      <List
        items={found}
        keyOf={({ id }) => id}
        header={header}
        renderItem={(contact) => (
          <DebtCard kind={kind} contact={contact} onPay={() => setPayerId(contact.id)} />
        )}
        empty={
          <EmptyState
            icon={isSearching ? 'search' : CONTACT_ICONS[kind]}
            title={t(isSearching ? 'money.contacts.notFound' : `money.contacts.${kind}.none`)}
            message={isSearching ? undefined : t(`money.debts.${kind}.empty`)}
            action={{ ...add, icon: 'add' }}
          />
        }
        footer={
          seesAll &&
          !showsArchived &&
          all.length > current.length && (
            <Button
              variant="quiet"
              size="small"
              label={t('money.archive.show')}
              onPress={() => setShowsArchived(true)}
            />
          )
        }
      />
      {payer && <PaymentSheet kind={kind} contact={payer} onClose={() => setPayerId(undefined)} />}
    </Screen>
  );
}
