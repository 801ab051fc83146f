import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form';
import type { TextFieldProps } from '@/components/form/text-fields';

export function IdentityField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.identity')}
      icon="at-outline"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
