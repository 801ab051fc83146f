import type { CheckGroup } from '@cashier/core';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Divider, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAppNavigation } from '@/navigation/hooks';
import { CheckRow } from './check-row';
import { wordingOf } from './wordings';

export function GroupCard({ group }: { group: CheckGroup }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { kind, count, inDoubt, first } = group;
  return (
    <Card
      flush
      icon={wordingOf(kind).icon}
      iconTone="warn"
      title={t(`checks.kinds.${kind}.title`, { count })}
      subtitle={inDoubt > 0 ? t('checks.inDoubt', { amount: format.money(inDoubt) }) : undefined}
    >
      <Text variant="small" tone="second" className="px-4 pb-3">
        {t(`checks.kinds.${kind}.advice`)}
      </Text>
      {first.map((check) => (
        <Fragment key={check.id}>
          <Divider />
          <CheckRow check={check} />
        </Fragment>
      ))}
      {count > first.length && (
        <>
          <Divider />
          <Button
            variant="plain"
            label={t('checks.seeAll', { count })}
            onPress={() =>
              kind === 'noCost'
                ? navigation.navigate('FillCosts')
                : navigation.navigate('ChecksOfKind', { kind })
            }
          />
        </>
      )}
    </Card>
  );
}
