import { CONTACT_KINDS, debtOf, type ContactKind } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MoneyField, useBoundField } from '@/components/form';
import { Box, Button, Card, Folded, IconButton } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { newId } from '@/stores/outbox';
import { useContact } from '@/stores/records';
import { useToday } from '@/stores/session';
import { ContactSheet } from '../contact-sheet';
import { CONTACT_ICONS } from '../debt-totals';
import { DueDateInput } from '../due-date-input';
import type { StartForm } from './start-schema';

interface OldDebtProps extends Pick<StartForm, 'control'> {
  index: number;
  kind: ContactKind;
  contactId: string;
  onRemove: () => void;
}

function OldDebt({ control, index, kind, contactId, onRemove }: OldDebtProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const contact = useContact(contactId);
  const name = contact?.name ?? '';
  const booked = contact && debtOf(contact, kind).balance;
  const dueDate = useBoundField({ control, name: `debts.${index}.dueDate` });
  return (
    <Box>
      <MoneyField
        control={control}
        name={`debts.${index}.amount`}
        label={name}
        hint={booked ? t('money.start.booked', { amount: format.money(booked) }) : undefined}
        trailing={
          <IconButton
            icon="trash-outline"
            label={t('money.start.remove', { name })}
            onPress={onRemove}
          />
        }
      />
      <Folded hideTitleWhenOpen title={t('money.due.label')} summary={t('money.due.none')}>
        <DueDateInput
          day={useToday()}
          value={dueDate.value as string | null}
          error={dueDate.error}
          onChange={dueDate.onChange}
        />
      </Folded>
    </Box>
  );
}

/** A card for each kind of debt, to which people are added one by one. */
export function OldDebts({ control }: Pick<StartForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'debts' });
  const [adding, setAdding] = useState<ContactKind>();
  return (
    <>
      {CONTACT_KINDS.map((kind) => (
        <Card
          key={kind}
          title={t(`money.start.${kind}`)}
          icon={CONTACT_ICONS[kind]}
          iconTone={kind === 'customer' ? 'good' : 'warn'}
        >
          {fields.map(
            (field, index) =>
              field.kind === kind && (
                <OldDebt
                  key={field.id}
                  {...{ control, index, kind }}
                  contactId={field.contactId}
                  onRemove={() => remove(index)}
                />
              ),
          )}
          <Button
            variant="tinted"
            size="small"
            icon="add"
            label={t(`money.contacts.${kind}.add`)}
            onPress={() => setAdding(kind)}
          />
        </Card>
      ))}
      {adding && (
        <ContactSheet
          kind={adding}
          onClose={() => setAdding(undefined)}
          onChoose={({ id }) => {
            setAdding(undefined);
            append({ recordId: newId(), kind: adding, contactId: id, amount: null, dueDate: null });
          }}
        />
      )}
    </>
  );
}
