import { Image } from 'expo-image';
import { Children, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, IconButton, Text } from '@/components/ui';
import mark from '../../../public/icon-192.png';
import { LanguageSwitch } from './language-switch';

// Room under a focused field for its error and the button.
const ABOVE_KEYBOARD = 130;

interface AuthPageProps {
  title: string;
  message: string;
  onBack?: () => void;
  /** Under the card. */
  links?: ReactNode;
  children: ReactNode;
}

/** The page of every step before the shop opens: the app's mark and a title over one card. */
export function AuthPage({ title, message, onBack, links, children }: AuthPageProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      <KeyboardAwareScrollView
        bottomOffset={ABOVE_KEYBOARD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="flex-row items-center px-4 pt-3">
          {onBack && (
            <IconButton
              variant="outline"
              icon="arrow-back"
              label={t('common.back')}
              onPress={onBack}
            />
          )}
          <LanguageSwitch className="ml-auto" />
        </View>
        <View className="w-full max-w-narrow grow justify-center gap-5 self-center px-4 pb-6 pt-4">
          <View className="items-center gap-1">
            <Image
              source={mark}
              accessibilityLabel=""
              style={{ width: 72, height: 72, borderRadius: 20 }}
            />
            <Text headingLevel={1} variant="figure" className="mt-3 text-center">
              {title}
            </Text>
            <Text variant="small" tone="second" className="text-center">
              {message}
            </Text>
          </View>
          {Children.toArray(children).length > 0 && <Card>{children}</Card>}
          {links && <View className="gap-3">{links}</View>}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
