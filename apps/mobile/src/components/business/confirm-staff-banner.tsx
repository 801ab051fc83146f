import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useUnconfirmedStaff } from '@/hooks/business/use-unconfirmed-staff';
import { useAppNavigation } from '@/navigation/hooks';
import { useCan } from '@/stores/session';

export function ConfirmStaffBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const mayConfirm = useCan('manageBusiness');
  const count = useUnconfirmedStaff().length;
  if (!mayConfirm || count === 0) return null;
  return (
    <Banner
      tone="warn"
      message={t('business.confirmStaff.waiting', { count })}
      action={{
        label: t('business.confirmStaff.title'),
        onPress: () => navigation.navigate('ConfirmStaff'),
      }}
    />
  );
}
