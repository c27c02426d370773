import type { Billing } from '@/services/billing/billing.types';

export const sandboxBilling: Billing = {};
