import { indexByName, NO_MONEY, searchIndex, searchKey, type Contact } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Box, EmptyState, ListRow, SearchField, Sheet, Text, Thumbnail } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAction } from '@/hooks/ui/use-action';
import { describeBalance } from '@/services/sales/customer-balance';
import { newId, submit } from '@/stores/outbox';
import { useContacts } from '@/stores/records';

const MOST_SHOWN = 30;

interface CustomerSheetProps {
  onChoose: (customer: Pick<Contact, 'id' | 'owes'>) => void;
  onClose: () => void;
}

/** Finds a customer by name or phone, or adds one under the name that was typed. */
export function CustomerSheet({ onChoose, onClose }: CustomerSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { run } = useAction();
  const [typed, setTyped] = useState('');
  const customers = useContacts().filter(({ kind, archived }) => kind === 'customer' && !archived);
  const index = indexByName(customers.map((customer) => ({ ...customer, sku: customer.phone })));
  const name = typed.trim();
  const matches = searchIndex(index, name);
  const found = name ? matches : [...matches].sort((a, b) => Number(!a.owes) - Number(!b.owes));
  const isNew = name !== '' && !found.some((each) => searchKey(each.name) === searchKey(name));

  async function add(): Promise<void> {
    const id = newId();
    await submit('contact.save', { id, name });
    onChoose({ id, owes: NO_MONEY });
  }

  return (
    <Sheet visible scroll={false} title={t('sales.credit.who')} onClose={onClose}>
      <Box className="px-4 pb-2">
        <SearchField
          autoFocus={customers.length === 0}
          autoCapitalize="words"
          placeholder={t('sales.credit.search')}
          value={typed}
          onChange={setTyped}
        />
      </Box>
      {/* Of one height, so that the field stays where it is as the list narrows. */}
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" className="h-96">
        {found.slice(0, MOST_SHOWN).map((customer) => (
          <ListRow
            key={customer.id}
            leading={<Thumbnail round name={customer.name} size={40} />}
            title={customer.name}
            subtitle={describeBalance(customer.owes, format, t)}
            onPress={() => onChoose(customer)}
          >
            {customer.phone ? (
              <Text variant="caption" weight="regular" tone="faint">
                {customer.phone}
              </Text>
            ) : null}
          </ListRow>
        ))}
        {found.length > MOST_SHOWN && (
          <Text variant="small" tone="faint" className="px-4 py-3 text-center">
            {t('sales.credit.typeForMore')}
          </Text>
        )}
        {isNew && (
          <ListRow
            icon="person-add-outline"
            tone="good"
            title={t('sales.credit.add', { name })}
            subtitle={t('sales.credit.newCustomer')}
            onPress={() => run(add)}
          />
        )}
        {customers.length === 0 && !isNew && (
          <EmptyState
            compact
            icon="people-outline"
            title={t('sales.credit.none')}
            message={t('sales.credit.noneHint')}
          />
        )}
      </ScrollView>
    </Sheet>
  );
}
