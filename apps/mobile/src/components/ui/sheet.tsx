import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Overlay } from './overlay';
import { Text } from './text';
import { dismissToast } from './toast';

const RISE = { distance: 120, duration: 160 };
const CLOSING_DRAG = { distance: 100, velocity: 900 };

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Beside the close button. */
  action?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls itself. */
  scroll?: boolean;
  /** May open while another sheet is open. */
  overSheets?: boolean;
  children: ReactNode;
}

/** A panel from the lower edge that closes by its button, a drag down or a tap outside. */
export function Sheet({ visible, ...props }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  onClose,
  action,
  footer,
  scroll = true,
  overSheets,
  children,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const offset = useSharedValue(RISE.distance);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: RISE.duration })), [offset]);
  // It was about the screen beneath, and would cover the sheet's fields.
  useEffect(() => dismissToast(), []);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      offset.set(withTiming(0, { duration: RISE.duration }));
      if (translationY > CLOSING_DRAG.distance || velocityY > CLOSING_DRAG.velocity) onClose();
    });

  return (
    <Overlay label={title} onClose={onClose} overSheets={overSheets}>
      {(toasts) => (
        <Animated.View
          style={[
            {
              marginTop: 'auto',
              alignSelf: 'center',
              width: '100%',
              maxWidth: 600,
              maxHeight: '92%',
            },
            slide,
          ]}
        >
          <View
            className="shrink rounded-t-xl border border-b-0 border-line bg-card"
            style={{ paddingBottom: bottom }}
          >
            <GestureDetector gesture={drag}>
              <View collapsable={false} className="pb-1 pt-2">
                <View className="h-1 w-10 self-center rounded-full bg-line-strong" />
                <View className="flex-row items-center gap-1 pl-4 pr-2">
                  <Text
                    headingLevel={2}
                    variant="heading"
                    numberOfLines={3}
                    className="flex-1 py-2"
                  >
                    {title}
                  </Text>
                  {action}
                  <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            {scroll ? (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-3 px-4 pb-4"
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            <View>{toasts}</View>
            {footer && <View className="gap-3 border-t border-line/70 p-4">{footer}</View>}
          </View>
        </Animated.View>
      )}
    </Overlay>
  );
}
