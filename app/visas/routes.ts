import { VisaRuleScreen } from './VisaRuleScreen';

export const VISA_ROUTES = {
  VisaRule: { screen: VisaRuleScreen, linking: 'visas/rule/:id' },
} as const;
