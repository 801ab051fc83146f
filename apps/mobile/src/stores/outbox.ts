import { device } from './device';

export type { PaidCart, PhotoTarget } from '@/services/outbox/writer';

export const { submit, recordSale, wasSold, attachPhoto } = device;
export const { newId } = device.ports;
