import { readyCategoryOf, type ReadyCategory } from '@cashier/core';
import type { IconName } from '@/components/ui';

const ICONS: Record<ReadyCategory, IconName> = {
  rent: 'home-outline',
  wages: 'people-outline',
  utilities: 'flash-outline',
  phone: 'wifi-outline',
  packaging: 'bag-outline',
  transport: 'bicycle-outline',
  repairs: 'construct-outline',
  marketing: 'megaphone-outline',
  equipment: 'hardware-chip-outline',
  other: 'ellipsis-horizontal',
};

export function categoryIcon(category: string): IconName {
  const ready = readyCategoryOf(category);
  return ready ? ICONS[ready] : 'pricetag-outline';
}
