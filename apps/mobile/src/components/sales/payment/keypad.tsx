import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Icon, Pressable, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { BACKSPACE, keypadRows } from '@/services/sales/cash-entry';
import { haptics } from '@/services/haptics';

export function Keypad({ onKey }: { onKey: (key: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { currency, language } = useFormat();
  return (
    <Box className="grow gap-2">
      {keypadRows(currency, language).map((keys) => (
        <Box key={keys[0]} className="min-h-11 grow flex-row gap-2">
          {keys.map((key) => (
            <Pressable
              key={key}
              aria-label={key === BACKSPACE ? t('sales.payment.backspace') : key}
              onPress={() => {
                haptics.select();
                onKey(key);
              }}
              className="flex-1 items-center justify-center rounded border border-line/70 bg-card active:bg-sunken"
            >
              {key === BACKSPACE ? (
                <Icon name="backspace-outline" size={26} />
              ) : (
                <Text variant="figure" weight="semibold" maxFontSizeMultiplier={1.3}>
                  {key}
                </Text>
              )}
            </Pressable>
          ))}
        </Box>
      ))}
    </Box>
  );
}
