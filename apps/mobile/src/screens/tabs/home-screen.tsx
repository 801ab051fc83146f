import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClockCard } from '@/components/attendance/clock-card';
import { ConfirmStaffBanner } from '@/components/business/confirm-staff-banner';
import { ChecksCard } from '@/components/checks/checks-card';
import { FirstProductCard } from '@/components/dashboard/first-product-card';
import { FirstStepsCard } from '@/components/dashboard/first-steps-card';
import { DueCard, MoneyCard } from '@/components/dashboard/money-card';
import { NewReleaseBanner } from '@/components/dashboard/new-release-banner';
import { RestockCard } from '@/components/dashboard/restock-card';
import { Shortcuts } from '@/components/dashboard/shortcuts';
import { TodayCard } from '@/components/dashboard/today-card';
import { WeekCard } from '@/components/dashboard/week-card';
import { ScrollScreen } from '@/components/layout';
import { DrawerCard } from '@/components/shifts/drawer-card';
import { RestoredBanner } from '@/components/sync/restored-banner';
import { Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useUsesMoney } from '@/hooks/reports/use-statements';
import { useIsWide } from '@/hooks/ui/use-is-wide';
import { OpenTabContext } from '@/navigation/hooks';
import { useProductListings } from '@/stores/records';
import { useBusiness, useCan, useMe, useToday } from '@/stores/session';
import { syncNow } from '@/stores/sync';

function Cards({ hasProducts }: { hasProducts: boolean }): ReactElement {
  const usesMoney = useUsesMoney();
  const isWide = useIsWide();
  const hasWeek = useCan('seeBooks') && isWide;
  const column = 'gap-4 md:min-w-80 md:flex-1';
  return (
    <View className="gap-4 md:flex-row md:flex-wrap md:items-start">
      <View className={column}>
        <TodayCard />
        <DrawerCard />
        {hasWeek && !usesMoney && <WeekCard />}
      </View>
      {usesMoney && (
        <View className={column}>
          <MoneyCard />
          {hasWeek && <WeekCard />}
        </View>
      )}
      <View className={column}>
        {usesMoney && <DueCard />}
        <FirstStepsCard />
        <ChecksCard />
        <ClockCard />
        {hasProducts && <RestockCard />}
      </View>
    </View>
  );
}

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
      {isOpenTab && <RestoredBanner />}
      <ConfirmStaffBanner />
      <NewReleaseBanner />
      {hasProducts ? <Shortcuts /> : <FirstProductCard />}
      {isOpenTab && <Cards hasProducts={hasProducts} />}
    </ScrollScreen>
  );
}
