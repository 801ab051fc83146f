import { device } from './device';

export const { submit, recordSale, wasSold, attachPhoto } = device;
export const { newId } = device.ports;
