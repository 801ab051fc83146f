import type { ReactElement } from 'react';
import { Box, Icon, Pressable, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useQuickTranslation } from '@/hooks/language/use-language';
import { useIsShort } from '@/hooks/ui/use-is-short';
import { BACKSPACE, keypadRows } from '@/services/sales/cash-entry';
import { haptics } from '@/services/haptics';

export function Keypad({ onKey }: { onKey: (key: string) => void }): ReactElement {
  const t = useQuickTranslation();
  const { currency, language } = useFormat();
  const gap = useIsShort() ? 'gap-1' : 'gap-2';
  return (
    <Box className={`grow ${gap}`}>
      {keypadRows(currency, language).map((keys) => (
        <Box key={keys[0]} className={`min-h-11 grow flex-row ${gap}`}>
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
