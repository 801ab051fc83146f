import type { Permission } from '@cashier/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { ProductFilter } from '@/components/catalog/product-filters';
import type { CatalogParams } from './catalog-routes';
import type { PeopleParams } from './people-routes';
import type { ReportsParams } from './reports-routes';
import type { SyncParams } from './sync-routes';
import type { TillParams } from './till-routes';

export type TabParams = {
  Home: undefined;
  Cashier: undefined;
  Products: { filter?: ProductFilter } | undefined;
  Reports: undefined;
  More: undefined;
};

export type DetailParams = TillParams & CatalogParams & ReportsParams & PeopleParams & SyncParams;
export type AppParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & DetailParams;

export type DetailProps<Name extends keyof AppParams> = NativeStackScreenProps<AppParams, Name>;
export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  DetailProps<'Tabs'>
>;

/** An area's screens. One with a `permission` does not exist for a role that lacks it. */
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
  CreateBusiness: undefined;
  Join: undefined;
};
