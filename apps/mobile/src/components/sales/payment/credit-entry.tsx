import { currencySymbol, shiftDate, type LocalDate } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Box,
  Card,
  Chip,
  ChipRow,
  DateInput,
  FieldFrame,
  Input,
  ListRow,
  Thumbnail,
} from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { describeFailure } from '@/language/describe-error';
import { describeBalance } from '@/services/sales/customer-balance';
import { MeansChips, PAID_NOW_METHODS } from './means-chips';
import type { Paying } from './use-tender';

const TERMS_IN_DAYS = [7, 14, 30];

interface CreditEntryProps {
  paying: Paying;
  /** The day of the sale. */
  day: LocalDate;
  onFindCustomer: () => void;
}

function DueDate({ paying: { dueDate, problems, change }, day }: CreditEntryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('sales.credit.dueDate')} className="gap-0">
      <ChipRow>
        <Chip
          label={t('sales.credit.noDate')}
          selected={dueDate === undefined}
          onPress={() => change({ dueDate: undefined })}
        />
        {TERMS_IN_DAYS.map((days) => (
          <Chip
            key={days}
            label={t('sales.credit.days', { days })}
            selected={dueDate === shiftDate(day, days)}
            onPress={() => change({ dueDate: shiftDate(day, days) })}
          />
        ))}
      </ChipRow>
      {dueDate !== undefined && (
        <DateInput
          hideLabel
          label={t('sales.credit.dueDate')}
          min={day}
          value={dueDate}
          error={problems.dueDate && describeFailure({ code: problems.dueDate }, t)}
          onChange={(date) => change({ dueDate: date })}
        />
      )}
    </FieldFrame>
  );
}

/** Who owes the rest, what they pay now, and by when. */
export function CreditEntry(props: CreditEntryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { customer, paidNow, paidNowBy, problems, due, change } = props.paying;
  const isCoveredByDeposit = customer && customer.owes + due <= 0 && paidNow === '';
  return (
    <Box className="gap-3">
      <Card flush>
        <ListRow
          chevron
          icon="person-outline"
          leading={customer && <Thumbnail round name={customer.name} size={40} />}
          title={customer?.name ?? t('sales.credit.choose')}
          subtitle={customer && describeBalance(customer.owes, format, t)}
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
      {(!isCoveredByDeposit || problems.dueDate) && <DueDate {...props} />}
    </Box>
  );
}
