import { debtOf, NO_MONEY, searchKey, type Contact, type ContactKind } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Box, EmptyState, ListRow, SearchField, Sheet, Text, Thumbnail } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAction } from '@/hooks/ui/use-action';
import { contactsOfKind, findContacts } from '@/services/money/contacts';
import { newId, submit } from '@/stores/outbox';
import { useContacts } from '@/stores/records';
import { describeDebt } from './debt-words';

const MOST_SHOWN = 30;

interface ContactSheetProps {
  kind: ContactKind;
  onChoose: (contact: Pick<Contact, 'id' | 'owes'>) => void;
  onClose: () => void;
}

/** Finds a contact by name or phone, or adds one under the name that was typed. */
export function ContactSheet({ kind, onChoose, onClose }: ContactSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { run } = useAction();
  const [typed, setTyped] = useState('');
  const offered = contactsOfKind(useContacts(), kind).filter(({ archived }) => !archived);
  const name = typed.trim();
  const found = findContacts(offered, kind, name);
  const isNew = name !== '' && !found.some((each) => searchKey(each.name) === searchKey(name));

  async function add(): Promise<void> {
    const id = newId();
    await submit('contact.save', { id, name, kind });
    onChoose({ id, owes: NO_MONEY });
  }

  return (
    <Sheet visible scroll={false} title={t(`money.contacts.${kind}.which`)} onClose={onClose}>
      <Box className="px-4 pb-2">
        <SearchField
          autoCapitalize="words"
          autoFocus={offered.length === 0}
          placeholder={t('money.contacts.search')}
          value={typed}
          onChange={setTyped}
        />
      </Box>
      {/* Of one height, so that the field stays where it is as the list narrows. */}
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" className="h-96">
        {found.slice(0, MOST_SHOWN).map((contact) => (
          <ListRow
            key={contact.id}
            leading={<Thumbnail round name={contact.name} size={40} />}
            title={contact.name}
            subtitle={[describeDebt(kind, debtOf(contact, kind).balance, format, t), contact.phone]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => onChoose(contact)}
          />
        ))}
        {found.length > MOST_SHOWN && (
          <Text variant="small" tone="faint" className="px-4 py-3 text-center">
            {t('money.contacts.typeForMore')}
          </Text>
        )}
        {isNew && (
          <ListRow
            icon="person-add-outline"
            tone="good"
            title={t('money.contacts.addNamed', { name })}
            subtitle={t(`money.contacts.${kind}.new`)}
            onPress={() => run(add)}
          />
        )}
        {offered.length === 0 && !isNew && (
          <Box className="px-4">
            <EmptyState
              compact
              icon="people-outline"
              title={t(`money.contacts.${kind}.none`)}
              message={t('money.contacts.typeToAdd')}
            />
          </Box>
        )}
      </ScrollView>
    </Sheet>
  );
}
