import { z } from 'zod';

export const listedDeviceSchema = z.object({
  id: z.string(),
  prefix: z.string(),
  lastSyncAt: z.string(),
  /** Who has a sign-in there, by password or kept for a PIN or an outbox. */
  memberIds: z.array(z.string()),
});

export type ListedDevice = z.infer<typeof listedDeviceSchema>;
