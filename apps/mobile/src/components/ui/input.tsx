import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FONTS } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { tookScanFrom } from '@/services/scanner/scans';
import { fieldBoxClass, FieldFrame, type FieldFrameProps } from './field-frame';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const TEXT = { fontFamily: FONTS.regular };
// Not `transparent`, which Android takes for "no colour" and draws in its default one.
const UNSEEN_TEXT = { ...TEXT, color: '#ffffff00' };

export interface InputProps extends FieldFrameProps, TextInputProps {
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  /** A button inside the box, at its right. */
  trailing?: ReactNode;
  /** Shown over the text while it is not being edited, such as an amount with its thousands. */
  restingText?: string;
  disabled?: boolean;
  /** It is for codes, so a scan into it is not handed to the screen behind. */
  keepsScans?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  hideLabel,
  hint,
  error,
  className,
  icon,
  prefix,
  suffix,
  trailing,
  restingText,
  disabled,
  keepsScans,
  onFocus,
  onBlur,
  onSubmitEditing,
  ...props
}: InputProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const isResting = Boolean(restingText) && !isFocused;
  return (
    <FieldFrame {...{ label, hideLabel, hint, error, className }}>
      <View className={fieldBoxClass({ error, isFocused, disabled })}>
        {icon && <Icon name={icon} color={isFocused ? 'primary-ink' : 'ink-faint'} />}
        {prefix ? <Text tone="faint">{prefix}</Text> : null}
        <View className="flex-1 justify-center">
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            readOnly={disabled}
            placeholderTextColor={colors['ink-faint']}
            onFocus={(event) => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            onSubmitEditing={(event) => {
              const text = event?.nativeEvent.text ?? '';
              if (keepsScans || !tookScanFrom(text, props.onChangeText)) onSubmitEditing?.(event);
            }}
            textAlignVertical={props.multiline ? 'top' : 'center'}
            className={clsx(
              'w-full px-0 text-[16px] web:outline-none',
              props.multiline ? 'min-h-20 py-3' : 'min-h-[46px] py-0',
              !isResting && 'text-ink',
            )}
            style={isResting ? UNSEEN_TEXT : TEXT}
            {...props}
          />
          {isResting && (
            <View
              aria-hidden
              className="absolute inset-0 justify-center"
              style={{ pointerEvents: 'none' }}
            >
              <Text>{restingText}</Text>
            </View>
          )}
        </View>
        {suffix ? (
          <Text tone="faint" numberOfLines={1} className="max-w-[40%]">
            {suffix}
          </Text>
        ) : null}
        {trailing && <View className="-mr-2.5">{trailing}</View>}
      </View>
    </FieldFrame>
  );
}
