import { z } from 'zod';
import { saleSchema } from '../sales/records';
import { refundSchema } from './records';

export const listedRefundSchema = z.object({ refund: refundSchema, sale: saleSchema });

export type ListedRefund = z.infer<typeof listedRefundSchema>;
