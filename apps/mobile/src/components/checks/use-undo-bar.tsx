import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text } from '@/components/ui';
import { useAction } from '@/hooks/ui/use-action';
import { endUndo, setMarks, useMarkings } from '@/stores/checks';

/** A footer that takes back the last mark, for as long as the screen stays in front. */
export function useUndoBar(): ReactElement | null {
  const { t } = useTranslation();
  const { last } = useMarkings();
  const undoing = useAction();
  useFocusEffect(useCallback(() => endUndo, []));
  if (!last) return null;
  return (
    <View className="flex-row items-center gap-2" aria-live="polite">
      <Icon name="checkmark-circle" color="good-ink" />
      <Text variant="small" numberOfLines={2} className="flex-1">
        {`${t(`checks.marked.${last.mark}`)}: ${last.name}`}
      </Text>
      <Button
        variant="tinted"
        size="small"
        label={t('checks.undo')}
        onPress={() => undoing.run(() => setMarks(last.ids, null))}
      />
    </View>
  );
}
