import { useProductListings } from '@/stores/records';

/** A shop that sells only services is shown nothing about stock that it can do without. */
export const useTracksStock = (): boolean =>
  useProductListings().some(({ trackStock }) => trackStock);
