import { refusedAs, timeZoneField } from '@cashier/core';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { TextField, useBoundField } from '@/components/form';
import type { BoundProps } from '@/components/form/use-zod-form';
import { Chip, ChipRow } from '@/components/ui';

const INDONESIAN_ZONES = { WIB: 'Asia/Jakarta', WITA: 'Asia/Makassar', WIT: 'Asia/Jayapura' };

function mayExist(timeZone: string): boolean {
  // Hermes rejects real zones, so on a phone only the server can judge.
  if (Platform.OS !== 'web') return true;
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const typedTimeZoneField = timeZoneField.refine(mayExist, refusedAs('invalid_time_zone'));

export function TimeZoneField<Values extends FieldValues, Output>(
  bound: BoundProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useBoundField(bound);
  return (
    <View className="gap-1">
      <TextField
        {...bound}
        label={t('auth.business.timeZone')}
        hint={t('auth.business.timeZoneHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChipRow wrap>
        {Object.entries(INDONESIAN_ZONES).map(([label, zone]) => (
          <Chip key={zone} label={label} selected={zone === value} onPress={() => onChange(zone)} />
        ))}
      </ChipRow>
    </View>
  );
}
