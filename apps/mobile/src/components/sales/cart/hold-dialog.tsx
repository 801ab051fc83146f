import { shortTextField } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField, useFocusOnOpen, useSubmit, useZodForm } from '@/components/form';
import { Dialog, toast } from '@/components/ui';
import { holdCart } from '@/stores/cart';
import { warnIfUnsaved } from './cart-actions';

const schema = z.object({ name: shortTextField });

interface HoldDialogProps {
  name: string;
  onHeld: () => void;
  onClose: () => void;
}

export function HoldDialog({ name, onHeld, onClose }: HoldDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(schema, { name });
  useFocusOnOpen(form.setFocus, 'name');
  const { submit } = useSubmit(form, (values) => {
    holdCart(values.name);
    toast(t('sales.held.done'));
    warnIfUnsaved();
    onHeld();
  });
  return (
    <Dialog
      visible
      icon="pause-outline"
      title={t('sales.held.holdTitle')}
      message={t('sales.held.holdMessage')}
      action={{ label: t('sales.held.confirm'), onPress: submit }}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('sales.held.name')}
        placeholder={t('sales.held.example')}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
