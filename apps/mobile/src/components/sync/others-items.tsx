import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Card, ListRow } from '@/components/ui';
import type { OthersItems } from '@/services/sync/status';
import { useMember } from '@/stores/records';
import { useSync } from '@/stores/sync';
import { useOthersItems } from '@/stores/sync-review';

function OthersRow({ memberId, name, count }: OthersItems): ReactElement {
  const { t } = useTranslation();
  const displayName = useMember(memberId)?.displayName ?? name;
  return (
    <ListRow
      icon={memberId ? 'person-outline' : 'storefront-outline'}
      tone="warn"
      title={memberId ? displayName || t('business.formerEmployee') : t('sync.others.anotherShop')}
      subtitle={t('sync.others.count', { count })}
    />
  );
}

/** Whose items wait here that this member may not look into. */
export function OthersItemsCard(): ReactElement | null {
  const others = useOthersItems();
  if (others.length === 0) return null;
  return (
    <Card flush testID="others-items">
      {others.map((each) => (
        <OthersRow key={each.memberId} {...each} />
      ))}
    </Card>
  );
}

/** For the screens that show while nobody is in a shop. */
export function WaitingBanner(): ReactElement | null {
  const { t } = useTranslation();
  const count = useSync(({ waiting }) => waiting);
  if (count === 0) return null;
  return (
    <Banner
      tone="warn"
      icon="cloud-upload-outline"
      message={t('sync.others.signedOut', { count })}
    />
  );
}
