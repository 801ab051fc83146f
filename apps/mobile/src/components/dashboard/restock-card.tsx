import { needsRestocking, stockLevel } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/ui';
import { firstFew } from '@/language/first-few';
import { useOpenTab } from '@/navigation/hooks';
import { useProducts } from '@/stores/records';

const NAMES_SHOWN = 3;

export function RestockCard(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const low = useProducts().filter((item) => !item.archived && needsRestocking(stockLevel(item)));
  const names = firstFew(
    low.map(({ name }) => name),
    NAMES_SHOWN,
  );

  return (
    <Card flush edge={low.length > 0 ? 'warn' : 'good'}>
      {low.length > 0 ? (
        <ListRow
          icon="alert-circle-outline"
          tone="warn"
          title={t('home.stock.low', { count: low.length })}
          subtitle={names.join(', ')}
          onPress={() => openTab('Products', { filter: 'low' })}
        />
      ) : (
        <ListRow
          icon="checkmark-circle-outline"
          tone="good"
          title={t('home.stock.low', { count: 0 })}
          onPress={() => openTab('Products')}
        />
      )}
    </Card>
  );
}
