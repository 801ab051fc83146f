import { debtOf, overdueOn, type Contact, type ContactKind } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SideBySide, toast } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAction } from '@/hooks/ui/use-action';
import { shareText } from '@/services/platform/share-text';
import { useBusiness, useReadOnly, useToday } from '@/stores/session';

interface DebtButtonsProps {
  kind: ContactKind;
  contact: Contact;
  onPay: () => void;
  /** They are the screen's main action, and not one card's among many. */
  isMain?: boolean;
}

/** Pay, and for a customer who owes, Remind. */
export function DebtButtons({ kind, contact, onPay, isMain }: DebtButtonsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const shop = useBusiness().name;
  const isReadOnly = useReadOnly();
  const { run } = useAction();
  const { balance, due } = debtOf(contact, kind);
  const size = isMain ? 'medium' : 'small';
  const pay = t(`money.debts.${kind}.${balance > 0 ? 'pay' : 'payAhead'}`);

  async function remind(): Promise<void> {
    const [first] = due;
    const overdue = overdueOn(today, due);
    const lines = [
      t('money.reminder.owes', {
        name: contact.name,
        shop,
        amount: format.money(balance),
        date: format.date(today),
      }),
      first &&
        t(overdue > 0 ? 'money.reminder.late' : 'money.reminder.due', {
          amount: format.money(overdue || first.amount),
          date: format.date(first.dueDate),
        }),
      t('money.reminder.thanks'),
    ];
    if ((await shareText(lines.filter(Boolean).join('\n'))) === 'copied')
      toast(t('money.reminder.copied'));
  }

  return (
    <SideBySide room={108}>
      {kind === 'customer' && balance > 0 && (
        <Button
          variant="outline"
          size={size}
          icon="chatbubble-outline"
          label={t('money.reminder.action')}
          aria-label={`${t('money.reminder.action')}: ${contact.name}`}
          onPress={() => run(remind)}
        />
      )}
      <Button
        variant={isMain ? 'primary' : 'tinted'}
        size={size}
        icon="cash-outline"
        label={pay}
        aria-label={`${pay}: ${contact.name}`}
        disabled={isReadOnly}
        onPress={onPay}
      />
    </SideBySide>
  );
}
