import type { Sale } from '@cashier/core';
import type { ReactElement } from 'react';
import { Box, Card, Divider, FigureRow, Text } from '@/components/ui';
import { useReceiptOf } from './use-receipt-of';

export function ReceiptPaper({ sale }: { sale: Sale }): ReactElement {
  const receipt = useReceiptOf(sale.memberId)(sale);
  return (
    <Card testID="receipt">
      <Text variant="heading" className="text-center">
        {receipt.shop}
      </Text>
      {receipt.marks.map((mark) => (
        <Text
          key={mark}
          variant="small"
          weight="bold"
          className="rounded-sm border border-ink py-1 text-center"
        >
          {mark}
        </Text>
      ))}
      <Box className="gap-1">
        {receipt.facts.map(({ label, value }) => (
          <FigureRow key={label} label={label} value={value} />
        ))}
      </Box>
      <Divider />
      {receipt.lines.map(({ name, label, value }, index) => (
        <Box key={index}>
          <Text variant="small" weight="medium">
            {name}
          </Text>
          <FigureRow label={label} value={value} />
        </Box>
      ))}
      <Divider />
      <Box className="gap-1">
        {receipt.totals.map(({ label, value, isTotal }) => (
          <FigureRow key={label} label={label} value={value} strong={isTotal} />
        ))}
      </Box>
      {receipt.footer ? (
        <Text variant="small" tone="second" className="text-center">
          {receipt.footer}
        </Text>
      ) : null}
    </Card>
  );
}
