import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Thumbnail } from '@/components/ui';
import type { PinHolder } from '@/stores/pins';

interface PeopleRowsProps {
  people: readonly PinHolder[];
  title?: string;
  onChoose: (memberId: string) => void;
}

export function PeopleRows({ people, title, onChoose }: PeopleRowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup outlined title={title}>
      {people.map(({ memberId, name, isLocked }) => (
        <ListRow
          key={memberId}
          leading={<Thumbnail round name={name} />}
          title={name}
          subtitle={isLocked ? t('pins.needsPassword') : undefined}
          onPress={() => onChoose(memberId)}
        />
      ))}
    </RowGroup>
  );
}
