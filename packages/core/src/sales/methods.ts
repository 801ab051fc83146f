export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'ewallet', 'credit'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
