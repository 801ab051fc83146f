import type { ImportNote } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow } from '@/components/ui';
import { describeFailure } from '@/language/describe-error';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

function NoteList({ title, notes }: { title: string; notes: ImportNote[] }): ReactElement | null {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (notes.length === 0) return null;
  return (
    <Card flush title={title} edge={notes[0]?.skipped ? 'warn' : undefined}>
      {notes.slice(0, shown).map((note, index) => (
        <ListRow
          key={index}
          title={[t('imports.notes.row', { row: note.row }), note.name].filter(Boolean).join(': ')}
          subtitle={[note.heading, describeFailure(note, t)].filter(Boolean).join(': ')}
        />
      ))}
      {notes.length > shown && (
        <Button
          variant="plain"
          label={t('imports.notes.more', { left: notes.length - shown })}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </Card>
  );
}

export function NotesCards({ notes }: { notes: ImportNote[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <NoteList title={t('imports.notes.skipped')} notes={notes.filter(({ skipped }) => skipped)} />
      <NoteList title={t('imports.notes.others')} notes={notes.filter(({ skipped }) => !skipped)} />
    </>
  );
}
