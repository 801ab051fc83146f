import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout';
import { EmptyState } from '@/components/ui';

/** For a screen whose product has gone, as when its unsent creation was discarded. */
export function MissingProduct(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('catalog.product')}>
      <EmptyState
        icon="help-outline"
        title={t('problems.unknown_product')}
        message={t('catalog.missing')}
      />
    </ScrollScreen>
  );
}
