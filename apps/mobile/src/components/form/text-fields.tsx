import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton, Input, type InputProps } from '@/components/ui';
import { useBoundField, type BoundProps } from './use-zod-form';

export type TextFieldProps<Values extends FieldValues, Output> = BoundProps<Values, Output> &
  Omit<InputProps, 'value' | 'onChangeText' | 'error' | 'ref'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: TextFieldProps<Values, Output>): ReactElement {
  const { ref, value, onChange, error } = useBoundField({ control, name });
  return <Input ref={ref} value={value ?? ''} onChangeText={onChange} error={error} {...props} />;
}

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isShown}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
