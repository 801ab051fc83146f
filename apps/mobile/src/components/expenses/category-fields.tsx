import { expenseCategoryKey, soundsLikeStock } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBoundField } from '@/components/form';
import { Banner, Chip, ChipGroup, FieldFrame, Input } from '@/components/ui';
import { useExpenseCategories } from '@/hooks/expenses/use-expenses';
import { useTracksStock } from '@/hooks/stock/use-tracks-stock';
import { useAppNavigation } from '@/navigation/hooks';
import type { ExpenseForm } from './expense-form';

export function CategoryFields({ control }: Pick<ExpenseForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { value, onChange, error } = useBoundField({ control, name: 'category' });
  const category = String(value ?? '');
  const [saved] = useState(category);
  const [isTyping, setTyping] = useState(false);
  const categories = useExpenseCategories(saved);
  const isStock = soundsLikeStock(category);
  const mayBeStock = useTracksStock() && (isTyping || category === '');

  function choose(chosen: string, typing: boolean): void {
    setTyping(typing);
    onChange(chosen);
  }

  return (
    <>
      <FieldFrame label={t('expenses.category')} error={isTyping ? undefined : error}>
        <ChipGroup label={t('expenses.category')}>
          {categories.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={name}
              selected={!isTyping && expenseCategoryKey(name) === expenseCategoryKey(category)}
              onPress={() => choose(name, false)}
            />
          ))}
          <Chip
            role="radio"
            icon="add"
            label={t('expenses.newCategoryChip')}
            aria-label={t('expenses.newCategory')}
            selected={isTyping}
            onPress={() => isTyping || choose('', true)}
          />
        </ChipGroup>
      </FieldFrame>
      {isTyping && (
        <Input
          autoFocus
          label={t('expenses.categoryName')}
          value={category}
          onChangeText={onChange}
          error={error}
        />
      )}
      {(isStock || mayBeStock) && (
        <Banner
          tone={isStock ? 'warn' : 'neutral'}
          icon="cube-outline"
          title={isStock ? t('expenses.stock.warning') : undefined}
          message={t('expenses.stock.message')}
          action={{
            label: t('expenses.stock.action'),
            onPress: () => navigation.navigate('StockIn'),
          }}
        />
      )}
    </>
  );
}
