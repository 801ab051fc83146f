import { currencySymbol, type LocalDate } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeDebt } from '@/components/money/debt-words';
import { DueDateInput } from '@/components/money/due-date-input';
import { Box, Card, Input, ListRow, Thumbnail } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { describeFailure } from '@/language/describe-error';
import { MeansChips, PAID_NOW_METHODS } from './means-chips';
import type { Paying } from './use-tender';

interface CreditEntryProps {
  paying: Paying;
  /** The day of the sale. */
  day: LocalDate;
  onFindCustomer: () => void;
}

/** Who owes the rest, what they pay now, and by when. */
export function CreditEntry(props: CreditEntryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { customer, paidNow, paidNowBy, problems, due, dueDate, change } = props.paying;
  const isCoveredByDeposit = customer && customer.owes + due <= 0 && paidNow === '';
  return (
    <Box className="gap-3">
      <Card flush>
        <ListRow
          chevron
          icon="person-outline"
          leading={customer && <Thumbnail round name={customer.name} size={40} />}
          title={customer?.name ?? t('sales.credit.choose')}
          subtitle={customer && describeDebt('customer', customer.owes, format, t)}
          onPress={props.onFindCustomer}
        />
      </Card>
      <Input
        label={t('sales.credit.paidNow')}
        inputMode="decimal"
        prefix={currencySymbol(format.currency)}
        placeholder="0"
        value={paidNow}
        error={problems.paidNow && describeFailure({ code: problems.paidNow }, t)}
        onChangeText={(text) => change({ paidNow: text })}
      />
      {paidNow.trim() !== '' && (
        <MeansChips
          label={t('sales.split.by')}
          methods={PAID_NOW_METHODS}
          value={paidNowBy}
          onChange={(means) => change({ paidNowBy: means })}
        />
      )}
      {(!isCoveredByDeposit || problems.dueDate) && (
        <DueDateInput
          day={props.day}
          min={props.day}
          value={dueDate}
          error={problems.dueDate && describeFailure({ code: problems.dueDate }, t)}
          onChange={(date) => change({ dueDate: date ?? undefined })}
        />
      )}
    </Box>
  );
}
