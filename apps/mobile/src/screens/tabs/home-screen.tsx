import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClockCard } from '@/components/attendance/clock-card';
import { ConfirmStaffBanner } from '@/components/business/confirm-staff-banner';
import { ChecksCard } from '@/components/checks/checks-card';
import { FirstProductCard } from '@/components/dashboard/first-product-card';
import { RestockCard } from '@/components/dashboard/restock-card';
import { Shortcuts } from '@/components/dashboard/shortcuts';
import { TodayCard } from '@/components/dashboard/today-card';
import { ScrollScreen } from '@/components/layout';
import { Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { OpenTabContext } from '@/navigation/hooks';
import { useProductListings } from '@/stores/records';
import { useBusiness, useMe, useToday } from '@/stores/session';
import { syncNow } from '@/stores/sync';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const business = useBusiness();
  const me = useMe();
  const hasProducts = useProductListings().length > 0;
  // The cards add up every sale and product, which the till should not wait for.
  const isOpenTab = use(OpenTabContext) === 'Home';

  return (
    <ScrollScreen
      title={business.name}
      subtitle={format.date(today, 'full')}
      width="content"
      onRefresh={syncNow}
    >
      <Text variant="heading">{t('home.greeting', { name: me.displayName })}</Text>
      <ConfirmStaffBanner />
      {hasProducts ? <Shortcuts /> : <FirstProductCard />}
      {isOpenTab && (
        <View className="gap-4 md:flex-row md:items-start">
          <View className="md:flex-1">
            <TodayCard />
          </View>
          <View className="gap-4 md:flex-1">
            <ChecksCard />
            <ClockCard />
            {hasProducts && <RestockCard />}
          </View>
        </View>
      )}
    </ScrollScreen>
  );
}
