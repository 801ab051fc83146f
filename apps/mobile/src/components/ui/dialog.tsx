import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { TONE_ICONS } from './banner';
import { Button, type ButtonProps } from './button';
import { TintedIcon, type IconName } from './icon';
import { Overlay } from './overlay';
import { Text } from './text';

export interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  action?: ButtonProps;
  onClose: () => void;
  /** By default Cancel, or Close where there is no action. */
  closeLabel?: string;
  children?: ReactNode;
}

export function Dialog({
  visible,
  title,
  message,
  icon,
  tone = 'primary',
  action,
  onClose,
  closeLabel,
  children,
}: DialogProps): ReactElement | null {
  const { t } = useTranslation();
  if (!visible) return null;
  return (
    <Overlay overSheets label={title} onClose={onClose} ignoresTapOutside={Boolean(children)}>
      <View className="m-auto max-h-[94%] w-[90%] max-w-sm rounded-xl border border-line bg-card">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-5">
          <View className="items-center gap-2 pt-1">
            <TintedIcon round name={icon ?? TONE_ICONS[tone]} tone={tone} size={56} />
            <Text headingLevel={2} variant="heading" className="mt-1 max-w-full text-center">
              {title}
            </Text>
            {message ? (
              <Text variant="small" tone="second" className="max-w-full text-center">
                {message}
              </Text>
            ) : null}
          </View>
          {children}
          <View className="gap-2">
            {action && <Button variant={tone === 'bad' ? 'danger' : 'primary'} {...action} />}
            <Button
              variant="outline"
              label={closeLabel ?? t(action ? 'common.cancel' : 'common.close')}
              onPress={onClose}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

/** Last in a `Dialog` that has several answers, so that they stand in one column with Close. */
export function DialogAnswers({ children }: { children: ReactNode }): ReactElement {
  return <View className="-mb-2 gap-2">{children}</View>;
}
