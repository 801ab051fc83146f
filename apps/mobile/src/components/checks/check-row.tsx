import { CHECK_KINDS, type Check } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Beside, Button, roomFor, Text } from '@/components/ui';
import { useMayWrite } from '@/hooks/business/use-may-write';
import { useMemberName } from '@/hooks/business/use-member-name';
import { markChecks } from '@/stores/checks';
import { useFormat } from '@/hooks/language/use-format';
import { useAction } from '@/hooks/ui/use-action';
import { useAppNavigation } from '@/navigation/hooks';
import { wordingOf } from './wordings';

export function CheckRow({ check }: { check: Check }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const words = { t, format, memberName: useMemberName() };
  const mayMark = useMayWrite('manageBusiness');
  const marking = useAction();
  const wording = wordingOf(check.kind);
  const name = wording.name(check, words);
  const fix = t(`checks.kinds.${check.kind}.fix`);
  const mark = t(`checks.marks.${CHECK_KINDS[check.kind].mark}`);
  const inDoubt = check.inDoubt > 0 && (
    <Text tabular weight="semibold">
      {format.money(check.inDoubt)}
    </Text>
  );

  return (
    <View className="px-4 pb-1 pt-3" testID={`check-${check.kind}`}>
      <Beside room={roomFor(name, 16)} end={inDoubt}>
        <Text weight="medium" numberOfLines={3}>
          {name}
        </Text>
      </Beside>
      <Text variant="small" tone="faint">
        {wording.detail(check, words)}
      </Text>
      <View className="-mx-3 flex-row flex-wrap justify-between">
        <Button
          variant="plain"
          size="small"
          label={fix}
          aria-label={`${fix}: ${name}`}
          onPress={() => wording.fix(check, navigation)}
        />
        {mayMark && (
          <Button
            variant="quiet"
            size="small"
            label={mark}
            aria-label={`${mark}: ${name}`}
            onPress={() =>
              marking.run(() =>
                markChecks({ ids: [check.id], mark: CHECK_KINDS[check.kind].mark, name }),
              )
            }
          />
        )}
      </View>
    </View>
  );
}
