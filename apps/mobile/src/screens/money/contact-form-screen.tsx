import { CONTACT_KINDS, contactFields, contactPlace, searchKey } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ChoiceField, TextField, useZodForm } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { ArchiveButton } from '@/components/money/archive-button';
import { Banner, Card, toast } from '@/components/ui';
import type { DetailProps } from '@/navigation/types';
import { changedFields } from '@/services/records/changed-fields';
import { newId, submit } from '@/stores/outbox';
import { useContact, useContacts } from '@/stores/records';

const schema = contactFields.omit({ archived: true });
type Fields = z.output<typeof schema>;

export function ContactFormScreen({
  route: { params },
  navigation,
}: DetailProps<'ContactForm'>): ReactElement {
  const { t } = useTranslation();
  const contact = useContact(params.contactId);
  const [opened] = useState(contact);
  const [id] = useState(() => params.contactId ?? newId());
  const form = useZodForm(schema, {
    name: opened?.name ?? params.name ?? '',
    phone: opened?.phone ?? '',
    kind: opened?.kind ?? params.kind,
  });
  const { control } = form;
  const [name, kind] = useWatch({ control, name: ['name', 'kind'] });
  const hasNamesake = useContacts().some(
    (other) => other.id !== id && other.kind === kind && searchKey(other.name) === searchKey(name),
  );

  async function save(fields: Fields): Promise<void> {
    await submit('contact.save', { id, ...changedFields<Fields>(opened, fields) });
    toast(t('common.saved'));
    if (opened) navigation.goBack();
    else navigation.replace('Contact', { place: contactPlace(fields.kind, id) });
  }

  return (
    <FormScreen
      title={opened?.name ?? t(`money.contacts.${params.kind}.new`)}
      form={form}
      onSubmit={save}
    >
      <Card>
        <TextField
          autoFocus={!opened}
          control={control}
          name="name"
          label={t('money.contacts.name')}
          autoCapitalize="words"
        />
        {hasNamesake && <Banner tone="warn" message={t('money.contacts.namesake')} />}
        <TextField
          control={control}
          name="phone"
          label={t('money.contacts.phone')}
          inputMode="tel"
        />
        {opened && (
          <ChoiceField
            control={control}
            name="kind"
            label={t('money.contacts.kind')}
            options={CONTACT_KINDS.map((value) => ({
              value,
              label: t(`money.contacts.${value}.one`),
            }))}
          />
        )}
      </Card>
      {contact && <ArchiveButton kind="contact.save" record={contact} />}
    </FormScreen>
  );
}
