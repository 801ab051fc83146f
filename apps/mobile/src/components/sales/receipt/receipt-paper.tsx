import type { ReactElement } from 'react';
import { Box, Card, Divider, FigureRow, Logo, Text } from '@/components/ui';
import { usePhoto } from '@/hooks/media/use-photo';
import type { Receipt } from '@/services/sales/receipt/receipt';
import { useBusiness } from '@/stores/session';

function Foot({ receipt }: { receipt: Receipt }): ReactElement {
  return (
    <>
      <Divider />
      <Box className="gap-1">
        {receipt.totals.map(({ label, value, isTotal }, index) => (
          <FigureRow key={index} label={label} value={value} strong={isTotal} />
        ))}
      </Box>
      {receipt.footer ? (
        <Text variant="small" tone="second" className="text-center">
          {receipt.footer}
        </Text>
      ) : null}
    </>
  );
}

interface ReceiptPaperProps {
  receipt: Receipt;
  /** The paper is cut off after this many. */
  mostLines?: number;
}

export function ReceiptPaper({ receipt, mostLines = Infinity }: ReceiptPaperProps): ReactElement {
  const logo = usePhoto(useBusiness());
  return (
    <Card testID="receipt">
      {logo && <Logo uri={logo.uri} width={128} />}
      <Box>
        <Text variant="heading" className="text-center">
          {receipt.shop}
        </Text>
        {receipt.contact.map((line, index) => (
          <Text key={index} variant="small" tone="second" className="text-center">
            {line}
          </Text>
        ))}
      </Box>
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
      {receipt.lines.slice(0, mostLines).map(({ name, details, label, value, addOns }, index) => (
        <Box key={index}>
          <Text variant="small" weight="medium">
            {name}
          </Text>
          {details ? (
            <Text variant="caption" weight="regular" tone="second">
              {details}
            </Text>
          ) : null}
          <FigureRow label={label} value={value} />
          {addOns.map((addOn, at) => (
            <FigureRow key={at} {...addOn} />
          ))}
        </Box>
      ))}
      {receipt.lines.length < mostLines && <Foot receipt={receipt} />}
    </Card>
  );
}
