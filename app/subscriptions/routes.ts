import { PaywallScreen } from './PaywallScreen';

export const SUBSCRIPTION_ROUTES = {
  Paywall: { screen: PaywallScreen, linking: 'plans' },
} as const;
