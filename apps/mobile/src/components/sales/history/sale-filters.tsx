import { shiftDate, weekEnding, type Period, type SalesQuery } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DatesDialog } from '@/components/form/dates-dialog';
import { Chip, ChipRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useBundle, useMembers, useProduct } from '@/stores/records';
import { useCan, useToday } from '@/stores/session';

interface FilterProps {
  filter: SalesQuery;
  onChange: (change: SalesQuery) => void;
}

function DateChips({ filter: { from, to }, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const seesAll = useCan('seeAllSales');
  const [isPicking, setPicking] = useState(false);
  const yesterday = shiftDate(today, -1);
  const presets: (Partial<Period> & { label: string })[] = [
    { label: t('sales.history.allDates') },
    { label: t('common.today'), from: today, to: today },
    { label: t('common.yesterday'), from: yesterday, to: yesterday },
    ...(seesAll ? [{ label: t('sales.history.week'), ...weekEnding(today) }] : []),
  ];
  const chosen = presets.find((preset) => preset.from === from && preset.to === to);
  const period = { from: from ?? today, to: to ?? today };
  const ownDates = (
    <Chip
      icon="calendar-outline"
      label={chosen ? t('reports.period.choose') : format.period(period)}
      selected={!chosen}
      onPress={() => setPicking(true)}
    />
  );

  return (
    <ChipRow>
      {!chosen && ownDates}
      {presets.map((preset) => (
        <Chip
          key={preset.label}
          label={preset.label}
          selected={preset === chosen}
          onPress={() => onChange({ from: preset.from, to: preset.to })}
        />
      ))}
      {chosen && ownDates}
      {isPicking && (
        <DatesDialog
          period={period}
          onClose={() => setPicking(false)}
          onChoose={(dates) => {
            setPicking(false);
            onChange(dates);
          }}
        />
      )}
    </ChipRow>
  );
}

function CashierChips({ filter: { memberId }, onChange }: FilterProps): ReactElement | null {
  const { t } = useTranslation();
  const nameOf = useMemberName();
  const members = [...useMembers()].sort((a, b) => a.displayName.localeCompare(b.displayName));
  if (members.length < 2) return null;
  return (
    <ChipRow>
      <Chip
        icon="people-outline"
        label={t('sales.history.everyone')}
        selected={!memberId}
        onPress={() => onChange({ memberId: undefined })}
      />
      {members.map(({ id }) => (
        <Chip
          key={id}
          label={nameOf(id)}
          selected={id === memberId}
          onPress={() => onChange({ memberId: id })}
        />
      ))}
    </ChipRow>
  );
}

/** What the screen that opened this one narrowed it by. A tap takes one off. */
function OtherChips({ filter, onChange }: FilterProps): ReactElement | null {
  const { t } = useTranslation();
  const { paymentMethod, status, having, itemId, shiftId } = filter;
  const product = useProduct(itemId);
  const bundle = useBundle(itemId);
  const labels = Object.entries({
    shiftId: shiftId && t('shifts.oneShift'),
    paymentMethod: paymentMethod && t(`common.paymentMethods.${paymentMethod}`),
    status: status && t(`sales.status.${status}`),
    having: having && t(having === 'tax' ? 'sales.history.withTax' : 'sales.history.withDiscount'),
    itemId: itemId && ((product ?? bundle)?.name ?? t('sales.history.oneItem')),
  }).filter(([, label]) => label);
  if (labels.length === 0) return null;
  return (
    <ChipRow wrap>
      {labels.map(([key, label = '']) => (
        <Chip
          key={key}
          selected
          icon="close"
          label={label}
          onPress={() => onChange({ [key]: undefined })}
        />
      ))}
    </ChipRow>
  );
}

/** Above the list and not in it, so that what is chosen stays in sight. */
export function SaleFilters(props: FilterProps): ReactElement {
  return (
    <View className="w-full max-w-form self-center px-4 pt-2">
      <DateChips {...props} />
      <CashierChips {...props} />
      <OtherChips {...props} />
    </View>
  );
}
