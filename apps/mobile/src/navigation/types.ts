import type { Permission } from '@cashier/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { ProductFilter } from '@/components/catalog/product-filters';
import type { PeriodChoice } from '@/components/reports/period-control';
import type { AttendanceParams } from '@/screens/attendance/params';
import type { BusinessParams } from '@/screens/business/params';
import type { CatalogParams } from '@/screens/catalog/params';
import type { ChecksParams } from '@/screens/checks/params';
import type { ExpensesParams } from '@/screens/expenses/params';
import type { MoneyParams } from '@/screens/money/params';
import type { ImportsParams } from '@/screens/imports/params';
import type { PinsParams } from '@/screens/pins/params';
import type { ReportsParams } from '@/screens/reports/params';
import type { SalesParams } from '@/screens/sales/params';
import type { SettingsParams } from '@/screens/settings/params';
import type { ShiftsParams } from '@/screens/shifts/params';
import type { StockParams } from '@/screens/stock/params';
import type { SyncParams } from '@/screens/sync/params';

export type TabParams = {
  Home: undefined;
  Cashier: undefined;
  Products: { filter?: ProductFilter } | undefined;
  Reports: { period?: PeriodChoice } | undefined;
  More: undefined;
};

export type DetailParams = AttendanceParams &
  BusinessParams &
  CatalogParams &
  ChecksParams &
  ExpensesParams &
  MoneyParams &
  ImportsParams &
  PinsParams &
  ReportsParams &
  SalesParams &
  SettingsParams &
  ShiftsParams &
  StockParams &
  SyncParams;
export type AppParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & DetailParams;

export type DetailProps<Name extends keyof AppParams> = NativeStackScreenProps<AppParams, Name>;
export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  DetailProps<'Tabs'>
>;

/** A subject's screens. One with a `permission` does not exist for a role that lacks it. */
export type RouteTable<Params> = {
  [Name in keyof Params & keyof AppParams]: {
    screen: ComponentType<DetailProps<Name>>;
    permission?: Permission;
  };
};

export type SignedOutParams = {
  SignIn: undefined;
  SignUp: undefined;
  Recover: undefined;
};

export type NoBusinessParams = {
  Deactivated: undefined;
  CreateBusiness: undefined;
  Join: undefined;
};
