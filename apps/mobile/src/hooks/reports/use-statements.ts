import type { BalanceSheet, CashFlow, LocalDate, Months, Period, TaxYear } from '@cashier/core';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServerRead, type ReadOptions } from '@/hooks/sync/use-server';
import type { Api } from '@/services/api/api';
import { useMoneyUse } from '@/stores/reports';
import { useCan, useToday } from '@/stores/session';

/** Asked for only by the screen in front, so that a sale at the till costs no statement. */
function useInFront<Data>(
  key: readonly unknown[],
  read: (api: Api) => Promise<Data>,
  options: ReadOptions = {},
): UseQueryResult<Data> {
  const isInFront = useIsFocused();
  return useServerRead(key, read, { enabled: useCan('seeBooks') && isInFront, ...options });
}

export const useBalance = (on: LocalDate, quiet?: boolean): UseQueryResult<BalanceSheet> =>
  useInFront(['balance', on], (api) => api.balanceSheet(on), { quiet });

export const useCashFlow = ({ from, to }: Period): UseQueryResult<CashFlow> =>
  useInFront(['cash-flow', from, to], (api) => api.cashFlow({ from, to }), { quiet: true });

export const useMonths = (to: LocalDate): UseQueryResult<Months> =>
  useInFront(['months', to], (api) => api.months(to));

export const useTaxYear = (year: number): UseQueryResult<TaxYear> =>
  useInFront(['tax-year', year], (api) => api.taxYear(year));

/** Whether the shop keeps its money and debts here. Until the server says, what it said last. */
export function useUsesMoney(): boolean {
  const answer = useBalance(useToday(), true).data?.usesMoney;
  const kept = useMoneyUse(({ usesMoney }) => usesMoney);
  useEffect(() => {
    if (answer !== undefined && answer !== useMoneyUse.getState().usesMoney)
      useMoneyUse.setState({ usesMoney: answer });
  }, [answer]);
  return useCan('seeBooks') && (answer ?? kept);
}
