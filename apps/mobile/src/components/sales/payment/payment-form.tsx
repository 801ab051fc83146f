import { goesToAccount, percentOf, type LocalDate, type PaymentMethod } from '@cashier/core';
import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ContactSheet } from '@/components/money/contact-sheet';
import { Box, Text } from '@/components/ui';
import { ABOVE_ACTION_BAR } from '@/constants/theme';
import { useFormat } from '@/hooks/language/use-format';
import { useQuickTranslation } from '@/hooks/language/use-language';
import { useIsShort } from '@/hooks/ui/use-is-short';
import { useIsWide } from '@/hooks/ui/use-is-wide';
import { LargeAmount } from '../large-amount';
import { CreditEntry } from './credit-entry';
import { MeansChips } from './means-chips';
import { MethodPicker } from './method-picker';
import { PaidParts } from './paid-parts';
import { useMeans } from './use-means';
import type { Paying } from './use-tender';

const FILLING = { flexGrow: 1 };

function AccountChoice({ paying: { rest, due, change } }: { paying: Paying }): ReactElement {
  const t = useQuickTranslation();
  const format = useFormat();
  const feePct = rest.account?.feePct ?? 0;
  return (
    <Box className="gap-1">
      <MeansChips
        label={t('sales.payment.account')}
        methods={[rest.method]}
        value={rest}
        onChange={(means) => change({ rest: means })}
      />
      {feePct > 0 && (
        <Text variant="small" tone="second">
          {t('sales.payment.fee', {
            rate: format.percent(feePct),
            fee: format.money(percentOf(due, feePct)),
          })}
        </Text>
      )}
    </Box>
  );
}

interface PaymentFormProps {
  paying: Paying;
  /** The day of the sale. */
  day: LocalDate;
  /** Beside the form on a wide screen. */
  aside?: ReactNode;
  /** Under the choice of a method. */
  children?: ReactNode;
}

export function PaymentForm({ paying, day, aside, children }: PaymentFormProps): ReactElement {
  const t = useQuickTranslation();
  const isWide = useIsWide();
  const isShort = useIsShort();
  const { usual } = useMeans();
  const [isFindingCustomer, setFindingCustomer] = useState(false);
  const { rest, parts, due, customerId } = paying;

  function chooseMethod(method: PaymentMethod): void {
    paying.change({ rest: usual(method) });
    if (method === 'credit' && !customerId) setFindingCustomer(true);
  }

  const content = (
    <Box
      className={clsx(
        'w-full max-w-content grow flex-row justify-center gap-8 self-center px-4',
        isShort ? 'py-1' : 'py-3',
      )}
    >
      {isWide && aside && <Box className="flex-1 gap-3 pt-1">{aside}</Box>}
      <Box
        className={clsx(isWide ? 'max-h-[620px] w-[420px]' : 'flex-1', isShort ? 'gap-1' : 'gap-3')}
      >
        <PaidParts paying={paying} />
        <LargeAmount
          testID="total-due"
          label={t(parts.length > 0 ? 'sales.split.left' : 'sales.total')}
          amount={due}
        />
        <MethodPicker value={rest.method} onChange={chooseMethod} />
        {goesToAccount(rest.method) && <AccountChoice paying={paying} />}
        {rest.method === 'credit' && (
          <CreditEntry paying={paying} day={day} onFindCustomer={() => setFindingCustomer(true)} />
        )}
        {children}
      </Box>
    </Box>
  );
  // Only credit has a field that calls up a phone's keyboard.
  const Scroller = rest.method === 'credit' ? KeyboardAwareScrollView : ScrollView;
  return (
    <>
      <Scroller
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={FILLING}
        {...(rest.method === 'credit' && { bottomOffset: ABOVE_ACTION_BAR })}
      >
        {content}
      </Scroller>
      {isFindingCustomer && (
        <ContactSheet
          kind="customer"
          onChoose={(customer) => {
            paying.chooseCustomer(customer);
            setFindingCustomer(false);
          }}
          onClose={() => setFindingCustomer(false)}
        />
      )}
    </>
  );
}
