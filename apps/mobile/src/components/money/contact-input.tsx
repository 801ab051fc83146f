import type { ContactKind } from '@cashier/core';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, FieldFrame, Icon, IconButton, Pressable, Text } from '@/components/ui';
import { fieldBoxClass } from '@/components/ui/field-frame';
import { useContact } from '@/stores/records';
import { ContactSheet } from './contact-sheet';

interface ContactInputProps {
  kind: ContactKind;
  /** A contact's id. */
  value: string | null | undefined;
  onChange: (contactId: string) => void;
  /** Makes the field optional. */
  onClear?: () => void;
  label?: string;
  error?: string;
}

export function ContactInput({
  kind,
  value,
  onChange,
  onClear,
  error,
  ...props
}: ContactInputProps): ReactElement {
  const { t } = useTranslation();
  const [isFinding, setFinding] = useState(false);
  const contact = useContact(value);
  const label = props.label ?? t(`money.contacts.${kind}.one`);
  const text = contact?.name ?? t(`money.contacts.${kind}.choose`);
  return (
    <FieldFrame label={label} error={error}>
      <Box className="flex-row items-center gap-1">
        <Pressable
          aria-label={`${label}: ${text}`}
          onPress={() => setFinding(true)}
          className={clsx(fieldBoxClass({ error }), 'flex-1 active:opacity-70')}
        >
          <Icon name="person-outline" color="ink-faint" />
          <Text tone={contact ? 'main' : 'faint'} numberOfLines={2} className="flex-1">
            {text}
          </Text>
          <Icon name="chevron-down" size={18} color="ink-faint" />
        </Pressable>
        {contact && onClear && (
          <IconButton
            icon="close-circle-outline"
            label={t('money.contacts.clear')}
            onPress={onClear}
          />
        )}
      </Box>
      {isFinding && (
        <ContactSheet
          kind={kind}
          onClose={() => setFinding(false)}
          onChoose={({ id }) => {
            setFinding(false);
            onChange(id);
          }}
        />
      )}
    </FieldFrame>
  );
}
