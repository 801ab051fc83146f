import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSubmit } from '@/components/form';
import { Banner, Button, Text, type IconName } from '@/components/ui';
import { ABOVE_ACTION_BAR, MAX_WIDTHS } from '@/constants/theme';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';
import { Screen, type ScreenProps } from './screen';

interface FormScreenProps<Values extends FieldValues, Output> extends ScreenProps {
  form: UseFormReturn<Values, unknown, Output>;
  /** What it throws is shown beside the field that it names, or above the button. */
  onSubmit: (values: Output) => unknown;
  submitLabel?: string;
  submitIcon?: IconName;
  submitDisabled?: boolean;
  /** What is typed is kept elsewhere, so leaving loses nothing. */
  isKept?: boolean;
}

/** Cards of fields over a fixed action bar. Leaving with unsaved changes asks first. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  submitIcon,
  submitDisabled,
  isKept,
  footer,
  children,
  width = 'form',
  ...screen
}: FormScreenProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { submit, busy, error, isUnderWay } = useSubmit(form, onSubmit);
  const { isDirty, errors } = useFormState({ control: form.control });
  const hasFieldErrors = Object.keys(errors).some((name) => name !== 'root');
  useDiscardGuard(isDirty && !isKept, isUnderWay);

  const actions = (
    <>
      {error && <Banner tone="bad" message={error} />}
      {hasFieldErrors && (
        <Text variant="small" tone="bad" className="text-center">
          {t('common.checkFields')}
        </Text>
      )}
      {footer}
      <Button
        label={submitLabel ?? t('common.save')}
        icon={submitIcon}
        busy={busy}
        disabled={submitDisabled}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen {...screen} width={width} footer={actions}>
      <KeyboardAwareScrollView bottomOffset={ABOVE_ACTION_BAR} keyboardShouldPersistTaps="handled">
        <View className={clsx('w-full gap-4 self-center p-4', MAX_WIDTHS[width])}>{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
