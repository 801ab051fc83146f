import { milliseconds } from 'date-fns';

const LATE_AFTER_MS = milliseconds({ days: 7 });

export const arrivedLate = (createdAt: number, receivedAt: number): boolean =>
  receivedAt - createdAt > LATE_AFTER_MS;
