import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState } from '@/components/ui';
import { useAppNavigation } from '@/navigation/hooks';
import { useCan } from '@/stores/session';

export function FirstProductCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canAdd = useCan('editCatalog');
  const add = () => navigation.navigate('ProductForm');
  return (
    <Card>
      <EmptyState
        compact
        icon="storefront-outline"
        title={t('home.empty.title')}
        message={t(canAdd ? 'home.empty.owner' : 'home.empty.staff')}
        action={canAdd ? { label: t('home.empty.add'), icon: 'add', onPress: add } : undefined}
      />
      {canAdd && (
        <Button
          variant="plain"
          icon="document-text-outline"
          label={t('imports.fromHome')}
          onPress={() => navigation.navigate('ImportProducts')}
        />
      )}
    </Card>
  );
}
