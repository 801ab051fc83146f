import { currencySymbol, likelyCash, type Money } from '@cashier/core';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Chip, ChipRow, FieldError, Text } from '@/components/ui';
import { FONTS } from '@/constants/theme';
import { useFormat } from '@/hooks/language/use-format';
import { useQuickTranslation } from '@/hooks/language/use-language';
import { useIsShort } from '@/hooks/ui/use-is-short';
import { useTheme } from '@/hooks/ui/use-theme';
import { describeFailure } from '@/language/describe-error';
import { tookScanFrom } from '@/services/scanner/scans';
import { Keypad } from './keypad';
import type { Cash } from './use-cash';

/** A real field, for a laptop's keyboard, that does not call up a phone's. */
function CashField({ total, cash }: { total: Money; cash: Cash }): ReactElement {
  const t = useQuickTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const isShort = useIsShort();
  const [isTyping, setTyping] = useState(false);
  const { text, tendered } = cash;
  return (
    <View
      className={clsx(
        'rounded border bg-card px-3',
        isShort ? 'flex-row items-center gap-2' : 'pt-1.5',
        !tendered.ok ? 'border-bad-ink' : isTyping ? 'border-primary-ink' : 'border-line-strong',
      )}
    >
      <Text variant="caption" tone="second">
        {t('sales.payment.receivedCaption')}
      </Text>
      <View className={clsx('flex-row items-center gap-2', isShort ? 'flex-1' : '-mt-1.5')}>
        <Text variant="heading" tone="faint">
          {currencySymbol(format.currency)}
        </Text>
        <TextInput
          aria-label={t('sales.payment.received')}
          aria-invalid={!tendered.ok}
          inputMode="none"
          showSoftInputOnFocus={false}
          selectTextOnFocus
          value={!isTyping && text !== '' && tendered.ok ? format.amount(tendered.value) : text}
          placeholder={format.amount(total)}
          placeholderTextColor={colors['ink-faint']}
          onChangeText={cash.type}
          onSubmitEditing={({ nativeEvent }) => tookScanFrom(nativeEvent.text, cash.type)}
          onFocus={() => setTyping(true)}
          onBlur={() => setTyping(false)}
          className="min-h-11 min-w-0 flex-1 p-0 text-[24px] text-ink web:outline-none"
          style={{ fontFamily: FONTS.bold, textAlign: 'right' }}
        />
      </View>
    </View>
  );
}

export function CashEntry({ total, cash }: { total: Money; cash: Cash }): ReactElement {
  const t = useQuickTranslation();
  const format = useFormat();
  const { tendered } = cash;
  const handed = tendered.ok ? tendered.value : undefined;
  return (
    <View className={useIsShort() ? 'grow' : 'grow gap-1.5'}>
      <CashField total={total} cash={cash} />
      {!tendered.ok && <FieldError>{describeFailure({ code: tendered.problem }, t)}</FieldError>}
      <ChipRow>
        <Chip
          label={t('sales.payment.exact')}
          selected={handed === total}
          onPress={() => cash.pick()}
        />
        {likelyCash(total, format.currency).map((note) => (
          <Chip
            key={note}
            label={format.amount(note)}
            selected={handed === note}
            onPress={() => cash.pick(note)}
          />
        ))}
      </ChipRow>
      <Keypad onKey={cash.press} />
    </View>
  );
}
