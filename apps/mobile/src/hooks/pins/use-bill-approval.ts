import { needingApproval, type Bill } from '@cashier/core';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { approvableOf, askApproval, billApprovals, useCanWithApproval } from '@/stores/pins';
import { useBusiness, useCan } from '@/stores/session';

/** Gives null for a bill that needs nobody's word, or else resolves to whether it may be paid. */
export function useBillApproval(): (bill: Bill) => Promise<boolean> | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { discountLimitPct } = useBusiness();
  const isManager = useCan('changePrice');
  const canAsk = useCanWithApproval('changePrice');

  return (bill) => {
    if (isManager || billApprovals.get(bill)) return null;
    const { repriced, isDiscountLarge } = needingApproval(bill, discountLimitPct);
    if (!isDiscountLarge && !(canAsk && repriced.length > 0)) return null;
    const discount = t('pins.approve.discount', {
      discount: format.money(bill.discount),
      subtotal: format.money(bill.subtotal),
      limit: format.percent(discountLimitPct ?? 0),
    });
    if (!canAsk) {
      return confirm({
        tone: 'warn',
        title: t('pins.approve.nobody'),
        message: `${discount} ${t('pins.approve.ownerSees')}`,
        confirmLabel: t('pins.approve.goOn'),
      });
    }
    const prices = repriced.map(({ item, unitPrice }) =>
      t('checks.kinds.salePrice.detail', {
        name: item.name,
        price: format.money(unitPrice),
        listed: format.money(item.price),
      }),
    );
    const message = [...prices, ...(isDiscountLarge ? [discount] : [])].join('\n');
    return askApproval(approvableOf(bill), message).then((approval) => {
      if (approval) billApprovals.set(bill, approval);
      return approval !== null;
    });
  };
}
