import { clsx } from 'clsx';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { FONTS } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { Box } from './box';
import { IconButton } from './button';
import { Icon } from './icon';

export interface SearchFieldProps {
  /** Also its label. */
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  /** With this, Enter leaves the focus in the field. */
  onSubmit?: (text: string) => void;
  /** Inside the field at its right, such as a scan button. */
  trailing?: ReactNode;
  autoFocus?: boolean;
  /** `words` where what is typed may become a name. */
  autoCapitalize?: 'none' | 'words';
  ref?: Ref<TextInput>;
}

export function SearchField({
  placeholder,
  value,
  onChange,
  onSubmit,
  trailing,
  autoFocus,
  autoCapitalize = 'none',
  ref,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Box
      className={clsx(
        'flex-row items-center rounded border border-line bg-card pl-3',
        !trailing && 'pr-1',
      )}
    >
      <Icon name="search" size={18} color="ink-faint" />
      <TextInput
        ref={ref}
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors['ink-faint']}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={(event) => onSubmit?.(event.nativeEvent.text)}
        submitBehavior={onSubmit ? 'submit' : 'blurAndSubmit'}
        blurOnSubmit={!onSubmit}
        autoFocus={autoFocus}
        autoCapitalize={autoCapitalize}
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 px-2 py-0 text-[16px] text-ink web:outline-none"
        style={{ fontFamily: FONTS.regular }}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
      {trailing}
    </Box>
  );
}
