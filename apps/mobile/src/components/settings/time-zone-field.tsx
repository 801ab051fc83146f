import { refusedAs, timeZoneField } from '@cashier/core';
import { getCalendars } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { TextField, useBoundField } from '@/components/form';
import type { BoundProps } from '@/components/form/use-zod-form';
import { Chip, ChipRow, FieldFrame } from '@/components/ui';

const INDONESIAN_ZONES = { WIB: 'Asia/Jakarta', WITA: 'Asia/Makassar', WIT: 'Asia/Jayapura' };

export function deviceTimeZone(): string {
  const zone = getCalendars()[0].timeZone ?? '';
  // West and Central Kalimantan have a zone of their own, which is WIB.
  return zone === 'Asia/Pontianak' ? INDONESIAN_ZONES.WIB : zone;
}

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
  const [isTyping, setTyping] = useState(!Object.values(INDONESIAN_ZONES).includes(value));
  const wording = { label: t('auth.business.timeZone'), hint: t('auth.business.timeZoneHint') };
  const zones = (
    <ChipRow wrap>
      {Object.entries(INDONESIAN_ZONES).map(([label, zone]) => (
        <Chip key={zone} label={label} selected={zone === value} onPress={() => onChange(zone)} />
      ))}
      {!isTyping && (
        <Chip label={t('auth.business.otherTimeZone')} onPress={() => setTyping(true)} />
      )}
    </ChipRow>
  );
  if (!isTyping) return <FieldFrame {...wording}>{zones}</FieldFrame>;
  return (
    <View className="gap-1">
      <TextField {...bound} {...wording} autoCapitalize="none" autoCorrect={false} />
      {zones}
    </View>
  );
}
