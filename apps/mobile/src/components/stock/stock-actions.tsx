import { productKind, type Product } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTiles } from '@/components/catalog/action-tiles';
import { useMayWrite } from '@/hooks/business/use-may-write';
import { useAppNavigation } from '@/navigation/hooks';
import { useCan } from '@/stores/session';
import { MOVE_LOOKS } from './move-label';

interface StockActionsProps {
  product: Product;
  withHistory?: boolean;
}

export function StockActions({ product, withHistory = false }: StockActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const mayMove = useMayWrite('moveStock') && product.trackStock;
  const hasHistory = useCan('seeBooks') && (product.trackStock || product.hasMoves);
  const open = (route: 'StockIn' | 'StockOut' | 'StockCount' | 'Batch' | 'StockHistory') => () =>
    navigation.navigate(route, { productId: product.id });
  return (
    <ActionTiles
      tiles={[
        mayMove &&
          productKind(product) === 'made_ahead' && {
            ...MOVE_LOOKS.production,
            label: t('stock.batch.title'),
            onPress: open('Batch'),
          },
        mayMove && { ...MOVE_LOOKS.stock_in, label: t('stock.in.title'), onPress: open('StockIn') },
        mayMove && {
          icon: 'exit-outline',
          tone: 'bad',
          label: t('stock.out.title'),
          onPress: open('StockOut'),
        },
        mayMove && {
          ...MOVE_LOOKS.adjust,
          label: t('stock.count.action'),
          onPress: open('StockCount'),
        },
        withHistory &&
          hasHistory && {
            icon: 'time-outline',
            tone: 'primary',
            label: t('stock.history.action'),
            onPress: open('StockHistory'),
          },
      ]}
    />
  );
}
