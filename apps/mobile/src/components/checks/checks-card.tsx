import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, ListRow } from '@/components/ui';
import { useCheckGroups } from '@/hooks/checks/use-checks';
import { useFormat } from '@/hooks/language/use-format';
import { useAppNavigation } from '@/navigation/hooks';

/** The way to the things to check, which shows only while there are some. */
export function ChecksCard(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const groups = useCheckGroups().items;
  const [largest] = groups;
  if (!largest) return null;
  const { kind, count } = largest;
  return (
    <Card flush edge="warn" testID="things-to-check">
      <ListRow
        chevron
        icon="search-outline"
        tone="warn"
        title={t('checks.title')}
        subtitle={t(`checks.kinds.${kind}.title`, { count })}
        trailing={
          <Badge tone="warn" label={format.count(groups.reduce((sum, g) => sum + g.count, 0))} />
        }
        onPress={() => navigation.navigate('Checks')}
      />
    </Card>
  );
}
