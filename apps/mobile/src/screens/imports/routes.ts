import type { RouteTable } from '@/navigation/types';
import { ImportScreen } from './import-screen';
import type { ImportsParams } from './params';

export const importsRoutes: RouteTable<ImportsParams> = {
  ImportProducts: { screen: ImportScreen, permission: 'editCatalog' },
};
